import type { Memory, TapKind } from '@/contract/records';
import type { StatusInput } from '@/contract/requests';

import type { Stamp } from './clock';

type Queued = {
  clientId: string;
  coupleId: string;
  madeAt: Stamp;
  /** The write on the same subject that this device made before it. */
  follows?: string;
  /** The server has refused it for good, in these words. */
  refusal?: string;
};

export type MemoryFields = Pick<Memory, 'title' | 'note' | 'date' | 'photoId'>;

/** What the user did. `memory` is the memory as they saw it; until the server has it, its id is its client id. */
export type Content =
  | { type: 'tap'; kind: TapKind }
  | { type: 'message'; text: string }
  | { type: 'status'; status: StatusInput | null }
  | { type: 'memory'; action: 'add' | 'edit' | 'remove'; memory: Memory; changes: Partial<MemoryFields> };

/** `tried` is set before a memory's write first leaves: from then on the server may have it, and it can't be amended. */
export type Write = Queued & Content & { tried?: boolean };
export type TapWrite = Extract<Write, { type: 'tap' }>;
export type MemoryWrite = Extract<Write, { type: 'memory' }>;
export type RouteWrite = Exclude<Write, TapWrite>;

/** Writes on one subject leave in order. Subjects never wait for each other. */
export function subjectOf(write: Content): string {
  return write.type === 'memory' ? write.memory.clientId : write.type;
}

export function isRefused({ refusal }: Write): boolean {
  return refusal !== undefined;
}

export function isQueuedTap(write: Write): write is TapWrite {
  return write.type === 'tap' && !isRefused(write);
}

/** By the server's clock. */
export function timeOf({ madeAt }: Write): number {
  return madeAt.wall + madeAt.offset;
}

/**
 * Adds a write. One about a memory takes over those of that memory that the server can't have, so that a photo
 * removed or a memory deleted while it waited is never published.
 */
export function withWrite(writes: Write[], write: Write): Write[] {
  if (write.type !== 'memory') return [...writes, write];
  const open = writes.filter(
    (each): each is MemoryWrite => subjectOf(each) === subjectOf(write) && (!each.tried || isRefused(each)),
  );
  const [first] = open;
  const others = writes.filter((each) => !open.some((taken) => taken === each));
  if (!first) return [...writes, write];
  if (open.some((each) => each.action === 'remove' && !isRefused(each))) return writes;
  if (write.action === 'remove') return first.action === 'add' ? others : [...others, write];
  const changes: MemoryWrite['changes'] = Object.assign({}, ...[...open, write].map((each) => each.changes));
  // An add keeps its client id, by which the memory is known.
  const kept = first.action === 'add' ? first : write;
  return [...others, { ...kept, changes, follows: first.follows, refusal: undefined, tried: false }];
}

/**
 * Marks a write as refused, or with no refusal queues it again. Writes to the same memory that waited behind it take it
 * over, as if they were made now. Otherwise they would wait for ever, and a removal would hide it from the user.
 */
export function withRefusal(writes: Write[], clientId: string, refusal: string | undefined): Write[] {
  const place = writes.findIndex((write) => write.clientId === clientId);
  const refused = writes[place];
  const behind = writes.filter(
    (write, at) => refused?.type === 'memory' && at > place && subjectOf(write) === subjectOf(refused),
  );
  const marked = writes.flatMap((write) =>
    behind.includes(write) ? [] : write === refused ? { ...write, refusal } : write,
  );
  return behind.reduce(withWrite, marked);
}

/** An add takes its memory's later writes with it. */
export function withoutRefused(writes: Write[], clientId: string): Write[] {
  const refused = writes.find((write) => write.clientId === clientId && isRefused(write));
  return refused ? writes.filter((write) => write !== refused && subjectOf(write) !== clientId) : writes;
}
