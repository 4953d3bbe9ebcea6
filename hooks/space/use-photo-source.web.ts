import axios, { isCancel } from 'axios';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';

import type { PhotoRequest } from './use-photo-source';

/** expo-image would fetch it too, but never lets go of the blob, so a long scroll would keep every photo. */
export function usePhotoSource({ uri, headers }: PhotoRequest, onError: () => void): ImageSource | null {
  const [source, setSource] = useState<ImageSource | null>(null);
  useEffect(() => {
    const leaving = new AbortController();
    axios.get<Blob>(uri, { headers, responseType: 'blob', signal: leaving.signal }).then(
      ({ data }) => {
        const blobUri = URL.createObjectURL(data);
        leaving.signal.addEventListener('abort', () => URL.revokeObjectURL(blobUri));
        setSource({ uri: blobUri });
      },
      (error: unknown) => isCancel(error) || onError(),
    );
    return () => leaving.abort();
  }, [uri, headers, onError]);
  return source;
}
