import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import { pair, signUp, type Person } from '@/test/support/person';
import { startServer, type TestServer } from '@/test/support/server';

import { routeNetwork, watchContext, type Network } from './phone';
import { button, signInWithCode, tapButton } from './steps';

type PhoneOptions = BrowserContextOptions & {
  /** Allowed unless said otherwise, which keeps the notice about them off Home. */
  notifications?: 'granted' | 'prompt' | 'denied';
  path?: string;
  /** Runs before the first page opens, for routes and init scripts. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
};

type Partner = { person: Person; page: Page };

type Fixtures = {
  /** For `test.use`. */
  serverOptions: Parameters<typeof startServer>[0];
  /** The built server, on a database of this test's own. */
  server: TestServer;
  /** Opens the app in a browser context of its own: at Welcome, or signed in as `person`. */
  openPhone: (person?: Person, options?: PhoneOptions) => Promise<Page>;
  /** The same, with a network that can be cut. */
  openPhoneOnTrain: (person: Person) => Promise<{ page: Page; network: Network }>;
  /** Ana in Lisbon, who made the code, and Ben in Tokyo: paired, with no app open. */
  people: { ana: Person; ben: Person };
  /** Ana and Ben, each on Home. */
  couple: { ana: Partner; ben: Partner };
};

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startServer(serverOptions);
    await provide(server);
    await server.remove();
  },

  openPhone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (person, { notifications = 'granted', path = '/', prepare, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      // Granting a list of permissions denies all the others.
      if (notifications !== 'prompt')
        await context.grantPermissions(notifications === 'granted' ? ['notifications'] : []);
      await watchContext(context, server.url, faults);
      await prepare?.(context);
      const page = await context.newPage();
      await page.goto(server.url + path);
      if (person) {
        await button(page, 'Continue').click();
        await signInWithCode(page, server, person.email);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  openPhoneOnTrain: ({ openPhone }, provide) =>
    provide(async (person) => {
      let network!: Network;
      const page = await openPhone(person, { prepare: async (context) => (network = await routeNetwork(context)) });
      return { page, network };
    }),

  people: async ({ server }, provide) => {
    const ana = await signUp(server, { name: 'Ana', timeZone: 'Europe/Lisbon' });
    const ben = await signUp(server, { name: 'Ben', timeZone: 'Asia/Tokyo' });
    await pair(ana, ben);
    await provide({ ana, ben });
  },

  couple: async ({ people, openPhone }, provide) => {
    async function atHome(person: Person, timezoneId: string) {
      const page = await openPhone(person, { timezoneId });
      await expect(tapButton(page)).toBeVisible();
      return { person, page };
    }
    const [ana, ben] = await Promise.all([atHome(people.ana, 'Europe/Lisbon'), atHome(people.ben, 'Asia/Tokyo')]);
    await provide({ ana, ben });
  },
});

export { expect };
