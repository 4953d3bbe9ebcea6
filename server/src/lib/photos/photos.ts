import { HOUR_MS } from '@couples/contract/days';
import type { PhotoSize } from '@couples/contract/requests';

import { log } from '../log';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { changeSpace, noAccess, readSpaceOfPhoto, type LockedSpace, type Space } from '../space/access';
import { photoBytesOf } from '../space/photo-usage';
import { randomId } from '../values';
import { cancelFileRemoval, queueFileRemoval, readPhotoFile, writePhotoFiles } from './photo-files';
import { renderPhoto } from './renditions';

const QUOTA_GIB = 2;
/** What a smaller photo counts as, or the quota would have room for millions of rows and files. */
const LEAST_BYTES = 128 * 1024;
const UNFINISHED_UPLOAD_MS = HOUR_MS;

async function requireRoom(space: Space, bytes: number): Promise<void> {
  if ((await photoBytesOf(space)) + bytes > QUOTA_GIB * 2 ** 30)
    throw new Refusal(
      'quota_exceeded',
      `Your space, with any past one that can still be read, holds ${QUOTA_GIB} GB of photos. Delete some to add more.`,
      { field: 'photo' },
    );
}

async function findRepeated({ records, viewer }: Space, clientId?: string): Promise<{ id: string } | null> {
  return clientId ? records.photo.findFirst({ where: { ownerId: viewer.id, clientId }, select: { id: true } }) : null;
}

export async function addPhoto(
  resources: Resources,
  space: Space,
  upload: Buffer,
  clientId?: string,
): Promise<{ id: string }> {
  const { coupleId, viewer, key } = space;
  const earlier = await findRepeated(space, clientId);
  if (earlier) return earlier;
  // A full space is refused before the costly part.
  await requireRoom(space, LEAST_BYTES);
  const renditions = await renderPhoto(upload);
  const bytes = Math.max(LEAST_BYTES, renditions.full.length + renditions.thumbnail.length);
  await requireRoom(space, bytes);

  const id = randomId();
  // Queued before the files exist and cancelled with the row, so that a failure in between leaves nothing.
  await resources.db.write(({ sql }) => queueFileRemoval(sql, id, Date.now() + UNFINISHED_UPLOAD_MS));
  await writePhotoFiles(resources, key, id, renditions);
  return changeSpace(resources, { userId: viewer.id, coupleId }, async (locked) => {
    const meanwhile = await findRepeated(locked, clientId);
    if (meanwhile) return meanwhile;
    await requireRoom(locked, bytes);
    await locked.records.photo.create({
      data: { id, coupleId, ownerId: viewer.id, clientId, bytes, unusedSince: Date.now() },
    });
    await cancelFileRemoval(locked.sql, id);
    return { id };
  });
}

export async function readPhoto(resources: Resources, userId: string, id: string, size: PhotoSize): Promise<Buffer> {
  const { records, key } = await readSpaceOfPhoto(resources, userId, id);
  const photo = await records.photo.findFirst({ where: { id } });
  if (!photo) throw noAccess();
  return readPhotoFile(resources, key, photo.id, size).catch((error: NodeJS.ErrnoException) => {
    // Any other fault of the disk may pass.
    if (error.syscall && error.code !== 'ENOENT') throw error;
    log.error({ error }, 'A photo is missing or damaged');
    throw new Refusal('not_found', "That photo is damaged on the server and can't be shown");
  });
}

/** Only the uploader can put a photo in a memory, and only in one. */
export async function claimPhoto({ records, viewer }: LockedSpace, id: string): Promise<void> {
  const { count } = await records.photo.updateMany({
    where: { id, ownerId: viewer.id, unusedSince: { not: null } },
    data: { unusedSince: null },
  });
  if (count === 0) throw new Refusal('not_found', 'That photo is gone. Choose it again.', { field: 'photoId' });
}

export async function discardPhoto({ records, sql }: LockedSpace, id: string): Promise<void> {
  await records.photo.deleteMany({ where: { id } });
  await queueFileRemoval(sql, id);
}
