import { expect, type CDPSession, type Page } from '@playwright/test';

import { DAY_MS, addDays } from '@/contract/days';
import type { Person } from '@/test/support/person';

import { openTab } from './steps';
import { entries, entry, postMemoryWithPhoto, scrollTimelineTo, tapInThePast } from './story';

/** The server's clock must start here. */
export const LONG_HISTORY_START = '2027-01-01T08:00:00Z';
export const TAPS = 5000;
const DAYS = 60;
const PHOTOS = 20;

declare global {
  interface Window {
    liveBlobs: Set<string>;
    drawnRows: Map<Element, unknown[]>;
  }
}

function countBlobs() {
  const { createObjectURL, revokeObjectURL } = URL;
  window.liveBlobs = new Set();
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    window.liveBlobs.add(url);
    return url;
  };
  URL.revokeObjectURL = (url) => void (window.liveBlobs.delete(url) && revokeObjectURL(url));
}

/** Scrolls a screen a frame until the words show, and gives the most rows and photos that were held at once. */
async function scrollUntil(words: string) {
  const list = document.querySelector('[data-testid="timeline-list"]')!;
  const most = { rows: 0, photos: 0 };
  while (!list.textContent!.includes(words)) {
    list.scrollTop += list.clientHeight;
    await new Promise(requestAnimationFrame);
    most.rows = Math.max(most.rows, list.querySelectorAll('[data-testid="timeline-entry"]').length);
    most.photos = Math.max(most.photos, window.liveBlobs.size);
  }
  return most;
}

/** The rows that React has drawn since the last call. It leaves each element's latest props on its DOM node. */
function takeDrawnRows() {
  const propsOf = (node: Element) => Object.entries(node).find(([key]) => key.startsWith('__reactProps'))![1];
  const before = window.drawnRows ?? new Map();
  const rows = [...document.querySelectorAll('[data-testid="timeline-entry"]')];
  window.drawnRows = new Map(rows.map((row) => [row, [row, ...row.querySelectorAll('div')].map(propsOf)]));
  const changed = rows.filter((row) => window.drawnRows.get(row)!.some((props, at) => props !== before.get(row)?.[at]));
  return { redrawn: changed.filter((row) => before.has(row)).length, mounted: rows.length };
}

async function heapMegabytes(devtools: CDPSession) {
  await devtools.send('HeapProfiler.collectGarbage');
  return Number(((await devtools.send('Runtime.getHeapUsage')).usedSize / 2 ** 20).toFixed(1));
}

function recordPageRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', (request) => new URL(request.url()).pathname === '/timeline' && requests.push(request.url()));
  return requests;
}

/** Through the server's own routes, so it takes about half a minute. */
export async function writeLongHistory(ana: Person) {
  await ana.post('/memories', { title: 'The beginning', date: '2026-12-01' });
  await ana.server.advanceClock(DAYS * DAY_MS);
  await tapInThePast(
    ana,
    Array.from({ length: TAPS }, (_, index) => Math.round((index / TAPS) * DAYS * DAY_MS)),
  );
  for (let index = 0; index < PHOTOS; index += 1) {
    await postMemoryWithPhoto(ana, { title: `Photo ${index}`, date: addDays('2027-01-05', index * 2) });
  }
}

/** Scrolls to the first entry, then has Ben tap: once with the list at its end, and once at its top. */
export async function measureLongTimeline(page: Page, ben: Person) {
  await page.evaluate(countBlobs);
  const devtools = await page.context().newCDPSession(page);
  const requests = recordPageRequests(page);
  await openTab(page, 'Timeline');
  await expect(entries(page).first()).toBeVisible();

  const heapAtTop = await heapMegabytes(devtools);
  const most = await page.evaluate(scrollUntil, 'The beginning');
  const heapAtEnd = await heapMegabytes(devtools);
  const pagesLoaded = requests.length;

  async function receiveTap(kind: string) {
    await page.evaluate(takeDrawnRows);
    requests.length = 0;
    const refetched = page.waitForResponse(/\/timeline(\?|$)/);
    await ben.tap({ kind });
    await (await refetched).finished();
  }

  await receiveTap('hug');
  const atEnd = { ...(await page.evaluate(takeDrawnRows)), requests: requests.length };

  await scrollTimelineTo(page, 0);
  await expect(entry(page, 'HugBen')).toBeInViewport();
  await receiveTap('goodnight');
  await expect(entry(page, 'GoodnightBen')).toBeInViewport();
  const atTop = { ...(await page.evaluate(takeDrawnRows)), requests: requests.length };

  return { pagesLoaded, most, heapAtTop, heapAtEnd, atEnd, atTop };
}
