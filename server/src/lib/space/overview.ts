import { packInForce } from '@couples/contract/packs';
import type { Couple, Me, PastCouple, Status, Tap, User } from '@couples/contract/records';

import type { UserModel } from '../../generated/sqlite/models';
import { openAccount } from '../accounts/account';
import { isPremium } from '../accounts/premium';
import type { Keyring } from '../crypto/keyring';
import { unlessDamaged } from '../damage';
import { placeholders, unindexed, type Sql } from '../database/sql';
import type { Pairing } from '../streak/milestones';
import { signedOut } from '../refusal';
import type { Resources } from '../resources';
import { toIso, toIsoOrNull } from '../values';
import { LEDGER_COLUMNS, Ledger, type LedgerRow } from './ledger';
import { toMarks, type MarkColumns } from './marks';
import { openMemberField } from './member-fields';
import { SELECT_TAPS, findTaps, toTap, type TapRow } from './tap-rows';

export type Overview = { me: Me; hasUnseenTaps: boolean };

type Flag = 'notificationsOn' | 'mailAlerts';
type AccountRow = Omit<UserModel, 'emailHash' | 'coupleId' | 'deletedAt' | Flag> & Record<Flag, number>;
type CoupleColumns = LedgerRow &
  MarkColumns &
  Pairing & {
    coupleKey: string;
    ownStatus: string | null;
    partnerId: string;
    partnerKey: string;
    partnerProfile: string;
    partnerStatus: string | null;
    hasUnseenTaps: number;
  };
type Row = AccountRow & (CoupleColumns | { coupleId: null });
type PastRow = { userId: string; id: string; wrappedKey: string; deleteAt: number; endedIt: number | null } & (
  { partnerId: string; sealedName: string | null } | { partnerId: null }
);

// One statement, so that it shows one moment.
const SELECT_OVERVIEWS = `
  SELECT me.id, me.wrappedKey, me.sealedProfile, me.passwordHash, me.packId, me.notificationsOn, me.premiumUntil,
    me.createdAt, ${LEDGER_COLUMNS}, Couple.wrappedKey AS coupleKey, mine.sealedStatus AS ownStatus,
    partner.id AS partnerId, partner.wrappedKey AS partnerKey, partner.sealedProfile AS partnerProfile,
    theirs.sealedStatus AS partnerStatus, me.mailAlerts, mine.receivedSeq, mine.announcedSeq, mine.readSeq,
    EXISTS (SELECT 1 FROM Tap WHERE seenAt IS NULL AND senderId = partner.id) AS hasUnseenTaps
  FROM User me
  LEFT JOIN Ledger ON Ledger.coupleId = me.coupleId
  LEFT JOIN Couple ON Couple.id = me.coupleId
  LEFT JOIN Membership mine ON mine.coupleId = me.coupleId AND mine.userId = me.id
  LEFT JOIN Membership theirs ON theirs.coupleId = me.coupleId AND theirs.userId <> me.id
  LEFT JOIN User partner ON partner.id = theirs.userId`;

function toUser(keys: Keyring, row: AccountRow, status: Status | null): User {
  const premium = isPremium(row);
  return {
    id: row.id,
    signIns: [],
    ...openAccount(keys, { id: row.id, wrappedKey: row.wrappedKey, sealedProfile: row.sealedProfile }).profile,
    status,
    premiumUntil: toIsoOrNull(row.premiumUntil),
    isPremium: premium,
    packId: packInForce(row.packId, premium).id,
    notificationsOn: Boolean(row.notificationsOn),
    mailAlerts: Boolean(row.mailAlerts),
    hasPassword: row.passwordHash !== null,
    createdAt: toIso(row.createdAt),
  };
}

function toCouple(
  keys: Keyring,
  row: AccountRow & CoupleColumns,
  now: number,
): { couple: Couple; ownStatus: Status | null; lastTapId: string | null } {
  const { coupleId, partnerId } = row;
  const ledger = new Ledger(row);
  const statusOf = (userId: string, sealed: string | null): Status | null =>
    sealed === null
      ? null
      : openMemberField(
          keys.keyOf('couple', { id: coupleId, wrappedKey: row.coupleKey }),
          { coupleId, userId },
          'status',
          sealed,
        );
  const sealed = { id: partnerId, wrappedKey: row.partnerKey, sealedProfile: row.partnerProfile };
  const profile = unlessDamaged(partnerId, () => openAccount(keys, sealed).profile);
  const { displayName = null, avatarEmoji = null, timeZone = row.timeZone } = profile ?? {};
  return {
    couple: {
      id: coupleId,
      pairedAt: toIso(row.pairedAt),
      timeZone: row.timeZone,
      partner: { id: partnerId, displayName, avatarEmoji, timeZone, status: statusOf(partnerId, row.partnerStatus) },
      streak: ledger.activity.streakFor(row.id, now),
      lastTap: null,
      seq: row.seq,
      marks: toMarks(row),
    },
    ownStatus: statusOf(row.id, row.ownStatus),
    lastTapId: ledger.member(row.id)?.lastTapId ?? null,
  };
}

function findPastCouples(sql: Sql, userIds: string[], now: number): Promise<PastRow[]> {
  return sql.rows<PastRow>(
    `SELECT mine.userId, id, wrappedKey, deleteAt, mine.endedIt, theirs.userId AS partnerId, theirs.sealedName
     FROM Membership mine JOIN Couple ON id = mine.coupleId
     LEFT JOIN Membership theirs ON theirs.coupleId = id AND theirs.userId <> mine.userId AND ${unindexed('theirs.leftAt')} IS NULL
     WHERE mine.userId IN ${placeholders(userIds)} AND ${unindexed('mine.leftAt')} IS NULL AND deleteAt > ? ORDER BY deleteAt DESC`,
    [...userIds, now],
  );
}

function toPastCouple(keys: Keyring, row: PastRow): PastCouple {
  const partnerName =
    row.partnerId === null
      ? null
      : openMemberField(keys.keyOf('couple', row), { coupleId: row.id, userId: row.partnerId }, 'name', row.sealedName);
  const endedByYou = row.endedIt === null ? null : Boolean(row.endedIt);
  return { id: row.id, partnerName, deleteAt: toIso(row.deleteAt), endedByYou };
}

/** Three queries for any number of users, in their order; nothing for one who is gone. */
export async function loadOverviews({ db, keys }: Resources, userIds: string[]): Promise<(Overview | undefined)[]> {
  const { sql } = db.read;
  const now = Date.now();
  const overviews = new Map<string, Overview>();
  const awaitingLastTap = new Map<string, Couple>();

  const query = `${SELECT_OVERVIEWS} WHERE me.id IN ${placeholders(userIds)} AND ${unindexed('me.deletedAt')} IS NULL`;
  for (const row of await sql.rows<Row>(query, userIds)) {
    const paired = row.coupleId === null ? undefined : { ...toCouple(keys, row, now), row };
    if (paired?.lastTapId) awaitingLastTap.set(paired.lastTapId, paired.couple);
    const user = toUser(keys, row, paired?.ownStatus ?? null);
    overviews.set(row.id, {
      me: { user, couple: paired?.couple ?? null, pastCouples: [], serverTime: toIso(now) },
      hasUnseenTaps: Boolean(paired?.row.hasUnseenTaps),
    });
  }
  for (const tap of await findTaps(sql, 'id', [...awaitingLastTap.keys()])) {
    const couple = awaitingLastTap.get(tap.id);
    if (couple) couple.lastTap = toTap(tap);
  }
  for (const row of await findPastCouples(sql, userIds, now))
    overviews.get(row.userId)?.me.pastCouples.push(toPastCouple(keys, row));
  return userIds.map((userId) => overviews.get(userId));
}

export async function loadMe(resources: Resources, userId: string): Promise<Me> {
  const [overview] = await loadOverviews(resources, [userId]);
  if (!overview) throw signedOut();
  return overview.me;
}

/** The partner's taps that the overview's user has not seen, oldest first, from after change number `after`. */
export async function loadUnseenTaps(
  { db }: Resources,
  { me: { couple }, hasUnseenTaps }: Overview,
  { after, limit }: { after: number; limit: number },
): Promise<TapRow[]> {
  if (!couple || !hasUnseenTaps || after >= couple.seq) return [];
  return db.read.sql.rows<TapRow>(
    `${SELECT_TAPS} WHERE seenAt IS NULL AND senderId = ? AND seq > ? AND seq <= ? AND ${unindexed('coupleId')} = ?
     ORDER BY seq LIMIT ${limit}`,
    [couple.partner.id, after, couple.seq, couple.id],
  );
}

export type SessionState = { sessionId: string; coupleId: string | null; seq: number | null };

/** Where each session stands, for checking sockets against the database. Nothing for one that is revoked. */
export async function loadSessionStates(
  { db }: Resources,
  sessionIds: string[],
): Promise<(SessionState | undefined)[]> {
  const rows = await db.read.sql.rows<SessionState>(
    `SELECT Session.id AS sessionId, User.coupleId, seq FROM Session JOIN User ON User.id = userId
     LEFT JOIN Ledger ON Ledger.coupleId = User.coupleId WHERE Session.id IN ${placeholders(sessionIds)}`,
    sessionIds,
  );
  const states = new Map(rows.map((row) => [row.sessionId, row]));
  return sessionIds.map((id) => states.get(id));
}

/** For ids that the server itself gave to a member's socket, never ones that a caller sent. */
export async function loadTaps({ db }: Resources, ids: string[]): Promise<Tap[]> {
  return (await findTaps(db.read.sql, 'id', ids)).map(toTap);
}
