import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/chromium';

/** Every window would load two pages for its address bar. The switch replaces Playwright's, so it repeats what matters. */
const FEATURES_OFF = [
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism()),
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Lisbon',
    // A worker's requests escape `route()`. The tests of the installed app allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: [`--disable-features=${FEATURES_OFF.join()}`] },
  },
});
