import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { TAP_LIMIT } from '@/contract/limits';
import { TAP_KINDS } from '@/contract/records';
import type { Person } from '@/test/support/person';

import { button, openTab, row } from './steps';

export const MARKUP = ['<img src=x onerror=alert(1)>', '{{name}} $t(x)'];

export const entries = (page: Page) => page.getByTestId('timeline-entry').filter({ visible: true });
export const entry = (page: Page, text: string) => entries(page).filter({ hasText: text });
export const tapRuns = (page: Page) => page.getByTestId('timeline-run');
export const chip = (page: Page, name: string) => page.getByRole('checkbox', { name });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const openStatusEditor = (page: Page) => button(page, /^(Set status|Your status)/).click();

export async function openSetting(page: Page, label: string) {
  await openTab(page, 'Settings');
  await row(page, label).click();
}

export async function scrollTimelineTo(page: Page, top: number) {
  await page.getByTestId('timeline-list').evaluate((list, offset) => (list.scrollTop = offset), top);
}

export async function storedEvents(person: Person, type: string) {
  return (await person.ok('GET', `/timeline?type=${type}`)).events.map((event: any) => event[type]);
}

export const buyPremium = (person: Person, planId = 'monthly') =>
  person.ok('POST', '/billing/test-purchase', { planId });

export async function saveShortcuts(person: Person, messages: string[]) {
  for (const message of messages) {
    await person.ok('POST', '/saved-statuses', { clientId: randomUUID(), emoji: '☕', message });
  }
}

/** Taps made that many milliseconds ago, at the pace that the limit allows: it moves the server's clock on. */
export async function tapInThePast(person: Person, agesMs: number[]) {
  const startedAt = person.server.now();
  for (let sent = 0; sent < agesMs.length; sent += TAP_LIMIT.count) {
    const socket = await person.connect();
    const replies = await Promise.all(
      agesMs
        .slice(sent, sent + TAP_LIMIT.count)
        .map((age, index) =>
          socket.tap({ kind: TAP_KINDS[index % TAP_KINDS.length], ageMs: age + person.server.now() - startedAt }),
        ),
    );
    if (replies.some(({ type }) => type !== 'tap.accepted')) throw new Error('A tap was refused');
    await socket.close();
    await person.server.advanceClock(TAP_LIMIT.windowMs + 1000);
  }
}

/** The next such request reaches the server, but its reply never comes back. */
export function loseNextReply(page: Page, path: string, method = 'POST') {
  let lost = false;
  return page.route(`**${path}{,?*}`, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

/** Such requests wait on their way to the server until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return release;
}

/** The next such request is answered as a proxy answers while the server restarts. */
export const failOnce = (page: Pick<Page, 'route'>, url: RegExp) =>
  page.route(url, (route) => route.fulfill({ status: 503 }), { times: 1 });

/** A sunset over the sea. */
export function drawPhoto(width: number, height: number) {
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 40 30" preserveAspectRatio="none">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5b5fa8"/><stop offset="1" stop-color="#ffb38a"/></linearGradient>
    <rect width="40" height="19" fill="url(#sky)"/><circle cx="26" cy="18" r="4" fill="#fff1c9"/>
    <rect y="19" width="40" height="11" fill="#31507c"/><path d="M0 30V15l6 2 5 6 9 7z" fill="#2a2540"/></svg>`;
  return sharp(Buffer.from(picture)).jpeg();
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Add a photo|Change photo)$/).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function postMemoryWithPhoto(person: Person, fields: object, photo = drawPhoto(1200, 900)) {
  const { body } = await person.upload(await photo.toBuffer());
  return person.post('/memories', { photoId: body.id, ...fields });
}
