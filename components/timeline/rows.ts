import { dayOf, type Day } from '@/contract/days';
import { TAPS_IN_A_RUN } from '@/contract/story';
import type { Entry, EntryOf } from '@/services/sync/entry';

export type TapRun = {
  taps: EntryOf<'tap'>[];
  open: boolean;
  /** It touches an edge of what is loaded, so it may be longer. */
  cut: boolean;
};

export type Row = { key: string } & (
  { kind: 'day'; day: Day } | { kind: 'entry'; entry: Entry } | ({ kind: 'run' } & TapRun) | { kind: 'older' }
);

type Layout = {
  timeZone: string;
  /** A run grows at both ends, so it is open if any of its taps' keys is here. */
  openTaps: ReadonlySet<string>;
  hasNewer: boolean;
  hasOlder: boolean;
};

type Group = { day: Day; entries: Entry[] };

function canFold(entry: Entry | undefined): entry is EntryOf<'tap'> {
  return entry?.type === 'tap' && entry.pending?.state !== 'refused';
}

/** Taps that follow each other on one day, and each other entry alone. */
function groupsOf(entries: Entry[], timeZone: string): Group[] {
  const groups: Group[] = [];
  for (const entry of entries) {
    const day = dayOf(Date.parse(entry.at), timeZone);
    const last = groups.at(-1);
    if (last?.day === day && canFold(entry) && canFold(last.entries[0])) last.entries.push(entry);
    else groups.push({ day, entries: [entry] });
  }
  return groups;
}

/** An open run's taps are rows of their own, so that the list mounts only those in view. */
export function rowsOf(newestFirst: Entry[], { timeZone, openTaps, hasNewer, hasOlder }: Layout): Row[] {
  const rows: Row[] = [];
  const groups = groupsOf(newestFirst, timeZone);
  for (const [index, { day, entries }] of groups.entries()) {
    if (day !== groups[index - 1]?.day) rows.push({ kind: 'day', key: day, day });
    if (entries.length >= TAPS_IN_A_RUN) {
      const open = entries.some(({ key }) => openTaps.has(key));
      const cut = (hasNewer && index === 0) || (hasOlder && index === groups.length - 1);
      rows.push({ kind: 'run', key: `run under ${rows.at(-1)?.key}`, taps: entries.filter(canFold), open, cut });
      if (!open) continue;
    }
    for (const entry of entries) rows.push({ kind: 'entry', key: entry.key, entry });
  }
  // A new key each time, since more taps in a folded run add no row.
  if (hasOlder && rows.length > 0) rows.push({ kind: 'older', key: `older than ${newestFirst.at(-1)?.key}` });
  return rows;
}
