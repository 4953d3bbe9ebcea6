/** Runs the server and the web app from source behind one address. Saving a file reloads whichever uses it. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { SOCKET_PATH } from '@couples/contract/frames';
import { ROUTES } from '@couples/contract/routes';
import { context } from 'esbuild';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { freePort } from './free-port';
import { prepareServerFolders, serverBundleOptions } from './server-bundle';
import { writeIconFont } from './web/icon-font';

const PORT = Number(process.env.PORT ?? 4000);
const BUILD_DIR = path.resolve('dist/dev');
const START_WAIT_MS = 30_000;
/** Each child announces its own port, which is not the one to open. */
const OWN_ADDRESS = /is listening on|^Open .*to be|^Waiting on http/;
/** Expo opens no window, downloads nothing and does not advertise itself to the network. */
const EXPO_SETTINGS = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless, it would leave the web out.
  EXPO_NO_WEB_SETUP: '0',
};

const firstSegment = (address: string): string | undefined => address.split(/[/?]/)[1];
const SERVER_SEGMENTS = new Set([SOCKET_PATH, ...Object.keys(ROUTES)].map(firstSegment));

const children = new Set<ChildProcess>();

function runNode(args: string[], env: Record<string, string>): ChildProcess {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface(child.stdout).on('line', (line) => OWN_ADDRESS.test(line) || console.log(line));
  children.add(child);
  return child.on('exit', () => children.delete(child));
}

async function watchServer(port: number): Promise<void> {
  let server: ChildProcess | undefined;
  const restart = async (): Promise<void> => {
    if (server?.kill()) await once(server, 'exit');
    if (server) console.log('Restarting the server…');
    server = runNode(['--enable-source-maps', path.join(BUILD_DIR, 'server/cli.mjs')], {
      HOST: '127.0.0.1',
      PORT: String(port),
    });
  };

  prepareServerFolders(BUILD_DIR);
  const bundler = await context({
    ...serverBundleOptions(BUILD_DIR),
    sourcemap: true,
    plugins: [{ name: 'restart', setup: (build) => build.onEnd(({ errors }) => (errors[0] ? undefined : restart())) }],
  });
  await bundler.watch();
}

function watchApp(port: number): void {
  const expo = [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', String(port)];
  runNode(expo, EXPO_SETTINGS).on('exit', (status) => process.exit(status));
}

/** Holds a request while its side is starting. */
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
  const [serverPort, appPort] = await Promise.all([freePort(), freePort()]);
  const proxy = createProxyMiddleware({
    router: ({ url = '' }: IncomingMessage) =>
      whenListening(SERVER_SEGMENTS.has(firstSegment(url)) ? serverPort : appPort),
  });
  await once(createServer(proxy).on('upgrade', proxy.upgrade).listen(PORT, '127.0.0.1'), 'listening');
  await writeIconFont();
  watchApp(appPort);
  await watchServer(serverPort);
  console.log(`Open http://127.0.0.1:${PORT}. The first load bundles the app, which takes a minute.`);
}

process.on('exit', () => children.forEach((child) => child.kill()));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

develop().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${PORT} is already in use: try PORT=4001 npm run dev.` : error);
  process.exit(1);
});
