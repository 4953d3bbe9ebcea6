import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { devices } from '@playwright/test';

import { compressFile } from '@/scripts/web/compress';
import { CLI } from '@/test/support/server';
import { startSmtp } from '@/test/support/smtp';

import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { button, field, heading, openTab, row, signInWithCode, tapButton, tapState } from './support/steps';
import { WITH_WORKER, notificationsOf, setVisibility, untilInstalled } from './support/worker';

test('Chromium finds the app installable', async ({ playwright, launchOptions, server }) => {
  // Not a context of the shared browser: those are incognito, where nothing installs.
  const profile = path.join(server.folder, 'profile');
  const context = await playwright.chromium.launchPersistentContext(profile, { channel: 'chromium', ...launchOptions });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const obstacles = async () => (await devtools.send('Page.getInstallabilityErrors')).installabilityErrors;
  await page.goto(`${server.url}/support`);
  expect(await obstacles()).toContainEqual(expect.objectContaining({ errorId: 'no-manifest' }));
  await page.goto(server.url);
  expect(await obstacles()).toEqual([]);
  await context.close();
});

test("with no server it opens any screen and queues, and the worker holds only the app's own files", async ({
  server,
  people: { ana, ben },
  openPhone,
}) => {
  await ben.post('/messages', { text: 'See you on Friday' });
  const page = await openPhone(ana, WITH_WORKER);
  await untilInstalled(page);
  await page.reload();
  await expect(page.getByText('See you on Friday').first()).toBeVisible();
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return stores.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((file) => !/\.(js|woff2)$|^\/icons\//.test(file) || file.includes('sentry'))).toEqual([
    '/index.html',
  ]);
  for (const route of ['/support', '/stats', '/downloads/none'])
    expect((await page.goto(server.url + route))!.fromServiceWorker(), route).toBe(false);

  await server.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto(`${server.url}/app/timeline`);
  await expect(page.getByText('See you on Friday')).toBeVisible();
  await openTab(page, 'Home');
  await tapButton(page).click();
  await expect(tapState(page)).toContainText('Queued');

  await server.start();
  await page.reload();
  await expect(tapState(page)).toContainText('Sent');
});

const testOnOwnBuild = test.extend({
  // Inside the build, where the server still finds its dependencies.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serverOptions: async ({}, provide) => {
    const build = path.resolve(CLI, '../..');
    const copy = mkdtempSync(path.join(build, 'copy-'));
    for (const part of ['server', 'migrations', 'web'])
      cpSync(path.join(build, part), path.join(copy, part), { recursive: true });
    await provide({ cli: path.join(copy, 'server/cli.mjs') });
    rmSync(copy, { recursive: true });
  },
});

testOnOwnBuild(
  'an update waits to be asked for, and keeps the draft and the outbox',
  async ({ serverOptions, people: { ana, ben }, openPhone }) => {
    function release(name: string, from: string, to: string) {
      const file = path.resolve(serverOptions!.cli!, '../../web', name);
      writeFileSync(file, readFileSync(file, 'utf8').replaceAll(from, to));
      return compressFile(file);
    }
    const page = await openPhone(ana, WITH_WORKER);
    await untilInstalled(page);
    let holdsTaps = true;
    await page.routeWebSocket(/\/ws$/, (socket) => {
      const upstream = socket.connectToServer();
      socket.onMessage((frame) => (holdsTaps && JSON.parse(String(frame)).type === 'tap') || upstream.send(frame));
    });
    await page.reload();
    await tapButton(page).click();
    await button(page, 'Message').click();
    await field(page, 'Message').fill('Half a thought');

    await release('index.html', '<title>', '<title>New ');
    await release('service-worker.js', 'revision:"', 'revision:"new');
    await setVisibility(page, 'visible');
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await expect(field(page, 'Message')).toHaveValue('Half a thought');
    await expect(page).toHaveTitle('Couples');

    await button(page, 'Close').click();
    await button(page, 'Finish later').click();
    await expect(tapState(page)).toContainText('Queued');
    await button(page, 'Update').click();
    await expect(page).toHaveTitle('New Couples');
    await expect(tapState(page)).toContainText('Queued');
    holdsTaps = false;
    await page.reload();
    await expect(tapState(page)).toContainText('Sent');
    await expect(button(page, 'Update')).toBeHidden();
    await button(page, 'Message').click();
    await expect(field(page, 'Message')).toHaveValue('Half a thought');
    expect((await ben.ok('GET', '/timeline?type=tap')).events).toHaveLength(1);
  },
);

test('a hidden page notifies through the worker, adds taps up, and clears them on return', async ({
  people: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ben, WITH_WORKER);
  await untilInstalled(page);
  await expect.poll(async () => (await ben.me()).user.pushToken).toBe('local:web');
  await setVisibility(page, 'hidden');
  await ana.tap({ kind: 'hug' });
  await expect.poll(() => notificationsOf(page)).toEqual(['Ana sent you a hug']);
  await ana.tap();
  await expect.poll(() => notificationsOf(page)).toEqual(['Ana sent you 2 taps']);
  await setVisibility(page, 'visible');
  await expect.poll(() => notificationsOf(page)).toEqual([]);
});

test('an iPhone is shown the way to its Home Screen and offered mail, and never sent to a setting', async ({
  server,
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(undefined, {
    userAgent: devices['iPhone 15'].userAgent,
    prepare: (context) => context.addInitScript(() => Reflect.deleteProperty(window, 'Notification')),
  });
  await button(page, 'How').click();
  await expect(page.getByRole('listitem')).toContainText(['Share', 'Add to Home Screen', 'sign in there']);
  await audit(page, 'home-screen-steps');
  await button(page, 'Close').click();
  await button(page, 'Continue').press('Enter');
  await signInWithCode(page, server, ana.email);
  await expect(tapButton(page)).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('Taps arrive only while the app is open')).toBeVisible();
  await expect(button(page, /Settings|Turn on|E-mail me/)).toHaveCount(0);

  const smtp = await startSmtp();
  await server.restart({
    SMTP_URL: smtp.url,
    MAIL_FROM: 'us@example.com',
    PUBLIC_URL: 'https://us.example.com',
    ALLOWED_EMAILS: 'anyone',
  });
  await page.reload();
  await expect(button(page, 'E-mail me')).toBeVisible();
  await audit(page, 'mail-offer');
  await button(page, 'E-mail me').click();
  await expect(page.getByText('Taps arrive only while the app is open')).toBeHidden();
  expect((await ana.me()).user.mailAlerts).toBe(true);

  await openTab(page, 'Settings');
  await expect(row(page, 'Add to Home Screen')).toBeVisible();
  const mailSwitch = page.getByRole('switch', { name: 'E-mail alerts' });
  expect((await mailSwitch.boundingBox())!.height).toBeGreaterThanOrEqual(44);
  await mailSwitch.uncheck();
  await expect.poll(async () => (await ana.me()).user.mailAlerts).toBe(false);
  await audit(page, 'alert-settings');
  await smtp.close();
});

test('a screen whose code could not be fetched offers Retry, and Home works meanwhile', async ({
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana);
  await page.route('**/later-screens.*', (route) => route.abort());
  await page.reload();
  await tapButton(page).click();
  await expect(tapState(page)).toContainText('Sent');
  await openTab(page, 'Settings');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/later-screens.*');
  await button(page, 'Retry').click();
  await expect(heading(page, 'Settings')).toBeVisible();
});
