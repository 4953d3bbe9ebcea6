import type { ImageRef } from 'expo-image-manipulator';

/** Here each rendering holds a full-size copy at a blob address. */
export function releaseImage(image: ImageRef & { uri: string }): void {
  URL.revokeObjectURL(image.uri);
}

export function removePhotoFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function photoForm(dataUri: string): FormData {
  const bytes = Uint8Array.from(atob(dataUri.slice(dataUri.indexOf(',') + 1)), (byte) => byte.charCodeAt(0));
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
