import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { alert, button, field, openTab, streakOf } from './support/steps';
import { entry, loseNextReply, storedEvents } from './support/story';

const textsOf = async (...args: Parameters<typeof storedEvents>) =>
  (await storedEvents(...args)).map(({ text }: any) => text);
const recent = (page: Page) => page.getByTestId('recent-message');

/** With a double tap, which must send it once. */
async function sendMessage(page: Page, text: string) {
  await button(page, 'Message').click();
  await field(page, 'Message').fill(text);
  await button(page, 'Send').dblclick();
  await expect(field(page, 'Message')).toBeHidden();
}

/** The address follows a closed editor a moment later, and a reload before that would open the editor again. */
async function reloadHome(page: Page) {
  await expect(page).not.toHaveURL(/\/app\//);
  await page.reload();
}

test('a message notifies the partner, appears live on the timeline and counts for the streak', async ({
  couple: { ana, ben },
}) => {
  await ben.person.tap();
  await openTab(ben.page, 'Timeline');
  await sendMessage(ana.page, 'Landed safely.\nCall you at nine');

  await expect(alert(ben.page, 'Landed safely.')).toBeVisible();
  await expect(entry(ben.page, 'Call you at nine').getByRole('img', { name: 'Ana' })).toBeVisible();
  await expect(streakOf(ana.page, 1)).toBeVisible();
});

test('an empty or overlong message is refused with the reason, and leaving asks first', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await button(page, 'Message').click();
  await field(page, 'Message').fill('  \n ');
  await button(page, 'Send').click();
  await expect(alert(page, "A message can't be empty")).toBeVisible();

  await field(page, 'Message').fill('x'.repeat(201));
  await button(page, 'Send').click();
  await expect(alert(page, 'A message can have at most 200 characters')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Message')).toHaveValue('x'.repeat(201));
  expect(await textsOf(ana, 'message')).toEqual([]);
});

test('a message written offline is Queued, survives a restart, and is sent once, dated when it was written', async ({
  server,
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await page.route('**/messages', (route) => route.abort());
  await sendMessage(page, 'In a tunnel');
  await expect(button(page, 'Message')).toContainText('Queued');

  await reloadHome(page);
  await button(page, 'Message').click();
  await expect(recent(page)).toHaveText([/In a tunnel.*Queued/]);
  const reconnectedAt = server.now();
  await page.unroute('**/messages');
  await page.reload();

  await expect.poll(() => textsOf(ana, 'message')).toEqual(['In a tunnel']);
  expect(Date.parse((await storedEvents(ana, 'message'))[0].sentAt)).toBeLessThan(reconnectedAt);
});

test('after a lost reply the composer has closed, and the message is one entry, shown as sent', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await loseNextReply(page, '/messages');
  await sendMessage(page, 'Only once');

  await expect(alert(page, 'Message sent')).toBeVisible();
  await button(page, 'Message').click();
  await expect(recent(page)).toHaveText([/^Only once\d+:\d\d\s[AP]M$/]);
  await expect(field(page, 'Message')).toHaveValue('');
  expect(await textsOf(ana, 'message')).toEqual(['Only once']);
});

test('a refused message stays with its text and the reason, and can be sent again', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await page.route('**/messages', (route) => route.fulfill({ status: 413 }), { times: 1 });
  await sendMessage(page, 'Through the proxy');
  await expect(button(page, 'Message')).toContainText('Not sent');

  await button(page, 'Message').click();
  await expect(recent(page)).toHaveText([/Through the proxy.*Not sent: .*proxy/]);
  await button(page, 'Retry').click();
  await expect.poll(() => textsOf(ana, 'message')).toEqual(['Through the proxy']);
});

test('the composer shows the last five messages, and keeps a draft until it is discarded', async ({
  people: { ana, ben },
  openPhone,
}) => {
  for (const number of [1, 2, 3, 4, 5, 6]) await (number % 2 ? ana : ben).post('/messages', { text: `No. ${number}!` });
  const page = await openPhone(ana);
  await button(page, 'Message').click();
  await expect(recent(page)).toContainText(['No. 2!', 'No. 3!', 'No. 4!', 'No. 5!', 'No. 6!']);
  await expect(recent(page)).toHaveCount(5);
  await field(page, 'Message').fill('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Finish later').click();
  await expect(field(page, 'Message')).toBeHidden();

  await reloadHome(page);
  await button(page, 'Message').click();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Message').click();
  await expect(recent(page)).toHaveCount(5);
  await expect(field(page, 'Message')).toHaveValue('');
});

test('reading and answering a message leaves the memory that came with it on Home', async ({
  people: { ana, ben },
  openPhone,
}) => {
  await ben.post('/messages', { text: 'Look what I found' });
  await ben.post('/memories', { title: 'The pier', date: '2026-08-01' });
  const page = await openPhone(ana);
  await page.getByRole('link', { name: 'Look what I found' }).click();
  await field(page, 'Message').fill('Where?');
  await button(page, 'Send').click();
  await expect(alert(page, 'Message sent')).toBeVisible();

  await reloadHome(page);
  await expect(page.getByRole('link', { name: 'New memory: The pier' })).toBeVisible();
});
