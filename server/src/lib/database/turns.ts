type Work = 'taps' | 'other';

/** Long enough for the sockets to be read, so that a tap which came during one write goes before the next. */
const REST_MS = 1;

/**
 * One transaction at a time, across threads, so that none waits for SQLite's lock. Taps and other writes alternate:
 * however many writes are queued, a group of taps waits for one at most.
 */
export class Turns {
  private readonly waiting: Record<Work, (() => void)[]> = { taps: [], other: [] };
  private holders = 0;
  private isShared = false;
  private resting = false;

  async take<Result>(work: Work, task: () => Promise<Result>): Promise<Result> {
    if (work === 'taps' && this.holders === 0) this.holders = 1;
    else await this.queue(work);
    return this.hold(work, task);
  }

  /** A turn for taps that queue on their own thread. The next such task joins it, unless other work is waiting. */
  share<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isShared && this.waiting.taps.length + this.waiting.other.length === 0) {
      this.holders += 1;
      return this.hold('taps', task);
    }
    return this.take('taps', () => {
      this.isShared = true;
      return task();
    });
  }

  private async hold<Result>(work: Work, task: () => Promise<Result>): Promise<Result> {
    try {
      // What the previous turn committed is passed on first.
      if (work === 'other') await new Promise(setImmediate);
      return await task();
    } finally {
      this.holders -= 1;
      if (work === 'other') this.rest();
      this.pass();
    }
  }

  private queue(work: Work): Promise<void> {
    return new Promise((begin) => {
      this.waiting[work].push(begin);
      this.pass();
    });
  }

  private pass(): void {
    if (this.holders > 0) return;
    this.isShared = false;
    const begin = (this.resting ? undefined : this.waiting.other.shift()) ?? this.waiting.taps.shift();
    if (!begin) return;
    this.holders = 1;
    begin();
  }

  private rest(): void {
    this.resting = true;
    setTimeout(() => {
      this.resting = false;
      this.pass();
    }, REST_MS);
  }
}
