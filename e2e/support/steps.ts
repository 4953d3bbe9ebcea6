import { expect, type Page } from '@playwright/test';

import type { TestServer } from '@/test/support/server';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
/** A row's name goes on with its hint. */
export const row = (page: Page, label: string) =>
  page.getByRole('button').filter({ has: page.getByText(label, { exact: true }) });
/** An inline error, a toast or an arrival banner. */
export const alert = (page: Page, text: string | RegExp) => page.getByRole('alert').filter({ hasText: text });

/** Home's own, and not the one on the splash. */
export const tapButton = (page: Page) => page.locator('#root').locator(button(page, 'Send a tap'));
export const tapState = (page: Page) => page.getByTestId('tap-state');
export const streakOf = (page: Page, days: number) =>
  page.getByRole('img', { name: `${days} day streak`, exact: true });

export async function openTab(page: Page, name: 'Home' | 'Timeline' | 'Stats' | 'Settings' | 'My code' | 'Enter code') {
  await page.getByRole('tab', { name }).click();
}

/** From Sign-in to whichever screen follows it. */
export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await server.codeFor(email));
  // A click would make the next one, on a control that comes in its place, half of a double tap.
  await button(page, 'Sign in').press('Enter');
  await expect(field(page, 'Code')).toBeHidden();
}

export async function enterPairingCode(page: Page, code: string) {
  await openTab(page, 'Enter code');
  await field(page, "Partner's code").fill(code);
  await button(page, 'Join').click();
}

export async function choosePin(page: Page, pin: string) {
  await openTab(page, 'Settings');
  await row(page, 'App lock').click();
  await button(page, 'Choose a PIN').press('Enter');
  for (const title of ['Choose a PIN', 'Enter it once more']) {
    await expect(heading(page, title)).toBeVisible();
    for (const digit of pin) await button(page, digit).click();
  }
  await expect(heading(page, 'The lock is on')).toBeVisible();
}
