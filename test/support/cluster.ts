import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { freePort } from '../../scripts/free-port';
import { DAEMON_ENV, Daemon } from './daemon';

export async function startMariadb() {
  const folder = mkdtempSync(path.join(tmpdir(), 'couples-mariadb-'));
  const port = await freePort();
  const common = ['--no-defaults', `--datadir=${folder}`, `--user=${userInfo().username}`];
  execFileSync('mariadb-install-db', [...common, '--auth-root-authentication-method=normal'], {
    env: DAEMON_ENV,
    stdio: 'pipe',
  });
  const listen = ['--bind-address=127.0.0.1', `--port=${port}`, `--socket=${folder}/socket`, '--max-connections=500'];
  const command = ['mariadbd', ...common, ...listen];
  return new Daemon(`mysql://root@127.0.0.1:${port}`, command, /ready for connections/, folder).start();
}

export async function startRedis() {
  const port = await freePort();
  const command = ['redis-server', '--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  return new Daemon(`redis://127.0.0.1:${port}`, command, /Ready to accept connections/).start();
}
