import { setTimeout as sleep } from 'node:timers/promises';

/** About a millisecond's work, to send or to acknowledge. */
export const TAPS_PER_STEP = 50;
const GAP_MS = 4;

/** Backlogs, their receipts and long frames go a step at a time, all sockets in turn, which leaves room for live taps. */
export class BacklogPacer {
  private nextStep: Promise<unknown> = Promise.resolve();

  wait(): Promise<unknown> {
    const step = this.nextStep;
    this.nextStep = step.then(() => sleep(GAP_MS));
    return step;
  }
}
