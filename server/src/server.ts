import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createHttpApp } from './http-app';
import { MailAlerts } from './lib/mail/alerts';
import { SetupError } from './lib/refusal';
import { startScheduler } from './lib/scheduler';
import { listeningUrl, type Settings } from './lib/hosting/settings';
import { TapCommitter } from './lib/taps/committer';
import { serveInTurn } from './middleware/pacing';
import { openResources } from './open-resources';
import { SocketServer } from './socket/socket-server';

export type RunningServer = { url: string; stop: () => Promise<void> };

/** Room for every app to reconnect at once. The kernel caps it at its own limit. */
const PENDING_CONNECTIONS = 16_384;
const DRAIN_MS = 5000;

function createListener({ tls }: Settings): http.Server {
  if (!tls) return http.createServer();
  try {
    return https.createServer({ cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) });
  } catch (error) {
    throw new SetupError(`TLS_CERT and TLS_KEY must name a PEM certificate and its key (${(error as Error).message}).`);
  }
}

async function listen(listener: http.Server, settings: Settings): Promise<string> {
  const { host, port } = settings;
  try {
    await once(listener.listen({ host, port, backlog: PENDING_CONNECTIONS }), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use: stop what is using it, or set PORT to another.`
        : `Can't listen on ${host}:${port} (${code}): check HOST and PORT.`,
    );
  }
  return listeningUrl({ ...settings, port: (listener.address() as AddressInfo).port });
}

/** `buildDir` holds the server's bundle, the web app and the migrations. */
export async function startServer(settings: Settings, buildDir: string): Promise<RunningServer> {
  const listener = createListener(settings);
  const { resources, redisRelay, close } = await openResources(settings, path.join(buildDir, 'migrations'));
  await resources.db.keepJournal(path.join(buildDir, 'server/journal-thread.mjs'));
  serveInTurn(listener, createHttpApp(resources, path.join(buildDir, 'web')));
  const taps = await TapCommitter.start(resources, path.join(buildDir, 'server/tap-thread.mjs'));
  const sockets = new SocketServer(listener, resources, taps);
  redisRelay?.onGap(() => sockets.refreshEveryone());
  const stopScheduler = await startScheduler(resources);

  let mailAlerts: MailAlerts | undefined;
  const stop = async (): Promise<void> => {
    const closed = new Promise((resolve) => listener.close(resolve));
    const impatience = setTimeout(() => {
      listener.closeAllConnections();
      sockets.terminateAll();
    }, DRAIN_MS);
    await Promise.all([sockets.drain(), stopScheduler(), mailAlerts?.stop(), closed]);
    clearTimeout(impatience);
    await taps.close();
    await close();
  };

  try {
    const url = await listen(listener, settings);
    mailAlerts = new MailAlerts(resources, settings.publicUrl ?? url);
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
