import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { until } from './wait';

/** Debian keeps mariadbd in /usr/sbin, which is not on a user's PATH. */
export const DAEMON_ENV = { ...process.env, PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };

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
    this.process = spawn(program, args, { env: DAEMON_ENV, stdio: ['ignore', 'pipe', 'pipe'] });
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
