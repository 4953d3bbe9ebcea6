import { lockAccount, lockAccounts, requireAccount } from '../accounts/account';
import type { Keyring } from '../crypto/keyring';
import type { Queries } from '../database/database';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { createCouple, dissolveCouple } from '../space/lifecycle';
import { liveCodesOf, requireRoomForSpace, requireUnpaired } from './codes';

/** Returns the new couple's members, or none when this repeats a join that has already happened. */
async function redeem(queries: Queries, keys: Keyring, userId: string, codeHash: string): Promise<string[]> {
  const { pairingCode } = queries.orm;
  const field = { field: 'code' };
  const found = await pairingCode.findUnique({ where: { codeHash } });
  const accounts = found ? await lockAccounts(queries, keys, [userId, found.ownerId]) : [];
  // Read again under the locks: a rival or a crossed join may have come first.
  const code = found && (await pairingCode.findUnique({ where: { codeHash } }));
  if (!code) throw new Refusal('code_not_found', 'Code not found', field);

  const joiner = requireAccount(accounts, userId);
  const owner = requireAccount(accounts, code.ownerId);
  if (code.ownerId === userId) throw new Refusal('own_code', 'That is your own code', field);
  if (code.redeemed && code.coupleId === joiner.coupleId) return [];
  const used = new Refusal('code_used', 'Code already used', field);
  if (code.coupleId) throw used;
  if (code.expiresAt <= Date.now()) throw new Refusal('code_expired', 'Code expired', field);
  // A clock that is set back revives a code that had expired when its owner paired.
  if (owner.coupleId) throw used;
  requireUnpaired(joiner);

  const memberIds = [owner.id, joiner.id];
  const coupleId = await createCouple(queries, keys, memberIds, owner.profile.timeZone);
  await pairingCode.updateMany({ where: liveCodesOf(memberIds), data: { coupleId } });
  await pairingCode.update({ where: { codeHash }, data: { coupleId, redeemed: true } });
  return memberIds;
}

export async function joinWithCode(resources: Resources, userId: string, code: string, network: string): Promise<void> {
  const { db, keys, attempts, broadcasts } = resources;
  await requireRoomForSpace(resources, userId);
  const memberIds = await attempts.guess({ wrongJoinsByUser: userId, wrongJoinsByNetwork: network }, () =>
    db.write((queries) => redeem(queries, keys, userId, keys.hash('pairing-code', code))),
  );
  broadcasts.changed(memberIds);
}

/** A device that names a couple which has already ended must not end the next one. */
export async function unpair({ db, keys, broadcasts }: Resources, userId: string, coupleId?: string): Promise<void> {
  const memberIds = await db.write(async (queries) => {
    const account = await lockAccount(queries, keys, userId);
    return coupleId && coupleId !== account.coupleId ? [] : dissolveCouple(queries, keys, account);
  });
  broadcasts.changed(memberIds);
}
