import type { Couple } from '@/contract/records';
import type { Change } from '@/contract/replies';

import { fill } from './fill';
import type { Gateway } from './gateway';
import { PROGRESS, changeZone, placedIn, startAfresh } from './progress';
import { Backoff } from './waits';
import { STALE, toProblem } from '../api/problem';
import { coalesce, createSerial } from '../serial';
import type { OwnerStorage } from '../storage/device-storage';
import { type StoredEntry, applyChanges } from '../storage/entries';
import { readValue, writeValue } from '../storage/kept';

export type StreamPorts = {
  storage: OwnerStorage;
  gateway: Gateway;
  userId: string;
  coupleId: string;
  /** These entries are on the device. With `more`, the rest of the same batch is about to follow. */
  onEntries(entries: StoredEntry[], more: boolean): Promise<void>;
  /** Any entry may have changed. */
  onRearranged(): void;
  onCaughtUp(caughtUp: boolean): void;
  onError(error: unknown): void;
};

/** Keeps the device's entries in step with the couple's numbered changes. Each tab follows them with a cursor of its own. */
export class Stream {
  private cursor: number | undefined;
  private cursorAtConnect = 0;
  /** The highest number that the server has named. */
  private latest = 0;
  /** Counts fresh starts, so that a reply from before one is dropped. */
  private generation = 0;
  private reachable = false;
  private closed = false;
  private arrived: { changes: Change[]; more: boolean; stored: Promise<void> } | undefined;
  private readonly backoff = new Backoff(() => this.fetchWhatIsMissing());

  /** Runs work in the order of the frames. */
  readonly inTurn = createSerial();
  /** Resolves once every change made before the call is on the device. */
  readonly fetchChanges = coalesce(() => this.fetchPages());
  private readonly closeGap = coalesce(async () => (this.isBehind() ? this.fetchChanges() : undefined));
  private readonly fill = coalesce(() => {
    const { generation } = this;
    return fill({ ...this.ports, isActive: () => this.reachable && generation === this.generation });
  });

  constructor(private readonly ports: StreamPorts) {
    this.inTurn(async () => {
      this.cursor = (await ports.storage.read(PROGRESS))?.cursor;
      this.connecting();
    }).catch(ports.onError);
  }

  connecting(): void {
    this.cursorAtConnect = this.cursor ?? 0;
  }

  loseServer(): void {
    this.reachable = false;
    this.backoff.reset();
    this.ports.onCaughtUp(false);
  }

  close(): void {
    this.closed = true;
    this.generation += 1;
    this.loseServer();
  }

  /** Only a connection's first word on the couple can't be older than the cursor, so only that shows a device to be ahead. */
  async hear(couple: Couple, timeZone: string, firstOfConnection: boolean): Promise<void> {
    this.reachable = true;
    await this.inTurn(async () => {
      const ahead = firstOfConnection && couple.seq < this.cursorAtConnect;
      const found = await this.ports.storage.transaction(async (tables) => {
        const progress = ahead ? undefined : await readValue(tables, PROGRESS);
        if (!progress) return { ...(await startAfresh(tables, couple, timeZone)), fresh: true };
        if (progress.timeZone !== timeZone) await changeZone(tables, progress, timeZone);
        return { ...progress, fresh: this.cursor === undefined };
      });
      if (found?.fresh) {
        this.generation += 1;
        this.cursor = this.cursorAtConnect = this.latest = found.cursor;
      }
      this.latest = Math.max(this.latest, couple.seq);
      if (found?.fresh || found?.timeZone !== timeZone) this.ports.onRearranged();
    });
    this.reportCaughtUp();
    this.fetchWhatIsMissing();
  }

  /** Stores a frame's change at once, even beyond a gap, together with any others that are waiting. */
  receive(change: Change, more: boolean): Promise<void> {
    const batch: NonNullable<Stream['arrived']> = (this.arrived ??= {
      changes: [],
      more,
      stored: this.inTurn(async () => {
        this.arrived = undefined;
        void this.ports.onEntries(await this.store(batch.changes, 0), batch.more);
        if (!this.backoff.isWaiting) this.closeGap().catch((error: unknown) => this.retryLater(error));
      }),
    });
    batch.changes.push(change);
    batch.more = more;
    return batch.stored;
  }

  private isBehind(): boolean {
    return this.cursor !== undefined && this.cursor < this.latest;
  }

  private reportCaughtUp(): void {
    this.ports.onCaughtUp(this.reachable && this.cursor !== undefined && !this.isBehind());
  }

  private fetchWhatIsMissing(): void {
    for (const work of [this.closeGap, this.fill]) work().catch((error: unknown) => this.retryLater(error));
  }

  private retryLater(error: unknown): void {
    this.ports.onError(error);
    if (this.reachable) this.backoff.failed(toProblem(error).retryAfterMs);
  }

  private async fetchPages(): Promise<void> {
    const { gateway, coupleId, onEntries } = this.ports;
    for (let more = true; more;) {
      const { cursor, latest, generation } = this;
      if (cursor === undefined || this.closed) throw STALE;
      const page = await gateway.fetchChanges(coupleId, cursor);
      more = page.more;
      // An entry comes only under its latest number, so the last page also covers every number named before it.
      const covered = Math.max(page.changes.at(-1)?.seq ?? 0, more ? 0 : latest);
      const entries = await this.inTurn(async () => {
        if (generation !== this.generation) throw STALE;
        return this.store(page.changes, covered);
      });
      await onEntries(entries, more);
    }
    this.backoff.failures = 0;
  }

  /** `covered` is the number up to which the changes leave no gap. */
  private async store(changes: Change[], covered: number): Promise<StoredEntry[]> {
    const { storage, userId } = this.ports;
    const numbers = new Set(changes.map(({ seq }) => seq));
    for (const seq of numbers) this.latest = Math.max(this.latest, seq);
    let cursor = this.cursor === undefined ? undefined : Math.max(this.cursor, covered);
    while (cursor !== undefined && numbers.has(cursor + 1)) cursor += 1;

    const entries = await storage.transaction(async (tables) => {
      const progress = await readValue(tables, PROGRESS);
      if (!progress) return undefined;
      if (cursor !== undefined && cursor > progress.cursor) await writeValue(tables, PROGRESS, { ...progress, cursor });
      const place = (change: Change): Change =>
        'event' in change ? { ...change, event: placedIn(progress.timeZone, change.event) } : change;
      return applyChanges(tables, changes.map(place), userId);
    });
    if (!entries) throw STALE;
    this.cursor = cursor;
    this.reportCaughtUp();
    return entries;
  }
}
