import { EVERYTHING, type Tables, sortable, startingWith } from './database';

/** About 40 MB. */
export const MAX_THUMBNAILS = 500;

const THUMBNAIL = 'thumbnail/';
const QUEUED = 'queued/';

/** What stands for a photo's id until the server has given it one. */
export function queuedPhotoId(clientId: string): string {
  return QUEUED + clientId;
}

export function isQueuedPhoto(photoId: string | null | undefined): photoId is `${typeof QUEUED}${string}` {
  return photoId?.startsWith(QUEUED) ?? false;
}

export function clientIdOfPhoto(queuedId: string): string {
  return queuedId.slice(QUEUED.length);
}

/** A queued photo, or the thumbnail of one on the server. */
export async function readPhoto({ photos }: Tables, photoId: string): Promise<string | undefined> {
  const [row] = await photos.get([isQueuedPhoto(photoId) ? photoId : THUMBNAIL + photoId]);
  return row?.dataUri;
}

/** Those stored longest ago make room. */
export async function keepThumbnail({ photos }: Tables, photoId: string, dataUri: string): Promise<void> {
  const excess = (await photos.count('storedAt', EVERYTHING)) + 1 - MAX_THUMBNAILS;
  if (excess > 0)
    await photos.remove((await photos.list('storedAt', EVERYTHING, { limit: excess })).map(({ key }) => key));
  await photos.put([{ key: THUMBNAIL + photoId, dataUri, storedAt: sortable(Date.now()) }]);
}

export function removeThumbnails({ photos }: Tables, photoIds: string[]): Promise<void> {
  return photos.remove(photoIds.map((id) => THUMBNAIL + id));
}

export function eraseThumbnails({ photos }: Tables): Promise<void> {
  return photos.clear(startingWith(THUMBNAIL));
}
