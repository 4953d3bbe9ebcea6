import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

const REST_FACTOR = 3;
/** A step that would earn more was waiting for the disk or the database, and not working. */
const LONGEST_REST_MS = 200;

const oneAtATime = pLimit(1);

/** Downloads and erasures take their steps in turn and rest after each, so that most taps find the server free. */
export function inStep<Result>(work: () => Promise<Result>): Promise<Result> {
  return oneAtATime(async () => {
    const start = performance.now();
    const result = await work();
    await sleep(Math.min((performance.now() - start) * REST_FACTOR, LONGEST_REST_MS));
    return result;
  });
}
