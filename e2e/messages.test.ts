import { expect, test } from './support/fixtures';
import { alert, button, field, openTab, streakOf } from './support/steps';
import { entry, loseNextReply, storedEvents } from './support/story';

const textsOf = async (...args: Parameters<typeof storedEvents>) =>
  (await storedEvents(...args)).map(({ text }: any) => text);

test('a message notifies the partner, appears live on the timeline and counts for the streak', async ({
  couple: { ana, ben },
}) => {
  await ben.person.tap();
  await openTab(ben.page, 'Timeline');
  await button(ana.page, 'Message').click();
  await field(ana.page, 'Message').fill('Landed safely.\nCall you at nine');
  await button(ana.page, 'Send').click();

  await expect(alert(ben.page, 'Landed safely.')).toBeVisible();
  await expect(entry(ben.page, 'Call you at nine')).toContainText('Ana');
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

test('a message written offline is kept, and Retry sends it as it stands by then', async ({
  people: { ana },
  openPhoneOnTrain,
}) => {
  const { page, network } = await openPhoneOnTrain(ana);
  await button(page, 'Message').click();
  await network.cut();
  await field(page, 'Message').fill('In a tunel');
  await button(page, 'Send').click();
  await expect(alert(page, "Can't reach the server")).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('In a tunel');

  await field(page, 'Message').fill('In a tunnel');
  await network.restore();
  await button(page, 'Retry').click();

  await expect(alert(page, 'Message sent')).toBeVisible();
  expect(await textsOf(ana, 'message')).toEqual(['In a tunnel']);
});

test('after a lost reply, Retry writes the message once', async ({ people: { ana }, openPhone }) => {
  const page = await openPhone(ana);
  await loseNextReply(page, '/messages');
  await button(page, 'Message').click();
  await field(page, 'Message').fill('Only once');
  await button(page, 'Send').click();
  await button(page, 'Retry').click();

  await expect(alert(page, 'Message sent')).toBeVisible();
  expect(await textsOf(ana, 'message')).toEqual(['Only once']);
});

test('a message edited after a lost reply is neither dropped nor sent unasked', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await loseNextReply(page, '/messages');
  await button(page, 'Message').click();
  await field(page, 'Message').fill('At eight');
  await button(page, 'Send').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await field(page, 'Message').fill('At nine');
  await button(page, 'Send').click();

  await expect(alert(page, 'Your earlier wording had already arrived')).toBeVisible();
  expect(await textsOf(ana, 'message')).toEqual(['At eight']);
  await button(page, 'Send').click();
  await expect(alert(page, 'Message sent')).toBeVisible();
  expect(await textsOf(ana, 'message')).toEqual(['At nine', 'At eight']);
});
