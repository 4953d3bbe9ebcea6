import { useCallback } from 'react';

import type { PhotoSize } from '@/contract/requests';

import { useRead } from './use-read';
import { useReplica, useServices } from './use-services';

/** A photo as a data address, from the device if it is there. */
export function usePhoto(id: string, size: PhotoSize): { uri: string | null; failed: boolean; retry: () => void } {
  const { gateway } = useServices().sync;
  const replica = useReplica();
  const { value, error, retry } = useRead(
    useCallback(
      (signal: AbortSignal) =>
        replica ? replica.reader.photo(id, size, signal) : gateway.fetchPhoto(id, size, signal),
      [id, size, replica, gateway],
    ),
  );
  return { uri: value ?? null, failed: error !== undefined, retry };
}
