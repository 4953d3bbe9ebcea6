import { Refusal } from '../refusal';

/** What one caller can have under way. The rest of `most` wait in order. */
const MAX_RUNNING = 16;
/** A caller's share of the main thread, which also passes every tap on. */
const SHARE = 0.25;
/** The work that a caller who has been quiet gets without a pause. */
const BURST_MS = 100;
/** A call that takes longer is waiting for a disk or a network, so the next needn't wait for it. */
const HEAD_START_MS = 50;

/** Starts a call, and calls back when it is over. */
type Start = (over: () => void) => void;

function busyMs(): number {
  return performance.eventLoopUtilization().active;
}

class CallQueue {
  readonly waiting: Start[] = [];
  running = 0;
  /** When the work done so far will have been within the caller's share. */
  paidAt = 0;
  private blocked = false;

  advance(): void {
    if (this.blocked || this.running >= MAX_RUNNING || this.waiting.length === 0) return;
    this.blocked = true;
    const pauseMs = this.paidAt - BURST_MS / SHARE - performance.now();
    if (pauseMs > 0) setTimeout(() => this.startNext(), pauseMs);
    else this.startNext();
  }

  private startNext(): void {
    const [startedAt, busyBefore] = [performance.now(), busyMs()];
    let charged = false;
    const charge = (): void => {
      if (!charged) {
        charged = true;
        this.blocked = false;
        this.paidAt = Math.max(this.paidAt, startedAt) + Math.min(busyMs() - busyBefore, HEAD_START_MS) / SHARE;
      }
      this.advance();
    };
    const headStart = setTimeout(charge, HEAD_START_MS);
    this.running += 1;
    this.waiting.shift()?.(() => {
      this.running -= 1;
      clearTimeout(headStart);
      charge();
    });
  }
}

/** Starts each caller's calls one after another, with pauses once they have used their share of the server's time. */
export class CallQueues {
  private readonly queues = new Map<string, CallQueue>();

  constructor(private readonly most: number) {
    setInterval(() => this.forgetIdle(), 10_000).unref();
  }

  join(caller: string, start: Start): void {
    const queue = this.queues.get(caller) ?? new CallQueue();
    if (queue.running + queue.waiting.length >= this.most)
      throw new Refusal('rate_limited', `At most ${this.most} requests can be under way at once.`, {
        retryAfterMs: 1000,
      });
    this.queues.set(caller, queue);
    queue.waiting.push(start);
    queue.advance();
  }

  private forgetIdle(): void {
    for (const [caller, { running, waiting, paidAt }] of this.queues)
      if (running + waiting.length === 0 && paidAt < performance.now()) this.queues.delete(caller);
  }
}
