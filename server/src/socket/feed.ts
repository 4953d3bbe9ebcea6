import { CLOSE_CODE } from '@couples/contract/frames';
import type { Me, Tap } from '@couples/contract/records';

import type { Caller } from '../lib/accounts/sessions';
import type { Broadcast } from '../lib/broadcasts/broadcasts';
import { log } from '../lib/log';
import { noteAppOpened } from '../lib/mail/alerts';
import { loadUnseenTaps, type Overview, type SessionState } from '../lib/space/overview';
import { toTap, type TapRow } from '../lib/space/tap-rows';
import { deliveryOf } from '../lib/taps/group';
import type { SocketContext } from './context';
import type { GuardedSocket } from './guarded-socket';
import { TAPS_PER_STEP } from './backlog-pacer';

const LONG_BACKLOG = 1000;
const MAX_HELD_BROADCASTS = 2000;

/**
 * What a signed-in socket is told, in order. It knows the number of the last change that it has covered, so it sends
 * no tap twice, and on any sign of a gap it holds its broadcasts and catches up from the database.
 */
export class Feed {
  /** Undefined until `ready`; null while unpaired. */
  private coupleId: string | null | undefined;
  private lastSeq = 0;
  /** Defined while catching up. */
  private held: Broadcast[] | undefined;
  /** The user's latest tap, until its delivery has been reported. */
  undeliveredTapId: string | undefined;
  private getsMail = false;

  constructor(
    private readonly context: SocketContext,
    private readonly socket: GuardedSocket,
    readonly caller: Caller,
    readonly origin: string,
  ) {}

  /** Resolves when the socket may speak: after `ready` and its backlog, or the start of a long one. */
  start(): Promise<void> {
    return new Promise((resolve) => void this.catchUp(undefined, resolve).then(resolve));
  }

  offer(broadcast: Broadcast): void {
    if (broadcast.type === 'revoked') {
      if (broadcast.sessionId === this.caller.sessionId) this.signOut();
    } else if (broadcast.type === 'frame' && broadcast.frame.type === 'marks' && broadcast.coupleId === this.coupleId) {
      // Marks only rise, so they need no order, and a long backlog would pile them up.
      this.deliver(broadcast);
    } else if (this.held) {
      if (this.held.push(broadcast) > MAX_HELD_BROADCASTS) this.socket.terminate();
    } else if (broadcast.type === 'changed' || this.isBehind(broadcast)) void this.catchUp(broadcast);
    else this.deliver(broadcast);
  }

  /** Compares the socket with the database, for broadcasts that never came. */
  check(state: SessionState | undefined): void {
    if (!state) this.signOut();
    else if (!this.held && (state.coupleId !== this.coupleId || (state.seq ?? 0) > this.lastSeq)) void this.catchUp();
  }

  reportDelivery(tap: Tap): void {
    if (tap.id !== this.undeliveredTapId) return;
    for (const frame of deliveryOf(tap)) {
      this.undeliveredTapId = undefined;
      this.socket.send(frame);
    }
  }

  async noteIfInView(): Promise<void> {
    if (this.getsMail && !this.socket.inBackground) await noteAppOpened(this.context.resources, this.caller.userId);
  }

  evict(): void {
    this.socket.close(CLOSE_CODE.overLimit, 'Too many connections');
  }

  private async catchUp(cause?: Broadcast, onLongBacklog?: () => void): Promise<void> {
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
      await this.sendBacklog(overview, onLongBacklog);
    } catch (error) {
      log.error({ error }, "Couldn't bring a socket up to date");
      return this.socket.close(CLOSE_CODE.tryAgain, 'Try again');
    }
    this.held = undefined;
    if (cause) this.deliver(cause);
    for (const broadcast of held) this.offer(broadcast);
  }

  private isBehind({ coupleId, frame }: Extract<Broadcast, { type: 'frame' }>): boolean {
    return coupleId !== this.coupleId || ('seq' in frame && frame.seq > this.lastSeq + 1);
  }

  private deliver(broadcast: Broadcast): void {
    if (broadcast.type !== 'frame' || broadcast.coupleId !== this.coupleId) return;
    const { frame, origin } = broadcast;
    if (frame.type === 'tap' && frame.seq <= this.lastSeq) return;
    if ('seq' in frame) this.lastSeq = Math.max(this.lastSeq, frame.seq);
    if (frame.type === 'tap' && frame.tap.senderId === this.caller.userId) this.undeliveredTapId = frame.tap.id;
    if (frame.type === 'tap.delivered' && frame.id === this.undeliveredTapId) this.undeliveredTapId = undefined;
    if (origin !== this.origin) this.socket.send(frame);
  }

  private sendMe(me: Me, changed: boolean): void {
    const before = this.coupleId;
    this.getsMail = me.user.mailAlerts;
    this.coupleId = me.couple?.id ?? null;
    if (before !== this.coupleId) this.lastSeq = 0;

    if (before === undefined) this.socket.send({ type: 'ready', me });
    else if (before !== this.coupleId) this.socket.send({ type: me.couple ? 'pair.joined' : 'pair.dissolved', me });
    else if (changed || (me.couple?.seq ?? 0) > this.lastSeq) this.socket.send({ type: 'partner', me });

    const lastTap = me.couple?.lastTap;
    if (lastTap && before === this.coupleId) this.reportDelivery(lastTap);
    this.undeliveredTapId = lastTap && !lastTap.deliveredAt ? lastTap.id : undefined;
  }

  /** Each tap waits until the next is known, to say whether more follow; each page waits until the last has left. */
  private async sendBacklog(overview: Overview, onLong?: () => void): Promise<void> {
    const streak = overview.me.couple?.streak;
    if (!streak) return;
    let waiting: TapRow | undefined;
    let page: TapRow[];
    let sent = 0;
    do {
      if (sent > 0) await this.context.backlogPacer.wait();
      if (sent === LONG_BACKLOG) onLong?.();
      const after = waiting?.seq ?? this.lastSeq;
      page = await loadUnseenTaps(this.context.resources, overview, { after, limit: TAPS_PER_STEP });
      this.socket.expectReceipts(page.length);
      let written: Promise<void> | undefined;
      for (const next of page) {
        const row = waiting;
        if (row)
          written = new Promise((resolve) =>
            this.socket.send({ type: 'tap', seq: row.seq, tap: toTap(row), streak, more: true }, resolve),
          );
        waiting = next;
      }
      await written;
      sent += page.length;
    } while (page.length === TAPS_PER_STEP && this.socket.isOpen);
    if (waiting) this.socket.send({ type: 'tap', seq: waiting.seq, tap: toTap(waiting), streak });
    this.lastSeq = Math.max(this.lastSeq, overview.me.couple?.seq ?? 0);
  }

  private signOut(): void {
    this.socket.close(CLOSE_CODE.unauthenticated, 'Sign in again');
  }
}
