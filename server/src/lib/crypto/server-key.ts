import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from '../database/database';
import { SetupError } from '../refusal';
import type { Settings } from '../hosting/settings';
import { Keyring } from './keyring';

const MIN_KEY_LENGTH = 32;
const HOW_TO_MAKE_ONE = 'Make one with: openssl rand -hex 32';

async function storedKeyHash(db: Database): Promise<string | undefined> {
  if (!(await db.hasTable('KeyCheck'))) return undefined;
  const [row] = await db.read.sql.rows<{ keyHash: string }>('SELECT keyHash FROM KeyCheck');
  return row?.keyHash;
}

async function readOrMakeKey({ secretKey, keyFile, databaseUrl }: Settings, hasData: boolean): Promise<string> {
  if (secretKey) return secretKey;
  const stored = existsSync(keyFile) && (await readFile(keyFile, 'utf8')).trim();
  if (stored) return stored;
  if (hasData)
    throw new SetupError(`The data is sealed, but its key is not at ${keyFile}. Restore that file, or set SECRET_KEY.`);
  if (databaseUrl) throw new SetupError(`DATABASE_URL needs a key in SECRET_KEY or KEY_FILE. ${HOW_TO_MAKE_ONE}`);

  const key = randomBytes(32).toString('hex');
  await mkdir(path.dirname(keyFile), { recursive: true });
  // A start that was killed just here has left the file empty.
  await rm(keyFile, { force: true });
  await writeFile(keyFile, `${key}\n`, { mode: 0o600, flag: 'wx', flush: true });
  console.log(`Made a new key at ${keyFile}. Keep a copy: the data can't be read without it.`);
  return key;
}

/** Migrates the database, but only once the key is known to be this data's, so a wrong key changes nothing. */
export async function unlockDatabase(settings: Settings, db: Database, migrationsDir: string): Promise<Keyring> {
  const storedHash = await storedKeyHash(db);
  const key = await readOrMakeKey(settings, storedHash !== undefined);
  const keys = new Keyring(key);
  const keyHash = keys.hash('key-check', '');
  const requireMatch = (hash: string | undefined): void => {
    if (hash !== undefined && hash !== keyHash)
      throw new SetupError('This is not the key that sealed the data. Put the original in KEY_FILE or SECRET_KEY.');
  };

  requireMatch(storedHash);
  if (key.length < MIN_KEY_LENGTH)
    throw new SetupError(`The key needs ${MIN_KEY_LENGTH} characters or more. ${HOW_TO_MAKE_ONE}`);
  await db.migrate(migrationsDir);
  if (storedHash === undefined) {
    // Another server may be starting on the same empty database: the first key stays.
    await db.write(({ sql }) => sql.upsert('KeyCheck', [{ id: 1, keyHash }], { key: ['id'], keep: ['keyHash'] }));
    requireMatch(await storedKeyHash(db));
  }
  return keys;
}
