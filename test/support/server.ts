import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { queryDatabase, throwawayMysql } from './database';
import { until } from './wait';

export const CLI = path.resolve(process.env.DIST_DIR ?? 'dist', 'server/cli.mjs');
const CLOCK = path.resolve('test/support/movable-clock.cjs');
/** Optimising Prisma's query compiler takes a second of CPU, which a server that lives for seconds never wins back. */
const SKIP_WASM_OPTIMISER = '--liftoff-only';

export type ServerOptions = {
  env?: Record<string, string>;
  /** Where the server's clock starts; it runs on from there. */
  now?: string;
  cli?: string;
};

/** The built server in a process of its own, on a throwaway database. */
export class TestServer {
  readonly folder = mkdtempSync(path.join(tmpdir(), 'couples-test-'));
  readonly dataDir = path.join(this.folder, 'data');
  readonly keyFile = path.join(this.folder, 'secret.key');
  env: Record<string, string>;
  url = '';
  /** All that it has printed, over every restart. */
  output = '';
  process!: ChildProcess;
  private readonly cli: string;
  private offsetMs = 0;
  private readonly codesRead = new Map<string, number>();

  constructor({ env, now, cli = CLI }: ServerOptions = {}) {
    this.cli = cli;
    this.env = { PORT: '0', DATA_DIR: this.dataDir, ...env };
    if (now) this.offsetMs = Date.parse(now) - Date.now();
  }

  get isRunning() {
    return this.process?.exitCode === null && this.process.signalCode === null;
  }

  get isOnTime() {
    return this.offsetMs === 0;
  }

  now() {
    return Date.now() + this.offsetMs;
  }

  async start() {
    const printedBefore = this.output.length;
    this.process = spawn(process.execPath, [SKIP_WASM_OPTIMISER, '--require', CLOCK, this.cli], {
      cwd: this.folder,
      env: { PATH: process.env.PATH, CLOCK_OFFSET_MS: String(this.offsetMs), ...this.env },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    for (const stream of [this.process.stdout!, this.process.stderr!])
      stream.setEncoding('utf8').on('data', (printed) => (this.output += printed));
    let ended = false;
    this.process.on('close', () => (ended = true));

    this.url = await until(
      () => {
        const printed = this.output.slice(printedBefore);
        if (ended) throw new Error(printed);
        return /listening on (\S+)\n/.exec(printed)?.[1] ?? '';
      },
      'the server to listen',
      60_000,
    );
    this.env.PORT = new URL(this.url).port;
    return this;
  }

  /** Starts one of the host's commands, in this server's folder and with its settings. */
  spawnCommand(args: string[], env: Record<string, string> = {}) {
    const options = { cwd: this.folder, env: { ...this.env, ...env }, timeout: 50_000 };
    return spawn(process.execPath, [this.cli, ...args], options);
  }

  /** The same, to its end. */
  async run(args: string[], { env = {}, input = '' } = {}) {
    const command = this.spawnCommand(args, env);
    command.stdin.end(input);
    const [[status], stdout, stderr] = await Promise.all([
      once(command, 'close'),
      text(command.stdout),
      text(command.stderr),
    ]);
    return { status, stdout, stderr };
  }

  setClock(instant: string) {
    return this.advanceClock(Date.parse(instant) - this.now());
  }

  /** Also works while the server is stopped. */
  async advanceClock(ms: number) {
    this.offsetMs += ms;
    if (!this.isRunning) return;
    this.process.send({ offsetMs: this.offsetMs });
    await once(this.process, 'message');
  }

  /** The newest sign-in code printed for the address, waiting for one that no earlier call has returned. */
  codeFor(email: string) {
    const marker = `Sign-in code for ${email}: `;
    return until(() => {
      const at = this.output.lastIndexOf(marker);
      const code = /^(\d+)\n/.exec(this.output.slice(at + marker.length))?.[1];
      if (at <= (this.codesRead.get(email) ?? -1) || !code) return '';
      this.codesRead.set(email, at);
      return code;
    }, `a code for ${email}`);
  }

  /** Looks at the database from outside. */
  query(sql: string, args: unknown[] = []) {
    return queryDatabase(this.env, sql, args);
  }

  kill() {
    return this.stop('SIGKILL');
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (!this.isRunning) return;
    const closed = once(this.process, 'close');
    this.process.kill(signal);
    await closed;
  }

  /** On the same port and data. */
  async restart(env: Record<string, string> = {}) {
    await this.stop();
    Object.assign(this.env, env);
    return this.start();
  }

  async remove() {
    await this.kill();
    rmSync(this.folder, { recursive: true, force: true });
  }
}

async function clusterSettings(mysqlUrl: string, redisUrl: string) {
  const SECRET_KEY = randomBytes(32).toString('hex');
  return { DATABASE_URL: await throwawayMysql(mysqlUrl), REDIS_URL: redisUrl, SECRET_KEY };
}

/** With TEST_MYSQL_URL and TEST_REDIS_URL set, as `npm run test:cluster` does, the same tests run on those. */
export async function prepareServer(options: ServerOptions = {}) {
  const { TEST_MYSQL_URL, TEST_REDIS_URL } = process.env;
  if (!TEST_MYSQL_URL || !TEST_REDIS_URL || options.env?.DATABASE_URL !== undefined) return new TestServer(options);
  const cluster = await clusterSettings(TEST_MYSQL_URL, TEST_REDIS_URL);
  return new TestServer({ ...options, env: { ...cluster, ...options.env } });
}

export async function startServer(options: ServerOptions = {}) {
  return (await prepareServer(options)).start();
}

/** Two servers on one database, one Redis and one photo folder, started at the same moment. */
export async function startTwoServers(mysqlUrl: string, redisUrl: string) {
  const env = await clusterSettings(mysqlUrl, redisUrl);
  const first = new TestServer({ env });
  const second = new TestServer({ env: { ...env, DATA_DIR: first.dataDir } });
  return Promise.all([first.start(), second.start()]);
}
