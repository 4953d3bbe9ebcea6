import type { EventType, TimelineEvent } from '@/contract/records';

/** A write that the server has yet to take, or won't. `reason` is in the server's words. */
export type Pending = { clientId: string; state: 'queued' | 'refused'; reason?: string };

/** `key` is the same for a queued write and for the event that it becomes. */
export type Entry = TimelineEvent & { key: string; pending?: Pending };
export type EntryOf<Type extends EventType> = Extract<Entry, { type: Type }>;
