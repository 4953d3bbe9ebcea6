import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { Refusal } from '../refusal';

const MINUTE = 60;
const DAY = 86_400;

/** Points in so many seconds. Signing in is limited by e-mail and network only, so no one can lock out a device. */
const LIMITS = {
  codesByEmail: { points: 10, duration: 10 * MINUTE },
  mailsByNetwork: { points: 60, duration: 10 * MINUTE },
  wrongCodesByEmail: { points: 30, duration: DAY },
  wrongPasswordsByEmail: { points: 10, duration: 15 * MINUTE },
  wrongSignInsByNetwork: { points: 100, duration: 10 * MINUTE },
  wrongJoinsByUser: { points: 10, duration: 15 * MINUTE },
  wrongJoinsByNetwork: { points: 100, duration: 60 * MINUTE },
  writesByUser: { points: 1000, duration: MINUTE },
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
        const message =
          name === 'wrongCodesByEmail'
            ? 'Too many wrong codes were tried for this address. Ask for a new one.'
            : `Too many tries. Try again in ${waitInWords(retryAfterMs)}.`;
        throw new Refusal('rate_limited', message, { retryAfterMs });
      });
  }

  async isUsedUp(name: LimitName, key: string): Promise<boolean> {
    const state = await this.limiters[name]?.get(key);
    return !!state && state.msBeforeNext > 0 && state.consumedPoints >= LIMITS[name].points;
  }

  /** Counts only refused guesses, but pays first, so that guesses sent together can't pass the limit. */
  async guess<Result>(keys: Keys, check: () => Promise<Result>, points = 1): Promise<Result> {
    await this.count(keys, points);
    let wrong = false;
    try {
      return await check();
    } catch (error) {
      wrong = error instanceof Refusal;
      throw error;
    } finally {
      if (!wrong) for (const [name, key] of Object.entries(keys)) await this.limiters[name]?.reward(key, points);
    }
  }
}
