import type { Page } from '@playwright/test';

import { TAP_LIMIT } from '@/contract/limits';
import { PACKS } from '@/contract/packs';

import { expect, test } from './support/fixtures';
import { soundsOf, vibrationsOf } from './support/phone';
import { alert, button, heading, openTab, row, tapButton, tapState } from './support/steps';
import { entry } from './support/story';

const DEFAULT_BUZZ = PACKS.default.hapticPattern.slice(1);

const packBuzzes = async (page: Page) =>
  (await vibrationsOf(page)).filter((pattern) => `${pattern}` === `${DEFAULT_BUZZ}`);

/** Collects the name of every animation that starts around the tap button from now on. */
async function watchMotions(page: Page) {
  const names = await tapButton(page).evaluateHandle((button) => {
    const seen: string[] = [];
    button.parentElement!.addEventListener('animationstart', ({ animationName }) => seen.push(animationName));
    return seen;
  });
  return async () => new Set(await names.jsonValue());
}

const swellingOf = (page: Page) =>
  page.getByTestId('tap-face').evaluate((face: HTMLElement) => face.getBoundingClientRect().width / face.offsetWidth);

test('Acceptance check 3, Tap delivery: B vibrates with its pack, and A sees "Delivered"', async ({
  couple: { ana, ben },
}) => {
  await tapButton(ana.page).click();

  await expect(tapState(ana.page)).toContainText('Delivered');
  await expect(alert(ben.page, 'Thinking of you')).toContainText('from Ana');
  await expect.poll(() => vibrationsOf(ben.page)).toEqual([DEFAULT_BUZZ]);
  await expect.poll(() => soundsOf(ben.page)).toEqual([expect.stringContaining('pack_default')]);
  expect(await packBuzzes(ana.page)).toEqual([]);
});

test('Acceptance check 4, Offline tap: three taps wait, then arrive exactly once each', async ({
  people,
  openPhone,
  openPhoneOnTrain,
}) => {
  const [ana, ben] = await Promise.all([openPhoneOnTrain(people.ana), openPhone(people.ben)]);
  await ana.network.cut();
  await expect(ana.page.getByText("You're offline")).toBeVisible();
  await tapButton(ana.page).click({ clickCount: 3 });
  await expect(tapState(ana.page)).toContainText('Queued · 3 taps');
  expect(await vibrationsOf(ben)).toEqual([]);

  await ana.network.restore();
  await expect(tapState(ana.page)).toContainText('Delivered');
  await expect(ana.page.getByText("You're offline")).toBeHidden();
  const { events } = await people.ben.ok('GET', '/timeline');
  expect(events).toMatchObject(Array(3).fill({ tap: { seenAt: expect.any(String) } }));
  expect((await packBuzzes(ben)).length).toBeLessThanOrEqual(3);
  for (const page of [ana.page, ben]) {
    await openTab(page, 'Timeline');
    await expect(entry(page, 'Thinking of you')).toHaveCount(3);
  }
});

test('a link that holds its frames without closing loses and doubles nothing', async ({ couple: { ana, ben } }) => {
  await ana.page.context().setOffline(true);
  await tapButton(ana.page).click();
  await expect(ana.page.getByText("You're offline")).toBeVisible();
  await ana.page.context().setOffline(false);

  await expect(tapState(ana.page)).toContainText('Delivered');
  await openTab(ben.page, 'Timeline');
  await expect(entry(ben.page, 'Thinking of you')).toHaveCount(1);
  expect(await packBuzzes(ben.page)).toHaveLength(1);
});

test('taps are Sent while the partner is away, and a backlog is one buzz and one banner', async ({
  people,
  openPhone,
}) => {
  const ana = await openPhone(people.ana);
  await tapButton(ana).click({ clickCount: 5 });
  await expect(tapState(ana)).toContainText('Sent');

  const ben = await openPhone(people.ben);
  await expect(alert(ben, '5 taps')).toContainText('from Ana');
  await expect(tapState(ana)).toContainText('Delivered');
  expect(await packBuzzes(ben)).toHaveLength(1);
});

test('holding swells the button and opens the four kinds, and the banner finds any screen', async ({
  couple: { ana, ben },
}) => {
  await openTab(ben.page, 'Settings');
  await row(ben.page, 'Profile').click();
  await tapButton(ana.page).hover();
  await ana.page.mouse.down();
  await expect.poll(() => swellingOf(ana.page)).toBeGreaterThan(1.04);
  const picker = ana.page.getByRole('dialog');
  await expect(picker.getByRole('button')).toHaveText([/Thinking of you/, /Hug/, /Miss you/, /Goodnight/, 'Cancel']);
  await ana.page.mouse.up();
  expect((await ana.person.me()).couple?.lastTap).toBeNull();

  await button(ana.page, 'Goodnight').click();
  await expect(alert(ben.page, 'Goodnight')).toContainText('from Ana');
});

test('a finger that lifts after the hold chooses nothing, and a touch outside closes the kinds', async ({
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana, { hasTouch: true, isMobile: true });
  await tapButton(page).hover();
  const { x, y, width, height } = (await tapButton(page).boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width * 0.65, y: y + height * 0.7 }],
  });
  await expect(page.getByRole('dialog')).toBeVisible();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await button(page, 'Miss you').tap();
  await expect(tapState(page)).toContainText('Sent');
  expect((await people.ana.ok('GET', '/timeline')).events).toMatchObject([{ tap: { kind: 'miss' } }]);

  await button(page, 'Hold for more kinds of tap').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.touchscreen.tap(100, 30);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the keyboard reaches the tap and its kinds, and reduced motion keeps the button still', async ({
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana, { reducedMotion: 'reduce' });
  const motions = await watchMotions(page);
  await expect(heading(page, "You're paired!")).toBeVisible();
  expect(await page.getByTestId('confetti').count()).toBe(0);
  await tapButton(page).press('Enter');
  await expect(tapState(page)).toContainText('Sent');
  await button(page, 'Hold for more kinds of tap').press('Space');
  await button(page, 'Hug').press('Enter');

  await expect(tapButton(page).getByTestId('glyph-hug')).toBeVisible();
  await expect.poll(async () => (await people.ana.me()).couple?.lastTap?.kind).toBe('hug');
  expect(await motions()).toEqual(new Set());
});

test('each kind takes over both buttons with its own glyph, colour and motion', async ({ couple: { ana, ben } }) => {
  const motions = await watchMotions(ben.page);
  const fills = new Set<string>();
  const kinds = { thinking: 'Thinking of you', hug: 'Hug', miss: 'Miss you', goodnight: 'Goodnight' };
  for (const [kind, name] of Object.entries(kinds)) {
    await button(ana.page, 'Hold for more kinds of tap').press('Enter');
    await button(ana.page, name).press('Enter');
    await Promise.all([ana, ben].map(({ page }) => tapButton(page).getByTestId(`glyph-${kind}`).waitFor()));
    fills.add(
      await ben.page.getByTestId('tap-face').evaluate((face) => getComputedStyle(face.children[0]!).backgroundImage),
    );
    // The rings have one more.
    await expect.poll(async () => (await motions()).size).toBe(fills.size + 1);
  }
  expect(fills.size).toBe(4);
});

test('a double tap on Hug in the picker sends one hug', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  await button(page, 'Hold for more kinds of tap').click();
  await button(page, 'Hug').hover();
  const hug = (await button(page, 'Hug').boundingBox())!;
  const point = [hug.x + 12, hug.y + hug.height / 2] as const;
  await page.mouse.dblclick(...point);

  await expect(tapState(page)).toContainText('Sent');
  expect(await page.evaluate(([x, y]) => document.elementFromPoint(x, y)?.ariaLabel, point)).toBe('Send a tap');
  expect((await people.ana.ok('GET', '/timeline')).events).toMatchObject([{ tap: { kind: 'hug' } }]);
});

test('past 30 taps in a minute the button rests once, and a press after that queues and says why it waits', async ({
  server,
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana, { prepare: (context) => context.clock.install() });
  const totalTaps = async () => (await people.ana.ok('GET', '/stats')).totalTaps;
  await tapButton(page).click({ clickCount: 31 });
  await expect(alert(page, "That's 30 taps in a minute")).toBeVisible();
  await expect(tapButton(page)).toBeDisabled();
  await expect.poll(totalTaps).toBe(30);

  await page.clock.fastForward(TAP_LIMIT.restMs);
  await tapButton(page).click();
  await expect(tapState(page)).toContainText(/Queued.*the limit is 30 a minute/);
  await expect(tapButton(page)).toBeEnabled();

  await server.advanceClock(TAP_LIMIT.windowMs);
  await page.clock.fastForward(TAP_LIMIT.windowMs);
  await expect.poll(totalTaps).toBe(31);
});

test('Acceptance check 12, Denied notifications: Home explains that taps arrive only in the app', async ({
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana, { notifications: 'denied' });
  await expect(page.getByText('Taps arrive only while the app is open')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByRole('dialog')).toContainText('set Notifications to Allow');
});

for (const typed of ['<img src=x onerror=alert(1)>', '{{name}}{{email}}$&$t(home)']) {
  test(`Markup: ${typed} shows as typed, as a name, a status and a message`, async ({ couple: { ana, ben } }) => {
    await openTab(ben.page, 'Settings');
    await ben.person.ok('PUT', '/me', { displayName: typed });
    await ben.person.ok('PUT', '/status', { emoji: '🙂', message: typed });
    await expect(row(ben.page, 'Profile')).toContainText(`${typed} · ${ben.person.email}`);
    await expect(heading(ana.page, typed)).toBeVisible();
    await expect(ana.page.getByTestId('partner-card').getByText(typed, { exact: true })).toHaveCount(2);

    await ben.person.post('/messages', { text: typed });
    await expect(alert(ana.page, 'Message from')).toContainText(`Message from ${typed}${typed}`);
    await openTab(ana.page, 'Settings');
    await row(ana.page, 'Unpair').click();
    await expect(heading(ana.page, `Unpair from ${typed}?`)).toBeVisible();
    await expect(ana.page.locator('img[src="x"]')).toHaveCount(0);
  });
}
