import type { Clock } from './clock';
import { type Content, type Write, isQueuedTap, subjectOf, withRefusal, withWrite, withoutRefused } from './write';
import { STALE } from '../api/problem';
import type { Row } from '../storage/database';
import type { OwnerStorage } from '../storage/device-storage';
import { type OutboxChange, changeOutbox } from '../storage/outbox-table';

export type OutboxPorts = {
  storage: OwnerStorage;
  clock: Clock;
  coupleId: string;
  onWrites(writes: readonly Write[]): void;
  /** The storage has changed, which other tabs should know. */
  onStored(): void;
  onError(error: unknown): void;
};

/** Everything that the user has written and the server may not have. Save, send, and only then remove. */
export class Outbox {
  private stored: Write[] = [];
  /** Taps show at once. One that the storage won't take still goes out, as long as the app lives. */
  private readonly unstored = new Map<string, { tap: Write; saving: boolean }>();
  /** Done with, though still stored. */
  private readonly finished = new Set<string>();
  private readonly lastOnSubject = new Map<string, string>();

  constructor(private readonly ports: OutboxPorts) {}

  /** Those that may be sent, oldest first. */
  get ready(): Write[] {
    return this.writes().filter(({ clientId }) => !this.unstored.get(clientId)?.saving);
  }

  /** At the start, and whenever another tab has changed it. */
  load(): Promise<void> {
    return this.apply((writes) => writes).catch(this.ports.onError);
  }

  /** Resolves once the write would survive the app being killed. */
  async add(clientId: string, content: Content, photo?: Row<'photos'>): Promise<void> {
    const { coupleId, clock } = this.ports;
    const write: Write = { ...content, clientId, coupleId, madeAt: clock.stamp() };
    if (write.type === 'tap') return this.addTap({ ...write, follows: this.writes().findLast(isQueuedTap)?.clientId });
    const subject = subjectOf(write);
    await this.change((writes) => {
      const follows =
        writes.findLast((each) => subjectOf(each) === subject)?.clientId ?? this.lastOnSubject.get(subject);
      return withWrite(writes, { ...write, follows });
    }, photo);
    this.lastOnSubject.set(subject, clientId);
  }

  /** The server has these. */
  async finish(clientIds: string[]): Promise<void> {
    const done = this.writes().flatMap(({ clientId }) => (clientIds.includes(clientId) ? clientId : []));
    if (done.length === 0) return;
    for (const clientId of done) {
      this.finished.add(clientId);
      this.unstored.delete(clientId);
    }
    this.ports.onWrites(this.writes());
    await this.change((writes) => writes.filter(({ clientId }) => !done.includes(clientId))).then(
      () => done.forEach((clientId) => this.finished.delete(clientId)),
      this.ports.onError,
    );
  }

  /** Tells whether the write still stands as given. If so it can no longer be amended, in this tab or another. */
  async markTried(write: Write): Promise<boolean> {
    const textOf = (each: Write): string => JSON.stringify({ ...each, tried: undefined });
    const isIt = (each: Write): boolean => each.clientId === write.clientId && textOf(each) === textOf(write);
    await this.apply((writes) => writes.map((each) => (isIt(each) && !each.tried ? { ...each, tried: true } : each)));
    return this.stored.some(isIt);
  }

  /** Without a refusal, the write is queued again. */
  setRefusal(clientId: string, refusal: string | undefined): Promise<void> {
    this.unstored.delete(clientId);
    return this.change((writes) => withRefusal(writes, clientId, refusal));
  }

  discardRefused(clientId: string): Promise<void> {
    return this.change((writes) => withoutRefused(writes, clientId));
  }

  private async addTap(tap: Write): Promise<void> {
    const held = { tap, saving: true };
    this.unstored.set(tap.clientId, held);
    this.ports.onWrites(this.writes());
    await this.change((writes) => [...writes, tap]).catch((error: unknown) => {
      held.saving = false;
      this.ports.onWrites(this.writes());
      this.ports.onError(error);
    });
  }

  private writes(): Write[] {
    const unstored = [...this.unstored.values()].map(({ tap }) => tap);
    return [...this.stored, ...unstored].filter(({ clientId }) => !this.finished.has(clientId));
  }

  private async change(change: OutboxChange, photo?: Row<'photos'>): Promise<void> {
    await this.apply(change, photo);
    this.ports.onStored();
  }

  private async apply(change: OutboxChange, photo?: Row<'photos'>): Promise<void> {
    const stored = await this.ports.storage.transaction(async (tables) => {
      if (photo) await tables.photos.put([photo]);
      return changeOutbox(tables, change);
    });
    if (!stored) throw STALE;
    this.stored = stored;
    for (const { clientId } of this.stored) this.unstored.delete(clientId);
    this.ports.onWrites(this.writes());
  }
}
