import type { Locator, Page } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/contract/days';
import { TAP_KINDS } from '@/contract/records';

import { LONG_NAME, audit, enlargeText } from './support/audit';
import { expect, test } from './support/fixtures';
import { soundsOf } from './support/phone';
import { buildStreak } from './support/set-up';
import { button, heading, openTab, tapButton, tapState } from './support/steps';
import { entry, postMemoryWithPhoto } from './support/story';

test.use({ serverOptions: { now: '2027-01-10T14:20:00Z' }, timezoneId: 'Europe/Lisbon' });

const card = (page: Page) => page.getByTestId('partner-card');
const banner = (page: Page) => page.getByTestId('banner');
const timelineTab = (page: Page) => page.getByRole('tab', { name: 'Timeline' });

/** The names of the controls in `scope` that the banner lies over. */
const coveredControls = (scope: Locator) =>
  scope.evaluate((root) => {
    const banner = root.querySelector('[data-testid="banner"]')!;
    const { left, right, top, bottom } = banner.getBoundingClientRect();
    return [...root.querySelectorAll('button, a, input, textarea, [role="link"], [role="checkbox"]')]
      .filter((control) => {
        const box = control.getBoundingClientRect();
        const overlaps = box.left < right && box.right > left && box.top < bottom && box.bottom > top;
        return overlaps && !banner.contains(control) && !control.closest('[aria-hidden="true"]');
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  });

test('what came overnight stays on Home through a restart until it is answered, and the last tap for good', async ({
  server,
  people: { ana, ben },
  openPhone,
}) => {
  for (const kind of ['miss', 'miss', 'hug']) await ben.tap({ kind });
  for (const text of ['I got the job!', 'Call me when you wake up']) await ben.post('/messages', { text });
  await server.advanceClock(6 * HOUR_MS);
  const page = await openPhone(ana);
  const overnight = /While you were away.*Miss you ×2.*Hug.*6 h ago.*I got the job!.*Call me when you wake up/;
  await expect(card(page)).toContainText(overnight);

  await page.reload();
  await expect(card(page)).toContainText(overnight);
  await expect(timelineTab(page)).toContainText('2');
  await expect(timelineTab(page)).toHaveAccessibleName('Timeline');
  await expect(timelineTab(page)).toHaveAccessibleDescription('2 unread');
  await expect(tapButton(page)).toContainText('Tap back');

  await tapButton(page).click();
  await expect(tapState(page)).toContainText('Sent');
  await page.reload();
  await expect(page.getByTestId('partner-taps')).toHaveText('Hug6 h ago');
  await expect(card(page)).not.toContainText('I got the job!');
  await expect(timelineTab(page)).not.toContainText('2');
});

test('a tap back clears no message that Home had no room for; opening or dismissing does', async ({
  people: { ana, ben },
  openPhone,
}) => {
  for (const text of ['One', 'Two', 'Three', 'Four']) await ben.post('/messages', { text });
  const page = await openPhone(ana);
  await expect(timelineTab(page)).toContainText('4');
  await tapButton(page).click();
  await expect(tapState(page)).toContainText('Sent');
  await page.getByText('Read all 4 messages').click();
  await expect(page.getByTestId('recent-message')).toHaveCount(4);
  await button(page, 'Close').click();
  await expect(card(page)).not.toContainText('Four');

  await ben.post('/memories', { title: 'The pier', date: '2026-08-01' });
  await page.getByRole('link', { name: 'New memory: The pier' }).click();
  await expect(entry(page, 'The pier')).toBeInViewport();
  await openTab(page, 'Home');
  await expect(card(page)).not.toContainText('The pier');

  await ben.post('/messages', { text: 'Five' });
  await button(page, 'Dismiss what came').click();
  await expect(card(page)).not.toContainText('Five');
});

test('on a small phone, words below the fold are signed, and a tap clears them only once they have been shown', async ({
  people: { ana, ben },
  openPhone,
}) => {
  for (const kind of TAP_KINDS) await ben.tap({ kind });
  for (const text of ['I got the job!', 'So much to tell you. '.repeat(3), 'Call me'])
    await ben.post('/messages', { text });
  const page = await openPhone(ana, { viewport: { width: 320, height: 568 } });
  const sign = button(page, '3 unread');
  await expect(sign).toBeInViewport({ ratio: 1 });
  await expect(card(page).getByText('I got the job!')).toBeInViewport({ ratio: 1 });
  await expect(card(page).getByText('Call me')).not.toBeInViewport();
  await tapButton(page).click();
  await expect(tapState(page)).toContainText('Sent');
  await audit(page, 'home-unread-below');

  await sign.click();
  await expect(card(page).getByText('Call me')).toBeInViewport({ ratio: 1 });
  await expect(sign).toBeHidden();
  await tapButton(page).click();
  await expect(card(page)).not.toContainText('Call me');
});

test('a tap in the instant that Home opens clears no message', async ({ people: { ana, ben }, openPhone }) => {
  await ben.post('/messages', { text: 'So much to tell you. '.repeat(9) });
  const page = await openPhone(ana, { viewport: { width: 320, height: 568 } });
  await expect(card(page)).toContainText('So much to tell you.');
  await page.addInitScript(() =>
    new MutationObserver((_, observer) => {
      const button = document.querySelector<HTMLElement>('[aria-label="Send a tap"]');
      if (button) observer.disconnect();
      button?.click();
    }).observe(document, { childList: true, subtree: true }),
  );
  await page.reload();
  await expect(tapState(page)).toContainText('Sent');
  await page.reload();
  await expect(card(page)).toContainText('So much to tell you.');
});

test('a burst is one banner and one sound; the banner covers no control and opens its subject', async ({
  people: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ana, { viewport: { width: 320, height: 568 }, notifications: 'prompt' });
  await expect(page.getByText('No tap from them yet')).toBeVisible();
  const socket = await ben.connect();
  await Promise.all([socket.tap(), socket.tap(), socket.tap()]);
  await socket.close();
  await expect(banner(page)).toContainText('3 taps');
  expect(await coveredControls(page.locator('body'))).toEqual([]);
  await expect.poll(() => soundsOf(page)).toHaveLength(1);

  await openTab(page, 'Timeline');
  await Promise.all(['First', 'Second'].map((text) => ben.post('/messages', { text })));
  await expect(banner(page)).toContainText('2 messages');
  expect(await coveredControls(page.locator('body'))).toEqual([]);
  await banner(page).click();
  await expect(page.getByTestId('recent-message')).toHaveCount(2);
});

test('a tap that arrives while a photo is open is seen over it, and its banner leads Home', async ({
  people: { ana, ben },
  openPhone,
}) => {
  await postMemoryWithPhoto(ana, { title: 'Sunset', date: '2027-01-10' });
  const page = await openPhone(ana);
  await openTab(page, 'Timeline');
  await page.getByRole('button', { name: /photo.*Sunset/ }).click();
  const viewer = page.getByRole('dialog');
  await expect(viewer).toBeVisible();
  await ben.tap({ kind: 'hug' });

  await expect(viewer.getByRole('alert')).toContainText('Hug');
  expect(await coveredControls(viewer)).toEqual([]);
  await banner(page).click();
  await expect(tapButton(page).getByTestId('glyph-hug')).toBeVisible();
});

test('pairing and a milestone are celebrated once, whenever each partner looks, and never block the button', async ({
  server,
  people,
  openPhone,
}) => {
  const ana = await openPhone(people.ana);
  await expect(ana.getByTestId('confetti')).toBeAttached();
  await expect(ana.getByTestId('welcome')).toContainText(/You're paired!.*12:00\sAM.*9:00\sAM/);
  await tapButton(ana).click({ force: true });
  await expect(ana.getByTestId('welcome')).toBeHidden();
  await ana.close();

  await buildStreak(server, people, 7);
  await server.advanceClock(3 * HOUR_MS);
  const ben = await openPhone(people.ben);
  await expect(ben.getByTestId('confetti')).toBeAttached();
  await expect(ben.getByTestId('confetti')).not.toBeAttached();
  await ben.reload();
  await expect(card(ben)).toContainText('7-day streak');
  expect(await ben.getByTestId('confetti').count()).toBe(0);
});

test("yesterday's receipt names its day, and yesterday's status has faded", async ({
  server,
  people: { ana, ben },
  openPhone,
}) => {
  await ben.ok('PUT', '/status', { emoji: '💼', message: 'In meetings' });
  const page = await openPhone(ana);
  await tapButton(page).click();
  const socket = await ben.connect();
  socket.send({ type: 'tap.received', ids: [(await socket.next('tap')).tap.id], seen: true });
  await expect(tapState(page)).toContainText(/Delivered2:2\d\sPM/);
  await expect(card(page).getByText('💼')).toHaveCSS('opacity', '1');
  await socket.close();

  await server.advanceClock(DAY_MS);
  await page.reload();
  await expect(tapState(page)).toContainText(/Deliveredyesterday at 2:2\d\sPM/);
  await expect(card(page).getByText('💼')).not.toHaveCSS('opacity', '1');
});

test('a partner named نور turns no sentence around', async ({ people: { ana, ben }, openPhone }) => {
  await ben.ok('PUT', '/me', { displayName: 'نور' });
  const page = await openPhone(ana);
  await expect(heading(page, 'نور')).toBeVisible();
  await ben.tap({ kind: 'miss' });
  await expect(tapButton(page).getByTestId('glyph-miss')).toBeVisible();

  const sentences = await page
    .getByText('نور')
    .evaluateAll((texts) =>
      texts.filter((text) => /\w/.test(text.textContent!)).map((text) => getComputedStyle(text).direction),
    );
  expect(new Set(sentences)).toEqual(new Set(['ltr']));
});

test('the streak and the button are whole on small phones, with a notice, a full card and large text', async ({
  people: { ana, ben },
  openPhone,
}) => {
  await ben.ok('PUT', '/me', { displayName: LONG_NAME });
  await ben.ok('PUT', '/status', { emoji: '💼', message: 'In meetings all day. '.repeat(3) });
  await ben.post('/messages', { text: 'So much to tell you. '.repeat(9) });
  const page = await openPhone(ana, { notifications: 'prompt' });
  await expect(button(page, 'Turn on')).toBeVisible();
  await expect(card(page)).toContainText('So much to tell you.');

  for (const large of [false, true]) {
    for (const [width, height] of [
      [360, 740],
      [320, 568],
    ] as const) {
      await page.setViewportSize({ width, height });
      const restore = large && (await enlargeText(page));
      for (const part of [page.getByTestId('streak-card'), tapButton(page), button(page, 'Message')]) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
      if (restore) await restore();
    }
  }
  await tapButton(page).click();
  await expect(tapState(page)).toContainText('Sent');
  await expect(card(page)).toContainText('So much to tell you.');
});

test('behind a proxy that drops Upgrade, the notice names it', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana, {
    prepare: (context) => context.routeWebSocket(/\/ws$/, (socket) => socket.close()),
  });
  await expect(page.getByText('a proxy is blocking its WebSocket upgrade')).toBeVisible();
  await expect(page.getByText("You're offline")).toBeHidden();
  await audit(page, 'home-proxy');
});

test('the button has its full size from the moment that Home is drawn', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  await expect(tapButton(page)).toBeVisible();
  await page.addInitScript(() =>
    new MutationObserver(() => {
      const button = document.querySelector<HTMLElement>('[aria-label="Send a tap"]');
      if (button) button.dataset.firstSize ??= `${button.offsetWidth}×${button.offsetHeight}`;
    }).observe(document, { childList: true, subtree: true }),
  );
  await page.reload();
  await expect(tapButton(page)).toHaveAttribute('data-first-size', '216×216');
});
