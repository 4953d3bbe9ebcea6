#!/usr/bin/env node
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';

import { SetupError } from './lib/refusal';
import { loadSettings, type Settings } from './lib/hosting/settings';
import { VERSION } from './lib/version';

const BUILD_DIR = path.dirname(import.meta.dirname);

const HELP = `Couples Private Connection ${VERSION}: a private space for two.

Usage:
  couples-private-connection               serve the API, the socket and the web app
  couples-private-connection setup         ask for the address, two e-mails and mail, and write .env
  couples-private-connection check         try the running server end to end, and say what to fix
  couples-private-connection backup DIR    copy the data into DIR; safe while the server runs
  couples-private-connection restore DIR   check a backup and put it in place, keeping what it replaces;
                                           --allow-lost-photos takes one whose photos are not all whole
  couples-private-connection --version
  couples-private-connection --help

Settings come from the environment, or from .env in the current folder:
  HOST, PORT                 where to listen (127.0.0.1, 4000)
  DATA_DIR                   the SQLite database and photos (./data)
  KEY_FILE or SECRET_KEY     the key that seals the data (./secret.key, made on the first start)
  PUBLIC_URL                 the https:// address that people use
  SMTP_URL, MAIL_FROM        how to mail sign-in codes; unset, they are printed here
  TLS_CERT, TLS_KEY          serve HTTPS; this or TRUST_PROXY is needed beyond loopback
  TRUST_PROXY                the number of HTTPS proxies in front, or their addresses (loopback)
  ALLOWED_EMAILS             who may register: a list, or anyone; needed once others can reach it
  DATABASE_URL, REDIS_URL    MySQL in place of SQLite; Redis between several servers
  TEST_BILLING               on or off: grant test purchases (on, but off for anyone)
  SENTRY_DSN                 where the app reports crashes (nowhere)`;

async function serve(settings: Settings): Promise<void> {
  const { startServer } = await import('./server');
  const { url, stop } = await startServer(settings, BUILD_DIR);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));

  console.log(`Couples Private Connection is listening on ${url}`);
  const welcome = settings.publicUrl
    ? `Open ${settings.publicUrl} to begin.`
    : 'Open it in a normal and a private window to be both partners.';
  console.log(settings.mail ? welcome : `${welcome} Sign-in codes will appear here.`);
}

function onlyFolder(command: string, [folder, ...extra]: string[]): string {
  if (!folder || folder.startsWith('-') || extra.length > 0)
    throw new SetupError(`${command} takes one folder: couples-private-connection ${command} DIR`);
  return path.resolve(folder);
}

async function backUpInto(target: string): Promise<void> {
  const { backUp } = await import('./lib/hosting/backup');
  // The running server's taps come first.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  await backUp(loadSettings(), target);
  console.log(`Backed up to ${target}. To bring it back, stop the server and run: restore ${target}`);
  console.log('The backup is useless without the key (KEY_FILE or SECRET_KEY), which is not in it. Keep that apart.');
}

async function restoreFrom(args: string[]): Promise<void> {
  const { ALLOW_LOST_PHOTOS, restore } = await import('./lib/hosting/restore');
  const folders = args.filter((arg) => arg !== ALLOW_LOST_PHOTOS);
  const backup = { source: onlyFolder('restore', folders), allowLostPhotos: args.includes(ALLOW_LOST_PHOTOS) };
  await restore(loadSettings(), path.join(BUILD_DIR, 'migrations'), backup);
}

async function setUp(): Promise<void> {
  await (await import('./lib/hosting/setup')).setUp();
  process.stdin.destroy();
}

async function check(): Promise<void> {
  const { checkHosting } = await import('./lib/hosting/check');
  process.exit((await checkHosting(loadSettings())) ? 0 : 1);
}

async function run(args: string[]): Promise<void> {
  const [command, ...rest] = args;
  if (args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (command === '--version' || command === '-v') return console.log(VERSION);
  if (command === undefined) return serve(loadSettings());
  if (command === 'backup') return backUpInto(onlyFolder(command, rest));
  if (command === 'restore') return restoreFrom(rest);
  if (command === 'setup' && rest.length === 0) return setUp();
  if (command === 'check' && rest.length === 0) return check();
  throw new SetupError(`There is no command or option "${args.join(' ')}": see --help.`);
}

// Whatever this process creates is for its owner alone.
process.umask(0o077);
run(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof SetupError ? error.message : `Stopped: ${error.message}`);
  process.exit(1);
});
