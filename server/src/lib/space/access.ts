import { readAccount, type Account } from '../accounts/account';
import type { Keyring } from '../crypto/keyring';
import type { SealingKey } from '../crypto/sealing-key';
import type { Queries } from '../database/database';
import type { Orm } from '../database/engine';
import type { Sql } from '../database/sql';
import type { Pairing } from '../streak/milestones';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { lockLedger, type Ledger, type PartnerState } from './ledger';

/** Each model, with the column that says whose a row is. */
const MODELS = {
  membership: 'userId',
  post: 'authorId',
  memory: 'authorId',
  removedMemory: 'authorId',
  appliedWrite: 'userId',
  photo: 'ownerId',
} as const;
const FILTERED = ['findFirst', 'findMany', 'count', 'aggregate', 'updateMany', 'deleteMany'] as const;

/** Prisma's models, cut down to calls that can be held to one couple. */
export type Records = { [Model in keyof typeof MODELS]: Pick<Orm[Model], (typeof FILTERED)[number] | 'create'> };

/** One couple's data, as one of its members sees it. Outside this folder there is no other way to that data. */
export type Space = Pairing & {
  coupleId: string;
  viewer: Account;
  /** Without a partner who has deleted their account. */
  memberIds: string[];
  key: SealingKey;
  records: Records;
  sql: Sql;
};

export type LockedSpace = Space & { ledger: Ledger; actor: PartnerState };

type Call = (args?: { where?: object; data?: object }) => unknown;
type MemberRow = Pairing & { id: string; wrappedKey: string; userId: string; leftAt: number | null };

function heldToCouple(orm: Orm, coupleId: string, leaverIds: string[]): Records {
  const hold = (model: Record<string, Call>, owner: string): Record<string, Call> => {
    const scope = { coupleId, ...(leaverIds.length > 0 && { [owner]: { notIn: leaverIds } }) };
    return {
      ...Object.fromEntries(
        FILTERED.map((name): [string, Call] => [
          name,
          (args) => model[name]?.({ ...args, where: { ...scope, AND: args?.where } }),
        ]),
      ),
      create: (args) => model.create?.({ ...args, data: { ...args?.data, coupleId } }),
    };
  };
  const models = orm as unknown as Record<keyof Records, Record<string, Call>>;
  return Object.fromEntries(
    Object.entries(MODELS).map(([name, owner]) => [name, hold(models[name as keyof Records], owner)]),
  ) as unknown as Records;
}

export function noAccess(): Refusal {
  return new Refusal('forbidden', "That isn't part of your space");
}

async function enter(queries: Queries, keys: Keyring, userId: string, coupleId?: string): Promise<Space> {
  const viewer = await readAccount(queries, keys, userId);
  const wanted = coupleId ?? viewer.coupleId;
  if (!wanted) throw new Refusal('forbidden', 'Pair with your partner first');

  const rows = await queries.sql.rows<MemberRow>(
    `SELECT id, wrappedKey, pairedAt, timeZone, userId, leftAt FROM Couple JOIN Membership ON coupleId = id
     WHERE id = ? AND (deleteAt IS NULL OR deleteAt > ?)`,
    [wanted, Date.now()],
  );
  const members = rows.filter(({ leftAt }) => leftAt === null);
  const leaverIds = rows.filter(({ leftAt }) => leftAt !== null).map((leaver) => leaver.userId);
  const couple = members.find((member) => member.userId === userId);
  if (!couple) throw noAccess();
  return {
    coupleId: couple.id,
    pairedAt: couple.pairedAt,
    timeZone: couple.timeZone,
    viewer,
    memberIds: members.map((member) => member.userId),
    key: keys.keyOf('couple', couple),
    records: heldToCouple(queries.orm, couple.id, leaverIds),
    sql: queries.sql,
  };
}

/** The user's current space, or the named one, which may be a past space within its 30 days. */
export function readSpace({ db, keys }: Resources, userId: string, coupleId?: string): Promise<Space> {
  return enter(db.read, keys, userId, coupleId);
}

/** The space that holds a photo, if the user may read it. */
export async function readSpaceOfPhoto(resources: Resources, userId: string, photoId: string): Promise<Space> {
  const [photo] = await resources.db.read.sql.rows<{ coupleId: string }>('SELECT coupleId FROM Photo WHERE id = ?', [
    photoId,
  ]);
  if (!photo) throw noAccess();
  return readSpace(resources, userId, photo.coupleId);
}

/** Runs `work` in one transaction that holds the couple's lock, so that it can't overlap their unpairing. */
export function changeSpace<Result>(
  { db, keys }: Resources,
  { userId, coupleId }: { userId: string; coupleId?: string },
  work: (space: LockedSpace) => Promise<Result>,
): Promise<Result> {
  return db.write(async (queries) => {
    const space = await enter(queries, keys, userId, coupleId);
    const ledger = await lockLedger(queries.sql, space.coupleId);
    const actor = ledger?.member(userId);
    if (!ledger || !actor) throw new Refusal('forbidden', 'A past space is read-only');
    return work({ ...space, ledger, actor });
  });
}

export async function findPartnerId({ orm }: Queries, { id, coupleId }: Account): Promise<string | undefined> {
  if (!coupleId) return undefined;
  return (await orm.membership.findFirst({ where: { coupleId, userId: { not: id } } }))?.userId;
}
