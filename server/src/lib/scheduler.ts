import { expireSessions } from './accounts/sessions';
import { expireSignInCodes } from './accounts/sign-in-codes';
import { log } from './log';
import { forgetOldPairingCodes } from './pairing/codes';
import { removeDueFiles } from './photos/photo-files';
import type { Resources } from './resources';
import { recountStreaks } from './space/recount';
import { destroyExpiredSpaces, eraseLeftovers, sweepUnusedPhotos, writeDueMilestones } from './space/upkeep';

const INTERVAL_MS = 5000;
/** Long work pauses in time for the next round, so that it delays no other job. */
const ROUND_MS = 4500;

/** Each finds its work in the database and claims it in a transaction, so among several servers it is done once. */
const JOBS = {
  writeDueMilestones,
  destroyExpiredSpaces,
  sweepUnusedPhotos,
  removeDueFiles,
  expireSignInCodes,
  expireSessions,
  forgetOldPairingCodes,
  eraseLeftovers,
};

async function runJobs(resources: Resources, hasTime?: () => boolean): Promise<void> {
  for (const [job, run] of Object.entries(JOBS))
    await run(resources, hasTime).catch((error: unknown) => log.error({ error, job }, 'A scheduled job failed'));
}

/** Catches up on what fell due while the server was off, then keeps up. Returns how to stop. */
export async function startScheduler(resources: Resources): Promise<() => Promise<void>> {
  await recountStreaks(resources);
  await runJobs(resources);
  let round: Promise<void> | undefined;
  let stopping = false;
  const timer = setInterval(() => {
    const endsAt = performance.now() + ROUND_MS;
    round ??= runJobs(resources, () => !stopping && performance.now() < endsAt).finally(() => (round = undefined));
  }, INTERVAL_MS);
  return async () => {
    stopping = true;
    clearInterval(timer);
    await round;
  };
}
