import type { AppFrameOf } from '@/contract/frames';
import { MAX_RECEIPT_IDS } from '@/contract/limits';
import type { Message, Tap, TapKind } from '@/contract/records';

import { createSerial } from '../serial';
import type { Shelves } from '../storage/device-storage';

/** What the partner sent, oldest first. */
export type News =
  | { type: 'tap'; items: Tap[]; count: number; kinds: Record<TapKind, number> }
  | { type: 'message'; items: Message[]; count: number };

/** The user, as far as the inbox needs to reach them. */
export type Audience = {
  isWatching(): boolean;
  canNotify(): Promise<boolean>;
  /** `audible` is false when a notification has already made the sound. */
  show(news: News, audible: boolean): void;
  notify(news: News): Promise<void>;
};

export type InboxPorts = {
  shelves: Shelves;
  audience: Audience;
  send(frame: AppFrameOf<'tap.received'>): void;
  onError(error: unknown): void;
};

/** How far this device has gone with an item. Each step is taken once, across restarts and tabs. */
const HEARD = { not: 0, notified: 1, shown: 2 } as const;
const SHELF = { tap: 'heard-taps', message: 'heard-messages' } as const;
/** The server repeats only what it has no receipt for, which is always the newest. */
const REMEMBERED = 10_000;

function only(news: News, keep: (index: number) => boolean): News {
  const items = news.items.filter((_, index) => keep(index));
  const kinds = { thinking: 0, hug: 0, miss: 0, goodnight: 0 };
  for (const item of items) if ('kind' in item) kinds[item.kind] += 1;
  return { ...news, items, count: items.length, kinds } as News;
}

/** Plays what arrives once, a backlog as one, and tells the server only afterwards. */
export class Inbox {
  private readonly serial = createSerial();
  private backlog: Tap[] = [];
  private readonly unseen = { tap: new Map<string, Tap>(), message: new Map<string, Message>() };
  /** Stands in for the storage when that fails. */
  private readonly heardUnsaved = new Map<string, number>();
  private closed = false;

  constructor(private readonly ports: InboxPorts) {}

  forgetOldest(): void {
    for (const shelf of Object.values(SHELF)) this.ports.shelves.trim(shelf, REMEMBERED).catch(this.ports.onError);
  }

  receiveTap(tap: Tap, more: boolean): void {
    this.backlog.push(tap);
    if (more) return;
    const taps = this.backlog.splice(0);
    this.run(async () => {
      for (const each of taps) this.unseen.tap.set(each.id, each);
      if (!(await this.announce('tap'))) this.acknowledge(taps, false);
    });
  }

  receiveMessages(messages: Message[]): void {
    this.run(async () => {
      for (const message of messages) this.unseen.message.set(message.id, message);
      await this.announce('message');
    });
  }

  /** The next connection brings the whole backlog again. */
  dropPartialBacklog(): void {
    this.backlog = [];
  }

  hasUnseenTaps(): boolean {
    return this.unseen.tap.size > 0;
  }

  /** For a new connection, which brings again those that no other device has shown meanwhile. */
  forgetUnseenTaps(): void {
    this.run(async () => this.unseen.tap.clear());
  }

  /** Shows what came while the user was away. */
  catchUp(): void {
    for (const type of ['tap', 'message'] as const) this.run(() => this.announce(type));
  }

  close(): void {
    this.closed = true;
  }

  private run(work: () => Promise<unknown>): void {
    this.serial(work).catch(this.ports.onError);
  }

  /** Tells whether the user has now seen them. */
  private async announce(type: News['type']): Promise<boolean> {
    const { audience, onError } = this.ports;
    const news = { type, items: [...this.unseen[type].values()] } as News;
    if (news.items.length === 0) return true;
    const watching = audience.isWatching();
    if (!watching && !(await audience.canNotify())) return false;

    const before = await this.markHeard(news, watching ? HEARD.shown : HEARD.notified);
    if (this.closed) return false;
    const unshown = only(news, (index) => before[index] !== HEARD.shown);
    const anyNew = before.includes(HEARD.not);
    if (!watching) {
      if (anyNew) await audience.notify(unshown).catch(onError);
      return false;
    }
    if (unshown.items.length > 0) audience.show(unshown, anyNew);
    this.unseen[type].clear();
    if (news.type === 'tap') this.acknowledge(news.items, true);
    return true;
  }

  private async markHeard({ type, items }: News, level: number): Promise<number[]> {
    const ids = items.map(({ id }) => id);
    const stored = await this.ports.shelves.raise(SHELF[type], ids, level).catch(this.ports.onError);
    return ids.map((id, index) => {
      const before = Math.max(stored?.[index] ?? HEARD.not, this.heardUnsaved.get(id) ?? HEARD.not);
      if (!stored) this.heardUnsaved.set(id, Math.max(before, level));
      return before;
    });
  }

  private acknowledge(taps: Tap[], seen: boolean): void {
    if (this.closed) return;
    for (let start = 0; start < taps.length; start += MAX_RECEIPT_IDS) {
      const ids = taps.slice(start, start + MAX_RECEIPT_IDS).map(({ id }) => id);
      this.ports.send({ type: 'tap.received', ids, seen });
    }
  }
}
