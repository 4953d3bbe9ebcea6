import { removeDueFiles } from '../photos/photo-files';
import type { Resources } from '../resources';
import { leaveEverySpace } from '../space/erasure';
import { dissolveCouple } from '../space/lifecycle';
import { lockAccount } from './account';
import { closeSockets, deleteSessions } from './sessions';
import { redeemSignInCode, type EmailedCode } from './sign-in-codes';

export async function deleteAccount(resources: Resources, userId: string): Promise<void> {
  const { db, keys, broadcasts } = resources;
  const { revoked, formerPartnerIds } = await db.write(async (queries) => {
    const account = await lockAccount(queries, keys, userId);
    await dissolveCouple(queries, keys, account);
    const outcome = {
      formerPartnerIds: await leaveEverySpace(queries, userId),
      revoked: await deleteSessions(queries, { userId }),
    };
    await queries.orm.signInCode.deleteMany({ where: { emailHash: keys.hash('email', account.profile.email) } });
    await queries.orm.user.delete({ where: { id: userId } });
    return outcome;
  });
  closeSockets(resources, revoked);
  broadcasts.changed(formerPartnerIds);
  await removeDueFiles(resources);
  await db.eraseJournal();
}

/** For someone without the app. It ends alike whether or not there was an account. */
export async function deleteAccountByCode(resources: Resources, given: EmailedCode, network: string): Promise<void> {
  await redeemSignInCode(resources, given, network);
  const emailHash = resources.keys.hash('email', given.email);
  const user = await resources.db.read.orm.user.findUnique({ where: { emailHash } });
  if (user) await deleteAccount(resources, user.id);
}
