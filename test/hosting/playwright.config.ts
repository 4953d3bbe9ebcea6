import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

/** These need Caddy on the PATH. */
export default defineConfig(browserTests, {
  testDir: '.',
  use: {
    serviceWorkers: 'allow',
    // Caddy's own authority is put in no trust store. `check` is given it, and does verify the certificate.
    launchOptions: {
      ...browserTests.use?.launchOptions,
      args: [...browserTests.use!.launchOptions!.args!, '--ignore-certificate-errors'],
    },
  },
});
