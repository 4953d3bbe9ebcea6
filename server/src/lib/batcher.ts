import { setImmediate } from 'node:timers/promises';

type Waiting<Item, Result> = { item: Item; resolve: (result: Result) => void; reject: (error: unknown) => void };

type BatchRules = {
  maxSize: number;
  /** Above 1, a batch that is full starts without waiting for the one before, and `run` must keep them in order. */
  maxRunning?: number;
};

/**
 * Runs together whatever arrived while the previous batch ran. There is no timer: a lone item goes at once,
 * and batches grow with the load. `run` answers in the order that it was asked.
 */
export class Batcher<Item, Result> {
  private readonly waiting: Record<'ahead' | 'behind', Waiting<Item, Result>[]> = { ahead: [], behind: [] };
  private readonly runners = new Set<Promise<void>>();
  private running = 0;

  constructor(
    private readonly run: (items: Item[]) => Promise<Result[]>,
    private readonly rules: BatchRules,
  ) {}

  /** Items that go `behind` get the room that the others leave in a batch. */
  add(item: Item, place: 'ahead' | 'behind' = 'ahead'): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting[place].push({ item, resolve, reject });
      if (this.running >= (this.rules.maxRunning ?? 1) || !this.hasBatchBeside(this.running)) return;
      const runner: Promise<void> = this.drain().then(() => void this.runners.delete(runner));
      this.runners.add(runner);
    });
  }

  async idle(): Promise<void> {
    while (this.runners.size > 0) await Promise.all(this.runners);
  }

  private hasBatchBeside(othersRunning: number): boolean {
    const { ahead, behind } = this.waiting;
    return ahead.length + behind.length >= (othersRunning > 0 ? this.rules.maxSize : 1);
  }

  private async drain(): Promise<void> {
    const { maxSize } = this.rules;
    this.running += 1;
    // Lets the event loop read the sockets first, so that what they hold joins the batch.
    if (this.running === 1) await setImmediate();
    while (this.hasBatchBeside(this.running - 1)) {
      const batch = this.waiting.ahead.splice(0, maxSize);
      batch.push(...this.waiting.behind.splice(0, maxSize - batch.length));
      try {
        const results = await this.run(batch.map(({ item }) => item));
        batch.forEach(({ resolve }, index) => resolve(results[index] as Result));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
      // Otherwise the next batch starts before these results are acted on, so that the two overlap.
      if (this.running === 1 && !this.hasBatchBeside(0)) await setImmediate();
    }
    this.running -= 1;
  }
}
