import type { TokenReply } from '@couples/contract/replies';
import type { PasswordSignIn, VerifyCode } from '@couples/contract/requests';

import type { Queries } from '../database/database';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { toIso } from '../values';
import { lockAccount, newUser, sealProfile } from './account';
import { findUserByEmail, hashMailbox } from './mailbox';
import { hashPassword, passwordMatches } from './passwords';
import { closeSockets, deleteSessions, makeRoomForSession, newSession } from './sessions';
import { redeemCode } from './sign-in-codes';

const REMEMBERED_SIGN_INS = 5;

type Admitted = { userId: string; signsOthersOut?: boolean };

/** `admit` runs first, in the same transaction. The account's other devices hear of the sign-in, now or when they return. */
async function startSession(
  resources: Resources,
  device: string | undefined,
  admit: (queries: Queries) => Promise<Admitted>,
): Promise<TokenReply> {
  const { db, keys, broadcasts } = resources;
  const started = await db.write(async (queries) => {
    const { userId, signsOthersOut } = await admit(queries);
    const account = await lockAccount(queries, keys, userId);
    const revoked = await (signsOthersOut ? deleteSessions(queries, { userId }) : makeRoomForSession(queries, userId));
    const { token, row } = newSession(keys, account, device);
    await queries.orm.session.create({ data: row });
    const signIn = { id: row.id, name: device || null, at: toIso(row.createdAt) };
    const signIns = [signIn, ...(account.profile.signIns ?? [])].slice(0, REMEMBERED_SIGN_INS);
    await queries.orm.user.update({
      where: { id: userId },
      data: { sealedProfile: sealProfile(account, { ...account.profile, signIns }) },
    });
    return { userId, token, revoked };
  });
  closeSockets(resources, started.revoked);
  broadcasts.changed([started.userId]);
  return { token: started.token };
}

/** The only way to create an account or set its password. A new password signs every other device out. */
export async function signInWithCode(resources: Resources, given: VerifyCode, network: string): Promise<TokenReply> {
  const { keys } = resources;
  await redeemCode(resources, { ...given, purpose: 'sign-in' }, network);
  const passwordHash = given.password && (await hashPassword(given.password));

  return startSession(resources, given.device, async (queries) => {
    const { user } = queries.orm;
    const { id } =
      (await findUserByEmail(queries, keys, given.email)) ?? (await user.create({ data: newUser(keys, given.email) }));
    if (passwordHash) await user.update({ where: { id }, data: { passwordHash } });
    return { userId: id, signsOthersOut: Boolean(passwordHash) };
  });
}

export function signInWithPassword(resources: Resources, given: PasswordSignIn, network: string): Promise<TokenReply> {
  const { db, keys, attempts } = resources;
  const emailHash = hashMailbox(keys, given.email);
  const refusal = new Refusal('wrong_credentials', "That e-mail and password don't match.", { field: 'password' });

  return attempts.guess({ wrongSignInsByNetwork: network, wrongPasswordsByEmail: emailHash }, async () => {
    const user = await findUserByEmail(db.read, keys, given.email);
    if (!(await passwordMatches(user?.passwordHash, given.password)) || !user) throw refusal;
    const { id, passwordHash } = user;
    return startSession(resources, given.device, async (queries) => {
      // A reset during the check must win.
      await lockAccount(queries, keys, id);
      if ((await queries.orm.user.count({ where: { id, passwordHash } })) === 0) throw refusal;
      return { userId: id };
    });
  });
}
