import { randomInt } from 'node:crypto';

import { MINUTE_MS } from '@couples/contract/days';
import { EMAILED_CODE_DIGITS } from '@couples/contract/limits';

import type { Keyring } from '../crypto/keyring';
import type { Queries } from '../database/database';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { randomId } from '../values';
import { CODE_MINUTES, deliverCode, type EmailedCode } from './code-mail';
import { findUserByEmail, hashMailbox, mailboxOf, spellingsOf } from './mailbox';

const TRIES = 5;
/** As a code's tries: a long one can't be guessed, so wrong guesses don't wear it out. */
const UNCOUNTED = -1;

function hashCode(keys: Keyring, { email, code, purpose }: EmailedCode): string {
  return keys.hash(`${purpose}-code`, `${mailboxOf(email)}:${code}`);
}

async function mayReceiveCode({ settings: { allowedEmails }, db, keys }: Resources, email: string): Promise<boolean> {
  if (!allowedEmails) return true;
  const registered = Boolean(await findUserByEmail(db.read, keys, email));
  return registered || spellingsOf(email).some((spelling) => allowedEmails.has(spelling));
}

/**
 * Behaves alike whether or not the address has an account, or may have one. Earlier codes stay good, since this one's
 * mail may never come. Once strangers have used up the address's guesses, its owner gets in with a long code.
 */
export async function sendCode(
  resources: Resources,
  wanted: Omit<EmailedCode, 'code'>,
  network: string,
): Promise<void> {
  const { db, keys, attempts, settings } = resources;
  const emailHash = hashMailbox(keys, wanted.email);
  await attempts.count({ ...(settings.mail && { mailsByNetwork: network }), codesByEmail: emailHash });

  const allowed = await mayReceiveCode(resources, wanted.email);
  const long = await attempts.isUsedUp('wrongCodesByEmail', emailHash);
  const digits = Array.from({ length: EMAILED_CODE_DIGITS[long ? 'long' : 'short'] }, () => randomInt(10));
  const drawn = { ...wanted, code: digits.join('') };
  const row = {
    emailHash,
    codeHash: allowed ? hashCode(keys, drawn) : randomId(),
    triesLeft: long ? UNCOUNTED : TRIES,
    expiresAt: Date.now() + CODE_MINUTES * MINUTE_MS,
  };
  await db.write(({ orm }) => orm.signInCode.create({ data: row }));
  await deliverCode(resources, drawn, !allowed);
}

async function spendTry({ orm, sql }: Queries, keys: Keyring, given: EmailedCode): Promise<boolean> {
  const emailHash = hashMailbox(keys, given.email);
  const live = await sql.rows<{ codeHash: string }>(
    `SELECT codeHash FROM SignInCode WHERE emailHash = ? AND triesLeft <> 0 AND expiresAt > ? ${sql.dialect.lockRows}`,
    [emailHash, Date.now()],
  );
  const givenHash = hashCode(keys, given);
  if (!live.some(({ codeHash }) => codeHash === givenHash)) {
    await orm.signInCode.updateMany({
      where: { emailHash, triesLeft: { gt: 0 } },
      data: { triesLeft: { decrement: 1 } },
    });
    return false;
  }
  // A deletion's code stays, so that a form sent twice is told the truth twice. Any new sign-in ends it.
  if (given.purpose === 'sign-in') await orm.signInCode.deleteMany({ where: { emailHash } });
  return true;
}

/** Refuses unless the code is good. */
export async function redeemCode(
  { db, keys, attempts }: Resources,
  given: EmailedCode,
  network: string,
): Promise<void> {
  const emailHash = hashMailbox(keys, given.email);
  const check = async (): Promise<void> => {
    if (!(await db.write((queries) => spendTry(queries, keys, given))))
      throw new Refusal('wrong_credentials', 'That code is wrong or has expired. Check it, or ask for a new one.', {
        field: 'code',
      });
  };
  await attempts.guess({ wrongSignInsByNetwork: network }, async () => {
    if (given.code.length === EMAILED_CODE_DIGITS.long) return check();
    // A guess counts once for each code that it could hit.
    const chances = await db.read.orm.signInCode.count({
      where: { emailHash, triesLeft: { gt: 0 }, expiresAt: { gt: Date.now() } },
    });
    return attempts.guess({ wrongCodesByEmail: emailHash }, check, chances);
  });
}

export async function expireSignInCodes({ db }: Resources): Promise<void> {
  await db.write(({ orm }) => orm.signInCode.deleteMany({ where: { expiresAt: { lte: Date.now() } } }));
}
