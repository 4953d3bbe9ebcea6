import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { Refusal } from '../refusal';

const MINUTE = 60;
const DAY = 86_400;
const TEXT_MIB_A_DAY = 4;

/** Everyone behind a proxy that doesn't say who is calling. No one's wrong guesses are counted against it. */
export const UNKNOWN_NETWORK = 'unknown';

/** Points in so many seconds. Signing in is limited by e-mail and network only, so no one can lock out a device. */
const LIMITS = {
  codesByEmail: { points: 10, duration: 10 * MINUTE },
  mailsByNetwork: { points: 60, duration: 10 * MINUTE },
  wrongCodesByEmail: { points: 30, duration: DAY },
  wrongPasswordsByEmail: { points: 10, duration: 15 * MINUTE },
  wrongSignInsByNetwork: { points: 100, duration: 10 * MINUTE },
  wrongJoinsByUser: { points: 10, duration: 15 * MINUTE },
  wrongJoinsByNetwork: { points: 100, duration: 60 * MINUTE },
  hellosByUser: { points: 600, duration: MINUTE },
  writesByUser: { points: 1000, duration: MINUTE },
  textBytesByUser: { points: TEXT_MIB_A_DAY * 2 ** 20, duration: DAY },
  photosByUser: { points: 100, duration: 10 * MINUTE },
} as const;

type LimitName = keyof typeof LIMITS;
/** Checked in the order given: put the network first, so that a refused stranger spends nothing of the account's. */
type Keys = Partial<Record<LimitName, string>>;

function waitInWords(ms: number): string {
  const minutes = Math.ceil(ms / 60_000);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

const tooManyTries = (wait: string): string => `Too many tries. Try again in ${wait}.`;

const REFUSALS: Partial<Record<LimitName, typeof tooManyTries>> = {
  wrongCodesByEmail: () => 'Too many wrong codes were tried for this address. Ask for a new one.',
  textBytesByUser: (wait) => `An account can write ${TEXT_MIB_A_DAY} MB of text a day. Try again in ${wait}.`,
};

export class Attempts {
  private readonly limiters: Record<string, RateLimiterAbstract> = {};

  constructor(redis?: Redis) {
    for (const [name, limit] of Object.entries(LIMITS)) {
      const local = new RateLimiterMemory({ ...limit, keyPrefix: name });
      this.limiters[name] = redis
        ? new RateLimiterRedis({ ...limit, keyPrefix: name, storeClient: redis, insuranceLimiter: local })
        : local;
    }
  }

  async count(keys: Keys, points = 1): Promise<void> {
    for (const [name, key] of Object.entries(keys))
      await this.limiters[name]?.consume(key, points).catch((error: unknown) => {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterMs = error.msBeforeNext;
        const words = REFUSALS[name as LimitName] ?? tooManyTries;
        throw new Refusal('rate_limited', words(waitInWords(retryAfterMs)), { retryAfterMs });
      });
  }

  async isUsedUp(name: LimitName, key: string): Promise<boolean> {
    const state = await this.limiters[name]?.get(key);
    return !!state && state.msBeforeNext > 0 && state.consumedPoints >= LIMITS[name].points;
  }

  /** Counts only refused guesses, but pays first, so that guesses sent together can't pass the limit. */
  async guess<Result>(given: Keys, check: () => Promise<Result>, points = 1): Promise<Result> {
    const keys = Object.fromEntries(Object.entries(given).filter(([, key]) => key !== UNKNOWN_NETWORK));
    await this.count(keys, points);
    let wrong = false;
    try {
      return await check();
    } catch (error) {
      wrong = error instanceof Refusal && error.code !== 'unavailable';
      throw error;
    } finally {
      if (!wrong) for (const [name, key] of Object.entries(keys)) await this.limiters[name]?.reward(key, points);
    }
  }
}
