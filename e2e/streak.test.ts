import { DAY_MS } from '@/contract/days';

import { expect, test } from './support/fixtures';
import { routeNetwork, type Network } from './support/phone';
import { buildStreak } from './support/set-up';
import { button, openTab, streakOf, tapButton } from './support/steps';

test.use({ serverOptions: { now: '2027-01-10T12:00:00Z' } });

test('Acceptance check 7, Streak growth: a streak of 2 shows 3 once both tap today', async ({
  server,
  people,
  openPhone,
}) => {
  await buildStreak(server, people, 2);
  await server.advanceClock(DAY_MS);
  const [ana, ben] = await Promise.all([openPhone(people.ana), openPhone(people.ben)]);

  await tapButton(ana).click();
  await expect(ben.getByRole('img', { name: 'Ana: tapped today' })).toBeVisible();
  await expect(streakOf(ben, 2)).toBeVisible();
  await tapButton(ben).click();
  await expect(streakOf(ana, 3)).toBeVisible();
  await expect(streakOf(ben, 3)).toBeVisible();
});

test('Acceptance check 8, Streak reset: after a missed day a tap shows 0, and the best stays 5', async ({
  server,
  people,
  openPhone,
}) => {
  await buildStreak(server, people, 5);
  await server.advanceClock(2 * DAY_MS);
  const page = await openPhone(people.ana);
  await expect(streakOf(page, 5)).toBeVisible();
  await expect(page.getByText('A day was missed')).toBeVisible();

  await tapButton(page).click();
  await expect(streakOf(page, 0)).toBeVisible();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('bestStreak')).toHaveText(/Best streak5$/);
});

test("offline, Home turns over at the couple's midnight and claims no missed day until it has heard", async ({
  server,
  people,
  openPhone,
}) => {
  await buildStreak(server, people, 1);
  let network!: Network;
  const ben = await openPhone(people.ben, {
    timezoneId: 'Asia/Tokyo',
    prepare: async (context) => {
      await context.clock.install();
      network = await routeNetwork(context);
    },
  });
  // Midnight in Lisbon is nine in the morning in Tokyo.
  await expect(ben.getByText(/Today counts.* 9:00\sAM tomorrow/)).toBeVisible();
  await network.cut();

  await ben.clock.fastForward('12:01:00');
  await expect(ben.getByRole('img', { name: 'You: not yet today' })).toBeVisible();
  await server.advanceClock(DAY_MS);
  await people.ana.tap();
  await Promise.all([server.advanceClock(DAY_MS), ben.clock.fastForward(1.5 * DAY_MS)]);
  await expect(ben.getByText('Not up to date yet')).toBeVisible();
  await expect(ben.getByRole('img', { name: 'Monday: not known yet. Tuesday: not known yet' })).toBeVisible();
  await expect(ben.getByText('A day was missed')).toBeHidden();

  await network.restore();
  await expect(ben.getByRole('img', { name: 'Monday: only Ana' })).toBeVisible();
  await expect(streakOf(ben, 1)).toBeVisible();
});

test("a device away from its profile's zone gives its own time, and offers to update the zone", async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana, { timezoneId: 'Asia/Seoul' });
  await expect(page.getByText(/Both tap by 9:00\sAM tomorrow/)).toBeVisible();
  await expect(page.getByText('This device is on Seoul time, but your profile says Lisbon.')).toBeVisible();
  await button(page, 'Update zone').click();
  await expect(button(page, 'Update zone')).toBeHidden();
  expect(await ana.me()).toMatchObject({ user: { timeZone: 'Asia/Seoul' }, couple: { timeZone: 'Europe/Lisbon' } });
});

test('Stats follows taps while it is shown, and fetches nothing while it is not', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  await openTab(page, 'Stats');
  await expect(page.getByTestId('daysTogether')).toHaveText(/Days together1$/);
  await people.ben.tap();
  await expect(page.getByTestId('totalTaps')).toHaveText(/Total taps1$/);

  await openTab(page, 'Home');
  await expect(tapButton(page)).toBeVisible();
  let fetches = 0;
  page.on('request', (request) => void (fetches += Number(request.url().endsWith('/stats'))));
  await people.ben.tap();
  await tapButton(page).click();
  await expect(streakOf(page, 1)).toBeVisible();
  expect(fetches).toBe(0);
  await openTab(page, 'Stats');
  await expect(page.getByTestId('totalTaps')).toHaveText(/Total taps3$/);
});
