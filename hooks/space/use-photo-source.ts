import type { ImageSource } from 'expo-image';

export type PhotoRequest = { uri: string; headers: Record<string, string> };

/** What to hand expo-image for a photo that needs the session's token. On phones it sends the headers itself. */
export function usePhotoSource(request: PhotoRequest, _onError: () => void): ImageSource | null {
  return request;
}
