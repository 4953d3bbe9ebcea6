import { setImmediate } from 'node:timers/promises';

type Waiting<Item, Result> = { item: Item; resolve: (result: Result) => void; reject: (error: unknown) => void };

/**
 * Runs together whatever arrived while the previous batch ran. There is no timer: a lone item goes at once,
 * and batches grow with the load. `run` answers in the order that it was asked.
 */
export class Batcher<Item, Result> {
  private readonly waiting: Waiting<Item, Result>[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly run: (items: Item[]) => Promise<Result[]>,
    private readonly maxSize = 256,
  ) {}

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    // Lets the event loop read the sockets first, so that what they hold joins the batch.
    await setImmediate();
    while (this.waiting.length > 0) {
      const batch = this.waiting.splice(0, this.maxSize);
      try {
        const results = await this.run(batch.map(({ item }) => item));
        batch.forEach(({ resolve }, index) => resolve(results[index] as Result));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
      // Otherwise the next batch starts before these results are acted on, so that the two overlap.
      if (this.waiting.length === 0) await setImmediate();
    }
    this.draining = undefined;
  }
}
