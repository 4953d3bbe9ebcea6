import type { AppFrameOf } from '@couples/contract/frames';
import { TAP_LIMIT } from '@couples/contract/limits';

import type { SentTap, TapRefusal } from '../lib/space/store-taps';
import type { TapCommitter } from '../lib/taps/committer';
import { deliveryOf, type TapAnswer } from '../lib/taps/group';
import type { Feed } from './feed';
import type { GuardedSocket } from './guarded-socket';

/** A tap that was refused for now. `heard` says that the refusal has reached the app. */
type Hold = { clientId: string; code: TapRefusal['code']; until: number; heard: boolean };

type ArrivedTap = SentTap & { arrivedAt: number };

const LEAST_WAIT_MS = 100;
/** Taps that a stalled link hands over together can come out dated this much in the wrong order. */
const JITTER_MS = 1000;

/** A tap that names none follows the one ahead of it on its socket, where their ages leave the order in doubt. */
function impliedFollows({ madeAt }: ArrivedTap, ahead: ArrivedTap | undefined): string | undefined {
  return ahead && madeAt < ahead.arrivedAt && madeAt > ahead.madeAt - JITTER_MS ? ahead.clientId : undefined;
}

/**
 * Keeps one socket's taps in order. Those that come during a commit wait for its answer. Once one is refused for now,
 * so is every new one, until it comes again or the app, knowing of the refusal, has let its time pass.
 */
export class TapQueue {
  private readonly waiting: ArrivedTap[] = [];
  private committing = false;
  private lastAccepted: ArrivedTap | undefined;
  private hold: Hold | undefined;

  constructor(
    private readonly committer: TapCommitter,
    private readonly socket: GuardedSocket,
    private readonly feed: Feed,
  ) {}

  async add({ clientId, coupleId, kind, ageMs, follows }: AppFrameOf<'tap'>): Promise<void> {
    const arrivedAt = Date.now();
    this.waiting.push({
      clientId,
      coupleId,
      kind,
      follows,
      arrivedAt,
      madeAt: arrivedAt - Math.max(0, Math.round(ageMs)),
    });
    if (this.committing) return;
    this.committing = true;
    while (this.waiting.length > 0) await this.commitNext();
    this.committing = false;
  }

  private async commitNext(): Promise<void> {
    const heldBy = this.refusalInForce();
    // During a hold they go one by one, since the next may be the one that ends it.
    const taps = this.waiting.splice(0, heldBy ? 1 : TAP_LIMIT.count);
    taps.forEach((tap, index) => (tap.follows ??= impliedFollows(tap, taps[index - 1] ?? this.lastAccepted)));
    const { caller, origin } = this.feed;
    const job = { type: 'taps', userId: caller.userId, origin, taps, heldBy } as const;
    await this.committer.submit(job, (answer, index) => this.answer(taps[index] as ArrivedTap, answer));
  }

  private refusalInForce(): TapRefusal | undefined {
    const { hold } = this;
    if (!hold) return undefined;
    const leftMs = hold.until - Date.now();
    const isOver = this.waiting[0]?.clientId === hold.clientId || (hold.heard && leftMs <= 0);
    if (!isOver) return { code: hold.code, retryAfterMs: Math.max(LEAST_WAIT_MS, leftMs) };
    return (this.hold = undefined);
  }

  private answer(tap: ArrivedTap, answer: TapAnswer): void {
    this.socket.send(answer);
    if (answer.type === 'tap.accepted') {
      this.lastAccepted = tap;
      for (const delivery of deliveryOf(answer.tap)) this.socket.send(delivery);
    } else if (answer.retryAfterMs !== undefined && !this.hold) {
      const until = Date.now() + answer.retryAfterMs;
      const hold: Hold = (this.hold = { clientId: tap.clientId, code: answer.code, until, heard: false });
      this.socket.onceHeard(() => (hold.heard = true));
    }
  }
}
