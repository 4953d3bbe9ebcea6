import type { TokenReply } from '@couples/contract/replies';
import type { PasswordSignIn, VerifyCode } from '@couples/contract/requests';
import { hash, verify } from '@node-rs/argon2';

import type { Keyring } from '../crypto/keyring';
import type { Queries } from '../database/database';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { lockAccount, newUser } from './account';
import { findUserByEmail, hashMailbox } from './mailbox';
import { closeSockets, deleteSessions, newSession } from './sessions';
import { redeemCode } from './sign-in-codes';

async function startSession(queries: Queries, keys: Keyring, userId: string, device?: string): Promise<TokenReply> {
  const { token, row } = newSession(keys, await lockAccount(queries, keys, userId), device);
  await queries.sql.insert('Session', [row]);
  return { token };
}

/** The only way to create an account or set its password. A new password signs every other device out. */
export async function signInWithCode(resources: Resources, given: VerifyCode, network: string): Promise<TokenReply> {
  const { db, keys } = resources;
  await redeemCode(resources, { ...given, purpose: 'sign-in' }, network);
  // The library's defaults are Argon2id with 19 MiB and two passes.
  const passwordHash = given.password && (await hash(given.password));

  const { reply, revoked } = await db.write(async (queries) => {
    const { user } = queries.orm;
    const { id } =
      (await findUserByEmail(queries, keys, given.email)) ?? (await user.create({ data: newUser(keys, given.email) }));
    if (passwordHash) await user.update({ where: { id }, data: { passwordHash } });
    return {
      revoked: passwordHash ? await deleteSessions(queries, { userId: id }) : [],
      reply: await startSession(queries, keys, id, given.device),
    };
  });
  closeSockets(resources, revoked);
  return reply;
}

export function signInWithPassword(resources: Resources, given: PasswordSignIn, network: string): Promise<TokenReply> {
  const { db, keys, attempts } = resources;
  const emailHash = hashMailbox(keys, given.email);
  const refusal = new Refusal('wrong_credentials', "That e-mail and password don't match.", { field: 'password' });

  return attempts.guess({ wrongSignInsByNetwork: network, wrongPasswordsByEmail: emailHash }, async () => {
    const user = await findUserByEmail(db.read, keys, given.email);
    if (!user?.passwordHash) {
      // The same work as a real check, so that the time taken doesn't tell who has an account.
      await hash(given.password);
      throw refusal;
    }
    const { id, passwordHash } = user;
    if (!(await verify(passwordHash, given.password))) throw refusal;
    return db.write(async (queries) => {
      const reply = await startSession(queries, keys, id, given.device);
      // A reset during the check must win.
      if ((await queries.orm.user.count({ where: { id, passwordHash } })) === 0) throw refusal;
      return reply;
    });
  });
}
