import { Attempts } from './lib/attempts';
import { unlockDatabase } from './lib/crypto/server-key';
import { Database } from './lib/database/database';
import { Notices } from './lib/events/notices';
import type { RedisLink } from './lib/events/redis-link';
import { createMailer } from './lib/mailer';
import type { Services } from './lib/services';
import type { Settings } from './lib/settings';

export type OpenServices = { services: Services; redisLink?: RedisLink; close: () => Promise<void> };

export async function openServices(settings: Settings, migrationsDir: string): Promise<OpenServices> {
  const db = await Database.open(settings);
  try {
    const keys = await unlockDatabase(settings, db, migrationsDir);
    const notices = new Notices();
    const redisLink = settings.redisUrl
      ? await (await import('./lib/events/redis-link')).linkThroughRedis(settings.redisUrl, keys, notices)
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
