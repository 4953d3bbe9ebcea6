import { DAY_MS } from '@/contract/days';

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
  await button(page, 'Send code').click();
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
  for (const label of ['Sign out', 'Unpair']) {
    await row(page, label).click();
    await audit(page, `dialog-${label.toLowerCase().replaceAll(' ', '-')}`);
    await button(page, 'Cancel').click();
  }

  await people.ben.ok('POST', '/unpair');
  await expect(row(page, LONG_NAME)).toBeVisible();
  await audit(page, 'pairing-past-space');
});
