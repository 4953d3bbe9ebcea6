import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Daemon } from '../support/daemon';
import { until } from '../support/wait';

const ON_THIS_MACHINE_ALONE = `{
  admin off
  local_certs
  skip_install_trust
  auto_https disable_redirects
  default_bind 127.0.0.1
}`;

/** Runs deploy/Caddyfile, with `directives` added to its site. `trust` makes a Node process accept its certificate. */
export async function startCaddy(publicUrl: string, serverUrl: string, directives = '') {
  const folder = mkdtempSync(path.join(tmpdir(), 'couples-caddy-'));
  const config = path.join(folder, 'Caddyfile');
  const site = readFileSync('deploy/Caddyfile', 'utf8').replace('reverse_proxy', `${directives}\n$&`);
  writeFileSync(config, `${ON_THIS_MACHINE_ALONE}\n${site}`);

  const ownFolders = [`XDG_DATA_HOME=${folder}`, `XDG_CONFIG_HOME=${folder}`];
  const settings = [`PUBLIC_URL=${publicUrl}`, `UPSTREAM=${new URL(serverUrl).host}`];
  const command = ['env', ...ownFolders, ...settings, 'caddy', 'run', '--config', config];
  const caddy = await new Daemon(publicUrl, command, /serving initial configuration/, folder).start();
  await until(() => caddy.output.includes('certificate obtained successfully'), "Caddy's certificate");
  const trust = { NODE_EXTRA_CA_CERTS: path.join(folder, 'caddy/pki/authorities/local/root.crt') };
  return Object.assign(caddy, { trust });
}
