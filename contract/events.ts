import { addDays, startOfDay } from './days';
import type { Memory, Message, Milestone, Status, Tap, TimelineEvent } from './records';

/** The timeline's order. `at` is an instant, as a number or in ISO form. */
export function newestFirst<At extends number | string>(one: { at: At; id: string }, other: typeof one): number {
  if (one.at !== other.at) return one.at < other.at ? 1 : -1;
  return one.id === other.id ? 0 : one.id < other.id ? 1 : -1;
}

export function tapEvent(tap: Tap): TimelineEvent {
  return { id: tap.id, type: 'tap', actorId: tap.senderId, at: tap.sentAt, tap };
}

export function messageEvent(message: Message): TimelineEvent {
  return { id: message.id, type: 'message', actorId: message.senderId, at: message.sentAt, message };
}

export function statusEvent({ id, userId, status }: { id: string; userId: string; status: Status }): TimelineEvent {
  return { id, type: 'status', actorId: userId, at: status.updatedAt, status };
}

/** A memory stands on its own date for both partners: at the time it was written, if that was on the day. */
export function memoryInstant(date: string, createdAt: number, timeZone: string): number {
  const lastInstant = startOfDay(addDays(date, 1), timeZone) - 1;
  return Math.max(startOfDay(date, timeZone), Math.min(lastInstant, createdAt));
}

/** `timeZone` is the viewer's. */
export function memoryEvent(memory: Memory, timeZone: string): TimelineEvent {
  const at = new Date(memoryInstant(memory.date, Date.parse(memory.createdAt), timeZone)).toISOString();
  return { id: memory.id, type: 'memory', actorId: memory.authorId, at, memory };
}

export function milestoneEvent(milestone: Milestone, coupleId: string): TimelineEvent {
  const id = `${coupleId}.${milestone.kind}-${milestone.value}`;
  return { id, type: 'milestone', actorId: null, at: milestone.reachedAt, milestone };
}
