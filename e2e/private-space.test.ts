import type { Locator, Page } from '@playwright/test';

import { signIn } from '@/test/support/person';

import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { alert, button, choosePin, field, heading, openTab, row, tapButton } from './support/steps';

const TOUCH_PHONE = { viewport: { width: 360, height: 780 }, hasTouch: true };

/** Two touches stamped 150 ms apart, of which the second lands once `changed` has come about, as on a quick phone. */
async function doubleTap(page: Page, target: Locator, changed: () => Promise<unknown>) {
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  async function touch(timestamp: number) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.04 });
  }
  const start = Date.now() / 1000;
  await touch(start);
  await changed();
  const clicked = await page.evaluateHandle(() => ({
    done: new Promise((resolve) => addEventListener('click', () => setTimeout(resolve), { capture: true })),
  }));
  await touch(start + 0.15);
  await clicked.evaluate(({ done }) => done);
}

test('no new screen, dialog or shifted row takes the second half of a double tap', async ({
  server,
  people: { ana },
  openPhone,
}) => {
  for (const device of ['Old phone', 'Tablet']) await signIn(server, ana.email, { device });
  const page = await openPhone(ana, TOUCH_PHONE);
  await openTab(page, 'Settings');
  await doubleTap(page, row(page, 'Unpair'), () => heading(page, 'Unpair from Ben?').waitFor());
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(field(page, 'Type UNPAIR to confirm')).not.toBeFocused();
  await audit(page, 'unpair');
  await button(page, 'Back').click();

  await doubleTap(page, row(page, 'Sign out'), () => page.getByRole('dialog').waitFor());
  await button(page, 'Cancel').press('Enter');

  await row(page, 'Signed-in devices').click();
  const middle = button(page, 'Sign out Old phone');
  await doubleTap(page, middle, () => middle.waitFor({ state: 'detached' }));
  for (const name of ['Tablet', 'Unnamed device']) await expect(button(page, `Sign out ${name}`)).toBeEnabled();
  expect((await ana.ok('GET', '/devices')).items).toHaveLength(3);
  expect((await ana.me()).couple).not.toBeNull();
});

test('a PIN locks the other tabs and a reload, and the tabs share one count of guesses', async ({
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana);
  const other = await page.context().newPage();
  await other.goto(page.url());
  await expect(tapButton(other)).toBeVisible();
  await page.bringToFront();
  await choosePin(page, '1221');
  await audit(page, 'lock-on');

  await expect(heading(other, 'Enter your PIN')).toBeVisible();
  expect(await other.locator('body').innerText()).not.toContain('Ben');
  expect(await other.locator('body').ariaSnapshot()).not.toContain('Ben');
  await other.keyboard.type('0000');
  await expect(alert(other, '4 tries left')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await page.keyboard.type('1111');
  await expect(alert(page, '3 tries left')).toBeVisible();
  await audit(page, 'locked');
  await page.keyboard.type('1221');
  await expect(alert(page, 'Wrong PIN')).toBeHidden();
  await other.keyboard.type('1221');
  await expect(tapButton(other)).toBeVisible();
});
