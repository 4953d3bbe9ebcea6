import { expect, test } from './support/fixtures';
import { button, openTab } from './support/steps';
import { entries, entry, scrollTimelineTo, tapInThePast, tapRuns } from './support/story';

test.use({ serverOptions: { now: '2027-01-01T08:00:00Z' } });

test('a run longer than the list holds opens with few rows mounted, and leads on to what is earlier', async ({
  people: { ana },
  openPhone,
}) => {
  await ana.post('/memories', { title: 'The beginning', date: '2026-12-01' });
  await tapInThePast(ana, Array(5200).fill(0));
  const page = await openPhone(ana);
  await openTab(page, 'Timeline');
  await expect(button(page, 'Show earlier')).toBeVisible({ timeout: 60_000 });
  await expect(tapRuns(page)).toContainText('5000+ taps');

  await tapRuns(page).click();
  await scrollTimelineTo(page, 1500);
  await expect(entries(page).nth(20)).toBeAttached();
  expect(await entries(page).count()).toBeLessThan(120);

  await openTab(page, 'Timeline');
  await expect(button(page, 'Previous month')).toBeInViewport();
  await tapRuns(page).click();
  await button(page, 'Show earlier').click();
  await expect(tapRuns(page)).toContainText('200+ taps');
  await expect(entry(page, 'The beginning')).toBeInViewport();
});
