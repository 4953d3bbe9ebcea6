import { writeFileSync } from 'node:fs';

import { DAY_MS } from '@/contract/days';
import { signUp } from '@/test/support/person';

import { LONG_NAME, audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { buildStreak } from './support/set-up';
import { alert, button, enterPairingCode, field, openTab, row, tapButton } from './support/steps';

test.use({ serverOptions: { now: '2027-01-10T14:20:00Z' } });
test.slow();

test('the way in holds together, from Welcome to Pairing', async ({ server, openPhone }) => {
  const email = `${LONG_NAME.toLowerCase()}@example.com`;
  const page = await openPhone();
  await expect(button(page, 'Continue')).toBeVisible();
  await audit(page, 'welcome');
  await button(page, 'Continue').click();
  await audit(page, 'sign-in');
  await button(page, 'Use a password').click();
  await button(page, 'Sign in').click();
  await audit(page, 'sign-in-password');
  await button(page, 'Choose or reset a password').click();
  await field(page, 'E-mail').fill(email);
  await page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await button(page, 'Send code').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await audit(page, 'sign-in-unreachable');
  await button(page, 'Send code').press('Enter');
  await field(page, 'New password').fill('a long way round');
  await field(page, 'Code').fill(await server.codeFor(email));
  await audit(page, 'sign-in-code');
  await button(page, 'Save password').click();

  await field(page, 'Display name').fill(LONG_NAME);
  await page.getByRole('radio', { name: '🦊' }).click();
  await audit(page, 'profile-setup');
  await button(page, /^Time zone/).click();
  await field(page, 'City or country').fill('united');
  await audit(page, 'time-zones');
  await button(page, 'Close').click();
  await button(page, 'Continue').click();

  await expect(page.getByTestId('pairing-code')).toBeVisible();
  await audit(page, 'pairing-my-code');
  await enterPairingCode(page, await page.getByTestId('pairing-code').innerText());
  await expect(alert(page, 'That is your own code')).toBeVisible();
  await audit(page, 'pairing-enter-code');
});

test('Home holds together in each state, with the button in view on a small phone', async ({
  server,
  people,
  openPhoneOnTrain,
}) => {
  await people.ben.ok('PUT', '/me', { avatarEmoji: '🐻' });
  const { page, network } = await openPhoneOnTrain(people.ana);
  await expect(tapButton(page)).toBeVisible();
  await audit(page, 'home-new');

  await buildStreak(server, people, 3);
  await people.ben.ok('PUT', '/status', { emoji: '🚆', message: 'On the last train home' });
  await page.reload();
  await expect(page.getByText('On the last train home')).toBeVisible();
  await people.ben.tap();
  await expect(alert(page, 'from Ben')).toBeVisible();
  await audit(page, 'home-arrival');

  await people.ben.ok('PUT', '/me', { displayName: LONG_NAME });
  await people.ben.ok('PUT', '/status', {
    emoji: '💼',
    message: 'In meetings all afternoon, then dinner with the whole team. I will call you late',
  });
  await server.advanceClock(2 * DAY_MS);
  await page.reload();
  await expect(page.getByText('A day was missed')).toBeVisible();
  await button(page, 'Hold for more kinds of tap').click();
  await audit(page, 'home-kinds');
  await network.cut();
  await button(page, 'Hug').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await audit(page, 'home-offline-lapsed');
  await tapButton(page).click({ clickCount: 30 });
  await audit(page, 'home-resting');

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(tapButton(page)).toBeInViewport({ ratio: 1 });
});

test('banners and the question about notifications hold together', async ({ server, people, openPhone }) => {
  await buildStreak(server, people, 6);
  await server.advanceClock(DAY_MS);
  const page = await openPhone(people.ana, { notifications: 'prompt' });
  await expect(button(page, 'Turn on')).toBeVisible();
  await audit(page, 'home-ask');

  await people.ana.tap();
  await people.ben.post('/messages', { text: 'Landed! Call me when you wake up, I have so much to tell you.' });
  await expect(alert(page, '7-day streak')).toBeVisible();
  await audit(page, 'home-banners');
});

test('an expired code and blocked storage hold together', async ({ server, openPhone }) => {
  const page = await openPhone(await signUp(server), { prepare: (context) => context.clock.install() });
  await expect(page.getByTestId('pairing-code')).toBeVisible();
  await page.route('**/pairing/code', (route) => route.abort());
  await server.advanceClock(DAY_MS + 60_000);
  await page.clock.fastForward(DAY_MS + 60_000);
  await expect(page.getByText('This code has expired')).toBeVisible();
  await expect(button(page, 'Share')).toBeHidden();
  await expect(page.getByText('Give this code')).toBeHidden();
  await audit(page, 'pairing-expired');

  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Site data is blocked', 'SecurityError');
    };
  });
  await page.reload();
  await expect(button(page, 'Try again')).toBeVisible();
  await audit(page, 'storage-blocked');
});

test('Sign-in holds together on a server that was restored from a backup', async ({ server, openPhone }) => {
  const notice = { takenAt: '2027-01-05T12:00:00.000Z', restoredAt: new Date(server.now()).toISOString() };
  writeFileSync(`${server.dataDir}/restored.json`, JSON.stringify(notice));
  await server.restart();
  const page = await openPhone();
  await button(page, 'Continue').click();
  await expect(page.getByText('restored from a backup made Jan 5')).toBeVisible();
  await audit(page, 'sign-in-restored');
});

test('Settings and what it opens hold together', async ({ people, openPhone }) => {
  await people.ana.ok('PUT', '/me', { displayName: LONG_NAME, avatarEmoji: '🦊' });
  await people.ben.ok('PUT', '/me', { displayName: LONG_NAME });
  const page = await openPhone(people.ana, { notifications: 'denied' });
  await expect(page.getByText('Taps arrive only while the app is open')).toBeVisible();
  await audit(page, 'home-denied');
  await openTab(page, 'Settings');
  await audit(page, 'settings');

  for (const label of ['Profile', 'Password', 'Signed-in devices', 'Delete account']) {
    await row(page, label).click();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await audit(page, `settings-${label.toLowerCase().replaceAll(' ', '-')}`);
    await button(page, 'Back').click();
  }
  await row(page, 'Sign out').click();
  await audit(page, 'dialog-sign-out');
  await button(page, 'Cancel').click();

  await people.ben.ok('POST', '/unpair');
  await expect(button(page, 'Continue')).toBeVisible();
  await audit(page, 'space-ended');
  await button(page, 'Continue').click();
  await expect(row(page, LONG_NAME)).toBeVisible();
  await audit(page, 'pairing-past-space');
});
