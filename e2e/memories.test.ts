import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { DAY_MS } from '@/contract/days';

import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { alert, button, field, heading, openTab, signInWithCode } from './support/steps';
import {
  choosePhoto,
  drawPhoto,
  entries,
  entry,
  failOnce,
  holdRequests,
  loseNextReply,
  postMemoryWithPhoto,
  shown,
  storedEvents,
  tapInThePast,
} from './support/story';

const NOTE = `${'We missed the last tram and walked. '.repeat(13)}The end.`;

const UPLOAD = /\/photos(\?|$)/;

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
  await expect(heading(ben.page, 'Monday, June 2, 2025')).toBeVisible();
  await expect(button(ben.page, /^Open the photo/)).toBeHidden();

  await button(ana.page, 'Edit Sintra').click();
  await loseNextReply(ana.page, '/memories/*', 'DELETE');
  await button(ana.page, 'Delete memory').click();
  await button(ana.page, 'Delete').click();
  await expect(alert(ana.page, 'Memory deleted')).toBeVisible();
  for (const { page } of [ana, ben]) await expect(shown(page, 'Your story starts with a first tap.')).toBeVisible();
});

test('a photo leaves the device upright, at 1600 px at most, without its metadata, and on white', async ({
  people,
  openPhone,
}) => {
  const page = await openPhone(people.ana);
  await page.route(UPLOAD, (route) => route.continue());
  async function sent(photo: sharp.Sharp) {
    await startMemory(page, 'A photo');
    await choosePhoto(page, await photo.toBuffer());
    const upload = page.waitForRequest(UPLOAD);
    await button(page, 'Save').click();
    const body = (await upload).postDataBuffer()!;
    return sharp(body.subarray(body.indexOf('\r\n\r\n') + 4));
  }
  const turned = drawPhoto(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } });
  const ring =
    '<svg width="800" height="600"><circle cx="400" cy="300" r="200" fill="none" stroke="black" stroke-width="80"/></svg>';

  const { width, height, exif } = await (await sent(turned)).metadata();
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);

  const shades = await (await sent(sharp(Buffer.from(ring)).png())).greyscale().raw().toBuffer();
  expect(shades).toHaveLength(800 * 600);
  expect([0, 200, 400].map((x) => shades[300 * 800 + x])).toEqual([255, 0, 255]);
});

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

test('a draft outlives a revoked token, with its photo, and goes when it is discarded', async ({
  server,
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await startMemory(page, 'Half written');
  await choosePhoto(page, await drawPhoto(400, 300).toBuffer());
  await expect(button(page, 'Remove photo')).toBeVisible();

  await ana.ok('DELETE', '/devices');
  await signInWithCode(page, server, ana.email);
  await openTab(page, 'Timeline');
  await button(page, 'Add').click();
  await expect(field(page, 'Title')).toHaveValue('Half written');
  await expect(page.getByAltText('The chosen photo')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Add').click();
  await field(page, 'Title').pressSequentially('Anew');
  await button(page, 'Save').dblclick();
  await expect.poll(() => storedEvents(ana, 'memory')).toMatchObject([{ title: 'Anew', photoId: null }]);
});

test('the editor closes during a slow upload, and a photo removed meanwhile is not published', async ({
  people: { ana, ben },
  openPhone,
}) => {
  const page = await openPhone(ana);
  const partner = await ben.connect();
  const finishUpload = await holdRequests(page, UPLOAD);
  await startMemory(page, 'Cascais');
  await choosePhoto(page, await drawPhoto(400, 300).toBuffer());
  await button(page, 'Save').click();
  await expect(entry(page, 'Cascais')).toContainText('Queued');
  await expect(page.getByAltText('Photo: Cascais')).toBeVisible();

  await button(page, 'Edit Cascais').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toBeHidden();
  finishUpload();

  expect((await partner.next('memory')).memory).toMatchObject({ title: 'Cascais', photoId: null });
  await expect(entry(page, 'Cascais')).not.toContainText('Queued');
  await partner.close();
});

test('a note saved on a slow link survives fixing the title at once, as does another device’s date', async ({
  people: { ana },
  openPhone,
}) => {
  const { id, photoId } = await postMemoryWithPhoto(ana, { title: 'Cascias', date: '2025-06-01' });
  const page = await openPhone(ana);
  await loseNextReply(page, '/memories/*', 'PATCH');
  const deliver = await holdRequests(page, /\/memories\//);
  await openTab(page, 'Timeline');

  await button(page, 'Edit Cascias').click();
  await field(page, 'Note').fill('Windy');
  await button(page, 'Save').click();
  await button(page, 'Edit Cascias').click();
  await expect(field(page, 'Note')).toHaveValue('Windy');
  await ana.ok('PATCH', `/memories/${id}`, { date: '2025-06-02' });
  await field(page, 'Title').fill('Cascais');
  await button(page, 'Save').click();
  deliver();

  await expect
    .poll(() => storedEvents(ana, 'memory'))
    .toMatchObject([{ title: 'Cascais', note: 'Windy', date: '2025-06-02', photoId }]);
  await expect(entries(page)).toHaveText([/CascaisWindy.?You/]);
});

test('a memory that is refused keeps its text, says why, and can be discarded', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  const json = { code: 'quota_exceeded', message: 'Your space holds 2 GB of photos.' };
  await page.route(UPLOAD, (route) => route.fulfill({ status: 413, json }));
  await startMemory(page, 'One too many');
  await choosePhoto(page, await drawPhoto(400, 300).toBuffer());
  await button(page, 'Save').click();

  await expect(entry(page, 'One too many')).toContainText(json.message);
  await button(page, 'Discard').scrollIntoViewIfNeeded();
  await audit(page, 'memory-refused');
  await button(page, 'Discard').click();
  await expect(shown(page, 'Your story starts with a first tap.')).toBeVisible();
});

test('a saved memory is brought into view, however far down it belongs', async ({
  server,
  people: { ana, ben },
  openPhone,
}) => {
  await server.advanceClock(40 * DAY_MS);
  await tapInThePast(
    ben,
    Array.from({ length: 120 }, (_, index) => (index * DAY_MS) / 3.2),
  );
  const page = await openPhone(ana);

  for (const daysAgo of [20, 700, 0]) {
    await startMemory(page, `${daysAgo} days ago`);
    await dateField(page).fill(new Date(server.now() - daysAgo * DAY_MS).toISOString().slice(0, 10));
    await button(page, 'Save').click();
    await expect(shown(page, `${daysAgo} days ago`)).toBeInViewport();
  }
});

test('a note’s web address is a link, and a portrait photo is whole after one 503', async ({
  people: { ana, ben },
  openPhone,
}) => {
  const note = 'All at https://example.org/album, not javascript:alert(1)';
  await postMemoryWithPhoto(ben, { title: 'Cascais', note, date: '2025-06-01' }, drawPhoto(900, 1200));
  const page = await openPhone(ana, { prepare: (context) => failOnce(context, /\/photos\//) });
  await openTab(page, 'Timeline');

  await expect(entries(page).getByRole('link')).toHaveAttribute('href', 'https://example.org/album');
  const shape = () => page.getByAltText('Photo: Cascais').evaluate((image) => image.clientWidth / image.clientHeight);
  await expect.poll(shape).toBeCloseTo(3 / 4);
});

test('an open photo can be saved', async ({ people: { ana, ben }, openPhone }) => {
  await postMemoryWithPhoto(ben, { title: 'Cascais', date: '2025-06-01' });
  const page = await openPhone(ana);
  await openTab(page, 'Timeline');
  await button(page, 'Open the photo of Cascais').click();

  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save photo').click()]);
  expect(saved.suggestedFilename()).toBe('memory-2025-06-01.jpg');
  expect(await sharp(await saved.path()).metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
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
