import { existsSync, fdatasyncSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { sqliteFile } from '../database/sqlite';
import { photosDir } from '../photos/photo-files';
import { SetupError } from '../refusal';
import {
  MANIFEST,
  UNFINISHED,
  checksumOf,
  copyIfThere,
  holdsLiveDatabase,
  photoFileNames,
  requireIntact,
  revokeWaysIn,
  withSqlite,
  type Manifest,
} from './backup-format';
import type { Settings } from './settings';

const PAGES_PER_STEP = 256;

async function copyDatabase(dataDir: string, snapshot: string): Promise<void> {
  const live = new Sqlite(sqliteFile(dataDir));
  const file = await open(snapshot, 'r+');
  try {
    // Outside one read transaction, the copy would begin again at every tap.
    live.exec('BEGIN; SELECT 1 FROM KeyCheck');
    await live.backup(snapshot, {
      progress() {
        // Flushed all at once, the file would keep the disk from the server's commits.
        fdatasyncSync(file.fd);
        return PAGES_PER_STEP;
      },
    });
  } finally {
    live.close();
    await file.close();
  }
  withSqlite(snapshot, (database) => database.pragma('journal_mode = DELETE'));
}

async function copyNewPhotos(names: string[], dataDir: string, folder: string): Promise<void> {
  const copied = new Set(await readdir(photosDir(folder)));
  for (const name of names.filter((file) => !copied.has(file)))
    await copyIfThere(path.join(photosDir(dataDir), name), path.join(photosDir(folder), name));
}

async function keepOnlyPhotos(names: Set<string>, folder: string): Promise<Manifest['photos']> {
  const photos: Manifest['photos'] = {};
  for (const name of await readdir(photosDir(folder))) {
    const file = path.join(photosDir(folder), name);
    const checksum = names.has(name) && (await checksumOf(file));
    if (checksum) photos[name] = checksum;
    else await rm(file);
  }
  return photos;
}

async function fill(folder: string, dataDir: string): Promise<void> {
  // The database takes its name last.
  const snapshot = path.join(folder, UNFINISHED);
  await writeFile(snapshot, '');
  await mkdir(photosDir(folder));
  // Before the snapshot as well as after it, so that a photo that is deleted meanwhile is already here.
  await copyNewPhotos(withSqlite(sqliteFile(dataDir), photoFileNames), dataDir, folder);
  const takenAt = new Date().toISOString();
  await copyDatabase(dataDir, snapshot);
  const names = withSqlite(snapshot, photoFileNames);
  await copyNewPhotos(names, dataDir, folder);
  withSqlite(snapshot, requireIntact);
  withSqlite(snapshot, revokeWaysIn);

  const photos = await keepOnlyPhotos(new Set(names), folder);
  const lost = names.length - Object.keys(photos).length;
  if (lost > 0) console.warn(`${photosDir(dataDir)} lacks ${lost} of its files, so the backup does too.`);
  const manifest = { takenAt, database: await checksumOf(snapshot), photos };
  await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest, null, 2), { flush: true });
  await rename(snapshot, sqliteFile(folder));
}

/** It is safe while the server runs, and takes no lock that a tap waits for. */
export async function backUp({ dataDir, databaseUrl }: Settings, target: string): Promise<void> {
  if (databaseUrl)
    throw new SetupError('With DATABASE_URL, back up with mysqldump --single-transaction, then copy DATA_DIR/photos.');
  if (!(await holdsLiveDatabase(dataDir)))
    throw new SetupError(`No server has kept its database in ${dataDir}: check DATA_DIR.`);
  const inPlace = existsSync(target);
  if (inPlace && (await readdir(target)).length > 0) throw new SetupError(`${target} is not empty: name a new folder.`);

  await mkdir(path.dirname(target), { recursive: true });
  // A folder that is already there may be a mount, which no other can be renamed to.
  const folder = inPlace ? target : await mkdtemp(`${target}.unfinished-`);
  try {
    await fill(folder, dataDir);
    if (!inPlace) await rename(folder, target);
  } catch (error) {
    const written = inPlace
      ? [photosDir(folder), path.join(folder, MANIFEST), path.join(folder, UNFINISHED)]
      : [folder];
    for (const place of written) await rm(place, { recursive: true, force: true });
    throw new SetupError(`No backup was made: ${(error as Error).message}.`);
  }
}
