import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { freePort } from '../../scripts/free-port';
import { until } from './wait';

/** Debian keeps mariadbd in /usr/sbin, which is not on a user's PATH. */
const env = { ...process.env, PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };

/** A database, Redis or proxy of our own on loopback, which can be killed and started again. */
export class Daemon {
  /** What it has printed since it last started. */
  output = '';
  private process!: ChildProcess;

  constructor(
    readonly url: string,
    private readonly command: string[],
    private readonly ready: RegExp,
    private readonly folder?: string,
  ) {}

  async start() {
    const [program = '', ...args] = this.command;
    this.output = '';
    this.process = spawn(program, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [this.process.stdout, this.process.stderr])
      stream?.on('data', (text) => (this.output += text));
    await once(this.process, 'spawn');
    const isReady = () => {
      if (this.process.exitCode !== null) throw new Error(this.output);
      return this.ready.test(this.output);
    };
    await until(isReady, program, 120_000);
    return this;
  }

  async kill() {
    if (this.process.kill('SIGKILL')) await once(this.process, 'close');
  }

  async remove() {
    await this.kill();
    if (this.folder) rmSync(this.folder, { recursive: true, force: true });
  }
}

export async function startMariadb() {
  const folder = mkdtempSync(path.join(tmpdir(), 'couples-mariadb-'));
  const port = await freePort();
  const common = ['--no-defaults', `--datadir=${folder}`, `--user=${userInfo().username}`];
  execFileSync('mariadb-install-db', [...common, '--auth-root-authentication-method=normal'], { env, stdio: 'pipe' });
  const listen = ['--bind-address=127.0.0.1', `--port=${port}`, `--socket=${folder}/socket`, '--max-connections=500'];
  const command = ['mariadbd', ...common, ...listen];
  return new Daemon(`mysql://root@127.0.0.1:${port}`, command, /ready for connections/, folder).start();
}

export async function startRedis() {
  const port = await freePort();
  const command = ['redis-server', '--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  return new Daemon(`redis://127.0.0.1:${port}`, command, /Ready to accept connections/).start();
}
