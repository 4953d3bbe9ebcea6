import { emailSchema } from '@couples/contract/text';
import * as z from 'zod';

import { SetupError } from '../refusal';
import { ENV_FILE, readEnvFile, updateEnvFile } from './env-file';
import { startAsking, type Ask } from './questions';
import { environmentSchema, readSettings } from './settings';

const { PUBLIC_URL, SMTP_URL, MAIL_FROM } = environmentSchema.shape;
const anything = z.string();

const publicUrlSchema = anything
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .refine((url) => !url.includes('@'), 'must be a web address, not an e-mail address')
  .pipe(PUBLIC_URL.unwrap())
  .transform((url) => new URL(url).origin);

/** Mail providers name a host and a port: 465 speaks TLS from the start, and 587 is the usual one. */
function toSmtpUrl(typed: string): string {
  if (typed.includes('://')) return typed;
  if (typed.endsWith(':465')) return `smtps://${typed}`;
  return `smtp://${typed}${/:\d+$/.test(typed) ? '' : ':587'}`;
}

async function askForMail(ask: Ask, ownEmail: string): Promise<{ SMTP_URL: string; MAIL_FROM: string }> {
  const server = await ask(
    'Mail server, such as smtp.example.com:587 (empty: codes are printed instead):',
    z.preprocess((typed: string) => (typed ? toSmtpUrl(typed) : undefined), SMTP_URL.default('')),
  );
  if (!server) return { SMTP_URL: '', MAIL_FROM: '' };

  const from = await ask(
    `Send mail from (empty: ${ownEmail}):`,
    z.preprocess((typed) => typed || ownEmail, MAIL_FROM.unwrap()),
  );
  const url = new URL(server);
  const user = url.username ? '' : await ask('User name at the mail server (empty: none):', anything);
  if (user) {
    url.username = encodeURIComponent(user);
    url.password = encodeURIComponent(await ask('Its password:', anything, { secret: true }));
  }
  return { SMTP_URL: url.href, MAIL_FROM: from };
}

export async function setUp(): Promise<void> {
  const ask = startAsking();
  const present = readEnvFile();
  if (Object.keys(present).length > 0) {
    const answer = await ask(`${ENV_FILE} already exists. Change its address, e-mails and mail? (y/N)`, anything);
    if (!/^y(es)?$/i.test(answer)) throw new SetupError(`${ENV_FILE} already exists, and was left as it is.`);
  }

  const publicUrl = await ask('Address that you will both open, such as us.example.com:', publicUrlSchema);
  const ownEmail = await ask('Your e-mail:', emailSchema);
  const partnerEmail = await ask(
    "Your partner's e-mail:",
    emailSchema.refine((email) => email !== ownEmail, 'Each of you needs an address of your own'),
  );
  const answers = {
    PUBLIC_URL: publicUrl,
    ALLOWED_EMAILS: `${ownEmail},${partnerEmail}`,
    ...(await askForMail(ask, ownEmail)),
  };
  const { port } = readSettings({ ...present, ...answers });
  updateEnvFile(answers);

  console.log(`
Wrote ${ENV_FILE}. Next:
  1. Start the server behind HTTPS. In a clone, with Docker:
       docker compose -f deploy/compose.yaml --env-file .env --profile https up -d
     Or start it yourself, with a proxy in front:
       caddy reverse-proxy --from ${new URL(publicUrl).host} --to 127.0.0.1:${port}
  2. Run the command "check", which tries it end to end.
  3. Open ${publicUrl}. Sign-in codes ${answers.SMTP_URL ? 'come by mail' : "appear in the server's output"}.`);
}
