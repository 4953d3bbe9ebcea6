import { expect, test } from './support/fixtures';
import { LONG_HISTORY_START, TAPS, measureLongTimeline, writeLongHistory } from './support/long-timeline';

test.use({ serverOptions: { now: LONG_HISTORY_START } });

test('5,000 entries scroll with few rows mounted, and a new tap fetches and draws only what it changes', async ({
  people: { ana, ben },
  openPhone,
}) => {
  test.setTimeout(600_000);
  await writeLongHistory(ana);

  const { pagesLoaded, most, heapAtTop, heapAtEnd, atEnd, atTop } = await measureLongTimeline(
    await openPhone(ana),
    ben,
  );

  expect(pagesLoaded).toBeGreaterThan(TAPS / 50);
  expect(most.rows).toBeLessThan(120);
  expect(most.photos).toBeLessThan(5);
  expect(heapAtEnd - heapAtTop).toBeLessThan(15);
  for (const { redrawn, requests } of [atEnd, atTop]) {
    expect(redrawn).toBe(0);
    expect(requests).toBeLessThanOrEqual(2);
  }
});
