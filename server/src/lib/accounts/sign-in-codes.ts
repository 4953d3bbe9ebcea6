import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@couples/contract/limits';

import type { Keyring } from '../crypto/keyring';
import type { Queries } from '../database/database';
import { log } from '../log';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';

export type EmailedCode = { email: string; code: string };

const VALID_MINUTES = 10;
const TRIES = 5;

function hashCode(keys: Keyring, { email, code }: EmailedCode): string {
  return keys.hash('sign-in-code', `${email}:${code}`);
}

async function mayReceiveCode({ settings, db }: Resources, email: string, emailHash: string): Promise<boolean> {
  if (!settings.allowedEmails) return true;
  const registered = (await db.read.orm.user.count({ where: { emailHash } })) > 0;
  return registered || settings.allowedEmails.has(email);
}

/** Behaves alike whether or not the address has an account, or may have one. */
export async function sendSignInCode(resources: Resources, email: string, network: string): Promise<void> {
  const { db, keys, attempts, mailer, settings } = resources;
  const emailHash = keys.hash('email', email);
  await attempts.count({ ...(settings.mail && { mailsByNetwork: network }), codesByEmail: emailHash });

  const allowed = await mayReceiveCode(resources, email, emailHash);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    emailHash,
    codeHash: hashCode(keys, { email, code }),
    triesLeft: allowed ? TRIES : 0,
    expiresAt: Date.now() + VALID_MINUTES * 60_000,
  };
  await db.write(({ sql }) => sql.upsert('SignInCode', [row], { key: ['emailHash'] }));
  try {
    await (allowed ? mailer.sendCode(email, code, VALID_MINUTES) : mailer.pretendToSend());
  } catch (error) {
    log.error({ error }, "Couldn't send a sign-in code: check SMTP_URL");
    throw new Refusal('unavailable', "The code couldn't be sent. Check the address and try again.");
  }
}

async function spendTry({ sql }: Queries, emailHash: string, codeHash: string): Promise<boolean> {
  const [stored] = await sql.rows<{ codeHash: string }>(
    `SELECT codeHash FROM SignInCode WHERE emailHash = ? AND triesLeft > 0 AND expiresAt > ? ${sql.dialect.lockRows}`,
    [emailHash, Date.now()],
  );
  if (stored?.codeHash === codeHash) {
    await sql.run('DELETE FROM SignInCode WHERE emailHash = ?', [emailHash]);
    return true;
  }
  if (stored) await sql.run('UPDATE SignInCode SET triesLeft = triesLeft - 1 WHERE emailHash = ?', [emailHash]);
  return false;
}

/** Uses the code up, or refuses. */
export function redeemSignInCode(
  { db, keys, attempts }: Resources,
  given: EmailedCode,
  network: string,
): Promise<void> {
  const emailHash = keys.hash('email', given.email);
  return attempts.guess({ wrongSignInsByNetwork: network, wrongCodesByEmail: emailHash }, async () => {
    if (!(await db.write((queries) => spendTry(queries, emailHash, hashCode(keys, given)))))
      throw new Refusal('wrong_credentials', 'That code is wrong or has expired. Check it, or ask for a new one.', {
        field: 'code',
      });
  });
}

export async function expireSignInCodes({ db }: Resources): Promise<void> {
  await db.write(({ sql }) => sql.run('DELETE FROM SignInCode WHERE expiresAt <= ?', [Date.now()]));
}
