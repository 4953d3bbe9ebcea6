import { domainToASCII, domainToUnicode } from 'node:url';

import type { UserModel } from '../../generated/sqlite/models';
import type { Keyring } from '../crypto/keyring';
import type { Queries } from '../database/database';

function withDomain(email: string, spell: (domain: string) => string): string {
  return email.replace(/(?<=@).*/, (domain) => spell(domain) || domain);
}

/** The address as mail servers know it, whichever way its domain was spelled. */
export function mailboxOf(email: string): string {
  return withDomain(email, domainToASCII);
}

/** What accounts, codes and limits are kept under. */
export function hashMailbox(keys: Keyring, email: string): string {
  return keys.hash('email', mailboxOf(email));
}

/** As typed, and then the others. */
export function spellingsOf(email: string): string[] {
  return [...new Set([email, mailboxOf(email), withDomain(email, domainToUnicode)])];
}

/** Format 1 kept an account under the spelling that made it. Where it made two, each spelling opens its own. */
export async function findUserByEmail({ orm }: Queries, keys: Keyring, email: string): Promise<UserModel | undefined> {
  for (const spelling of spellingsOf(email)) {
    const user = await orm.user.findUnique({ where: { emailHash: keys.hash('email', spelling) } });
    if (user) return user;
  }
  return undefined;
}
