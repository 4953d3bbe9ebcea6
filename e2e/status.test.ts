import { DAY_MS } from '@/contract/days';

import { expect, test } from './support/fixtures';
import { alert, button, field, heading, openTab } from './support/steps';
import {
  buyPremium,
  entry,
  loseNextReply,
  openStatusEditor,
  saveShortcuts,
  shown,
  storedEvents,
} from './support/story';

const FIVE = ['Coffee', 'Commuting', 'At the gym', 'Cooking', 'Asleep'];

test('acceptance check 5: status update', async ({ couple: { ana, ben } }) => {
  await openStatusEditor(ana.page);
  await ana.page.getByRole('radio', { name: '💼' }).click();
  await field(ana.page, 'Status message').fill('In meetings');
  await button(ana.page, 'Set').click();

  await expect(ben.page.getByText('In meetings')).toBeVisible();
  await expect(ben.page.getByText('💼')).toBeVisible();
  await expect(field(ana.page, 'Status message')).toBeHidden();
  await openTab(ben.page, 'Timeline');
  await expect(entry(ben.page, '💼 In meetings')).toContainText('Ana');
});

test('acceptance check 6: free status limit', async ({ people: { ana }, openPhone }) => {
  await saveShortcuts(ana, FIVE);
  const page = await openPhone(ana);
  await openStatusEditor(page);
  await expect(shown(page, '5 of 5 free shortcuts')).toBeVisible();

  await field(page, 'Status message').fill('A sixth');
  await button(page, 'Save as shortcut').click();

  await expect(heading(page, 'Premium')).toBeVisible();
  await expect(shown(page, 'Unlimited saved statuses')).toBeVisible();
  expect((await ana.ok('GET', '/saved-statuses')).items).toHaveLength(5);
  await button(page, 'Close').click();
  await expect(field(page, 'Status message')).toHaveValue('A sixth');
  await button(page, 'Close').press('Enter');
  await expect(heading(page, 'Discard what you typed?')).toBeVisible();
});

test('Emoji length: 79 letters and a couple emoji fit, and one letter more is refused and kept', async ({
  people: { ana },
  openPhone,
}) => {
  const full = `${'a'.repeat(79)}👩‍❤️‍👨`;
  const page = await openPhone(ana);
  await openStatusEditor(page);
  await field(page, 'Status message').fill(full);
  await expect(shown(page, '80/80')).toBeVisible();
  await button(page, 'Set').click();
  await expect.poll(async () => (await ana.me()).user.status?.message).toBe(full);

  await openStatusEditor(page);
  await field(page, 'Status message').fill(`${full}b`);
  await button(page, 'Set').click();

  await expect(alert(page, 'A status can have at most 80 characters')).toBeVisible();
  await expect(field(page, 'Status message')).toHaveValue(`${full}b`);
  expect((await ana.me()).user.status.message).toBe(full);
});

test('a shortcut is saved once, sets the status with one press, and can be removed', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await openStatusEditor(page);
  await page.getByRole('radio', { name: '🚗' }).click();
  await field(page, 'Status message').fill('Driving');
  await loseNextReply(page, '/saved-statuses');
  await button(page, 'Save as shortcut').click();
  await button(page, 'Retry').click();
  await expect(alert(page, 'Saved as a shortcut')).toBeVisible();
  await button(page, 'Save as shortcut').click();
  expect((await ana.ok('GET', '/saved-statuses')).items).toHaveLength(1);

  await button(page, 'Use 🚗 Driving').click();
  await expect(field(page, 'Status message')).toBeHidden();
  await expect.poll(async () => (await ana.me()).user.status).toMatchObject({ emoji: '🚗', message: 'Driving' });

  await openStatusEditor(page);
  await button(page, 'Remove 🚗 Driving').click();
  await expect(button(page, 'Use 🚗 Driving')).toBeHidden();
  expect((await ana.ok('GET', '/saved-statuses')).items).toEqual([]);
});

test('a double tap on the ✕ of a shortcut removes one', async ({ people: { ana }, openPhone }) => {
  await saveShortcuts(ana, FIVE);
  const page = await openPhone(ana);
  await openStatusEditor(page);
  await button(page, 'Remove ☕ Coffee').dblclick({ delay: 100 });

  await expect(button(page, /^Use ☕/)).toHaveCount(4);
  expect((await ana.ok('GET', '/saved-statuses')).items).toHaveLength(4);
});

test('offline, a shortcut sets a Queued status that arrives once, and Clear status takes it away', async ({
  people,
  openPhone,
  openPhoneOnTrain,
}) => {
  await saveShortcuts(people.ana, ['On the train']);
  const [{ page, network }, ben] = await Promise.all([openPhoneOnTrain(people.ana), openPhone(people.ben)]);
  await openStatusEditor(page);
  await expect(button(page, 'Use ☕ On the train')).toBeVisible();
  await button(page, 'Close').click();
  await network.cut();
  await openStatusEditor(page);
  await button(page, 'Use ☕ On the train').click();
  await expect(button(page, 'Your status: ☕ On the train')).toContainText('Queued');
  await openStatusEditor(page);
  await expect(page.getByTestId('current-status')).toContainText('Queued');

  await network.restore();
  await expect(shown(ben, 'On the train')).toBeVisible();
  expect(await storedEvents(people.ana, 'status')).toHaveLength(1);
  await button(page, 'Clear status').click();
  await expect(button(page, 'Set status')).toBeVisible();
  await expect(shown(ben, 'On the train')).toBeHidden();
});

test('a status left unfinished comes back with its emoji, and not after it is set', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await openStatusEditor(page);
  await page.getByRole('radio', { name: '📚' }).click();
  await field(page, 'Status message').fill('Read');
  await button(page, 'Close').click();
  await button(page, 'Finish later').click();

  await openStatusEditor(page);
  await expect(field(page, 'Status message')).toHaveValue('Read');
  await button(page, 'Set').click();
  await expect.poll(async () => (await ana.me()).user.status).toMatchObject({ emoji: '📚', message: 'Read' });
  await ana.ok('PUT', '/status', { emoji: '😴', message: 'Asleep' });
  await button(page, 'Your status: 😴 Asleep').click();
  await expect(shown(page, 'Save a status that you use often, and it will wait here.')).toBeVisible();
  await expect(field(page, 'Status message')).toHaveValue('Asleep');
});

test('after premium ends, shortcuts past five stay readable but none can be added', async ({
  server,
  people: { ana },
  openPhone,
}) => {
  await buyPremium(ana);
  await saveShortcuts(ana, [...FIVE, 'Sixth', 'Seventh']);
  await server.advanceClock(32 * DAY_MS);
  const page = await openPhone(ana);
  await openStatusEditor(page);

  await expect(button(page, /^Use ☕/)).toHaveCount(7);
  await field(page, 'Status message').fill('Eighth');
  await button(page, 'Save as shortcut').click();
  await expect(heading(page, 'Premium')).toBeVisible();
  expect((await ana.ok('GET', '/saved-statuses')).items).toHaveLength(7);
});
