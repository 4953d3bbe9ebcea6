import { removeDueFiles } from '../photos/photo-files';
import type { Services } from '../resources';
import { dissolveCouple, leaveEverySpace } from '../space/lifecycle';
import { lockAccount } from './account';
import { closeSockets, deleteSessions } from './sessions';
import { redeemSignInCode, type EmailedCode } from './sign-in-codes';

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, keys, notices } = services;
  const { revoked, formerPartnerIds } = await db.write(async (store) => {
    const account = await lockAccount(store, keys, userId);
    await dissolveCouple(store, keys, account);
    const outcome = {
      formerPartnerIds: await leaveEverySpace(store, userId),
      revoked: await deleteSessions(store, { userId }),
    };
    await store.orm.signInCode.deleteMany({ where: { emailHash: keys.hash('email', account.profile.email) } });
    await store.orm.user.delete({ where: { id: userId } });
    return outcome;
  });
  closeSockets(services, revoked);
  notices.changed(formerPartnerIds);
  await removeDueFiles(services);
  await db.eraseJournal();
}

/** For someone without the app. It ends alike whether or not there was an account. */
export async function deleteAccountByCode(services: Services, given: EmailedCode, network: string): Promise<void> {
  await redeemSignInCode(services, given, network);
  const emailHash = services.keys.hash('email', given.email);
  const user = await services.db.read.orm.user.findUnique({ where: { emailHash } });
  if (user) await deleteAccount(services, user.id);
}
