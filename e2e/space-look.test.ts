import type { Page } from '@playwright/test';

import { DAY_MS } from '@/contract/days';
import type { Person } from '@/test/support/person';

import { LONG_NAME, audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { alert, button, field, heading, openTab, row } from './support/steps';
import {
  buyPremium,
  chip,
  entries,
  openSetting,
  openStatusEditor,
  postMemoryWithPhoto,
  saveShortcuts,
  shown,
  tapInThePast,
} from './support/story';

const HOUR_MS = DAY_MS / 24;

test.use({ serverOptions: { now: '2026-11-02T19:00:00Z' } });
test.slow();
test.beforeEach(({ people }) => people.ben.ok('PUT', '/me', { displayName: LONG_NAME }));

/** Eleven weeks of taps with a few missed days, and one of everything else. */
async function liveTogether({ ana, ben }: Record<'ana' | 'ben', Person>) {
  await ana.server.advanceClock(77 * DAY_MS);
  const days = Array.from({ length: 76 }, (_, day) => day).filter((day) => ![9, 10, 31, 38, 60].includes(day));
  await tapInThePast(
    ana,
    days.flatMap((day) => [11 - (day % 3), day % 2].map((hours) => day * DAY_MS + hours * HOUR_MS)),
  );
  await tapInThePast(
    ben,
    days.map((day) => day * DAY_MS + (day % 7) * 2 * HOUR_MS),
  );
  await postMemoryWithPhoto(ana, {
    title: 'Sunset at Cabo da Roca',
    note: 'The wind took your hat and you said it was worth it. Same cliff in April?',
    date: '2027-01-17',
  });
  await ben.ok('PUT', '/status', { emoji: '😴', message: 'Asleep, wake me for anything' });
  await ben.post('/messages', { text: 'Booked the flight. Forty-one days until I can annoy you in person.' });
  await tapInThePast(ben, [0, 0, 0, 0]);
  await ana.tap();
  await ana.post('/messages', { text: 'Counting them already' });
  await ben.tap({ kind: 'hug' });
}

const bringToTop = (page: Page, text: string) =>
  shown(page, text)
    .first()
    .evaluate((it) => it.scrollIntoView());

test('the timeline and the memory editor are accessible and hold together', async ({ people, openPhoneOnTrain }) => {
  await liveTogether(people);
  const { page, network } = await openPhoneOnTrain(people.ana);
  await openTab(page, 'Timeline');
  await expect(button(page, 'January 17, 2027, activity from both of you')).toBeVisible();
  await audit(page, 'timeline');
  await button(page, /^Choose a month/).click();
  await audit(page, 'timeline-months');
  await button(page, 'January 2027').click();
  await button(page, 'Fold the calendar').click();
  await audit(page, 'timeline-list');
  await button(page, /^Unfold the calendar/).click();

  await chip(page, 'Memories').click();
  await button(page, 'January 17, 2027, activity from you').click();
  await expect(page.getByAltText(/^Photo: Sunset/)).toBeVisible();
  await audit(page, 'timeline-day');
  await button(page, /^Open the photo/).click();
  // The thumbnail stays for a moment under the whole photo.
  await expect(
    page
      .getByRole('dialog')
      .getByAltText(/^Photo: Sunset/)
      .last(),
  ).toBeVisible();
  await audit(page, 'photo');
  await button(page, 'Close').click();

  await button(page, /^Edit Sunset/).click();
  await expect(page.getByAltText('The chosen photo')).toBeVisible();
  await audit(page, 'memory-edit');
  await button(page, 'Delete memory').click();
  await audit(page, 'memory-delete');
  await button(page, 'Keep it').click();
  await button(page, 'Close').click();

  await network.cut();
  await button(page, 'Show latest').click();
  await chip(page, 'Memories').click();
  await page.getByText('Anything new shows once you are.').scrollIntoViewIfNeeded();
  await audit(page, 'timeline-offline');
  await openTab(page, 'Stats');
  await expect(button(page, 'Retry')).toBeVisible();
  await audit(page, 'stats-failed');
});

test('empty screens and the editors are accessible and hold together', async ({ people: { ana }, openPhone }) => {
  await saveShortcuts(ana, ['Coffee with Marta', 'On the night shift, back at seven and asleep by eight']);
  const page = await openPhone(ana);
  await openStatusEditor(page);
  await field(page, 'Status message').fill('In meetings until six');
  await expect(shown(page, '2 of 5 free shortcuts')).toBeVisible();
  await audit(page, 'status-editor');
  await button(page, 'Set').click();

  await button(page, 'Message').click();
  await field(page, 'Message').fill('The bakery had your favourite today, so I ate two on your behalf.');
  await audit(page, 'message');
  await button(page, 'Send').click();

  await openTab(page, 'Timeline');
  await chip(page, 'Taps').click();
  await expect(shown(page, 'Nothing like that here yet.')).toBeVisible();
  await audit(page, 'timeline-no-match');
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect(alert(page, "A title can't be empty")).toBeVisible();
  await audit(page, 'memory-new');
});

test('a new couple’s timeline and charts are accessible and hold together', async ({ people: { ana }, openPhone }) => {
  await buyPremium(ana);
  const page = await openPhone(ana);
  await openTab(page, 'Timeline');
  await expect(shown(page, 'Your story starts with a first tap.')).toBeVisible();
  await audit(page, 'timeline-empty');
  await openTab(page, 'Stats');
  await bringToTop(page, 'Look back');
  await audit(page, 'charts-empty');
});

test('stats, premium and packs are accessible and hold together', async ({ people, openPhone }) => {
  await liveTogether(people);
  const page = await openPhone(people.ana);
  await openSetting(page, 'Sound and haptic pack');
  await audit(page, 'packs');
  await button(page, 'Back').click();

  await openTab(page, 'Stats');
  await expect(button(page, 'Unlock with Premium')).toBeVisible();
  await audit(page, 'stats-free');
  await button(page, 'Unlock with Premium').click();
  await expect(button(page, 'Make a test purchase')).toBeVisible();
  await audit(page, 'premium');
  await button(page, 'Make a test purchase').click();
  await audit(page, 'premium-confirm');
  await button(page, 'Confirm').click();
  await expect(heading(page, 'You have Premium')).toBeVisible();
  await audit(page, 'premium-active');
  await button(page, 'Close').click();

  await bringToTop(page, 'Taps by month');
  await audit(page, 'charts-months');
  await bringToTop(page, 'Taps by hour');
  await audit(page, 'charts-hours');
});

test('a past space is accessible and holds together', async ({ people, openPhone }) => {
  await liveTogether(people);
  await people.ana.ok('POST', '/unpair');
  const page = await openPhone(people.ana);
  await row(page, LONG_NAME).click();
  await expect(entries(page).first()).toBeVisible();
  await audit(page, 'past-space');
});

test('a screen that waits for a slow server is accessible and holds together', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  await page.route('**/stats', () => {});
  await openTab(page, 'Stats');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await audit(page, 'stats-loading');
});
