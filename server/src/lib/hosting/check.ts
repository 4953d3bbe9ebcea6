import { once } from 'node:events';
import { statfs } from 'node:fs/promises';
import { connect } from 'node:net';

import { SOCKET_PATH } from '@couples/contract/frames';
import { PHOTO_LIMIT } from '@couples/contract/limits';
import { refusalSchema, serverConfigSchema } from '@couples/contract/replies';
import { emailSchema } from '@couples/contract/text';
import { WebSocket } from 'ws';

import { createMailer } from '../mail/mailer';
import { SetupError } from '../refusal';
import { probeDisk } from './disk';
import { listeningUrl, type Settings } from './settings';

/** `attempt` says what it found. If it throws, the host reads a SetupError's own words, or else `fix`. */
type Check = { name: string; attempt: (settings: Settings) => Promise<string>; fix: (settings: Settings) => string };

const REPLY_MS = 10_000;
const UPLOAD_MS = 120_000;
const MB = 2 ** 20;
const MIN_FREE_MB = 200;

/** As this machine reaches a server that listens on every interface. */
function ownHost({ host }: Settings): string {
  return ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
}

function frontDoor(settings: Settings): string {
  return settings.publicUrl ?? listeningUrl({ ...settings, host: ownHost(settings) });
}

async function request(url: string, init?: RequestInit): Promise<{ status: number; body: unknown }> {
  const reply = await fetch(url, { redirect: 'manual', signal: AbortSignal.timeout(REPLY_MS), ...init });
  return { status: reply.status, body: await reply.json().catch(() => undefined) };
}

const server: Check = {
  name: 'Server',
  async attempt(settings) {
    const socket = connect(settings.port, ownHost(settings));
    await once(socket, 'connect', { signal: AbortSignal.timeout(REPLY_MS) }).finally(() => socket.destroy());
    return `Port ${settings.port} answers.`;
  },
  fix: ({ port }) => `Start the server: nothing answers on port ${port}`,
};

const address: Check = {
  name: 'Address',
  async attempt(settings) {
    const url = frontDoor(settings);
    const { status, body } = await request(`${url}/config`).catch((error: Error) => {
      const { code = '' } = Object(error.cause) as NodeJS.ErrnoException;
      if (!/CERT|SIGNATURE|SSL|TLS/.test(code)) throw error;
      throw new SetupError(`Give ${url} a valid certificate for its name, with the full chain (${code}).`);
    });
    const config = serverConfigSchema.safeParse(body).data;
    if (!config)
      throw new SetupError(
        `Point the proxy at port ${settings.port}: ${url} answers ${status}, and not as this server.`,
      );
    if (config.publicUrl !== (settings.publicUrl ?? null) || (config.codesGoTo === 'email') !== Boolean(settings.mail))
      throw new SetupError('Restart the server: it runs with another PUBLIC_URL or SMTP_URL than these settings have.');
    return settings.publicUrl
      ? `${url} leads here, with a valid certificate.`
      : `${url} answers. Phones need an https:// address: run setup.`;
  },
  fix: (settings) =>
    `${frontDoor(settings)} can't be reached: point its DNS name here, open its port and start the proxy`,
};

const webSocket: Check = {
  name: 'WebSocket',
  async attempt(settings) {
    const socket = new WebSocket(frontDoor(settings) + SOCKET_PATH, { handshakeTimeout: REPLY_MS });
    await once(socket, 'open');
    socket.close();
    return 'The upgrade passes, so taps arrive at once.';
  },
  fix: () => 'Make the proxy pass the Upgrade and Connection headers, or no tap can be sent',
};

const upload: Check = {
  name: 'Upload',
  async attempt(settings) {
    // A photo needs an account. Oversized JSON is read to its end before the server refuses it, in its own words.
    const { status, body } = await request(`${frontDoor(settings)}/auth/verify-code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: Buffer.alloc(PHOTO_LIMIT.uploadBytes, ' '),
      signal: AbortSignal.timeout(UPLOAD_MS),
    });
    if (!refusalSchema.safeParse(body).success) throw new Error(`it answered ${status}`);
    return `${PHOTO_LIMIT.uploadBytes / MB} MB reach the server.`;
  },
  fix: () => `Let the proxy take bodies of ${PHOTO_LIMIT.uploadBytes / MB + 1} MB, or large photos fail`,
};

const mail: Check = {
  name: 'Mail',
  async attempt(settings) {
    if (!settings.mail) return "None is set up: codes appear in the server's output, and no alerts are mailed.";
    const [to = emailSchema.parse(settings.mail.from)] = settings.allowedEmails ?? [];
    await createMailer(settings.mail).send({
      to,
      subject: 'A test from Couples Private Connection',
      text: 'Your server can send mail. If this landed in spam, mark it as wanted.',
    });
    return `The mail server took a test for ${to}. See that it arrives.`;
  },
  fix: () => 'Correct SMTP_URL or MAIL_FROM: a test could not be sent',
};

const disk: Check = {
  name: 'Disk',
  async attempt({ dataDir }) {
    await probeDisk(dataDir);
    const { bavail, bsize } = await statfs(dataDir);
    const freeMb = Math.floor((bavail * bsize) / MB);
    if (freeMb < MIN_FREE_MB) throw new SetupError(`Make room for ${dataDir}: only ${freeMb} MB are free.`);
    return `${dataDir} takes writes, with ${freeMb.toLocaleString('en')} MB free.`;
  },
  fix: ({ dataDir }) => `Make room in ${dataDir}, and let this user write to it`,
};

function reasonOf(error: Error): string {
  const { message, code = '' } = (error.cause ?? error) as NodeJS.ErrnoException;
  return (message || code).replace(/\s+/g, ' ').trim();
}

async function passes({ name, attempt, fix }: Check, settings: Settings): Promise<boolean> {
  try {
    console.log(`ok    ${name}: ${await attempt(settings)}`);
    return true;
  } catch (error) {
    const advice = error instanceof SetupError ? error.message : `${fix(settings)} (${reasonOf(error as Error)}).`;
    console.log(`FIX   ${name}: ${advice}`);
    return false;
  }
}

/** Tries the running server as a phone would reach it, prints a line for each part, and says whether all is well. */
export async function checkHosting(settings: Settings): Promise<boolean> {
  const isReached = (await passes(server, settings)) && (await passes(address, settings));
  if (!isReached) console.log('      WebSocket and Upload wait for that.');
  let allPass = isReached;
  for (const check of [...(isReached ? [webSocket, upload] : []), mail, disk])
    allPass = (await passes(check, settings)) && allPass;
  return allPass;
}
