import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { unlockDatabase } from '../crypto/server-key';
import { Database } from '../database/database';
import { sqliteFile } from '../database/sqlite';
import { photosDir } from '../photos/photo-files';
import { SetupError } from '../refusal';
import {
  MANIFEST,
  UNFINISHED,
  copyIfThere,
  holdsLiveDatabase,
  photoFileNames,
  revokeWaysIn,
  withSqlite,
} from './backup-format';
import { inspectBackup } from './backup-inspection';
import { lockDataFolder } from './folder-lock';
import { restoreNoticeFile, writeRestoreNotice } from './restore-notice';
import type { Settings } from './settings';

export const ALLOW_LOST_PHOTOS = '--allow-lost-photos';

type Backup = { source: string; allowLostPhotos?: boolean };

// Relative to a data folder.
const DATABASE = sqliteFile('');
const PHOTOS = photosDir('');
const JOURNALS = [`${DATABASE}-wal`, `${DATABASE}-shm`, `${DATABASE}-journal`];
const ALL_DATA = [DATABASE, ...JOURNALS, PHOTOS, MANIFEST, restoreNoticeFile('')];

async function photosIn(folder: string): Promise<string[]> {
  const names = existsSync(photosDir(folder)) ? await readdir(photosDir(folder)) : [];
  return names.map((name) => path.join(PHOTOS, name));
}

async function moveIfThere(names: string[], from: string, to: string): Promise<void> {
  for (const name of names.filter((file) => existsSync(path.join(from, file)))) {
    await mkdir(path.dirname(path.join(to, name)), { recursive: true });
    await rename(path.join(from, name), path.join(to, name));
  }
}

/** Inside the data folder, which may be the only place that can be written to. */
function folderForReplaced(dataDir: string): string {
  return path.join(dataDir, `replaced-${new Date().toISOString().replaceAll(':', '-')}`);
}

function requireFinished(folder: string): void {
  if (existsSync(path.join(folder, UNFINISHED)))
    throw new SetupError(`${folder} is incomplete: a backup or restore into it was cut short. Restore a whole backup.`);
}

/** Turns the copy of a backup in `folder` into a server's data, and gives the backup's date. */
async function bringToLife(folder: string, replaced: string, { source, allowLostPhotos }: Backup): Promise<string> {
  // They are another database's, and SQLite would write them into this one.
  await moveIfThere(JOURNALS, folder, replaced);
  const { takenAt, lostPhotoFiles } = await inspectBackup(folder).catch((error: Error) => {
    throw new SetupError(`${source} is damaged or incomplete (${error.message}). Restore a whole backup.`);
  });
  if (lostPhotoFiles > 0 && !allowLostPhotos)
    throw new SetupError(
      `${source} is incomplete: it has lost ${lostPhotoFiles} of its photo files. To take the rest: restore DIR ${ALLOW_LOST_PHOTOS}`,
    );

  const known = new Set(withSqlite(sqliteFile(folder), photoFileNames));
  const strays = (await photosIn(folder)).filter((file) => !known.has(path.basename(file)));
  await moveIfThere(strays, folder, replaced);
  await writeRestoreNotice(folder, takenAt);
  withSqlite(sqliteFile(folder), (database) => {
    // One with a manifest was written without them.
    if (!existsSync(path.join(folder, MANIFEST))) revokeWaysIn(database);
    // Last: until this, a start that is cut short finds a backup again.
    database.pragma('journal_mode = WAL');
  });
  await rm(path.join(folder, MANIFEST), { force: true });
  return takenAt;
}

function report(takenAt: string, replaced: string): void {
  console.log(`Restored the backup of ${takenAt}. Everyone has to sign in again.`);
  if (existsSync(replaced)) console.log(`What it replaced is kept in ${replaced}. Delete that once all is well.`);
}

/** Before the server opens its folder: a backup that was copied there by hand is restored as by the command. */
export async function adoptCopiedBackup(dataDir: string): Promise<void> {
  requireFinished(dataDir);
  if (await holdsLiveDatabase(dataDir)) return;
  const isNew = [DATABASE, MANIFEST, PHOTOS].every(
    (name) => !statSync(path.join(dataDir, name), { throwIfNoEntry: false })?.size,
  );
  if (isNew) return;
  const replaced = folderForReplaced(dataDir);
  report(await bringToLife(dataDir, replaced, { source: dataDir }), replaced);
}

async function copyBackup(source: string, staging: string): Promise<void> {
  // A stopped server's own folder, such as one that a restore replaced, has its last commits in its journal.
  const wasLive = await holdsLiveDatabase(source);
  await mkdir(photosDir(staging), { recursive: true });
  for (const name of [DATABASE, wasLive ? `${DATABASE}-wal` : MANIFEST, ...(await photosIn(source))])
    await copyIfThere(path.join(source, name), path.join(staging, name));
  if (wasLive) withSqlite(sqliteFile(staging), (database) => database.pragma('journal_mode = DELETE'));
}

/** Nothing is replaced until a copy of the backup has been checked, opened with the key and migrated. */
export async function restore(settings: Settings, migrationsDir: string, backup: Backup): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  if (databaseUrl) throw new SetupError('With DATABASE_URL, load your dump with mysql: docs/hosting.md has the steps.');
  requireFinished(backup.source);
  if (!existsSync(sqliteFile(backup.source))) throw new SetupError(`There is no backup in ${backup.source}.`);

  const unlock = lockDataFolder(dataDir);
  const staging = path.join(dataDir, 'restoring');
  const clearStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });
  try {
    await clearStaging();
    await copyBackup(backup.source, staging);
    const takenAt = await bringToLife(staging, folderForReplaced(staging), backup);
    const db = await Database.open({ ...settings, dataDir: staging });
    await unlockDatabase(settings, db, migrationsDir).finally(() => db.close());

    const replaced = folderForReplaced(dataDir);
    await writeFile(path.join(dataDir, UNFINISHED), '', { flush: true });
    await moveIfThere(ALL_DATA, dataDir, replaced);
    await moveIfThere(ALL_DATA, staging, dataDir);
    await rm(path.join(dataDir, UNFINISHED));
    report(takenAt, replaced);
  } finally {
    await clearStaging();
    unlock();
  }
}
