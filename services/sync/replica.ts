import type { AppFrame } from '@/contract/frames';
import type { Couple, Marks, Milestone, Tap } from '@/contract/records';

import type { Clock } from './clock';
import { clientIdOf } from './entry';
import { type ChangeFrame, type Gateway, changeOf } from './gateway';
import { type Audience, Inbox } from './inbox';
import { MarkExchange } from './marks';
import { Outbox } from './outbox';
import { Reader } from './reader';
import { RouteSender } from './route-sender';
import { Stream } from './stream';
import { type Summary, readSummary } from './summary';
import { TapSender } from './tap-sender';
import type { RouteWrite, Write } from './write';
import { coalesce } from '../serial';
import type { OwnerStorage } from '../storage/device-storage';
import type { Members, StoredEntry } from '../storage/entries';

/** What the replica needs from, and tells, whoever holds the app's state. */
export type ReplicaHost = {
  isLocked(): boolean;
  refreshMe(): Promise<unknown>;
  onWrites(writes: readonly Write[]): void;
  onSummary(summary: Summary): void;
  onCaughtUp(caughtUp: boolean): void;
  onTapsHeld(until: number | null): void;
  onOwnTap(tap: Tap): void;
  onMilestone(milestone: Milestone): void;
  /** The outbox or the marks have changed, which other tabs should know. */
  onStored(): void;
  onError(error: unknown): void;
};

export type ReplicaPorts = ReplicaHost &
  Members & {
    coupleId: string;
    timeZone: string;
    storage: OwnerStorage;
    gateway: Gateway;
    clock: Clock;
    audience: Audience;
    send(frame: AppFrame): void;
  };

/** Without a list, any entry may have changed. */
export type EntryListener = (changed?: StoredEntry[]) => void;

/** The device's copy of the current space, and all that flows into and out of it. */
export class Replica {
  readonly outbox: Outbox;
  readonly inbox: Inbox;
  readonly reader: Reader;
  readonly stream: Stream;
  readonly taps: TapSender;
  private readonly routes: RouteSender;
  private readonly marks: MarkExchange;
  private readonly listeners = new Set<EntryListener>();

  private readonly summarise = coalesce(async () => {
    const { storage, onSummary, onError } = this.ports;
    const summary = await storage.transaction((tables) => readSummary(tables, this.ports)).catch(onError);
    if (summary) onSummary(summary);
  });

  constructor(private readonly ports: ReplicaPorts) {
    const outbox = (this.outbox = new Outbox({
      ...ports,
      onWrites: (writes) => {
        this.taps.flush();
        this.routes.flush();
        ports.onWrites(writes);
      },
    }));
    this.taps = new TapSender({ ...ports, outbox });
    this.routes = new RouteSender({
      ...ports,
      outbox,
      fetchOutcome: (write) => this.fetchOutcome(write),
      onForbidden: () => this.checkCouple(),
    });
    this.marks = new MarkExchange(ports);
    this.inbox = new Inbox({ ...ports, marks: this.marks });
    this.reader = new Reader(ports);
    this.reload();
    this.stream = new Stream({
      ...ports,
      onEntries: (entries, more) => this.entriesStored(entries, more),
      onRearranged: () => this.listeners.forEach((listener) => listener()),
    });
  }

  /** Reads what an earlier run or another tab has stored. */
  reload(): void {
    void this.outbox.load();
    void this.summarise();
  }

  listen(listener: EntryListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** The server has described the couple, so it can be reached. */
  hear(couple: Couple, timeZone: string, firstOfConnection: boolean): void {
    this.stream.hear(couple, timeZone, firstOfConnection).catch(this.ports.onError);
    this.hearMarks(couple.marks);
    this.routes.setReachable(true);
    if (firstOfConnection) this.taps.setOnline(true);
  }

  hearMarks(marks: Marks): void {
    this.stream
      .inTurn(async () => {
        if (await this.marks.hear(marks)) void Promise.all([this.inbox.announce(), this.summarise()]);
      })
      .catch(this.ports.onError);
  }

  receive(frame: ChangeFrame): void {
    const { coupleId, timeZone, userId, onError } = this.ports;
    const more = frame.type === 'tap' && frame.more === true;
    if (frame.type === 'tap.accepted') this.taps.accepted(frame.tap.clientId);
    this.stream.receive(changeOf(frame, coupleId, timeZone), more).catch((error: unknown) => {
      if (more) return;
      onError(error);
      if (frame.type === 'tap.accepted') void this.outbox.finish([frame.tap.clientId]);
      if (frame.type === 'tap' && frame.tap.senderId !== userId) this.inbox.tapNotStored(frame.tap, frame.seq);
    });
  }

  /** `overHttp` says that calls still get through. */
  loseSocket(overHttp: boolean): void {
    this.taps.setOnline(false);
    this.marks.loseServer();
    if (overHttp) return;
    this.routes.setReachable(false);
    this.stream.loseServer();
  }

  /** For a refusal that suggests that the couple has ended without our hearing of it. */
  checkCouple(): void {
    this.ports.refreshMe().catch(() => undefined);
  }

  async markRead(upTo: number): Promise<void> {
    await this.marks.raise({ read: upTo }).then(this.ports.onStored, this.ports.onError);
    await this.summarise();
  }

  close(): void {
    this.loseSocket(false);
    for (const part of [this.routes, this.stream, this.inbox]) part.close();
  }

  private async entriesStored(entries: StoredEntry[], more: boolean): Promise<void> {
    const echoes: string[] = [];
    for (const { event } of entries) {
      if (event?.actorId === this.ports.userId) echoes.push(clientIdOf(event) ?? '');
      else if (event?.type === 'tap' && !event.tap.seenAt) this.inbox.tapStored(event.id);
    }
    // Its answer on the socket may have been lost, and an older tap's tick must not stand for it.
    const ownTap = entries.findLast(({ event }) => event?.type === 'tap' && event.actorId === this.ports.userId)?.event;
    if (ownTap?.type === 'tap') this.ports.onOwnTap(ownTap.tap);
    if (!more) void this.inbox.announce();
    for (const listener of this.listeners) listener(entries);
    // A write leaves the screen only once its entry is there.
    await this.summarise();
    await this.outbox.finish(echoes);
  }

  /** The current status is part of Me, and clearing it makes no entry. */
  private async fetchOutcome(write: RouteWrite): Promise<void> {
    if (write.type === 'status') await this.ports.refreshMe();
    if (this.outbox.ready.some(({ clientId }) => clientId === write.clientId)) await this.stream.fetchChanges();
  }
}
