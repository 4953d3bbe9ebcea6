import {
  type Memory,
  type Message,
  type Milestone,
  TAP_KINDS,
  type Tap,
  type TapKind,
  type TimelineEvent,
} from '@/contract/records';

import { type Row, type Tables, sortable, startingWith } from './database';

/** The partner's entries, and milestones, within a span of numbers. Each list holds the newest few, oldest first. */
export type Unread = {
  count: number;
  tapCount: number;
  taps: Record<TapKind, number>;
  newestTaps: Tap[];
  /** The number of the newest tap, or 0. */
  lastTapSeq: number;
  messageCount: number;
  messages: Message[];
  memoryCount: number;
  memories: Memory[];
  milestones: Milestone[];
  oldestAt: string | null;
};

/** Taps have a mark of their own and no end, because the socket brings them ahead of a gap. */
export type UnreadSpan = { tapsAfter: number; after: number; upTo?: number };

const GROUPS = [...TAP_KINDS, 'message', 'memory', 'milestone'] as const;
const LISTED = 20;

type Group = (typeof GROUPS)[number];
type Tally = { group: Group; count: number; rows: Row<'entries'>[] };

/** A status is never unread: the partner's card shows it. */
export function unreadKey(event: TimelineEvent, seq: number): string | undefined {
  if (event.type === 'status') return undefined;
  return `${event.type === 'tap' ? event.tap.kind : event.type} ${sortable(seq)}`;
}

/** Reads only a group's newest rows and its oldest, however many there are. */
async function tally({ entries }: Tables, group: Group, after: number, upTo?: number): Promise<Tally> {
  const below = upTo === undefined ? startingWith(`${group} `).below : `${group} ${sortable(upTo + 1)}`;
  const range = { from: `${group} ${sortable(after + 1)}`, below };
  const rows = await entries.list('unread', range, { descending: true, limit: LISTED });
  if (rows.length < LISTED) return { group, count: rows.length, rows };
  const [count, oldest] = await Promise.all([
    entries.count('unread', range),
    entries.list('unread', range, { limit: 1 }),
  ]);
  return { group, count, rows: count > LISTED ? [...rows, ...oldest] : rows };
}

function summarise(tallies: Tally[]): Unread {
  const countOf = (...groups: Group[]): number =>
    tallies.reduce((sum, { group, count }) => sum + (groups.includes(group) ? count : 0), 0);
  const rows = tallies.flatMap((each) => each.rows).sort((one, other) => one.seq - other.seq);
  const events = rows.flatMap(({ event }) => event ?? []);
  return {
    count: countOf(...GROUPS),
    tapCount: countOf(...TAP_KINDS),
    taps: Object.fromEntries(TAP_KINDS.map((kind) => [kind, countOf(kind)])) as Unread['taps'],
    newestTaps: events.flatMap((event) => (event.type === 'tap' ? event.tap : [])).slice(-LISTED),
    lastTapSeq: rows.findLast(({ event }) => event?.type === 'tap')?.seq ?? 0,
    messageCount: countOf('message'),
    messages: events.flatMap((event) => (event.type === 'message' ? event.message : [])).slice(-LISTED),
    memoryCount: countOf('memory'),
    memories: events.flatMap((event) => (event.type === 'memory' ? event.memory : [])).slice(-LISTED),
    milestones: events.flatMap((event) => (event.type === 'milestone' ? event.milestone : [])).slice(-LISTED),
    oldestAt: events.map((event) => (event.type === 'memory' ? event.memory.createdAt : event.at)).sort()[0] ?? null,
  };
}

export const NOTHING_UNREAD = summarise([]);

export async function readUnread(tables: Tables, { tapsAfter, after, upTo }: UnreadSpan): Promise<Unread> {
  const isTap = (group: Group): boolean => TAP_KINDS.some((kind) => kind === group);
  return summarise(
    await Promise.all(
      GROUPS.map((group) => (isTap(group) ? tally(tables, group, tapsAfter) : tally(tables, group, after, upTo))),
    ),
  );
}
