import { useCallback, useMemo, useState } from 'react';

import { type Entry, type EntryOf, layOver, toEntry } from '@/services/sync/entry';
import { useAppSelector } from '@/store/hooks';
import { selectSpaceLoaded, selectViewer, selectWrites } from '@/store/space/space';

import { useRead } from './use-read';
import { useReplica } from './use-services';

/** A memory as it stood when first found, with the outbox laid over. An editor needs that to tell what the user changed. */
export function useMemory(id: string | undefined): { loaded: boolean; entry: EntryOf<'memory'> | undefined } {
  const replica = useReplica();
  const viewer = useAppSelector(selectViewer);
  const writes = useAppSelector(selectWrites);
  const outboxLoaded = useAppSelector(selectSpaceLoaded);
  const stored = useRead(useCallback(async () => (id ? replica?.reader.memory(id) : undefined), [id, replica]));
  const loaded = stored.loaded && outboxLoaded;

  const current = useMemo(() => {
    const isIt = (entry: Entry): entry is EntryOf<'memory'> =>
      entry.type === 'memory' && (entry.id === id || entry.memory.clientId === id);
    return loaded ? layOver(stored.value ? [toEntry(stored.value)] : [], writes, viewer).find(isIt) : undefined;
  }, [id, loaded, stored.value, writes, viewer]);

  const [found, setFound] = useState<{ id: string | undefined; entry: EntryOf<'memory'> }>();
  if (current && found?.id !== id) setFound({ id, entry: current });
  return { loaded: loaded || !id, entry: found && found.id === id ? found.entry : current };
}
