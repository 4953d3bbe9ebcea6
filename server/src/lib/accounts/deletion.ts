import type { Queries } from '../database/database';
import { log } from '../log';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { leaveEverySpace } from '../space/erasure';
import { dissolveCouple } from '../space/lifecycle';
import { eraseLeftovers } from '../space/upkeep';
import { lockAccount } from './account';
import type { EmailedCode } from './code-mail';
import { findUserByEmail, hashMailbox } from './mailbox';
import { closeSockets, deleteSessions } from './sessions';
import { redeemCode } from './sign-in-codes';

/** The row itself goes with its last membership. Until then it holds no address, key or way in. */
async function blankAccount({ orm }: Queries, id: string): Promise<void> {
  await orm.savedStatus.deleteMany({ where: { userId: id } });
  await orm.pairingCode.deleteMany({ where: { ownerId: id } });
  const blank = { emailHash: id, passwordHash: null, wrappedKey: '', sealedProfile: '', mailAlerts: false };
  await orm.user.update({ where: { id }, data: { ...blank, deletedAt: Date.now() } });
  await orm.user.deleteMany({ where: { id, memberships: { none: {} } } });
}

/** One short transaction shuts the door. The rows behind it are cleared in steps, which go on after a restart. */
export async function deleteAccount(resources: Resources, userId: string, { keepCodes = false } = {}): Promise<void> {
  const { db, keys, broadcasts } = resources;
  const { revoked, formerPartnerIds } = await db.write(async (queries) => {
    const account = await lockAccount(queries, keys, userId);
    await dissolveCouple(queries, keys, account);
    const outcome = {
      formerPartnerIds: await leaveEverySpace(queries, userId),
      revoked: await deleteSessions(queries, { userId }),
    };
    if (!keepCodes)
      await queries.orm.signInCode.deleteMany({ where: { emailHash: hashMailbox(keys, account.profile.email) } });
    await blankAccount(queries, userId);
    return outcome;
  });
  closeSockets(resources, revoked);
  broadcasts.changed(formerPartnerIds);
  // An account with a short history is gone without trace by the reply.
  await eraseLeftovers(resources).catch((error: unknown) =>
    log.warn({ error }, "Couldn't clear a deleted account yet"),
  );
  await db.eraseJournal();
}

/** For someone without the app. Only whoever has the code learns whether there was an account. */
export async function deleteAccountByCode(
  resources: Resources,
  given: Omit<EmailedCode, 'purpose'>,
  network: string,
): Promise<'deleted' | 'absent'> {
  await redeemCode(resources, { ...given, purpose: 'deletion' }, network);
  const user = await findUserByEmail(resources.db.read, resources.keys, given.email);
  if (!user) return 'absent';
  await deleteAccount(resources, user.id, { keepCodes: true }).catch((error: unknown) => {
    // The same form, sent twice at once, came first.
    if (!(error instanceof Refusal && error.code === 'unauthenticated')) throw error;
  });
  return 'deleted';
}
