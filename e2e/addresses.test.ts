import { signUp } from '@/test/support/person';

import { expect, test } from './support/fixtures';
import { button, field, heading, openTab, row, tapButton } from './support/steps';

test('Back, Forward and reload keep your place, and no address carries what was written', async ({
  server,
  people,
  openPhone,
}) => {
  const memory = await people.ana.post('/memories', { title: 'Sintra in the rain', date: '2024-05-04' });
  const page = await openPhone(people.ana);
  await openTab(page, 'Settings');
  await row(page, 'Signed-in devices').click();
  await expect(page).toHaveURL(`${server.url}/app/devices`);
  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(heading(page, 'Signed-in devices')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expect(tapButton(page)).toBeVisible();

  await openTab(page, 'Timeline');
  await button(page, /^Edit/).click();
  await expect(page).toHaveURL(`${server.url}/app/memory/${memory.id}`);
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Sintra in the rain');
  await button(page, 'Close').click();
  await expect(page).toHaveURL(`${server.url}/app/timeline`);
});

test('an address that is unknown, or not open to the visitor, leads to their first screen', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await signUp(server), { path: '/app/stats' });
  for (const path of ['/app/timeline', '/app/constructor/%E0%A4%A', '/app/past']) {
    await page.goto(server.url + path);
    await expect(page.getByRole('tab', { name: 'My code' })).toBeVisible();
  }
  await page.goto(`${server.url}/app/profile`);
  await button(page, 'Back').click();
  await expect(heading(page, 'Settings')).toBeVisible();
});
