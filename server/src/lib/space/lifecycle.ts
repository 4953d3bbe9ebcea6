import { DAY_MS } from '@couples/contract/days';
import { PAST_SPACE_DAYS } from '@couples/contract/limits';

import { lockAccounts, type Account } from '../accounts/account';
import type { Keyring } from '../crypto/keyring';
import type { Queries } from '../database/database';
import { milestonesAt } from '../streak/milestones';
import { randomId } from '../values';
import { emptyLedger, insertMilestones, lockLedger, saveLedgers, type NumberedMilestone } from './ledger';
import { sealMemberField } from './member-fields';

export async function createCouple(
  { orm }: Queries,
  keys: Keyring,
  memberIds: string[],
  timeZone: string,
): Promise<string> {
  const id = randomId();
  const pairing = { pairedAt: Date.now(), timeZone };
  const nextMilestoneAt = milestonesAt(pairing.pairedAt, pairing).next.reachedAt;
  const { wrappedKey } = keys.createKey('couple', id);
  await orm.couple.create({ data: { id, wrappedKey, ...pairing, nextMilestoneAt } });
  await orm.membership.createMany({ data: memberIds.map((userId) => ({ coupleId: id, userId })) });
  await orm.ledger.create({ data: emptyLedger(id, memberIds) });
  await orm.user.updateMany({ where: { id: { in: memberIds } }, data: { coupleId: id } });
  return id;
}

/** Writes the week, month and year milestones that have fallen due, each dated when it did. */
export async function catchUpMilestones({ orm, sql }: Queries, coupleId: string): Promise<NumberedMilestone[]> {
  const ledger = await lockLedger(sql, coupleId);
  if (!ledger) return [];
  const { nextMilestoneAt } = await orm.couple.findUniqueOrThrow({ where: { id: coupleId } });
  const { reached, next } = milestonesAt(Date.now(), ledger);
  const due = reached
    .filter(({ reachedAt }) => nextMilestoneAt !== null && reachedAt >= nextMilestoneAt)
    .map((milestone) => ({ ...milestone, coupleId, memberIds: ledger.memberIds, seq: ledger.numberChange() }));
  if (due.length === 0) return [];
  await insertMilestones(sql, due);
  await saveLedgers(sql, [ledger], Date.now());
  await orm.couple.update({ where: { id: coupleId }, data: { nextMilestoneAt: next.reachedAt } });
  return due;
}

/** Ends the member's current couple, if any, and returns who was in it. */
export async function dissolveCouple(queries: Queries, keys: Keyring, { id, coupleId }: Account): Promise<string[]> {
  const { orm, sql } = queries;
  const ledger = coupleId && (await lockLedger(sql, coupleId));
  if (!ledger) return [];
  await catchUpMilestones(queries, coupleId);
  const couple = await orm.couple.update({
    where: { id: coupleId },
    data: { deleteAt: Date.now() + PAST_SPACE_DAYS * DAY_MS, nextMilestoneAt: null },
  });
  const key = keys.keyOf('couple', couple);
  for (const { id: userId, profile } of await lockAccounts(queries, keys, ledger.memberIds)) {
    const sealedName = sealMemberField(key, { coupleId, userId }, 'name', profile.displayName);
    await orm.membership.updateMany({
      where: { coupleId, userId },
      data: { sealedName, sealedStatus: null, endedIt: userId === id },
    });
  }
  await orm.user.updateMany({ where: { id: { in: ledger.memberIds } }, data: { coupleId: null } });
  await orm.ledger.delete({ where: { coupleId } });
  return ledger.memberIds;
}
