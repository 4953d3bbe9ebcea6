import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';

import { SIZE } from '@/constants/theme';
import { dayOf } from '@/contract/days';
import type { TimelineView } from '@/hooks/space/use-timeline-view';
import type { Entry } from '@/services/sync/entry';
import { after } from '@/store/watch';

import type { Row } from './rows';
import type { Viewpoint } from './viewpoint';

/** An entry to bring into view, by its id or its key. It is no older than `at`. */
export type Wanted = { entryId: string; at: string; onDone: () => void };

export function isWanted({ id, key }: Entry, wanted: Wanted | undefined): boolean {
  return wanted?.entryId === id || wanted?.entryId === key;
}

const APPROACH_MS = 150;
const SPOTLIGHT_MS = 2500;

type Stage = {
  view: TimelineView;
  rows: Row[];
  viewpoint: Viewpoint;
  list: RefObject<FlatList<Row> | null>;
  /** The first thing in the list, to measure from. */
  header: RefObject<View | null>;
};

/** Moves the list to the wanted entry. Gives its row's key, and what that row must call once it is laid out. */
export function useReveal(
  wanted: Wanted | undefined,
  { view, rows, viewpoint: { timeZone, today }, list, header }: Stage,
): { rowKey: string | undefined; onLaidOut: (row: View) => void } {
  const { scope, setScope, entries, loaded, hasOlder, full, loadOlder } = view;
  const held = entries.some((entry) => isWanted(entry, wanted));
  const index = rows.findIndex((row) => row.kind === 'entry' && isWanted(row.entry, wanted));
  const shown = useRef<Wanted>(undefined);
  const spotlight = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(spotlight.current), [wanted]);

  useEffect(() => {
    if (!wanted || held || !loaded) return;
    const day = dayOf(Date.parse(wanted.at), timeZone);
    const furtherDown = hasOlder && (entries.at(-1)?.at ?? wanted.at) >= wanted.at;
    if (scope.type || scope.before || (scope.to && scope.to !== day)) setScope({});
    else if (furtherDown && !scope.to && day < today) setScope({ to: day });
    else if (furtherDown && !full) loadOlder();
    // It is gone, unless it is just being stored.
    else return after(SPOTLIGHT_MS, wanted.onDone);
  }, [wanted, held, scope, setScope, entries, loaded, hasOlder, full, loadOlder, timeZone, today]);

  // A row far from view is not mounted, and the list knows its place only roughly.
  useEffect(() => {
    if (index < 0) return;
    const approach = setInterval(() => {
      if (shown.current !== wanted) list.current?.scrollToIndex({ index, animated: false });
    }, APPROACH_MS);
    return () => clearInterval(approach);
  }, [wanted, index, list]);

  function onLaidOut(row: View): void {
    if (!wanted) return;
    if (shown.current !== wanted) spotlight.current = setTimeout(wanted.onDone, SPOTLIGHT_MS);
    shown.current = wanted;
    header.current?.measureInWindow((_, top) =>
      row.measureInWindow((_, y) =>
        list.current?.scrollToOffset({ offset: y - top - SIZE.bar * 1.5, animated: false }),
      ),
    );
  }

  return { rowKey: rows[index]?.key, onLaidOut };
}
