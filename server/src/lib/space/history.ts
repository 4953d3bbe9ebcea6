import type { Day, DaySpan } from '@couples/contract/days';

import type { MemoryModel, MilestoneModel, PostModel, RemovedMemoryModel } from '../../generated/sqlite/models';
import { placeholders, unindexed, type SqlValue } from '../database/sql';
import type { Space } from './access';
import { readLedger } from './ledger';
import { SELECT_TAPS, type TapRow } from './tap-rows';

/** The timeline is ordered by time, and by id within a millisecond. */
export type Position = { at: number; id: string };
/** The newest `limit` records from `since` up to, but not including, `before`. */
export type Window = { since: number; before: Position; limit: number };
export type PostType = 'message' | 'status';

function within(column: string, { since, before, limit }: Window): { clause: string; args: SqlValue[] } {
  return {
    clause: `${column} >= ? AND ${column} <= ? AND (${column} < ? OR id < ?)
      ORDER BY ${column} DESC, id DESC LIMIT ${limit}`,
    args: [since, before.at, before.at, before.id],
  };
}

/** A window for each sender, which is how the index is laid out. */
export async function findTapsIn({ sql, coupleId, memberIds }: Space, window: Window): Promise<TapRow[]> {
  const { clause, args } = within('sentAt', window);
  const query = `${SELECT_TAPS} WHERE coupleId = ? AND senderId = ? AND ${clause}`;
  return (await Promise.all(memberIds.map((id) => sql.rows<TapRow>(query, [coupleId, id, ...args])))).flat();
}

export function findPostsIn({ sql, coupleId, memberIds }: Space, type: PostType, window: Window): Promise<PostModel[]> {
  const { clause, args } = within('at', window);
  return sql.rows<PostModel>(
    `SELECT * FROM Post WHERE coupleId = ? AND type = ? AND ${unindexed('authorId')} IN ${placeholders(memberIds)} AND ${clause}`,
    [coupleId, type, ...memberIds, ...args],
  );
}

/**
 * `lastDay` is the viewer's day on which the window ends. At its two ends stand the memories that were written before
 * and after it.
 */
export function findMemoriesIn(
  { sql, coupleId, memberIds }: Space,
  { before, limit }: Window,
  firstDay: Day,
  lastDay: DaySpan,
): Promise<MemoryModel[]> {
  const earlierThan = before.at > lastDay.start ? before.at : Number.MIN_SAFE_INTEGER;
  const tiedUpTo = before.at < lastDay.end - 1 ? before.at : Number.MAX_SAFE_INTEGER;
  return sql.rows<MemoryModel>(
    `SELECT * FROM Memory WHERE coupleId = ? AND ${unindexed('authorId')} IN ${placeholders(memberIds)}
       AND date >= ? AND date <= ? AND (date < ? OR createdAt < ? OR (createdAt <= ? AND id < ?))
     ORDER BY date DESC, id DESC LIMIT ${limit}`,
    [coupleId, ...memberIds, firstDay, lastDay.day, lastDay.day, earlierThan, tiedUpTo, before.id],
  );
}

export function findMilestonesIn({ sql, coupleId }: Space, first: number, last: number): Promise<MilestoneModel[]> {
  return sql.rows<MilestoneModel>('SELECT * FROM Milestone WHERE coupleId = ? AND reachedAt >= ? AND reachedAt <= ?', [
    coupleId,
    first,
    last,
  ]);
}

export type NumberedRows = {
  taps: TapRow[];
  posts: PostModel[];
  memories: MemoryModel[];
  removals: RemovedMemoryModel[];
  milestones: MilestoneModel[];
};

/** The first `limit` rows of each kind that changed after number `after`. Nothing for a past space. */
export async function findChangedRows({ sql, coupleId }: Space, after: number, limit: number): Promise<NumberedRows> {
  // Read first, so that a change committed between two of the queries can't hide an earlier one.
  const latest = (await readLedger(sql, coupleId))?.seq ?? 0;
  const from = <Row>(table: string): Promise<Row[]> =>
    sql.rows<Row>(`SELECT * FROM ${table} WHERE coupleId = ? AND seq > ? AND seq <= ? ORDER BY seq LIMIT ${limit}`, [
      coupleId,
      after,
      latest,
    ]);
  return {
    taps: await from('Tap'),
    posts: await from('Post'),
    memories: await from('Memory'),
    removals: await from('RemovedMemory'),
    milestones: await from('Milestone'),
  };
}

const DID_THAT_DAY = {
  tap: 'Tap WHERE coupleId = m.coupleId AND senderId = m.userId AND sentAt >= d.since AND sentAt < d.until',
  message: `Post WHERE coupleId = m.coupleId AND type = 'message' AND at >= d.since AND at < d.until
    AND authorId = m.userId`,
  status: `Post WHERE coupleId = m.coupleId AND type = 'status' AND at >= d.since AND at < d.until
    AND authorId = m.userId`,
  memory: 'Memory WHERE coupleId = m.coupleId AND date = d.day AND authorId = m.userId',
};

/** Who did any of these things on each day: an index probe a day, however busy it was. */
export async function findActorsByDay(
  { sql, coupleId }: Space,
  days: DaySpan[],
  types: (keyof typeof DID_THAT_DAY)[],
): Promise<{ day: Day; userId: string }[]> {
  if (types.length === 0) return [];
  return sql.rows(
    `SELECT d.day, m.userId
     FROM (${days.map(() => 'SELECT ? AS day, ? AS since, ? AS until').join(' UNION ALL ')}) d, Membership m
     WHERE m.coupleId = ? AND ${unindexed('m.leftAt')} IS NULL
       AND (${types.map((type) => `EXISTS (SELECT 1 FROM ${DID_THAT_DAY[type]})`).join(' OR ')})`,
    [...days.flatMap(({ day, start, end }) => [day, start, end]), coupleId],
  );
}
