import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { alert, button, heading, openTab, row } from './support/steps';
import { MARKUP, postMemoryWithPhoto, shown, tapInThePast } from './support/story';

const startDownload = (page: Page) => row(page, 'Download our story').click();

async function downloadedFiles(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload(page)]);
  expect(download.suggestedFilename()).toBe('our-story-2027-03-10.zip');
  return unzipSync(readFileSync(await download.path()));
}

test.use({ serverOptions: { now: '2027-03-10T12:00:00Z' } });

test('the downloaded page reads offline, with its photos, and people’s text as text', async ({
  people: { ana, ben },
  openPhone,
  browser,
}, testInfo) => {
  await postMemoryWithPhoto(ana, { title: 'Cabo da Roca', note: 'The wind took your hat.', date: '2027-02-14' });
  await tapInThePast(ben, Array(6).fill(0));
  await ben.post('/messages', { text: MARKUP[0] });
  await ana.post('/messages', { text: 'Boarding, love you' });
  await ana.ok('PUT', '/status', { emoji: '✈️', message: 'In the air' });
  await ana.tap({ kind: 'hug' });
  const app = await openPhone(ana);
  await openTab(app, 'Settings');

  const files = await downloadedFiles(app);
  await expect(shown(app, /^Downloaded\./)).toBeVisible();

  mkdirSync(testInfo.outputPath('photos'));
  for (const [name, bytes] of Object.entries(files)) writeFileSync(testInfo.outputPath(name), bytes);
  const context = await browser.newContext({ offline: true });
  const page = await context.newPage();
  await page.goto(pathToFileURL(testInfo.outputPath('index.html')).href);
  await expect(heading(page, 'Ana & Ben')).toBeVisible();
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 1200);
  await audit(page, 'downloaded-story');
  await page.locator('summary').click();
  await expect(page.getByText('Goodnight')).toBeVisible();
  await expect(shown(page, MARKUP[0]!)).toBeVisible();
  await context.close();
});

test('a download can be stopped, says when it failed, and is left to the browser when it is large', async ({
  people: { ana },
  openPhone,
}) => {
  const page = await openPhone(ana);
  await openTab(page, 'Settings');

  await page.route('**/downloads/*', () => {});
  await startDownload(page);
  await page.getByRole('progressbar', { name: 'Downloading' }).scrollIntoViewIfNeeded();
  await audit(page, 'downloading');
  await button(page, 'Stop').click();
  await expect(shown(page, 'Stopped. Nothing was saved.')).toBeVisible();

  await page.route('**/downloads/*', (route) => route.abort());
  await startDownload(page);
  await expect(alert(page, "The download didn't finish")).toBeVisible();

  await page.route('**/downloads/*', (route) => route.continue());
  await page.route('**/export/link', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), bytes: 2e9 } }),
  );
  expect(await downloadedFiles(page)).toHaveProperty(['index.html']);
  await expect(shown(page, /^This is a large file/)).toBeVisible();
});
