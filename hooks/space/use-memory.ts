import { useCallback } from 'react';

import type { EntryOf } from '@/services/sync/entry';

import { useRead } from './use-read';
import { useReplica } from './use-services';

/** A memory as it stood when first read, with the outbox laid over. An editor needs that to tell what the user changed. */
export function useMemory(id: string | undefined): { loaded: boolean; entry: EntryOf<'memory'> | undefined } {
  const replica = useReplica();
  const { loaded, value } = useRead(
    useCallback(async () => (id ? replica?.reader.memory(id) : undefined), [id, replica]),
  );
  return { loaded: loaded || !id, entry: value };
}
