import { CLOSE_CODE } from '@couples/contract/frames';
import type { Me, Tap } from '@couples/contract/records';

import type { Caller } from '../lib/accounts/sessions';
import type { Broadcast } from '../lib/broadcasts/broadcasts';
import { log } from '../lib/log';
import { loadUnseenTaps, type Overview, type SessionState } from '../lib/space/overview';
import { toTap, type TapRow } from '../lib/space/tap-rows';
import { deliveryOf } from '../lib/taps/group';
import type { SocketContext } from './context';
import type { GuardedSocket } from './guarded-socket';

const BACKLOG_PAGE = 200;
const MAX_HELD_BROADCASTS = 2000;

/**
 * What a signed-in socket is told, in order. It knows the number of the last tap that it has covered, so it sends
 * none twice, and on any sign of a gap it holds its broadcasts and catches up from the database.
 */
export class Feed {
  /** Undefined until `ready`; null while unpaired. */
  private coupleId: string | null | undefined;
  private lastTapNumber = 0;
  /** Defined while catching up. */
  private held: Broadcast[] | undefined;
  /** The user's latest tap, until its delivery has been reported. */
  undeliveredTapId: string | undefined;

  constructor(
    private readonly context: SocketContext,
    private readonly socket: GuardedSocket,
    readonly caller: Caller,
    readonly origin: string,
  ) {}

  offer(broadcast: Broadcast): void {
    if (broadcast.type === 'revoked') {
      if (broadcast.sessionId === this.caller.sessionId) this.signOut();
    } else if (this.held) {
      if (this.held.push(broadcast) > MAX_HELD_BROADCASTS) this.socket.terminate();
    } else if (broadcast.type === 'changed' || this.isBehind(broadcast)) void this.catchUp(broadcast);
    else this.deliver(broadcast);
  }

  /** Compares the socket with the database, for broadcasts that never came. */
  check(state: SessionState | undefined): void {
    if (!state) this.signOut();
    else if (!this.held && (state.coupleId !== this.coupleId || (state.tapCount ?? 0) > this.lastTapNumber))
      void this.catchUp();
  }

  reportDelivery(tap: Tap): void {
    if (tap.id !== this.undeliveredTapId) return;
    for (const frame of deliveryOf(tap)) {
      this.undeliveredTapId = undefined;
      this.socket.send(frame);
    }
  }

  evict(): void {
    this.socket.close(CLOSE_CODE.overLimit, 'Too many connections');
  }

  async catchUp(cause?: Broadcast): Promise<void> {
    const held: Broadcast[] = (this.held = []);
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
      return this.socket.close(CLOSE_CODE.tryAgain, 'Try again');
    }
    this.held = undefined;
    if (cause) this.deliver(cause);
    for (const broadcast of held) this.offer(broadcast);
  }

  private isBehind(broadcast: Extract<Broadcast, { coupleId: string }>): boolean {
    return (
      broadcast.coupleId !== this.coupleId || (broadcast.type === 'tap' && broadcast.number > this.lastTapNumber + 1)
    );
  }

  private deliver(broadcast: Broadcast): void {
    if (!('coupleId' in broadcast) || broadcast.coupleId !== this.coupleId) return;
    if (broadcast.type === 'frame') {
      const { frame } = broadcast;
      if (frame.type === 'tap.delivered' && frame.id === this.undeliveredTapId) this.undeliveredTapId = undefined;
      return this.socket.send(frame);
    }
    const { number, tap, streak, origin } = broadcast;
    if (number <= this.lastTapNumber) return;
    this.lastTapNumber = number;
    if (tap.senderId === this.caller.userId) this.undeliveredTapId = tap.id;
    if (origin !== this.origin) this.socket.send({ type: 'tap', tap, streak });
  }

  private sendMe(me: Me, changed: boolean): void {
    const before = this.coupleId;
    this.coupleId = me.couple?.id ?? null;
    if (before !== this.coupleId) this.lastTapNumber = 0;

    if (before === undefined) this.socket.send({ type: 'ready', me });
    else if (before !== this.coupleId) this.socket.send({ type: me.couple ? 'pair.joined' : 'pair.dissolved', me });
    else if (changed) this.socket.send({ type: 'partner', me });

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
      page = await loadUnseenTaps(this.context.resources, overview, { after, limit: BACKLOG_PAGE });
      this.socket.expectReceipts(page.length);
      let written: Promise<void> | undefined;
      for (const next of page) {
        const tap = waiting && toTap(waiting);
        if (tap)
          written = new Promise((resolve) => this.socket.send({ type: 'tap', tap, streak, more: true }, resolve));
        waiting = next;
      }
      await written;
    } while (page.length === BACKLOG_PAGE && this.socket.isOpen);
    if (waiting) this.socket.send({ type: 'tap', tap: toTap(waiting), streak });
    this.lastTapNumber = Math.max(this.lastTapNumber, overview.tapCount);
  }

  private signOut(): void {
    this.socket.close(CLOSE_CODE.unauthenticated, 'Sign in again');
  }
}
