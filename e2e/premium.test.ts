import type { Page } from '@playwright/test';

import { DAY_MS } from '@/contract/days';
import { PACKS } from '@/contract/packs';

import { expect, test } from './support/fixtures';
import { soundsOf, vibrationsOf } from './support/phone';
import { alert, button, heading, openTab, row } from './support/steps';
import { buyPremium, openSetting, shown } from './support/story';

test.use({ serverOptions: { now: '2027-03-30T12:00:00Z' } });

const adSlot = (page: Page) => page.getByTestId('ad-slot');
const chart = (page: Page, name: string) => page.getByRole('img', { name });
const choice = (page: Page, name: string) => page.getByRole('radio', { name });

test('acceptance check 10: premium analytics', async ({ couple: { ana, ben } }) => {
  await ana.person.tap();
  await expect(adSlot(ana.page)).toBeVisible();
  await openTab(ana.page, 'Stats');
  await expect(button(ana.page, 'Unlock with Premium')).toBeVisible();
  await expect(heading(ana.page, 'Taps by month')).toBeHidden();

  await button(ana.page, 'Unlock with Premium').click();
  await choice(ana.page, 'Yearly').click();
  await button(ana.page, 'Make a test purchase').click();
  await button(ana.page, 'Confirm').click();
  await expect(ana.page.getByText('It lasts until March 30, 2028')).toBeVisible();
  await button(ana.page, 'Close').click();

  await expect(chart(ana.page, 'March 2027: you 1, Ben 0').locator('svg')).toBeVisible();
  await expect(chart(ana.page, 'Taps by hour. 1 PM: 1')).toBeVisible();
  await expect(heading(ana.page, 'Streak history')).toBeVisible();
  await openTab(ana.page, 'Home');
  await expect(adSlot(ana.page)).toHaveCount(0);
  await expect(adSlot(ben.page)).toBeVisible();
});

test('the free counts follow the partner’s taps live', async ({ server, people: { ana, ben }, openPhone }) => {
  await server.advanceClock(2 * DAY_MS);
  await ana.tap();
  const page = await openPhone(ana);
  await openTab(page, 'Stats');
  await expect(page.getByTestId('currentStreak')).toHaveText(/Current streak0$/);

  await ben.tap();

  await expect(page.getByTestId('currentStreak')).toHaveText(/Current streak1$/);
  await expect(page.getByTestId('bestStreak')).toHaveText(/Best streak1$/);
  await expect(page.getByTestId('totalTaps')).toHaveText(/Total taps2$/);
  await expect(page.getByTestId('daysTogether')).toHaveText(/Days together3$/);
  await expect(shown(page, 'One week together')).toBeVisible();
  await expect(shown(page, 'In 5 days, on Apr 6')).toBeVisible();
});

test('the look back shows the chosen month', async ({ server, people: { ana, ben }, openPhone }) => {
  for (const person of [ana, ben, ben]) await person.tap();
  await server.advanceClock(5 * DAY_MS);
  await buyPremium(ana);
  const page = await openPhone(ana);
  await openTab(page, 'Stats');
  await expect(shown(page, 'No taps in April 2027.')).toBeVisible();
  await expect(button(page, 'Next month')).toBeDisabled();

  await button(page, 'Previous month').click();

  await expect(shown(page, 'Taps from Ben').locator('..')).toHaveText('Taps from Ben2');
  await expect(shown(page, 'Mar 30, 3 taps')).toBeVisible();
  await expect(shown(page, 'In March 2027, most taps came around 1 PM, your time.')).toBeVisible();
  await expect(shown(page, 'Mar 30, 2027').locator('..')).toContainText('1 day');
  await expect(button(page, 'Previous month')).toBeDisabled();
});

test('a cancelled or failed purchase shows a toast and changes nothing', async ({ people: { ana }, openPhone }) => {
  const page = await openPhone(ana);
  await openSetting(page, 'Premium');
  await button(page, 'Make a test purchase').click();
  await button(page, 'Cancel').click();
  await expect(alert(page, 'Purchase cancelled')).toBeVisible();

  await page.route('**/billing/test-purchase', (route) => route.abort());
  await button(page, 'Make a test purchase').click();
  await button(page, 'Confirm').click();
  await expect(alert(page, "The purchase didn't go through")).toBeVisible();

  await button(page, 'Restore purchases').click();
  await expect(alert(page, 'There are no purchases to restore.')).toBeVisible();
  expect((await ana.me()).user.isPremium).toBe(false);
});

test('Restore purchases finds a purchase that this device had not heard of', async ({ people: { ana }, openPhone }) => {
  const page = await openPhone(ana, { prepare: (context) => context.routeWebSocket(/\/ws$/, () => {}) });
  await openSetting(page, 'Premium');
  await buyPremium(ana);

  await button(page, 'Restore purchases').click();

  await expect(alert(page, 'Premium restored')).toBeVisible();
  await expect(heading(page, 'You have Premium')).toBeVisible();
});

test('a free user can preview every pack, and a locked one opens the upsell', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await openSetting(page, 'Sound and haptic pack');
  await expect(choice(page, 'Default')).toBeChecked();
  await expect(choice(page, 'locked')).toHaveCount(3);

  for (const { name, id, hapticPattern } of Object.values(PACKS)) {
    await button(page, `Preview ${name}`).click();
    await expect.poll(async () => (await vibrationsOf(page)).at(-1)).toEqual(hapticPattern.slice(1));
    await expect.poll(async () => (await soundsOf(page)).at(-1)).toContain(`pack_${id}`);
  }
  await choice(page, 'Chimes').click();
  await expect(heading(page, 'Premium')).toBeVisible();
  expect((await ana.me()).user.packId).toBe('default');
});

test('a chosen pack plays for taps until premium ends, which also brings back the locks and the ad', async ({
  server,
  people: { ana, ben },
  openPhone,
}) => {
  await buyPremium(ana);
  const page = await openPhone(ana);
  await openSetting(page, 'Sound and haptic pack');
  const saved = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await choice(page, 'Heartbeat').click();
  await saved;
  await expect(choice(page, 'Heartbeat')).toBeChecked();
  await ben.tap();
  await expect.poll(() => vibrationsOf(page)).toContainEqual(PACKS.heartbeat.hapticPattern.slice(1));

  await server.advanceClock(32 * DAY_MS);
  await server.restart();

  await expect(choice(page, 'Default')).toBeChecked({ timeout: 45_000 });
  await expect(choice(page, 'locked')).toHaveCount(3);
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await expect(button(page, 'Unlock with Premium')).toBeVisible();
  await openTab(page, 'Home');
  await expect(adSlot(page)).toBeVisible();
});

test('on a slow link, the ad opens Premium without waiting for the plans', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana, { prepare: (context) => context.route('**/billing/plans', () => {}) });
  const abandoned: string[] = [];
  page.on('requestfailed', (request) => abandoned.push(request.url()));
  await adSlot(page).click();
  await expect(heading(page, 'Premium')).toBeVisible();
  expect(abandoned.join()).not.toContain('/billing/plans');
});

test.describe('with test billing off', () => {
  test.use({ serverOptions: { env: { TEST_BILLING: 'off' } } });

  test('the ad offers the free download instead, and only Premium itself says that it is not on sale', async ({
    people,
    openPhone,
  }) => {
    const page = await openPhone(people.ana);
    await expect(adSlot(page)).toContainText('Download your story');
    await adSlot(page).click();
    await expect(row(page, 'Download our story')).toBeVisible();

    await row(page, 'Premium').click();
    await expect(shown(page, 'Premium is not on sale here.')).toBeVisible();
    await expect(button(page, 'Make a test purchase')).toBeHidden();
  });
});
