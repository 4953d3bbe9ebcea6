import type { AppFrame } from '@/contract/frames';
import { MAX_RECEIPT_IDS } from '@/contract/limits';
import type { Message, Milestone, Tap } from '@/contract/records';

import { type MarkExchange, raiseMarks, readMarks } from './marks';
import { type OwnMarks, PROGRESS } from './progress';
import { coalesce } from '../serial';
import type { Tables } from '../storage/database';
import type { OwnerStorage } from '../storage/device-storage';
import { readValue } from '../storage/kept';
import { NOTHING_UNREAD, type Unread, readUnread } from '../storage/unread';

/** `count` things that the partner sent. `items` are the newest few, oldest first. */
export type News = { type: 'tap'; items: Tap[]; count: number } | { type: 'message'; items: Message[]; count: number };

/** The user, as far as the inbox needs to reach them. */
export type Audience = {
  isWatching(): boolean;
  canNotify(): Promise<boolean>;
  /** Only the first of a burst is `audible`. */
  show(news: News, audible: boolean): void;
  notify(news: News): Promise<void>;
};

export type InboxPorts = {
  storage: OwnerStorage;
  audience: Audience;
  marks: MarkExchange;
  isLocked(): boolean;
  send(frame: AppFrame): void;
  onMilestone(milestone: Milestone): void;
  onError(error: unknown): void;
};

type Claim = { fresh: Unread; before: OwnMarks; after: OwnMarks };

/** About as long as a pack plays. */
const BURST_MS = 1000;

function newsOf({ newestTaps, tapCount, messages, messageCount }: Unread): News[] {
  const news: News[] = [
    { type: 'tap', items: newestTaps, count: tapCount },
    { type: 'message', items: messages, count: messageCount },
  ];
  return news.filter(({ count }) => count > 0);
}

/** What no device has announced. With `take`, it counts as announced from here on: of two tabs that race, one gets it. */
async function claim(tables: Tables, take: boolean): Promise<Claim | undefined> {
  const [before, progress] = await Promise.all([readMarks(tables), readValue(tables, PROGRESS)]);
  const upTo = progress?.cursor ?? 0;
  const fresh = await readUnread(tables, { tapsAfter: before.tapsAnnounced, after: before.announced, upTo });
  if (fresh.count === 0 && before.tapsAnnounced <= before.announced) return undefined;
  const taken = take && { announced: upTo, tapsAnnounced: Math.max(upTo, fresh.lastTapSeq) };
  return { fresh, before, after: await raiseMarks(tables, { received: upTo, ...taken }) };
}

/** Announces what is on the device once across a person's devices, and only afterwards acknowledges it. */
export class Inbox {
  /** The stored taps that the server has not been told were seen, and whether it knows them to be delivered. */
  private readonly unseen = new Map<string, { delivered: boolean }>();
  /** The marks before the first notification since the user last looked. */
  private awaySince: OwnMarks | undefined;
  private soundedAt = 0;
  private lastUnstoredSeq = 0;
  private closed = false;

  readonly announce = coalesce(() => this.announceFresh().catch(this.ports.onError));

  constructor(private readonly ports: InboxPorts) {}

  isWatched(): boolean {
    return this.ports.audience.isWatching() && !this.ports.isLocked();
  }

  /** Its receipt follows the next announcement. */
  tapStored(id: string): void {
    this.unseen.set(id, { delivered: false });
  }

  /** A phone with no room still feels a tap. It gets no receipt, so the server keeps it. */
  tapNotStored(tap: Tap, seq: number): void {
    if (this.closed || seq <= this.lastUnstoredSeq || !this.isWatched()) return;
    this.lastUnstoredSeq = seq;
    this.show([{ type: 'tap', items: [tap], count: 1 }], false);
  }

  close(): void {
    this.closed = true;
  }

  private async announceFresh(): Promise<void> {
    const { storage, audience, marks, onMilestone } = this.ports;
    const stored = [...this.unseen];
    const watched = this.isWatched();
    const reachable = watched || (await audience.canNotify());
    if (this.closed) return;
    const claimed = await storage.transaction((tables) => claim(tables, reachable));
    if (this.closed) return;
    if (claimed && watched) {
      const { fresh, before } = claimed;
      // After an absence the taps come by socket and the rest by a call, but it is all one arrival.
      this.show(newsOf(fresh), fresh.tapCount === 0 && before.tapsAnnounced > before.announced);
      fresh.milestones.forEach(onMilestone);
    } else if (claimed && reachable) await this.notify(claimed);
    if (watched) this.awaySince = undefined;

    const due = stored.filter(([, { delivered }]) => watched || !delivered);
    for (const [id, receipt] of due) {
      receipt.delivered = true;
      if (watched && this.unseen.get(id) === receipt) this.unseen.delete(id);
    }
    this.acknowledge(
      due.map(([id]) => id),
      watched,
    );
    if (claimed) marks.tell(claimed.after);
  }

  private show(news: News[], silent: boolean): void {
    for (const each of news) {
      const audible = !silent && Math.abs(Date.now() - this.soundedAt) > BURST_MS;
      if (audible) this.soundedAt = Date.now();
      this.ports.audience.show(each, audible);
    }
  }

  /** A notification replaces the last of its type, so it counts all that has come since the user left. */
  private async notify({ fresh, before, after }: Claim): Promise<void> {
    const { storage, audience, onError } = this.ports;
    const since = (this.awaySince ??= before);
    const span = {
      tapsAfter: Math.max(since.tapsAnnounced, after.read),
      after: Math.max(since.announced, after.read),
      upTo: after.announced,
    };
    const all = (await storage.transaction((tables) => readUnread(tables, span))) ?? NOTHING_UNREAD;
    const types = newsOf(fresh).map(({ type }) => type);
    for (const news of newsOf(all)) if (types.includes(news.type)) await audience.notify(news).catch(onError);
  }

  private acknowledge(ids: string[], seen: boolean): void {
    for (let start = 0; start < ids.length; start += MAX_RECEIPT_IDS) {
      this.ports.send({ type: 'tap.received', ids: ids.slice(start, start + MAX_RECEIPT_IDS), seen });
    }
  }
}
