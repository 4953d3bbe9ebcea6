import { CLOSE_CODE } from '@couples/contract/frames';
import type { Me, Tap } from '@couples/contract/records';

import type { Caller } from '../lib/accounts/sessions';
import type { Notice } from '../lib/broadcasts/broadcasts';
import { log } from '../lib/log';
import { loadUnseenTaps, type Overview, type SessionState } from '../lib/space/overview';
import { toTap, type TapRow } from '../lib/space/tap-rows';
import { deliveryOf } from '../lib/taps/group';
import type { SocketContext } from './context';
import type { Link } from './guarded-socket';

const BACKLOG_PAGE = 200;
const MAX_HELD_NOTICES = 2000;

/**
 * What a signed-in socket is told, in order. It knows the number of the last tap that it has covered, so it sends
 * none twice, and on any sign of a gap it holds its notices and catches up from the database.
 */
export class Feed {
  /** Undefined until `ready`; null while unpaired. */
  private coupleId: string | null | undefined;
  private lastTapNumber = 0;
  /** Defined while catching up. */
  private held: Notice[] | undefined;
  /** The user's latest tap, until its delivery has been reported. */
  undeliveredTapId: string | undefined;

  constructor(
    private readonly context: SocketContext,
    private readonly link: Link,
    readonly caller: Caller,
    readonly origin: string,
  ) {}

  offer(notice: Notice): void {
    if (notice.type === 'revoked') {
      if (notice.sessionId === this.caller.sessionId) this.signOut();
    } else if (this.held) {
      if (this.held.push(notice) > MAX_HELD_NOTICES) this.link.terminate();
    } else if (notice.type === 'changed' || this.isBehind(notice)) void this.catchUp(notice);
    else this.deliver(notice);
  }

  /** Compares the socket with the database, for notices that never came. */
  check(state: SessionState | undefined): void {
    if (!state) this.signOut();
    else if (!this.held && (state.coupleId !== this.coupleId || (state.tapCount ?? 0) > this.lastTapNumber))
      void this.catchUp();
  }

  reportDelivery(tap: Tap): void {
    if (tap.id !== this.undeliveredTapId) return;
    for (const frame of deliveryOf(tap)) {
      this.undeliveredTapId = undefined;
      this.link.send(frame);
    }
  }

  evict(): void {
    this.link.close(CLOSE_CODE.overLimit, 'Too many connections');
  }

  async catchUp(cause?: Notice): Promise<void> {
    const held: Notice[] = (this.held = []);
    try {
      const { sessionStates, overviews } = this.context;
      // The session is read again, in case it was revoked before this feed could hear of it.
      const [session, overview] = await Promise.all([
        sessionStates.add(this.caller.sessionId),
        overviews.add(this.caller.userId),
      ]);
      if (!session || !overview) return this.signOut();
      this.sendMe(overview.me, cause?.type === 'changed');
      await this.sendBacklog(overview);
    } catch (error) {
      log.error({ error }, "Couldn't bring a socket up to date");
      return this.link.close(CLOSE_CODE.tryAgain, 'Try again');
    }
    this.held = undefined;
    if (cause) this.deliver(cause);
    for (const notice of held) this.offer(notice);
  }

  private isBehind(notice: Extract<Notice, { coupleId: string }>): boolean {
    return notice.coupleId !== this.coupleId || (notice.type === 'tap' && notice.number > this.lastTapNumber + 1);
  }

  private deliver(notice: Notice): void {
    if (!('coupleId' in notice) || notice.coupleId !== this.coupleId) return;
    if (notice.type === 'frame') {
      const { frame } = notice;
      if (frame.type === 'tap.delivered' && frame.id === this.undeliveredTapId) this.undeliveredTapId = undefined;
      return this.link.send(frame);
    }
    const { number, tap, streak, origin } = notice;
    if (number <= this.lastTapNumber) return;
    this.lastTapNumber = number;
    if (tap.senderId === this.caller.userId) this.undeliveredTapId = tap.id;
    if (origin !== this.origin) this.link.send({ type: 'tap', tap, streak });
  }

  private sendMe(me: Me, changed: boolean): void {
    const before = this.coupleId;
    this.coupleId = me.couple?.id ?? null;
    if (before !== this.coupleId) this.lastTapNumber = 0;

    if (before === undefined) this.link.send({ type: 'ready', me });
    else if (before !== this.coupleId) this.link.send({ type: me.couple ? 'pair.joined' : 'pair.dissolved', me });
    else if (changed) this.link.send({ type: 'partner', me });

    const lastTap = me.couple?.lastTap;
    if (lastTap && before === this.coupleId) this.reportDelivery(lastTap);
    this.undeliveredTapId = lastTap && !lastTap.deliveredAt ? lastTap.id : undefined;
  }

  /** Each tap waits until the next is known, to say whether more follow; each page waits until the last has left. */
  private async sendBacklog(overview: Overview): Promise<void> {
    const streak = overview.me.couple?.streak;
    if (!streak) return;
    let waiting: TapRow | undefined;
    let page: TapRow[];
    do {
      const after = waiting?.number ?? this.lastTapNumber;
      page = await loadUnseenTaps(this.context.services, overview, { after, limit: BACKLOG_PAGE });
      this.link.expectReceipts(page.length);
      let written: Promise<void> | undefined;
      for (const next of page) {
        const tap = waiting && toTap(waiting);
        if (tap) written = new Promise((resolve) => this.link.send({ type: 'tap', tap, streak, more: true }, resolve));
        waiting = next;
      }
      await written;
    } while (page.length === BACKLOG_PAGE && this.link.isOpen);
    if (waiting) this.link.send({ type: 'tap', tap: toTap(waiting), streak });
    this.lastTapNumber = Math.max(this.lastTapNumber, overview.tapCount);
  }

  private signOut(): void {
    this.link.close(CLOSE_CODE.unauthenticated, 'Sign in again');
  }
}
