import { memoryEvent, messageEvent, newestFirst, statusEvent, tapEvent } from '@/contract/events';
import type { EventType, TimelineEvent } from '@/contract/records';

import { type Write, isRefused, timeOf } from './write';

/** A write that the server has yet to take, or won't. `reason` is in the server's words. */
export type Pending = { clientId: string; state: 'queued' | 'refused'; reason?: string };

/** `key` is the same for a queued write and for the event that it becomes. */
export type Entry = TimelineEvent & { key: string; pending?: Pending };
export type EntryOf<Type extends EventType> = Extract<Entry, { type: Type }>;

export type Viewer = { userId: string; timeZone: string };

export function clientIdOf(event: TimelineEvent): string | undefined {
  switch (event.type) {
    case 'tap':
      return event.tap.clientId;
    case 'message':
      return event.message.clientId;
    case 'status':
      return event.status.clientId;
    case 'memory':
      return event.memory.clientId;
    case 'milestone':
      return undefined;
  }
}

/** A client id is unique only among one person's entries of one type. */
export function keyOf(type: EventType, actorId: string | null, clientId: string): string {
  return `${type}.${actorId}.${clientId}`;
}

export function toEntry(event: TimelineEvent): Entry {
  return { ...event, key: keyOf(event.type, event.actorId, clientIdOf(event) || event.id) };
}

export function pendingOf(write: Write): Pending {
  const { clientId, refusal } = write;
  return isRefused(write)
    ? { clientId, state: 'refused', reason: refusal || undefined }
    : { clientId, state: 'queued' };
}

/** What the server will make of a write, given the entry that it changes. */
function expectedEvent(write: Write, held: Entry | undefined, { userId, timeZone }: Viewer): TimelineEvent | null {
  const { clientId } = write;
  const sentAt = new Date(timeOf(write)).toISOString();
  const sent = { id: clientId, clientId, senderId: userId, sentAt };
  switch (write.type) {
    case 'tap':
      return tapEvent({ ...sent, kind: write.kind, deliveredAt: null, seenAt: null });
    case 'message':
      return messageEvent({ ...sent, text: write.text });
    case 'status':
      return (
        write.status && statusEvent({ id: clientId, userId, status: { ...write.status, clientId, updatedAt: sentAt } })
      );
    case 'memory':
      if (write.action === 'remove' && !isRefused(write)) return null;
      return memoryEvent({ ...(held?.type === 'memory' ? held.memory : write.memory), ...write.changes }, timeZone);
  }
}

/** The entries as they will be once the writes are through, newest first. Those untouched keep their identity. */
export function layOver(entries: Entry[], writes: readonly Write[], viewer: Viewer): Entry[] {
  if (writes.length === 0) return entries;
  const byKey = new Map(entries.map((entry) => [entry.key, entry]));
  for (const write of writes) {
    const changesAnEntry = write.type === 'memory' && write.action !== 'add';
    const key = keyOf(write.type, viewer.userId, changesAnEntry ? write.memory.clientId : write.clientId);
    const held = byKey.get(key);
    // Its echo is here already.
    if (held && !changesAnEntry) continue;
    const event = expectedEvent(write, held, viewer);
    const pending = held?.pending?.state === 'refused' ? held.pending : pendingOf(write);
    if (event) byKey.set(key, { ...event, key, pending });
    else byKey.delete(key);
  }
  return [...byKey.values()].sort(newestFirst);
}
