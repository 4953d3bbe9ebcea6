import { Attempts } from './lib/limits/attempts';
import { unlockDatabase } from './lib/crypto/server-key';
import { Database } from './lib/database/database';
import { Notices } from './lib/broadcasts/broadcasts';
import type { RedisLink } from './lib/broadcasts/redis-relay';
import { createMailer } from './lib/mail/mailer';
import type { Services } from './lib/resources';
import type { Settings } from './lib/hosting/settings';

export type OpenServices = { services: Services; redisLink?: RedisLink; close: () => Promise<void> };

export async function openServices(settings: Settings, migrationsDir: string): Promise<OpenServices> {
  const db = await Database.open(settings);
  try {
    const keys = await unlockDatabase(settings, db, migrationsDir);
    const notices = new Notices();
    const redisLink = settings.redisUrl
      ? await (await import('./lib/broadcasts/redis-relay')).linkThroughRedis(settings.redisUrl, keys, notices)
      : undefined;
    const attempts = new Attempts(redisLink?.redis);
    return {
      services: { settings, db, keys, notices, attempts, mailer: createMailer(settings.mail) },
      redisLink,
      async close() {
        await redisLink?.close();
        await db.close();
      },
    };
  } catch (error) {
    await db.close();
    throw error;
  }
}
