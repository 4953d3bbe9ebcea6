import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { alert, button, field, heading, openTab } from './support/steps';
import {
  choosePhoto,
  drawPhoto,
  entry,
  loseNextReply,
  postMemoryWithPhoto,
  shown,
  storedEvents,
} from './support/story';

const NOTE = `${'We missed the last tram and walked. '.repeat(13)}The end.`;

const dateField = (page: Page) => page.getByLabel('Date', { exact: true });
const sizeOf = (image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight];

async function startMemory(page: Page, title: string) {
  await openTab(page, 'Timeline');
  await button(page, 'Add').click();
  await field(page, 'Title').fill(title);
}

test('acceptance check 9: memory editing', async ({ couple: { ana, ben } }) => {
  await openTab(ben.page, 'Timeline');
  await expect(shown(ben.page, 'Your story starts with a first tap.')).toBeVisible();

  await startMemory(ana.page, 'Cascais');
  await field(ana.page, 'Note').fill(NOTE);
  await choosePhoto(ana.page, await drawPhoto(2000, 1500).toBuffer());
  await expect(button(ana.page, 'Remove photo')).toBeVisible();
  await button(ana.page, 'Save').click();

  for (const { page } of [ana, ben]) {
    await expect(entry(page, 'Cascais')).toContainText(NOTE);
    await expect.poll(() => page.getByAltText('Photo: Cascais').evaluate(sizeOf)).toEqual([640, 480]);
  }
  await expect(button(ana.page, 'Edit Cascais')).toBeVisible();
  await expect(button(ben.page, /Edit|Delete/)).toHaveCount(0);

  await button(ben.page, 'Open the photo of Cascais').click();
  const whole = ben.page.getByRole('dialog').getByAltText('Photo: Cascais');
  await expect.poll(() => whole.evaluate(sizeOf)).toEqual([1600, 1200]);
  await expect(whole).toHaveCSS('object-fit', 'contain');
});

test("the author's edits and deletion reach the partner live", async ({ couple: { ana, ben } }) => {
  await postMemoryWithPhoto(ana.person, { title: 'Cascais', note: 'Windy', date: '2025-06-01' });
  for (const { page } of [ana, ben]) await openTab(page, 'Timeline');
  await expect(button(ben.page, 'Open the photo of Cascais')).toBeVisible();

  await button(ana.page, 'Edit Cascais').click();
  await field(ana.page, 'Title').fill('Sintra');
  await field(ana.page, 'Note').fill('');
  await dateField(ana.page).fill('2025-06-02');
  await button(ana.page, 'Remove photo').click();
  await button(ana.page, 'Save').click();

  await expect(entry(ben.page, 'Sintra')).not.toContainText('Windy');
  await expect(heading(ben.page, 'June 2, 2025')).toBeVisible();
  await expect(button(ben.page, /^Open the photo/)).toBeHidden();

  await button(ana.page, 'Edit Sintra').click();
  await loseNextReply(ana.page, '/memories/*', 'DELETE');
  await button(ana.page, 'Delete memory').click();
  await button(ana.page, 'Delete').click();
  await button(ana.page, 'Retry').click();
  await expect(alert(ana.page, 'Memory deleted')).toBeVisible();
  await expect(shown(ben.page, 'Your story starts with a first tap.')).toBeVisible();
});

for (const { name, width, height, orientation, sent } of [
  { name: 'Rotated photo', width: 4032, height: 3024, orientation: 6, sent: [1200, 1600] },
  { name: 'Small photo', width: 800, height: 600, orientation: 1, sent: [800, 600] },
]) {
  test(`${name}: it leaves the device as ${sent.join('×')}, without its metadata`, async ({ people, openPhone }) => {
    const page = await openPhone(people.ana);
    const original = drawPhoto(width, height)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } });
    await page.route('**/photos', (route) => route.continue());
    await startMemory(page, name);
    await choosePhoto(page, await original.toBuffer());
    const upload = page.waitForRequest('**/photos');
    await button(page, 'Save').click();

    const body = (await upload).postDataBuffer()!;
    const photo = await sharp(body.subarray(body.indexOf('\r\n\r\n') + 4)).metadata();
    expect([photo.width, photo.height]).toEqual(sent);
    expect(photo.exif).toBeUndefined();
    await expect(alert(page, 'Memory saved')).toBeVisible();
  });
}

test('a missing title, a bad date and a file that is no photo each name their cause', async ({ people, openPhone }) => {
  const page = await openPhone(people.ana);
  await startMemory(page, ' ');
  await field(page, 'Note').fill('Kept');
  await dateField(page).fill('2999-01-01');
  await choosePhoto(page, Buffer.from('not a photo'));
  await expect(alert(page, "That file can't be read as a photo")).toBeVisible();
  await button(page, 'Save').click();

  await expect(alert(page, "A title can't be empty")).toBeVisible();
  await expect(alert(page, 'Choose today or an earlier date')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Note')).toHaveValue('Kept');
  expect(await storedEvents(people.ana, 'memory')).toEqual([]);
});

test('a memory edited after a lost reply is saved once, as last written, with one upload', async ({
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana);
  const uploads: string[] = [];
  page.on('request', (request) => request.url().endsWith('/photos') && uploads.push(request.method()));
  await loseNextReply(page, '/memories');
  await startMemory(page, 'First wording');
  await choosePhoto(page, await drawPhoto(400, 300).toBuffer());
  await button(page, 'Save').click();
  await expect(alert(page, "Can't reach the server")).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('First wording');

  await field(page, 'Title').fill('Second wording');
  await button(page, 'Retry').click();

  await expect(button(page, 'Open the photo of Second wording')).toBeVisible();
  expect(await storedEvents(people.ana, 'memory')).toMatchObject([{ title: 'Second wording' }]);
  expect(uploads).toEqual(['POST']);
});

test('a photo that cannot load says so, and loads when the connection returns', async ({
  people: { ana, ben },
  openPhoneOnTrain,
}) => {
  await postMemoryWithPhoto(ben, { title: 'Cascais', date: '2025-06-01' });
  const { page, network } = await openPhoneOnTrain(ana);
  await page.route('**/photos/*', (route) => route.abort());
  await openTab(page, 'Timeline');
  await shown(page, "This photo can't be loaded right now.").scrollIntoViewIfNeeded();
  await audit(page, 'photo-failed');

  await network.cut();
  await expect(page.getByText('This is what you last saw.')).toBeVisible();
  await page.unroute('**/photos/*');
  await network.restore();

  await expect(page.getByAltText('Photo: Cascais')).toBeVisible({ timeout: 45_000 });
});

test.describe('at 00:30 on 11 January in Tokyo', () => {
  test.use({ serverOptions: { now: '2027-01-10T15:30:00Z' } });

  test('Picked date: a memory dated today is on 11 January for both', async ({ couple: { ana, ben } }) => {
    await startMemory(ben.page, 'Midnight ramen');
    await expect(dateField(ben.page)).toHaveValue('2027-01-11');
    await button(ben.page, 'Save').click();

    await expect(button(ben.page, 'January 11, 2027, activity from you')).toBeVisible();
    await expect(heading(ben.page, 'Today')).toBeVisible();
    await openTab(ana.page, 'Timeline');
    await expect(button(ana.page, 'January 11, 2027, activity from Ben')).toBeEnabled();
    await expect(heading(ana.page, 'Monday, January 11')).toBeVisible();
    await expect(entry(ana.page, 'Midnight ramen')).toBeVisible();
  });
});
