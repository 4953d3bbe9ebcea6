import pLimit from 'p-limit';

import { Refusal } from '../refusal';

/** For work that fills a core: one piece at a time, so that taps keep the other cores. */
export function shortQueue(
  maxWaiting: number,
  whenFull: string,
): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const inTurn = pLimit(1);
  return async (work) => {
    if (inTurn.pendingCount >= maxWaiting) throw new Refusal('unavailable', whenFull, { retryAfterMs: 3000 });
    return inTurn(work);
  };
}
