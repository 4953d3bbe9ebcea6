type Lane = 'taps' | 'other';

/** Long enough for the sockets to be read, so that a tap which came during one write goes before the next. */
const REST_MS = 1;

/**
 * One transaction at a time, across threads, so that none waits for SQLite's lock. Taps and other writes alternate:
 * however many writes are queued, a group of taps waits for one at most.
 */
export class Turns {
  private readonly waiting: Record<Lane, (() => void)[]> = { taps: [], other: [] };
  private taken = false;
  private resting = false;

  async take<Result>(lane: Lane, task: () => Promise<Result>): Promise<Result> {
    if (lane === 'taps' && !this.taken) this.taken = true;
    else await this.queue(lane);
    try {
      // What the previous turn committed is passed on first.
      if (lane === 'other') await new Promise(setImmediate);
      return await task();
    } finally {
      this.taken = false;
      if (lane === 'other') this.rest();
      this.pass();
    }
  }

  private queue(lane: Lane): Promise<void> {
    return new Promise((begin) => {
      this.waiting[lane].push(begin);
      this.pass();
    });
  }

  private pass(): void {
    if (this.taken) return;
    const begin = this.waiting.taps.shift() ?? (this.resting ? undefined : this.waiting.other.shift());
    this.taken = begin !== undefined;
    begin?.();
  }

  private rest(): void {
    this.resting = true;
    setTimeout(() => {
      this.resting = false;
      this.pass();
    }, REST_MS);
  }
}
