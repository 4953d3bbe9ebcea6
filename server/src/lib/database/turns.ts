type Work = 'taps' | 'other';

/** Long enough for the sockets to be read, so that a tap which came during one write goes before the next. */
const REST_MS = 1;

/**
 * One transaction at a time, across threads, so that none waits for SQLite's lock. Taps and other writes alternate:
 * however many writes are queued, a group of taps waits for one at most.
 */
export class Turns {
  private readonly waiting: Record<Work, (() => void)[]> = { taps: [], other: [] };
  private taken = false;
  private resting = false;

  async take<Result>(work: Work, task: () => Promise<Result>): Promise<Result> {
    if (work === 'taps' && !this.taken) this.taken = true;
    else await this.queue(work);
    try {
      // What the previous turn committed is passed on first.
      if (work === 'other') await new Promise(setImmediate);
      return await task();
    } finally {
      this.taken = false;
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
