import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { connectSqlite, sqliteFile } from '../database/sqlite';
import { photosDir } from '../photos/photo-files';
import { SetupError } from '../refusal';
import type { Settings } from './settings';

async function copyPhotos(dataDir: string, target: string): Promise<void> {
  if (!existsSync(photosDir(dataDir))) return;
  for (const name of await readdir(photosDir(dataDir))) {
    await copyFile(path.join(photosDir(dataDir), name), path.join(photosDir(target), name)).catch(
      (error: NodeJS.ErrnoException) => {
        // Its owner has just deleted it.
        if (error.code !== 'ENOENT') throw error;
      },
    );
  }
}

/** Writes a folder that can be used as DATA_DIR. It is safe while the server runs. */
export async function backUp({ dataDir, databaseUrl }: Settings, target: string): Promise<void> {
  if (databaseUrl)
    throw new SetupError('With DATABASE_URL, back up with mysqldump --single-transaction, then copy DATA_DIR/photos.');
  if (!existsSync(sqliteFile(dataDir))) throw new SetupError(`There is no database in ${dataDir}: check DATA_DIR.`);
  if (existsSync(target) && (await readdir(target)).length > 0)
    throw new SetupError(`${target} is not empty: name a new folder.`);

  await mkdir(photosDir(target), { recursive: true, mode: 0o700 });
  const database = await connectSqlite(sqliteFile(dataDir), []);
  try {
    await database.executeRaw({
      sql: 'VACUUM INTO ?',
      args: [sqliteFile(target)],
      argTypes: [{ scalarType: 'string', arity: 'scalar' }],
    });
  } finally {
    await database.dispose();
  }
  // After the database, since a photo's files are written before its row.
  await copyPhotos(dataDir, target);
}
