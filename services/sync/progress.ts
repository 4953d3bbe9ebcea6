import { memoryEvent } from '@/contract/events';
import type { Couple, Marks, TimelineEvent } from '@/contract/records';

import type { Tables } from '../storage/database';
import { eraseEntries, moveMemories } from '../storage/entries';
import { ownerValue, writeValue } from '../storage/kept';

/** How much of the space the device holds. It is stored in the same transaction as the entries that it describes. */
export type Progress = {
  /** Every change up to this number is on the device, or will come with the fill. */
  cursor: number;
  filled: boolean;
  /** The oldest entry that the fill has reached. */
  filledTo?: Pick<TimelineEvent, 'at' | 'id'>;
  /** Memories are placed on this zone's days. */
  timeZone: string;
};

/** The device's marks, which are ahead of the server's until it has been told. */
export type OwnMarks = Marks & { tapsAnnounced: number };

export const PROGRESS = ownerValue<Progress>('progress');
export const MARKS = ownerValue<OwnMarks>('marks');

/** A new device learns what is unread from at most this many of the latest changes. */
const UNREAD_REACH = 2000;

export function placedIn(timeZone: string, event: TimelineEvent): TimelineEvent {
  return event.type === 'memory' ? memoryEvent(event.memory, timeZone) : event;
}

/** Empties the device's copy. The cursor starts at the read mark, since the fill's entries carry no numbers. */
export async function startAfresh(tables: Tables, { seq, marks }: Couple, timeZone: string): Promise<Progress> {
  const progress = { cursor: Math.max(marks.read, seq - UNREAD_REACH), filled: seq === 0, timeZone };
  await eraseEntries(tables);
  await writeValue(tables, MARKS, undefined);
  await writeValue(tables, PROGRESS, progress);
  return progress;
}

/** An unfinished fill starts over, because a memory may move past the place that it has reached. */
export async function changeZone(tables: Tables, progress: Progress, timeZone: string): Promise<void> {
  await moveMemories(tables, (event) => placedIn(timeZone, event));
  await writeValue(tables, PROGRESS, { ...progress, filledTo: undefined, timeZone });
}
