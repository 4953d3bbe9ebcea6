import { MAX_TIMELINE_PAGE } from '@couples/contract/limits';
import type { Change, Changes } from '@couples/contract/replies';
import type { ChangesQuery } from '@couples/contract/requests';

import { noAccess, type Space } from '../space/access';
import { findChangedRows } from '../space/history';
import { memoryEntry, milestoneEntry, openEntry, postEntry, tapEntry } from '../timeline/entries';

export async function readChanges(space: Space, { after, limit = MAX_TIMELINE_PAGE }: ChangesQuery): Promise<Changes> {
  if (space.coupleId !== space.viewer.coupleId) throw noAccess();
  const { taps, posts, memories, removals, milestones } = await findChangedRows(space, after, limit + 1);
  const found = [
    ...taps.map(tapEntry),
    ...posts.map((row) => postEntry(space, row)),
    ...memories.map((row) => memoryEntry(space, row)),
    ...milestones.map(milestoneEntry),
    ...removals,
  ].sort((one, other) => one.seq - other.seq);

  const page = found.slice(0, limit);
  const changes = page.flatMap((entry): Change | [] => {
    if (!('open' in entry)) return { seq: entry.seq, removedId: entry.id };
    const event = openEntry(entry);
    return event ? { seq: entry.seq, event } : [];
  });
  const last = page.at(-1);
  // A page of damaged rows alone would give the caller no number to go on from.
  if (last && changes.length === 0) return readChanges(space, { after: last.seq, limit });
  return { changes, more: found.length > limit };
}
