import {
  memoryEvent,
  memoryInstant,
  messageEvent,
  milestoneEvent,
  statusEvent,
  tapEvent,
} from '@couples/contract/events';
import type { MilestoneKind, TimelineEvent } from '@couples/contract/records';

import type { MemoryModel, MilestoneModel, PostModel } from '../../generated/sqlite/models';
import { unlessDamaged } from '../damage';
import { toMemory } from '../memories/memories';
import { toMessage } from '../messages/messages';
import type { Space } from '../space/access';
import type { Position } from '../space/history';
import { toTap, type TapRow } from '../space/tap-rows';
import { toStatus } from '../statuses/statuses';
import { toIso } from '../values';

/** A row's place in the timeline and among the changes. It is unsealed only if it makes the page. */
export type Entry = Position & { seq: number; open: () => TimelineEvent };

export function openEntry({ id, open }: Entry): TimelineEvent | undefined {
  return unlessDamaged(id, open);
}

export function tapEntry(row: TapRow): Entry {
  return { id: row.id, at: row.sentAt, seq: row.seq, open: () => tapEvent(toTap(row)) };
}

export function postEntry(space: Space, row: PostModel): Entry {
  const { id, at, seq, authorId: userId } = row;
  const open = (): TimelineEvent =>
    row.type === 'message'
      ? messageEvent(toMessage(space, row))
      : statusEvent({ id, userId, status: toStatus(space, row) });
  return { id, at, seq, open };
}

export function memoryEntry(space: Space, row: MemoryModel): Entry {
  const { timeZone } = space.viewer.profile;
  const at = unlessDamaged(row.id, () => memoryInstant(row.date, row.createdAt, timeZone)) ?? row.createdAt;
  return { id: row.id, at, seq: row.seq, open: () => memoryEvent(toMemory(space, row), timeZone) };
}

export function milestoneEntry({ coupleId, kind, value, reachedAt, seq }: MilestoneModel): Entry {
  const event = milestoneEvent({ kind: kind as MilestoneKind, value, reachedAt: toIso(reachedAt) }, coupleId);
  return { id: event.id, at: reachedAt, seq, open: () => event };
}
