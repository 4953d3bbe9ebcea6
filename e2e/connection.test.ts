import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import type { Person } from '@/test/support/person';

import { expect, test } from './support/fixtures';
import { vibrationsOf } from './support/phone';
import { button, streakOf, tapButton, tapState } from './support/steps';

const offlineBanner = (page: Page) => page.getByText("You're offline");
const tapCount = async (person: Person) => (await person.ok('GET', '/stats')).totalTaps;

/** A test can reload a page faster than any person, in the instant before a write lands. */
function untilOutboxHolds(page: Page, taps: number) {
  const count = () =>
    new Promise((resolve) => {
      const opening = indexedDB.open('couples');
      opening.onsuccess = () => {
        const counting = opening.result.transaction('outbox').objectStore('outbox').count();
        counting.onsuccess = () => resolve(counting.result);
      };
    });
  return expect.poll(() => page.evaluate(count)).toBe(taps);
}

/** The app's files still load, as they would from a phone, but nothing behind them answers. */
async function routeServer(context: BrowserContext) {
  const server = { reachable: true, sockets: [] as { route: WebSocketRoute; silent: boolean }[] };
  await context.route('**/*', (route) =>
    !server.reachable && route.request().resourceType() === 'xhr' ? route.abort() : route.fallback(),
  );
  await context.routeWebSocket(/\/ws$/, (route) => {
    if (!server.reachable) return route.close();
    const socket = { route, silent: false };
    const upstream = route.connectToServer();
    route.onMessage((frame) => socket.silent || upstream.send(frame));
    upstream.onMessage((frame) => socket.silent || route.send(frame));
    server.sockets.push(socket);
  });
  return server;
}

const routed = test.extend<{ ana: { page: Page; server: Awaited<ReturnType<typeof routeServer>> } }>({
  ana: async ({ people, openPhone }, provide) => {
    let server!: Awaited<ReturnType<typeof routeServer>>;
    const page = await openPhone(people.ana, { prepare: async (context) => (server = await routeServer(context)) });
    await tapButton(page).click();
    await expect(tapState(page)).toContainText('Sent');
    await provide({ page, server });
  },
});

routed('Silent socket', async ({ ana: { page, server }, people }) => {
  const ben = await people.ben.connect();
  for (const socket of server.sockets) socket.silent = true;
  server.reachable = false;
  await tapButton(page).click();
  await expect(offlineBanner(page)).toBeVisible({ timeout: 10_000 });
  await expect(tapState(page)).toContainText('Queued');

  server.reachable = true;
  await expect(tapState(page)).toContainText('Sent', { timeout: 30_000 });
  await expect(offlineBanner(page)).toBeHidden();
  await ben.roundTrip();
  expect(ben.all('tap')).toHaveLength(2);
});

routed('a cut socket comes back by itself, with what was missed', async ({ ana: { page, server }, people }) => {
  await Promise.all(server.sockets.map(({ route }) => route.close()));
  await people.ben.tap();
  await expect(streakOf(page, 1)).toBeVisible();
  await expect.poll(() => vibrationsOf(page)).toContainEqual([70, 110, 70]);
  await expect(offlineBanner(page)).toBeHidden();
});

routed(
  'with the server unreachable at launch, Home opens and taps queue',
  async ({ ana: { page, server }, people }) => {
    await untilOutboxHolds(page, 0);
    server.reachable = false;
    await page.reload();
    await expect(offlineBanner(page)).toBeVisible();
    await expect(page.getByText('Ben', { exact: true }).first()).toBeVisible();
    await tapButton(page).click();
    await tapButton(page).click();
    await untilOutboxHolds(page, 2);
    await page.reload();
    await expect(tapState(page)).toContainText('2');

    server.reachable = true;
    await expect(tapState(page)).toContainText('Sent', { timeout: 30_000 });
    expect(await tapCount(people.ben)).toBe(3);
  },
);

test('frames that the browser held while offline are not doubled', async ({ couple: { ana, ben } }) => {
  await ana.page.context().setOffline(true);
  for (let count = 0; count < 3; count += 1) await tapButton(ana.page).click();
  await expect(offlineBanner(ana.page)).toBeVisible();
  await ana.page.context().setOffline(false);
  await expect(tapState(ana.page)).toContainText('Delivered');
  expect(await tapCount(ben.person)).toBe(3);
});

test('with a DSN, a crash in the browser is reported without its words or its address', async ({ browser, server }) => {
  const reports: string[] = [];
  const sink = createServer(async (request, reply) => {
    reports.push(JSON.stringify(request.headers) + (await text(request)));
    reply.writeHead(200, { 'access-control-allow-origin': '*' }).end();
  });
  await once(sink.listen(0, '127.0.0.1'), 'listening');
  await server.restart({ SENTRY_DSN: `http://key@127.0.0.1:${(sink.address() as AddressInfo).port}/1` });
  const page = await browser.newPage();
  await page.goto(`${server.url}/join#ABC234`);
  await button(page, 'Continue').click();
  await page.waitForFunction(() => window.onerror);
  await page.evaluate(() => {
    console.log('Sweetheart');
    setTimeout(() => {
      throw new RangeError('Meet me in Lisbon');
    });
  });
  await expect.poll(() => reports.join()).toContain('RangeError');
  expect(reports.join()).not.toMatch(/Lisbon|Sweetheart|ABC234|Continue/);
  await page.close();
  sink.close();
});
