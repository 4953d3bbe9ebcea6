import { EVERYTHING, type Tables, sortable } from './database';
import { isQueuedPhoto } from './photos';
import type { Write } from '../sync/write';

export type OutboxChange = (writes: Write[]) => Write[];

function photosOf(writes: Write[]): string[] {
  return writes.map((write) => (write.type === 'memory' ? write.changes.photoId : null)).filter(isQueuedPhoto);
}

export async function readOutbox({ outbox }: Tables): Promise<Write[]> {
  return (await outbox.list('position', EVERYTHING)).map(({ write }) => write);
}

/** Stores what `change` makes of the writes, oldest first, and gives it back. A photo goes with its last write. */
export async function changeOutbox({ outbox, photos }: Tables, change: OutboxChange): Promise<Write[]> {
  const rows = await outbox.list('position', EVERYTHING);
  const before = rows.map(({ write }) => write);
  const after = change(before);

  const left = new Map(rows.map((row) => [row.key, row]));
  let last = Number(rows.at(-1)?.position ?? 0);
  const changed = after.flatMap((write) => {
    const row = left.get(write.clientId);
    left.delete(write.clientId);
    return row?.write === write ? [] : { key: write.clientId, write, position: row?.position ?? sortable(++last) };
  });
  await outbox.remove([...left.keys()]);
  await outbox.put(changed);

  const wanted = photosOf(after);
  await photos.remove(photosOf(before).filter((id) => !wanted.includes(id)));
  return after;
}
