import { Attempts } from './lib/limits/attempts';
import { unlockDatabase } from './lib/crypto/server-key';
import { Database } from './lib/database/database';
import { Broadcasts } from './lib/broadcasts/broadcasts';
import type { RedisRelay } from './lib/broadcasts/redis-relay';
import { createMailer } from './lib/mail/mailer';
import type { Resources } from './lib/resources';
import { lockDataFolder } from './lib/hosting/folder-lock';
import { adoptCopiedBackup } from './lib/hosting/restore';
import type { Settings } from './lib/hosting/settings';

export type OpenResources = { resources: Resources; redisRelay?: RedisRelay; close: () => Promise<void> };

export async function openResources(settings: Settings, migrationsDir: string): Promise<OpenResources> {
  let unlockFolder: (() => void) | undefined;
  if (!settings.databaseUrl) {
    unlockFolder = lockDataFolder(settings.dataDir);
    await adoptCopiedBackup(settings.dataDir);
  }
  const db = await Database.open(settings);
  try {
    const keys = await unlockDatabase(settings, db, migrationsDir);
    const broadcasts = new Broadcasts();
    const redisRelay = settings.redisUrl
      ? await (await import('./lib/broadcasts/redis-relay')).relayThroughRedis(settings.redisUrl, keys, broadcasts)
      : undefined;
    const attempts = new Attempts(redisRelay?.redis);
    return {
      resources: { settings, db, keys, broadcasts, attempts, mailer: createMailer(settings.mail) },
      redisRelay,
      async close() {
        await redisRelay?.close();
        await db.close();
        unlockFolder?.();
      },
    };
  } catch (error) {
    await db.close();
    throw error;
  }
}
