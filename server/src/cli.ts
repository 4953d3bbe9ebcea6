#!/usr/bin/env node
import path from 'node:path';

import { SetupError } from './lib/refusal';
import { loadSettings, type Settings } from './lib/hosting/settings';
import { VERSION } from './lib/version';

const HELP = `Couples Private Connection ${VERSION}: a private space for two.

Usage:
  couples-private-connection              serve the API, the socket and the web app
  couples-private-connection backup DIR   copy the data into DIR; safe while the server runs
  couples-private-connection --version
  couples-private-connection --help

Settings come from the environment, or from .env in the current folder:
  HOST, PORT                 where to listen (127.0.0.1, 4000)
  DATA_DIR                   the SQLite database and photos (./data)
  KEY_FILE or SECRET_KEY     the key that seals the data (./secret.key, made on the first start)
  PUBLIC_URL                 the https:// address that people use
  SMTP_URL, MAIL_FROM        how to mail sign-in codes; unset, they are printed here
  TLS_CERT, TLS_KEY          serve HTTPS; this or TRUST_PROXY is needed beyond loopback
  TRUST_PROXY                the number of HTTPS proxies in front, or their addresses
  ALLOWED_EMAILS             who may register (anyone)
  DATABASE_URL, REDIS_URL    MySQL in place of SQLite; Redis between several servers
  TEST_BILLING               on or off: grant test purchases (on, but off with PUBLIC_URL)
  SENTRY_DSN                 where the app reports crashes (nowhere)`;

async function serve(settings: Settings): Promise<void> {
  const { startServer } = await import('./server');
  const { url, stop } = await startServer(settings, path.dirname(import.meta.dirname));
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));

  console.log(`Couples Private Connection is listening on ${url}`);
  console.log(
    settings.mail
      ? `Open ${settings.publicUrl ?? url} to begin.`
      : 'Open it in a normal and a private window to be both partners. Sign-in codes will appear here.',
  );
}

async function backUpInto(target: string): Promise<void> {
  const { backUp } = await import('./lib/hosting/backup');
  await backUp(loadSettings(), path.resolve(target));
  console.log(`Backed up to ${path.resolve(target)}. To restore, start the server with DATA_DIR set to a copy of it.`);
  console.log('The backup is useless without the key (KEY_FILE or SECRET_KEY), which is not in it. Keep that apart.');
}

async function run(args: string[]): Promise<void> {
  const [command, target, ...extra] = args;
  if (args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (command === '--version' || command === '-v') return console.log(VERSION);
  if (command === undefined) return serve(loadSettings());
  if (command !== 'backup') throw new SetupError(`There is no command or option "${command}": see --help.`);
  if (!target || extra.length > 0)
    throw new SetupError('backup takes one folder: couples-private-connection backup DIR');
  return backUpInto(target);
}

// Whatever this process creates is for its owner alone.
process.umask(0o077);
run(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof SetupError ? error.message : `Stopped: ${error.message}`);
  process.exit(1);
});
