import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Problem } from '@/services/api/problem';
import { type Entry, layOver } from '@/services/sync/entry';
import { EntryWindow, WINDOW } from '@/services/sync/entry-window';
import type { EntryScope } from '@/services/sync/gateway';
import { useAppSelector } from '@/store/hooks';
import { selectViewer, selectWrites } from '@/store/space/space';

import { useRetry } from './use-read';
import { useReplica, useServices } from './use-services';

export type Entries = {
  /** Newest first, with the outbox laid over. */
  entries: Entry[];
  loaded: boolean;
  hasOlder: boolean;
  loadOlder: () => void;
  /** The window grows no more. Another can start `before` its last entry. */
  full: boolean;
  error: Problem | undefined;
  retry: () => void;
};

export function useEntries({ coupleId, type, to, before }: EntryScope): Entries {
  const { gateway } = useServices().sync;
  const replica = useReplica(coupleId);
  const viewer = useAppSelector(selectViewer);
  const writes = useAppSelector(selectWrites);
  const { timeZone } = viewer;
  const { at, id } = before ?? {};

  const window = useMemo(
    () =>
      new EntryWindow(
        { coupleId, type, to, before: at ? { at, id: id ?? '' } : undefined },
        timeZone,
        (scope, limit) => (replica ? replica.reader.page(scope, limit, timeZone) : gateway.fetchPage(scope, limit)),
      ),
    [coupleId, type, to, at, id, timeZone, replica, gateway],
  );
  const subscribe = useCallback((onChange: () => void) => window.open(onChange, replica), [window, replica]);
  const state = useSyncExternalStore(subscribe, () => window.state);

  const entries = useMemo(() => {
    if (!replica || !state.loaded || writes.length === 0) return state.entries;
    return layOver(state.entries, writes, viewer).filter((entry) => !entry.pending || window.covers(entry, state));
  }, [replica, state, writes, viewer, window]);

  const { loaded, hasOlder, error } = state;
  const { loadOlder, retry } = window;
  useRetry(error, retry);
  return { entries, loaded, hasOlder, loadOlder, full: hasOlder && state.entries.length >= WINDOW.most, error, retry };
}
