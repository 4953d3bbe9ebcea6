import type { Page } from '@playwright/test';

import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { button, choosePin, heading, openTab, row, tapButton, tapState } from './support/steps';

const splashButton = (page: Page) => button(page, 'Send a tap').and(page.locator('#splash-button'));
const tapsTo = async (person) => (await person.ok('GET', '/timeline?type=tap')).events;

/** Opens the app again on a device whose storage answers only once the result is called. */
async function reopenSlowly(page: Page, path = '/') {
  const holder = await page.context().newPage();
  await holder.goto(new URL('/support', page.url()).href);
  await holder.evaluate(
    () => new Promise((held) => void navigator.locks.request('account', () => new Promise(() => held(true)))),
  );
  await page.goto(new URL(path, page.url()).href);
  await page.locator('#root > *').waitFor({ state: 'attached' });
  return () => holder.close();
}

test("a reopened app takes taps before it has started, in the button's own place, and sends each once", async ({
  people: { ana, ben },
  openPhone,
}) => {
  await ben.post('/messages', { text: 'Not seen yet' });
  const page = await openPhone(ana);
  await expect(page.getByTestId('partner-card')).toContainText('Not seen yet');
  const place = (await tapButton(page).boundingBox())!;

  const letStart = await reopenSlowly(page);
  for (const [side, length] of Object.entries((await splashButton(page).boundingBox())!))
    expect(length, side).toBeCloseTo(place[side], 0);
  await audit(page, 'splash');
  await splashButton(page).dblclick();
  await splashButton(page).click({ delay: 700 });
  await letStart();

  await expect(tapState(page)).toContainText('Sent');
  await expect(splashButton(page)).toHaveCount(0);
  expect(await tapsTo(ben), 'a hold sends nothing').toHaveLength(2);
  await expect(page.getByTestId('partner-card')).toContainText('Not seen yet');
});

test('the splash has no button at another screen, after signing out, or before a PIN', async ({
  people: { ana, ben },
  openPhone,
}) => {
  async function expectNoButton(page: Page, path?: string) {
    const letStart = await reopenSlowly(page, path);
    await expect(splashButton(page)).toHaveCount(0);
    await letStart();
  }

  const locked = await openPhone(ana);
  await expect(tapButton(locked)).toBeVisible();
  await expectNoButton(locked, '/app/stats');
  await choosePin(locked, '1221');
  await expectNoButton(locked);
  await expect(heading(locked, 'Enter your PIN')).toBeVisible();

  const left = await openPhone(ben);
  await openTab(left, 'Settings');
  await row(left, 'Sign out').click();
  await left.getByRole('dialog').getByRole('button', { name: 'Sign out' }).press('Enter');
  await expect(heading(left, 'Settings')).toBeHidden();
  await expectNoButton(left);
});
