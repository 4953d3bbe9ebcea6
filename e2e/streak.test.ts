import { DAY_MS } from '@/contract/days';

import { expect, test } from './support/fixtures';
import { routeNetwork, type Network } from './support/phone';
import { buildStreak } from './support/set-up';
import { alert, openTab, streakOf, tapButton } from './support/steps';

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

test('the seventh day in a row raises a milestone banner', async ({ server, people, openPhone }) => {
  await buildStreak(server, people, 6);
  await server.advanceClock(DAY_MS);
  await people.ben.tap();
  const page = await openPhone(people.ana);
  await tapButton(page).click();
  await expect(alert(page, '7-day streak')).toBeVisible();
});

test("Home turns over at the couple's midnight while it is open, even offline", async ({
  server,
  people,
  openPhone,
}) => {
  await buildStreak(server, people, 1);
  let network!: Network;
  const ben = await openPhone(people.ben, {
    prepare: async (context) => {
      await context.clock.install();
      network = await routeNetwork(context);
    },
  });
  // Midnight in Lisbon is nine in the morning in Tokyo.
  await expect(ben.getByText(/Today counts.* 9:00\sAM your time/)).toBeVisible();
  await expect(ben.getByText(/Sun 12:0\d\sPM their time/)).toBeVisible();
  await network.cut();

  await ben.clock.fastForward('11:50:00');
  await expect(ben.getByText(/Sun 11:5\d\sPM their time/)).toBeVisible();
  await expect(ben.getByRole('img', { name: 'You: tapped today' })).toBeVisible();
  await ben.clock.fastForward('00:11:00');
  await expect(ben.getByRole('img', { name: 'You: not yet today' })).toBeVisible();
  await expect(ben.getByText(/The day ends at 9:00\sAM your time/)).toBeVisible();

  await ben.clock.fastForward(DAY_MS);
  await expect(ben.getByText('A day was missed')).toBeVisible();
  await expect(streakOf(ben, 1)).toBeVisible();
});
