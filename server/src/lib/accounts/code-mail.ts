import { setTimeout as sleep } from 'node:timers/promises';

import { log } from '../log';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { mailboxOf } from './mailbox';

type CodePurpose = 'sign-in' | 'deletion';
export type EmailedCode = { email: string; code: string; purpose: CodePurpose };

export const CODE_MINUTES = 10;
/** The app waits longer than this, so that it gets the reason and doesn't blame its own connection. */
const PATIENCE_MS = 10_000;

// The code stays out of the subject, which lock screens and mail logs show.
const WORDS: Record<CodePurpose, { subject: string; effect: string }> = {
  'sign-in': { subject: 'Your code for Couples Private Connection', effect: 'It opens your account' },
  deletion: {
    subject: 'Your code to delete your Couples Private Connection account',
    effect: 'It deletes your account and all that you added, for good',
  },
};

function logFailure(error: unknown): void {
  log.error({ error }, "Couldn't send a code: check SMTP_URL");
}

async function orRefuse(contact: Promise<unknown>): Promise<void> {
  const tooLate = sleep(PATIENCE_MS, new Error('No answer'), { ref: false }).then((error) => Promise.reject(error));
  await Promise.race([contact, tooLate]).catch((error: unknown) => {
    logFailure(error);
    const { responseCode } = error as { responseCode?: number };
    throw new Refusal(
      'unavailable',
      responseCode
        ? `The mail server refused to send your code (${responseCode}). Check the address, or tell whoever runs this server.`
        : "The mail server isn't answering, so your code may not come. One that you already have still works.",
    );
  });
}

/** With `withheld` nothing is sent, and the caller can't tell. */
export async function deliverCode(
  { settings, mailer }: Resources,
  { email, code, purpose }: EmailedCode,
  withheld: boolean,
): Promise<void> {
  if (!settings.mail) return withheld ? undefined : console.log(`Sign-in code for ${email}: ${code}`);

  const { subject, effect } = WORDS[purpose];
  const text = [
    `Your code is ${code}`,
    `It works once, for ${CODE_MINUTES} minutes. ${effect}, so give it to no one.`,
    "If you didn't ask for it, you can ignore this message.",
  ].join('\n\n');
  const send = (): Promise<unknown> => mailer.send({ to: mailboxOf(email), subject, text });
  if (!settings.allowedEmails) return orRefuse(send());

  // Only what every address shares is waited for, so that neither the time nor the outcome tells who is listed.
  await orRefuse(mailer.verify());
  if (!withheld) setImmediate(() => void send().catch(logFailure));
}
