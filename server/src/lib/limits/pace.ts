import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

const oneAtATime = pLimit(1);

/** All downloads take their steps in turn, and rest as long as each took, so most taps find the server free. */
export function inStep<Result>(work: () => Promise<Result>): Promise<Result> {
  return oneAtATime(async () => {
    const start = performance.now();
    const result = await work();
    await sleep(performance.now() - start);
    return result;
  });
}
