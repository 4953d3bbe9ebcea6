import { FREE_SAVED_STATUSES, MAX_SAVED_STATUSES } from '@couples/contract/limits';
import type { SavedStatus } from '@couples/contract/records';
import type { SaveStatus, StatusInput } from '@couples/contract/requests';

import type { SavedStatusModel } from '../../generated/sqlite/models';
import type { SealingKey } from '../crypto/sealing-key';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { orderedId } from '../values';
import { lockAccount, readAccount } from './account';
import { requirePremium } from './premium';

function openSavedStatus(key: SealingKey, { id, clientId, sealedStatus }: SavedStatusModel): SavedStatus {
  return { id, clientId, ...key.open<StatusInput>(sealedStatus, `saved-status:${id}`) };
}

export async function listSavedStatuses({ db, keys }: Resources, userId: string): Promise<SavedStatus[]> {
  const { key } = await readAccount(db.read, keys, userId);
  const rows = await db.read.orm.savedStatus.findMany({ where: { userId }, orderBy: { id: 'asc' } });
  return rows.map((row) => openSavedStatus(key, row));
}

export function saveStatus({ db, keys }: Resources, userId: string, given: SaveStatus): Promise<SavedStatus> {
  const { clientId, ...status } = given;
  return db.write(async (queries) => {
    // The lock makes parallel saves count one another.
    const account = await lockAccount(queries, keys, userId);
    const { savedStatus } = queries.orm;
    const earlier = await savedStatus.findFirst({ where: { userId, clientId } });
    if (earlier) return openSavedStatus(account.key, earlier);
    const count = await savedStatus.count({ where: { userId } });
    if (count >= FREE_SAVED_STATUSES)
      requirePremium(account, `Saving more than ${FREE_SAVED_STATUSES} statuses comes with Premium`);
    if (count >= MAX_SAVED_STATUSES)
      throw new Refusal(
        'quota_exceeded',
        `You have ${MAX_SAVED_STATUSES} shortcuts or more. Remove some to save another.`,
      );

    const id = orderedId();
    const sealedStatus = account.key.seal(status, `saved-status:${id}`);
    await savedStatus.create({ data: { id, userId, clientId, sealedStatus } });
    return { id, ...given };
  });
}

export async function removeSavedStatus({ db }: Resources, userId: string, id: string): Promise<void> {
  const { count } = await db.write(({ orm }) => orm.savedStatus.deleteMany({ where: { userId, id } }));
  if (count === 0) throw new Refusal('not_found', 'That shortcut is gone');
}
