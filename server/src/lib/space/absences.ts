import { MINUTE_MS } from '@couples/contract/days';

import type { UserModel } from '../../generated/sqlite/models';
import { placeholders, type Sql } from '../database/sql';
import type { Pairing } from '../streak/milestones';
import { LEDGER_COLUMNS, Ledger, type LedgerRow } from './ledger';

const WAIT_MS = 2 * MINUTE_MS;

type Recipient = Pick<UserModel, 'id' | 'wrappedKey' | 'sealedProfile'>;
type LastMail = { mailedAt: number; opened: boolean; remindedFor: number | null };

/** A paired person who has asked for mail. */
export type Subscriber = { user: Recipient; ledger: Ledger; lastMail?: LastMail; somethingWaits: boolean };

type Row = Recipient &
  LedgerRow &
  Pairing &
  (LastMail | { mailedAt: null }) & { tapId: string | null; messageId: string | null };

// What was there at the last mail has been told of. The + keeps posts on their index by number.
const SELECT_SUBSCRIBERS = `
  SELECT User.id, User.wrappedKey, sealedProfile, mailedAt, opened, remindedFor, ${LEDGER_COLUMNS},
    (SELECT Tap.id FROM Tap WHERE seenAt IS NULL AND senderId = theirs.userId AND Tap.seq > mine.receivedSeq
      AND +Tap.coupleId = mine.coupleId AND deliveredAt IS NULL AND +sentAt BETWEEN COALESCE(mailedAt, 0) AND ?
      ORDER BY Tap.seq LIMIT 1) AS tapId,
    (SELECT Post.id FROM Post WHERE Post.coupleId = mine.coupleId AND Post.seq > mine.receivedSeq
      AND +authorId = theirs.userId AND +type = 'message' AND at BETWEEN COALESCE(mailedAt, 0) AND ?
      ORDER BY Post.seq LIMIT 1) AS messageId
  FROM User
  JOIN Ledger ON Ledger.coupleId = User.coupleId
  JOIN Couple ON Couple.id = User.coupleId
  JOIN Membership mine ON mine.coupleId = User.coupleId AND mine.userId = User.id
  JOIN Membership theirs ON theirs.coupleId = User.coupleId AND theirs.userId <> User.id
  LEFT JOIN MailAlert ON MailAlert.userId = User.id`;

/** What was made offline can be hours old on arrival, so its wait runs from the time in its id, a UUIDv7. */
function hasWaited(id: string | null, now: number): boolean {
  if (id === null) return false;
  const arrivedAt = parseInt(id.replace('-', '').slice(0, 12), 16);
  return Math.abs(now - arrivedAt) >= WAIT_MS;
}

/** Those of the users who are paired. */
export async function findSubscribers(sql: Sql, userIds: string[], now: number): Promise<Subscriber[]> {
  const rows = await sql.rows<Row>(`${SELECT_SUBSCRIBERS} WHERE User.id IN ${placeholders(userIds)} ORDER BY User.id`, [
    now - WAIT_MS,
    now - WAIT_MS,
    ...userIds,
  ]);
  return rows.map((row) => ({
    user: { id: row.id, wrappedKey: row.wrappedKey, sealedProfile: row.sealedProfile },
    ledger: new Ledger(row),
    lastMail:
      row.mailedAt === null
        ? undefined
        : { mailedAt: row.mailedAt, opened: Boolean(row.opened), remindedFor: row.remindedFor },
    somethingWaits: hasWaited(row.tapId, now) || hasWaited(row.messageId, now),
  }));
}
