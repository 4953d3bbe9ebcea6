import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { sqliteFile } from '../database/sqlite';
import { photosDir } from '../photos/photo-files';
import { toIso } from '../values';
import { MANIFEST, checksumOf, manifestSchema, photoFileNames, requireIntact, withSqlite } from './backup-format';

type Inspection = { takenAt: string; lostPhotoFiles: number };

// eslint-disable-next-line no-restricted-syntax -- a backup is of every couple
const LATEST_ACTIVITY = `SELECT MAX(at) FROM (
  SELECT MAX(sentAt) AS at FROM Tap UNION SELECT MAX(at) FROM Post UNION SELECT MAX(updatedAt) FROM Memory
  UNION SELECT MAX(lastUsedAt) FROM Session UNION SELECT MAX(createdAt) FROM User)`;

async function compareWithManifest(folder: string): Promise<Inspection> {
  const manifest = manifestSchema.safeParse(JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8'))).data;
  if (!manifest || manifest.database !== (await checksumOf(sqliteFile(folder))))
    throw new Error(`the database is not the one that ${MANIFEST} describes`);
  let lostPhotoFiles = 0;
  for (const [name, checksum] of Object.entries(manifest.photos))
    if (checksum !== (await checksumOf(path.join(photosDir(folder), name)))) lostPhotoFiles += 1;
  return { takenAt: manifest.takenAt, lostPhotoFiles };
}

/** Copying changes a file's date, so the backup is dated by the last thing that happened in it. */
function examineContents(folder: string): Inspection {
  return withSqlite(sqliteFile(folder), (database) => {
    requireIntact(database);
    const isLost = (name: string): boolean =>
      !statSync(path.join(photosDir(folder), name), { throwIfNoEntry: false })?.size;
    const latest = database.prepare<[], number | null>(LATEST_ACTIVITY).pluck().get();
    return { takenAt: toIso(latest ?? Date.now()), lostPhotoFiles: photoFileNames(database).filter(isLost).length };
  });
}

/** Throws unless the database is whole. */
export async function inspectBackup(folder: string): Promise<Inspection> {
  if (!existsSync(sqliteFile(folder))) throw new Error('the database is missing');
  return existsSync(path.join(folder, MANIFEST)) ? compareWithManifest(folder) : examineContents(folder);
}
