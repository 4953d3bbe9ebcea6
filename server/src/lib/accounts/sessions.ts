import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@couples/contract/days';
import type { Device } from '@couples/contract/replies';

import type { SessionModel, SessionWhereInput } from '../../generated/sqlite/models';
import type { Keyring } from '../crypto/keyring';
import type { Database, Queries } from '../database/database';
import { placeholders } from '../database/sql';
import { log } from '../log';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { randomId, toIso } from '../values';
import { readAccount, type Account } from './account';

/** Who is calling. It comes from the token and nothing else. */
export type Caller = { userId: string; sessionId: string };

export const UNUSED_SESSION_MS = 180 * DAY_MS;
const MAX_DEVICES = 25;

export function newSession(
  keys: Keyring,
  account: Pick<Account, 'id' | 'key'>,
  deviceName?: string,
): { token: string; row: SessionModel } {
  const token = randomBytes(32).toString('base64url');
  const id = randomId();
  const now = Date.now();
  const sealedName = account.key.seal(deviceName || null, `session:${id}`);
  return {
    token,
    row: { id, tokenHash: keys.hash('token', token), userId: account.id, sealedName, createdAt: now, lastUsedAt: now },
  };
}

/** No one waits for this: reading must work while the database takes no writes. */
async function recordUse(db: Database, ids: string[], now: number): Promise<void> {
  await db
    .write(({ sql }) => sql.run(`UPDATE Session SET lastUsedAt = ? WHERE id IN ${placeholders(ids)}`, [now, ...ids]))
    .catch((error: unknown) => log.warn({ error }, "Couldn't record that sessions were used"));
}

/** Answers in the tokens' order, with nothing for one that is unknown, revoked or long unused. */
export async function identify({ db, keys }: Resources, tokens: string[]): Promise<(Caller | undefined)[]> {
  const now = Date.now();
  const hashes = tokens.map((token) => keys.hash('token', token));
  const rows = await db.read.sql.rows<Caller & { tokenHash: string; lastUsedAt: number }>(
    `SELECT id AS sessionId, userId, tokenHash, lastUsedAt FROM Session WHERE tokenHash IN ${placeholders(hashes)}`,
    hashes,
  );
  const live = rows.filter(({ lastUsedAt }) => lastUsedAt > now - UNUSED_SESSION_MS);

  const stale = live.filter(({ lastUsedAt }) => lastUsedAt < now - DAY_MS).map(({ sessionId }) => sessionId);
  if (stale.length > 0) void recordUse(db, stale, now);

  const callers = new Map(live.map(({ tokenHash, userId, sessionId }) => [tokenHash, { userId, sessionId }]));
  return hashes.map((hash) => callers.get(hash));
}

export async function deleteSessions({ orm }: Queries, where: SessionWhereInput): Promise<Caller[]> {
  const sessions = await orm.session.findMany({ where, select: { id: true, userId: true } });
  await orm.session.deleteMany({ where });
  return sessions.map(({ id, userId }) => ({ userId, sessionId: id }));
}

/** Before a sign-in. The devices that were used longest ago go, so that a full list never keeps its owner out. */
export async function makeRoomForSession(queries: Queries, userId: string): Promise<Caller[]> {
  const kept = await queries.orm.session.findMany({
    where: { userId },
    orderBy: [{ lastUsedAt: 'desc' }],
    select: { id: true },
    take: MAX_DEVICES - 1,
  });
  return kept.length < MAX_DEVICES - 1
    ? []
    : deleteSessions(queries, { userId, id: { notIn: kept.map(({ id }) => id) } });
}

export function closeSockets({ broadcasts }: Resources, revoked: Caller[]): void {
  broadcasts.publish(revoked.map((caller) => ({ type: 'revoked', ...caller })));
}

async function revoke(resources: Resources, where: SessionWhereInput): Promise<number> {
  const revoked = await resources.db.write((queries) => deleteSessions(queries, where));
  closeSockets(resources, revoked);
  return revoked.length;
}

export async function signOutDevice(resources: Resources, userId: string, sessionId: string): Promise<void> {
  if ((await revoke(resources, { userId, id: sessionId })) === 0)
    throw new Refusal('not_found', 'That device is already signed out');
}

export async function signOutOtherDevices(resources: Resources, { userId, sessionId }: Caller): Promise<void> {
  await revoke(resources, { userId, id: { not: sessionId } });
}

export async function expireSessions(resources: Resources): Promise<void> {
  await revoke(resources, { lastUsedAt: { lte: Date.now() - UNUSED_SESSION_MS } });
}

export async function listDevices({ db, keys }: Resources, { userId, sessionId }: Caller): Promise<Device[]> {
  const { key } = await readAccount(db.read, keys, userId);
  const sessions = await db.read.orm.session.findMany({ where: { userId }, orderBy: { createdAt: 'desc' } });
  return sessions.map(({ id, sealedName, createdAt, lastUsedAt }) => ({
    id,
    name: key.open<string | null>(sealedName, `session:${id}`),
    signedInAt: toIso(createdAt),
    lastUsedAt: toIso(lastUsedAt),
    current: id === sessionId,
  }));
}
