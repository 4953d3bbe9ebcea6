import type { PhotoWhereInput } from '../../generated/sqlite/models';
import type { Queries } from '../database/database';
import { queueFileRemoval } from '../photos/photo-files';

export async function deletePhotos({ orm, sql }: Queries, where: PhotoWhereInput): Promise<void> {
  for (const { id } of await orm.photo.findMany({ where, select: { id: true } })) {
    // The condition is checked again, since a memory may have taken the photo meanwhile.
    const { count } = await orm.photo.deleteMany({ where: { ...where, id } });
    if (count > 0) await queueFileRemoval(sql, id);
  }
}

/** Destroys a space's rows, its key with them, and queues its files. Returns who could still read it. */
export async function destroySpace(queries: Queries, coupleId: string): Promise<string[]> {
  const members = await queries.orm.membership.findMany({ where: { coupleId } });
  await deletePhotos(queries, { coupleId });
  await queries.orm.couple.deleteMany({ where: { id: coupleId } });
  return members.map(({ userId }) => userId);
}

/** Removes all that the user wrote, in every space that they had. Returns their former partners. */
export async function leaveEverySpace(queries: Queries, userId: string): Promise<string[]> {
  const { orm, sql } = queries;
  const { membership } = orm;
  const formerPartnerIds: string[] = [];
  for (const { coupleId } of await membership.findMany({ where: { userId } })) {
    // If both leave at once, the second must see that the first has gone.
    await sql.rows(`SELECT id FROM Couple WHERE id = ? ${sql.dialect.lockRows}`, [coupleId]);
    await deletePhotos(queries, { coupleId, ownerId: userId });
    await membership.deleteMany({ where: { coupleId, userId } });
    const remaining = await membership.findFirst({ where: { coupleId } });
    if (remaining) formerPartnerIds.push(remaining.userId);
    else await destroySpace(queries, coupleId);
  }
  return formerPartnerIds;
}
