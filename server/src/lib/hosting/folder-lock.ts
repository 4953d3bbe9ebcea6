import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { SetupError } from '../refusal';

/** Long enough for a server that is just stopping. */
const LOCK_WAIT_MS = 1000;

/**
 * Takes the folder for this process, and returns how to let go. SQLite holds the lock through the operating system,
 * so it ends with the process, however that ends.
 */
export function lockDataFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(path.join(dataDir, 'server.lock'), { timeout: LOCK_WAIT_MS });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new SetupError(`Another server is already using ${dataDir}: stop it first.`);
  }
  return () => void lock.close();
}
