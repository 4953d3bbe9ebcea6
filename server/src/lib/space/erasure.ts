import type { PhotoWhereInput } from '../../generated/sqlite/models';
import type { Queries } from '../database/database';
import { placeholders } from '../database/sql';
import { queueFileRemoval } from '../photos/photo-files';

type Member = { coupleId: string; userId: string };

/** Few enough that a tap which waits for the step hardly notices. */
const ROWS_A_STEP = 200;
const PHOTOS_A_STEP = 50;

/** What a member can have without end, words first: each table with its owner's column, and one that names a row. */
const GROWING_TABLES = [
  ['Memory', 'authorId', 'id'],
  ['Post', 'authorId', 'id'],
  ['RemovedMemory', 'authorId', 'id'],
  ['AppliedWrite', 'userId', 'clientId'],
  ['Tap', 'senderId', 'id'],
] as const;

/** From this commit on, no one can read what these members wrote. `eraseStep` then clears it. */
async function markLeft({ orm }: Queries, where: Partial<Member>): Promise<void> {
  await orm.membership.updateMany({ where, data: { leftAt: Date.now(), sealedName: null, sealedStatus: null } });
}

/** Destroys a space's key and shuts it. Returns who could still read it. */
export async function destroySpace(queries: Queries, coupleId: string): Promise<string[]> {
  const members = await queries.orm.membership.findMany({ where: { coupleId } });
  await queries.orm.couple.updateMany({ where: { id: coupleId }, data: { wrappedKey: '' } });
  await markLeft(queries, { coupleId });
  return members.filter(({ leftAt }) => leftAt === null).map(({ userId }) => userId);
}

/** Takes all that the user wrote out of every space that they had. Returns their former partners. */
export async function leaveEverySpace(queries: Queries, userId: string): Promise<string[]> {
  await markLeft(queries, { userId });
  const partners = await queries.sql.rows<{ userId: string }>(
    `SELECT DISTINCT theirs.userId FROM Membership mine JOIN Membership theirs ON theirs.coupleId = mine.coupleId
     WHERE mine.userId = ? AND theirs.userId <> mine.userId`,
    [userId],
  );
  return partners.map((partner) => partner.userId);
}

/** Deletes some of these photos and queues their files. Says how many it found. */
export async function deleteSomePhotos({ orm, sql }: Queries, where: PhotoWhereInput): Promise<number> {
  const idsOf = async (filter: PhotoWhereInput): Promise<string[]> =>
    (await orm.photo.findMany({ where: filter, select: { id: true }, take: PHOTOS_A_STEP })).map(({ id }) => id);
  const ids = await idsOf(where);
  if (ids.length === 0) return 0;
  // The condition is checked again, since a memory may have taken a photo meanwhile.
  await orm.photo.deleteMany({ where: { ...where, id: { in: ids } } });
  const spared = await idsOf({ id: { in: ids } });
  for (const id of ids) if (!spared.includes(id)) await queueFileRemoval(sql, id);
  return ids.length;
}

async function deleteSomeRows({ sql }: Queries, { coupleId, userId }: Member): Promise<number> {
  for (const [table, owner, name] of GROWING_TABLES) {
    const ofMember = `coupleId = ? AND ${owner} = ?`;
    const rows = await sql.rows<{ name: string }>(
      `SELECT ${name} AS name FROM ${table} WHERE ${ofMember} LIMIT ${ROWS_A_STEP}`,
      [coupleId, userId],
    );
    if (rows.length === 0) continue;
    const names = rows.map((row) => row.name);
    // Given the member too, the planner would walk all their rows in place of looking ids up.
    if (name === 'id') await sql.run(`DELETE FROM ${table} WHERE id IN ${placeholders(names)}`, names);
    else
      await sql.run(`DELETE FROM ${table} WHERE ${ofMember} AND ${name} IN ${placeholders(names)}`, [
        coupleId,
        userId,
        ...names,
      ]);
    return rows.length;
  }
  return 0;
}

/** Clears some rows that a member has left behind, at last the member, and the couple after its last. Says how many. */
export async function eraseStep(queries: Queries): Promise<number> {
  const { orm, sql } = queries;
  const [member] = await sql.rows<Member>(
    'SELECT coupleId, userId FROM Membership WHERE leftAt > 0 ORDER BY leftAt DESC LIMIT 1',
  );
  if (!member) return 0;
  const { coupleId, userId } = member;
  // If two servers clear the two members at once, the second must see that the first has gone.
  await sql.rows(`SELECT id FROM Couple WHERE id = ? ${sql.dialect.lockRows}`, [coupleId]);
  const erased =
    (await deleteSomePhotos(queries, { coupleId, ownerId: userId })) || (await deleteSomeRows(queries, member));
  if (erased > 0) return erased;
  await orm.membership.deleteMany({ where: member });
  await orm.couple.deleteMany({ where: { id: coupleId, members: { none: {} } } });
  await orm.user.deleteMany({ where: { id: userId, deletedAt: { not: null }, memberships: { none: {} } } });
  return 1;
}
