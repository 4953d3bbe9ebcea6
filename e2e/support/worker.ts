import type { Page } from '@playwright/test';

/** For `openPhone`. */
export const WITH_WORKER = { serviceWorkers: 'allow' } as const;

/** From then on the app opens with no network, and can raise notifications. */
export const untilInstalled = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** The titles in the browser's tray. */
export function notificationsOf(page: Page) {
  return page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
  );
}

/** A headless browser has no hidden tabs. */
export function setVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}
