import type { AppFrameOf, ServerFrameOf } from '@/contract/frames';
import type { Tap, TapKind } from '@/contract/records';

import type { Clock, Stamp } from './clock';
import type { Shelves } from '../storage/device-storage';

export type QueuedTap = { clientId: string; coupleId: string; kind: TapKind; madeAt: Stamp };

export type OutboxPorts = {
  shelves: Shelves;
  clock: Clock;
  send(frame: AppFrameOf<'tap'>): void;
  onQueue(queue: readonly QueuedTap[]): void;
  /** The stored queue has changed, which other tabs should know. */
  onStored(): void;
  onError(error: unknown): void;
};

const RETRY_MS = 2000;

/** Save, send, and only then remove. One tap is under way at a time, the oldest, so that order survives a refusal. */
export class Outbox {
  private queue: readonly QueuedTap[] = [];
  private readonly saving = new Set<string>();
  /** Taps that the storage would not take. They still go out as long as the app lives. */
  private readonly unsaved = new Set<string>();
  private changes = 0;
  private loaded = false;
  private closed = false;
  private online = false;
  private underWay: string | null = null;
  private pause: ReturnType<typeof setTimeout> | undefined;
  private lastSentAt = -Infinity;

  constructor(private readonly ports: OutboxPorts) {}

  /** Reads the stored queue, at the start and whenever another tab has changed it. */
  async load(): Promise<void> {
    const { shelves, onError } = this.ports;
    const changes = this.changes;
    try {
      const [stored, lastSentAt] = await Promise.all([
        shelves.list<QueuedTap>('outbox'),
        shelves.get<number>('marks', 'lastSentAt'),
      ]);
      if (this.changes !== changes) return await this.load();
      this.lastSentAt = lastSentAt ?? this.lastSentAt;
      this.setQueue([...stored, ...this.queue.filter(({ clientId }) => this.unsaved.has(clientId))]);
    } catch (error) {
      onError(error);
    }
    this.loaded = true;
    this.sendNext();
  }

  async add(tap: Omit<QueuedTap, 'madeAt'>): Promise<void> {
    const { shelves, clock, onStored, onError } = this.ports;
    const queued = { ...tap, madeAt: clock.stamp() };
    this.saving.add(tap.clientId);
    this.setQueue([...this.queue, queued]);
    await shelves.put('outbox', tap.clientId, queued).then(onStored, (error: unknown) => {
      this.unsaved.add(tap.clientId);
      onError(error);
    });
    this.saving.delete(tap.clientId);
    this.sendNext();
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.underWay = null;
    this.resume();
  }

  accepted(tap: Tap): void {
    if (tap.clientId !== this.underWay) return;
    this.lastSentAt = Date.parse(tap.sentAt);
    this.ports.shelves.put('marks', 'lastSentAt', this.lastSentAt).catch(this.ports.onError);
    this.finish(tap.clientId);
  }

  refused({ clientId, code, retryAfterMs }: ServerFrameOf<'tap.refused'>): void {
    if (clientId !== this.underWay) return;
    if (code === 'forbidden' || code === 'invalid') return this.finish(clientId);
    this.underWay = null;
    this.pause = setTimeout(() => this.resume(), retryAfterMs ?? RETRY_MS);
  }

  close(): void {
    this.closed = true;
    this.setOnline(false);
  }

  private resume(): void {
    clearTimeout(this.pause);
    this.pause = undefined;
    this.sendNext();
  }

  private finish(clientId: string): void {
    const { shelves, onStored, onError } = this.ports;
    this.underWay = null;
    this.unsaved.delete(clientId);
    shelves.remove('outbox', clientId).then(onStored, onError);
    this.setQueue(this.queue.filter((tap) => tap.clientId !== clientId));
    this.sendNext();
  }

  private sendNext(): void {
    const [next] = this.queue;
    if (!next || !this.loaded || !this.online || this.underWay || this.pause || this.saving.has(next.clientId)) return;
    const { clientId, coupleId, kind, madeAt } = next;
    const { clock, send } = this.ports;
    // A tap that travelled slowly is dated late by as much, and the next must not be dated before it.
    const sincePrevious = clock.serverNow() - this.lastSentAt - 2;
    const ageMs = Math.max(0, Math.floor(Math.min(clock.ageOf(madeAt), sincePrevious)));
    this.underWay = clientId;
    send({ type: 'tap', clientId, coupleId, kind, ageMs });
  }

  private setQueue(queue: readonly QueuedTap[]): void {
    this.queue = queue;
    this.changes += 1;
    if (!this.closed) this.ports.onQueue(queue);
  }
}
