import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoSize } from '@couples/contract/requests';

import type { SealingKey } from '../crypto/sealing-key';
import type { Sql } from '../database/sql';
import { log } from '../log';
import type { Resources } from '../resources';

export type Renditions = Record<PhotoSize, Buffer>;

const REMOVALS_A_ROUND = 100;
const RETRY_MS = 1000;
const SIZES: PhotoSize[] = ['full', 'thumbnail'];

export function photosDir(dataDir: string): string {
  return path.join(dataDir, 'photos');
}

function fileName(id: string, size: PhotoSize): string {
  return `${id}.${size}`;
}

export function fileNamesOf(id: string): string[] {
  return SIZES.map((size) => fileName(id, size));
}

function fileOf({ settings }: Resources, id: string, size: PhotoSize): string {
  return path.join(photosDir(settings.dataDir), fileName(id, size));
}

export async function writePhotoFiles(
  resources: Resources,
  key: SealingKey,
  id: string,
  renditions: Renditions,
): Promise<void> {
  await mkdir(photosDir(resources.settings.dataDir), { recursive: true, mode: 0o700 });
  for (const size of SIZES)
    await writeFile(fileOf(resources, id, size), key.sealBytes(renditions[size], `photo:${id}:${size}`), {
      mode: 0o600,
      flush: true,
    });
}

export async function readPhotoFile(
  resources: Resources,
  key: SealingKey,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  return key.openBytes(await readFile(fileOf(resources, id, size)), `photo:${id}:${size}`);
}

/** Called in the transaction that deletes the photo's row, so that no crash can leave its files behind. */
export function queueFileRemoval(sql: Sql, photoId: string, dueAt = 0): Promise<void> {
  return sql.upsert('FileRemoval', [{ photoId, dueAt }], { key: ['photoId'] });
}

export function cancelFileRemoval(sql: Sql, photoId: string): Promise<void> {
  return sql.run('DELETE FROM FileRemoval WHERE photoId = ?', [photoId]);
}

/** Removes some of the files that are due. What fails goes to the back of the queue. */
export async function removeDueFiles(resources: Resources): Promise<void> {
  const { db } = resources;
  const now = Date.now();
  const due = await db.read.orm.fileRemoval.findMany({
    where: { dueAt: { lte: now } },
    orderBy: { dueAt: 'asc' },
    take: REMOVALS_A_ROUND,
  });
  if (due.length === 0) return;
  const failed: string[] = [];
  for (const { photoId } of due) {
    try {
      for (const size of SIZES) await rm(fileOf(resources, photoId, size), { force: true });
    } catch (error) {
      log.warn({ error }, "Couldn't remove a photo's files yet");
      failed.push(photoId);
    }
  }
  await db.write(async ({ orm, sql }) => {
    await orm.fileRemoval.deleteMany({ where: { photoId: { in: due.map(({ photoId }) => photoId) } } });
    for (const photoId of failed) await queueFileRemoval(sql, photoId, now + RETRY_MS);
  });
}
