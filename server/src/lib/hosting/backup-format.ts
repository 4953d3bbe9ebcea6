import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import Sqlite from 'better-sqlite3';
import * as z from 'zod';

import { sqliteFile } from '../database/sqlite';
import { fileNamesOf } from '../photos/photo-files';

/** Lies in a folder for as long as a backup or a restore has not filled it. */
export const UNFINISHED = 'UNFINISHED';
/** Release 0.1 wrote none. */
export const MANIFEST = 'backup.json';

/** Each file is known by its SHA-256. */
export const manifestSchema = z.object({
  takenAt: z.iso.datetime(),
  database: z.string(),
  photos: z.record(z.string(), z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** In SQLite's file header. */
const WRITE_VERSION = { offset: 18, wal: 2 };

/** A server keeps its database in WAL mode, and no backup is in it. Opening the file to ask would replay a stale journal. */
export async function holdsLiveDatabase(folder: string): Promise<boolean> {
  const file = sqliteFile(folder);
  if (!existsSync(file)) return false;
  const header = await buffer(createReadStream(file, { end: WRITE_VERSION.offset }));
  return header[WRITE_VERSION.offset] === WRITE_VERSION.wal;
}

export function withSqlite<Result>(file: string, work: (database: Sqlite.Database) => Result): Result {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

export function requireIntact(database: Sqlite.Database): void {
  if (database.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw new Error('the database is corrupt');
}

export function photoFileNames(database: Sqlite.Database): string[] {
  // eslint-disable-next-line no-restricted-syntax -- a backup is of every couple
  const ids = database.prepare<[], string>('SELECT id FROM Photo').pluck().all();
  return ids.flatMap(fileNamesOf);
}

/** Any of these may be revoked after the backup is taken, and must not come back with it. */
export function revokeWaysIn(database: Sqlite.Database): void {
  database.exec(`
    PRAGMA secure_delete = ON;
    DELETE FROM Session;
    DELETE FROM SignInCode;
    DELETE FROM PairingCode WHERE NOT redeemed`);
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function checksumOf(file: string): Promise<string | undefined> {
  const hash = createHash('sha256');
  return pipeline(createReadStream(file), hash).then(() => hash.digest('hex'), unlessMissing);
}

/** The copy is on disk when this resolves. */
export async function copyIfThere(from: string, to: string): Promise<void> {
  const source = await open(from).catch(unlessMissing);
  if (source) await pipeline(source.createReadStream(), createWriteStream(to, { flush: true }));
}
