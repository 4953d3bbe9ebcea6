import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

declare global {
  interface Window {
    felt: { vibrations: number[][]; sounds: string[] };
  }
}

/** Chromium logs every refused or cut request; tests cause those on purpose. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket (connection to|is already in CLOS)/;

/** Stands in for the motor, and notes what is played. */
function recordFeedback() {
  window.felt = { vibrations: [], sounds: [] };
  navigator.vibrate = (pattern) => window.felt.vibrations.push([pattern].flat() as number[]) > 0;
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.felt.sounds.push(this.src);
    return play.call(this);
  };
  document.addEventListener('securitypolicyviolation', (event) =>
    console.error(`The content security policy blocked ${event.blockedURI} (${event.violatedDirective})`),
  );
}

/** Notes in `faults` every page error, console error and policy violation, and stops any request to another host. */
export async function watchContext(context: BrowserContext, serverUrl: string, faults: string[]) {
  const { host } = new URL(serverUrl);
  const isForeign = (url: URL) => /^(http|ws)/.test(url.protocol) && url.host !== host;
  await context.addInitScript(recordFeedback);
  await context.route(isForeign, (route) => {
    faults.push(`A request to another host: ${route.request().url()}`);
    return route.abort();
  });
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) faults.push(message.text());
  });
}

export type Network = { cut(): Promise<void>; restore(): Promise<void> };

/** `setOffline` alone only holds an open socket's frames, so sockets pass through here and are really closed. */
export async function routeNetwork(context: BrowserContext): Promise<Network> {
  const open = new Set<WebSocketRoute>();
  let isCut = false;
  await context.routeWebSocket(/\/ws$/, (socket) => {
    if (isCut) return socket.close();
    open.add(socket).add(socket.connectToServer());
  });
  return {
    async cut() {
      isCut = true;
      await Promise.all([...open].map((socket) => socket.close()));
      open.clear();
      await context.setOffline(true);
    },
    async restore() {
      isCut = false;
      await context.setOffline(false);
    },
  };
}

/** Every pattern given to the motor since the page loaded. A browser's pattern has no leading wait. */
export const vibrationsOf = (page: Page) => page.evaluate(() => window.felt.vibrations);

/** The address of every sound played since the page loaded. */
export const soundsOf = (page: Page) => page.evaluate(() => window.felt.sounds);
