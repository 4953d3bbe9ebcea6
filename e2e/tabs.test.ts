import type { Page } from '@playwright/test';

import { newCouple, type Person } from '@/test/support/person';

import { expect, test } from './support/fixtures';
import { soundsOf } from './support/phone';
import { alert, button, openTab, row, signInWithCode, tapButton, tapState } from './support/steps';
import { WITH_WORKER, notificationsOf, setVisibility, untilInstalled } from './support/worker';

async function anotherTab(page: Page) {
  await expect(tapButton(page)).toBeVisible();
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await expect(tapButton(tab)).toBeVisible();
  return tab;
}

const soundsIn = async (...pages: Page[]) => (await Promise.all(pages.map(soundsOf))).flat();
const tapsOf = async (person: Person) =>
  (await person.ok('GET', '/timeline?type=tap')).events.map(({ tap }: any) => tap);

test('Hidden tab', async ({ people: { ana, ben }, openPhone }) => {
  const tab = await openPhone(ben, WITH_WORKER);
  await expect.poll(async () => (await ben.me()).user.pushToken).toBe('local:web');
  await untilInstalled(tab);
  await setVisibility(tab, 'hidden');
  await ana.tap({ kind: 'hug' });
  await expect.poll(() => tapsOf(ana)).toMatchObject([{ deliveredAt: expect.any(String), seenAt: null }]);
  expect([await notificationsOf(tab), await soundsOf(tab)]).toEqual([['Ana sent you a hug'], []]);

  const phone = await openPhone(ben);
  await expect.poll(() => tapsOf(ana)).toMatchObject([{ seenAt: expect.any(String) }]);
  await expect(phone.getByText('Hug').first()).toBeVisible();
  expect(await soundsOf(phone)).toEqual([]);
});

test('a tab that comes back into view plays only what no other device has shown', async ({ people, openPhone }) => {
  const { ana, ben } = people;
  const tab = await openPhone(ben, { notifications: 'denied' });
  await expect(tapButton(tab)).toBeVisible();
  await setVisibility(tab, 'hidden');
  const { seq } = await ana.tap({ kind: 'miss' });
  await ana.tap({ kind: 'hug' });
  await expect.poll(async () => (await tapsOf(ana)).filter((each: any) => each.deliveredAt)).toHaveLength(2);
  const otherDevice = await ben.connect();
  otherDevice.send({ type: 'marks', coupleId: (await ben.me()).couple.id, announced: seq });
  await expect.poll(async () => (await ben.me()).couple.marks.announced).toBe(seq);
  // This reaches the tab after the mark.
  await ana.ok('PUT', '/status', { emoji: '🚆', message: 'On the train' });
  await expect(tab.getByText('On the train')).toBeVisible();
  expect(await soundsOf(tab)).toEqual([]);

  await setVisibility(tab, 'visible');
  await expect(alert(tab, 'Hug')).toBeVisible();
  expect(await soundsOf(tab)).toHaveLength(1);
});

test('two tabs play a tap once between them, and the one in view plays it', async ({ people, openPhone }) => {
  const first = await openPhone(people.ben, WITH_WORKER);
  const second = await anotherTab(first);
  await tapButton(second).click();
  for (const tab of [first, second]) await expect(tapState(tab)).toContainText('Sent');

  await people.ana.tap({ kind: 'hug' });
  await Promise.all([first, second].map((tab) => expect(alert(tab, 'Hug')).toBeVisible()));
  expect(await soundsIn(first, second)).toHaveLength(1);

  await Promise.all([first, second].map((tab) => expect(alert(tab, 'Hug')).toBeHidden()));
  await setVisibility(first, 'hidden');
  const playedBefore = (await soundsOf(second)).length;
  await people.ana.tap({ kind: 'goodnight' });
  await expect(alert(second, 'Goodnight')).toBeVisible();
  expect(await soundsOf(second)).toHaveLength(playedBefore + 1);

  await expect(alert(second, 'Goodnight')).toBeHidden();
  await setVisibility(first, 'visible');
  await people.ana.tap({ kind: 'miss' });
  await expect(alert(first, 'Miss you')).toBeVisible();
  expect([(await soundsIn(first, second)).length, await notificationsOf(first)]).toEqual([3, []]);
});

test('taps queued in a tab that is then closed go out from the other', async ({ people, openPhoneOnTrain }) => {
  const { page: first, network } = await openPhoneOnTrain(people.ana);
  const second = await anotherTab(first);
  await network.cut();
  await tapButton(first).click();
  await tapButton(second).click();
  await tapButton(first).click();
  await expect(tapState(second)).toContainText('3');
  await first.close();
  await network.restore();
  await expect(tapState(second)).toContainText('Sent');
  expect(await tapsOf(people.ben)).toHaveLength(3);
});

test('signing out and another account in one tab are right in the other', async ({ people, server, openPhone }) => {
  const { a: cleo, b: dan } = await newCouple(server, { name: 'Cleo' }, { name: 'Dan' });
  const first = await openPhone(people.ana);
  const second = await anotherTab(first);
  await openTab(first, 'Settings');
  await row(first, 'Sign out').click();
  await first.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(second, 'Continue')).toBeVisible();
  await expect(second.getByText('Ben')).toHaveCount(0);

  await button(first, 'Continue').click();
  await signInWithCode(first, server, cleo.email);
  await expect(second.getByText('Dan', { exact: true }).first()).toBeVisible();
  await tapButton(second).click();
  await expect(tapState(first)).toContainText('Sent');
  expect([await tapsOf(people.ben), await tapsOf(dan)]).toMatchObject([[], [{ senderId: cleo.id }]]);
});
