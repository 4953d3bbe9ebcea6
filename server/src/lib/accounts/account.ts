import { DEFAULT_PACK_ID } from '@couples/contract/packs';
import type { User } from '@couples/contract/records';

import type { UserModel } from '../../generated/sqlite/models';
import type { Keyring } from '../crypto/keyring';
import type { SealingKey } from '../crypto/sealing-key';
import type { Queries } from '../database/database';
import { placeholders, unindexed } from '../database/sql';
import { signedOut } from '../refusal';
import { randomId } from '../values';
import { hashMailbox } from './mailbox';

export type SealedProfile = {
  email: string;
  displayName: string | null;
  avatarEmoji: string | null;
  timeZone: string;
  pushToken: string | null;
  /** The latest few, newest first. They outlast their sessions, so that signing out again hides none. */
  signIns?: User['signIns'];
};

type SealedUser = Pick<UserModel, 'id' | 'wrappedKey' | 'sealedProfile'>;
type UserRow = SealedUser & Pick<UserModel, 'coupleId' | 'premiumUntil'>;
export type Account = UserRow & { key: SealingKey; profile: SealedProfile };

export function openAccount<Row extends SealedUser>(
  keys: Keyring,
  row: Row,
): Row & { key: SealingKey; profile: SealedProfile } {
  const key = keys.keyOf('user', row);
  return { ...row, key, profile: key.open<SealedProfile>(row.sealedProfile, `profile:${row.id}`) };
}

export function sealProfile({ id, key }: Pick<Account, 'id' | 'key'>, profile: SealedProfile): string {
  return key.seal(profile, `profile:${id}`);
}

export function newUser(keys: Keyring, email: string): UserModel {
  const id = randomId();
  const { key, wrappedKey } = keys.createKey('user', id);
  const profile = { email, displayName: null, avatarEmoji: null, timeZone: 'UTC', pushToken: null };
  return {
    id,
    emailHash: hashMailbox(keys, email),
    passwordHash: null,
    wrappedKey,
    sealedProfile: sealProfile({ id, key }, profile),
    coupleId: null,
    packId: DEFAULT_PACK_ID,
    notificationsOn: true,
    mailAlerts: false,
    deletedAt: null,
    premiumUntil: null,
    createdAt: Date.now(),
  };
}

async function selectAccounts({ sql }: Queries, keys: Keyring, ids: string[], lock: string): Promise<Account[]> {
  const rows = await sql.rows<UserRow>(
    `SELECT id, wrappedKey, sealedProfile, coupleId, premiumUntil FROM User WHERE id IN ${placeholders(ids)}
     AND ${unindexed('deletedAt')} IS NULL ORDER BY id ${lock}`,
    ids,
  );
  return rows.map((row) => openAccount(keys, row));
}

export function requireAccount(accounts: Account[], userId: string): Account {
  const account = accounts.find(({ id }) => id === userId);
  if (!account) throw signedOut();
  return account;
}

export async function readAccount(queries: Queries, keys: Keyring, userId: string): Promise<Account> {
  return requireAccount(await selectAccounts(queries, keys, [userId], ''), userId);
}

/** In id order, so that two transactions never wait for each other. */
export function lockAccounts(queries: Queries, keys: Keyring, userIds: string[]): Promise<Account[]> {
  return selectAccounts(queries, keys, userIds, queries.sql.dialect.lockRows);
}

export async function lockAccount(queries: Queries, keys: Keyring, userId: string): Promise<Account> {
  return requireAccount(await lockAccounts(queries, keys, [userId]), userId);
}
