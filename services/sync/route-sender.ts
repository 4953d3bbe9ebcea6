import type { Gateway } from './gateway';
import type { Outbox } from './outbox';
import { PROGRESS } from './progress';
import { Backoff } from './waits';
import { type MemoryWrite, type RouteWrite, type Write, isRefused, subjectOf } from './write';
import { UNREACHABLE, isRefusedForGood, toProblem } from '../api/problem';
import type { OwnerStorage } from '../storage/device-storage';
import { findMemory } from '../storage/entries';
import { readValue } from '../storage/kept';
import { clientIdOfPhoto, isQueuedPhoto, readPhoto } from '../storage/photos';

export type RouteSenderPorts = {
  outbox: Outbox;
  gateway: Gateway;
  storage: OwnerStorage;
  /** Resolves once what the server made of the write is on the device. */
  fetchOutcome(write: RouteWrite): Promise<void>;
  /** The couple may have ended without our hearing of it. */
  onForbidden(): void;
  onError(error: unknown): void;
};

const AT_ONCE = { photos: 1, words: 2 };

function queuedPhotoOf(write: Write): string | undefined {
  return write.type === 'memory' && isQueuedPhoto(write.changes.photoId) ? write.changes.photoId : undefined;
}

/** Sends all but taps, each subject in order. */
export class RouteSender {
  private reachable = false;
  private readonly underWay = new Map<string, { write: RouteWrite; call: AbortController }>();
  private readonly backoffs = new Map<string, Backoff>();

  constructor(private readonly ports: RouteSenderPorts) {}

  setReachable(reachable: boolean): void {
    this.reachable = reachable;
    // The next connection starts without waiting.
    if (!reachable) for (const backoff of this.backoffs.values()) backoff.reset();
    this.flush();
  }

  close(): void {
    this.setReachable(false);
    for (const { call } of this.underWay.values()) call.abort();
  }

  flush(): void {
    const writes = this.ports.outbox.ready;
    // The call is no longer needed once its echo has come, or the user has taken the memory or its photo back.
    for (const { write, call } of this.underWay.values()) {
      const current = writes.find(({ clientId }) => clientId === write.clientId);
      if (!current || queuedPhotoOf(current) !== queuedPhotoOf(write)) call.abort();
    }
    if (!this.reachable) return;
    const taken = new Set(this.underWay.keys());
    for (const write of writes) {
      const subject = subjectOf(write);
      if (write.type === 'tap' || taken.has(subject)) continue;
      // A refused message holds up no other, but a memory's later writes build on the refused one.
      if (write.type === 'memory' || !isRefused(write)) taken.add(subject);
      if (!isRefused(write) && !this.backoffs.get(subject)?.isWaiting && this.hasRoomFor(write)) void this.send(write);
    }
  }

  private hasRoomFor(write: Write): boolean {
    const kindOf = (each: Write): keyof typeof AT_ONCE => (queuedPhotoOf(each) ? 'photos' : 'words');
    const alike = [...this.underWay.values()].filter((each) => kindOf(each.write) === kindOf(write));
    return alike.length < AT_ONCE[kindOf(write)];
  }

  private async send(write: RouteWrite): Promise<void> {
    const { outbox, gateway, fetchOutcome } = this.ports;
    const subject = subjectOf(write);
    const call = new AbortController();
    this.underWay.set(subject, { write, call });
    try {
      const complete = write.type === 'memory' ? await this.complete(write, call.signal) : write;
      if (!complete) return;
      await gateway.send(complete, call.signal);
      await fetchOutcome(write);
      this.backoffs.delete(subject);
      await outbox.finish([write.clientId]);
    } catch (error) {
      if (!call.signal.aborted) await this.failed(write, error);
    } finally {
      this.underWay.delete(subject);
      this.flush();
    }
  }

  /** Puts in the ids that only the server can give. Null if the user has changed the write meanwhile. */
  private async complete(write: MemoryWrite, signal: AbortSignal): Promise<MemoryWrite | null> {
    const { outbox, gateway, storage } = this.ports;
    const memory = write.action === 'add' ? write.memory : { ...write.memory, id: await this.idOf(write) };
    const changes = { ...write.changes };
    const queuedPhoto = queuedPhotoOf(write);
    if (queuedPhoto) {
      const dataUri = await storage.transaction((tables) => readPhoto(tables, queuedPhoto));
      const query = { clientId: clientIdOfPhoto(queuedPhoto), coupleId: write.coupleId };
      if (dataUri) changes.photoId = await gateway.sendPhoto(query, dataUri, signal);
    }
    return (await outbox.markTried(write)) ? { ...write, memory, changes } : null;
  }

  private async idOf({ memory }: MemoryWrite): Promise<string> {
    if (memory.id !== memory.clientId) return memory.id;
    const id = await this.ports.storage.transaction(async (tables) => {
      const stored = await findMemory(tables, memory.clientId);
      // On a full device it has been removed, which the server will say.
      return stored?.id ?? ((await readValue(tables, PROGRESS))?.filled ? memory.id : undefined);
    });
    if (!id) throw UNREACHABLE;
    return id;
  }

  private async failed(write: RouteWrite, error: unknown): Promise<void> {
    const { outbox, onForbidden, onError } = this.ports;
    const problem = toProblem(error);
    if (problem.kind !== 'refused' || !isRefusedForGood(problem)) return this.retryLater(write, problem.retryAfterMs);
    if (problem.code === 'forbidden') onForbidden();
    if (problem.code === 'not_found' && write.type === 'memory' && write.action === 'remove') {
      return outbox.finish([write.clientId]);
    }
    await outbox.setRefusal(write.clientId, problem.message).catch((failure: unknown) => {
      onError(failure);
      this.retryLater(write);
    });
  }

  private retryLater(write: Write, retryAfterMs?: number): void {
    const backoff = this.backoffs.get(subjectOf(write)) ?? new Backoff(() => this.flush());
    this.backoffs.set(subjectOf(write), backoff);
    backoff.failed(retryAfterMs);
  }
}
