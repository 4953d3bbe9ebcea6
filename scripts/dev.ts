/** Runs the server and the web app from source behind one address. Saving a file reloads whichever uses it. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { SOCKET_PATH } from '@couples/contract/frames';
import { ROUTES } from '@couples/contract/routes';
import { context } from 'esbuild';

import { freePort } from './free-port';
import { prepareServerFolders, serverBundleOptions } from './server-bundle';
import { webBundler } from './web/bundler';
import { writeIconFont } from './web/icon-font';

const PORT = Number(process.env.PORT ?? 4000);
const BUILD_DIR = path.resolve('dist/dev');
const START_WAIT_MS = 30_000;
/** The server announces its own port, which is not the one to open. */
const OWN_ADDRESS = /is listening on|^Open .*to be/;

const firstSegment = (address: string): string | undefined => address.split(/[/?]/)[1];
const SERVER_SEGMENTS = new Set([SOCKET_PATH, ...Object.keys(ROUTES)].map(firstSegment));

let server: ChildProcess | undefined;

async function restartServer(port: number): Promise<void> {
  if (server?.kill()) await once(server, 'exit');
  if (server) console.log('Restarting the server…');
  const { stdout } = (server = spawn(
    process.execPath,
    ['--enable-source-maps', path.join(BUILD_DIR, 'server/cli.mjs')],
    {
      env: { ...process.env, HOST: '127.0.0.1', PORT: String(port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  ));
  createInterface(stdout).on('line', (line) => OWN_ADDRESS.test(line) || console.log(line));
}

async function watchServer(port: number): Promise<void> {
  prepareServerFolders(BUILD_DIR);
  const bundler = await context({
    ...serverBundleOptions(BUILD_DIR),
    sourcemap: true,
    plugins: [
      { name: 'restart', setup: (build) => build.onEnd(({ errors }) => (errors[0] ? undefined : restartServer(port))) },
    ],
  });
  await bundler.watch();
}

/** Holds a request while the server is starting. */
async function whenListening(port: number): Promise<string> {
  const giveUpAt = Date.now() + START_WAIT_MS;
  while (Date.now() < giveUpAt) {
    const socket = connect(port, '127.0.0.1');
    const connected = await once(socket, 'connect').catch(() => false);
    socket.destroy();
    if (connected) break;
    await sleep(100);
  }
  return `http://127.0.0.1:${port}`;
}

async function develop(): Promise<void> {
  const serverPort = await freePort();
  const toServer = {
    pathFilter: (address: string) => SERVER_SEGMENTS.has(firstSegment(address)),
    router: () => whenListening(serverPort),
    changeOrigin: false,
    ws: true,
  };
  await writeIconFont();
  const app = await webBundler({
    mode: 'development',
    server: { host: '127.0.0.1', port: PORT, strictPort: true, printUrls: false, proxy: [toServer] },
    output: { distPath: { root: path.join(BUILD_DIR, 'web') } },
  });
  await app.startDevServer();
  await watchServer(serverPort);
  console.log(`Open http://127.0.0.1:${PORT}.`);
}

process.on('exit', () => server?.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

develop().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
