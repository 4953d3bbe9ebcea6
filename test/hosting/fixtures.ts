import { test as base, expect } from '@playwright/test';

import { freePort } from '../../scripts/free-port';
import { TestServer } from '../support/server';
import { startSmtp } from '../support/smtp';
import { startCaddy } from './caddy';

export const ANA = 'ana@example.com';
export const BEN = 'ben@example.com';
const MAIL_PASSWORD = 'ab/cd#1';

export const test = base.extend({
  /** A machine on which `setup` has been answered, and nothing but the mail server started. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  host: async ({}, provide) => {
    const smtp = await startSmtp({
      authOptional: false,
      onAuth: ({ username: user, password }, _session, done) =>
        done(password === MAIL_PASSWORD ? null : new Error('Wrong password'), { user }),
    });
    const server = new TestServer({ env: { PORT: String(await freePort()) } });
    const url = `https://localhost:${await freePort()}`;
    const answers = [url, ANA, BEN, new URL(smtp.url).host, '', ANA, MAIL_PASSWORD];
    expect(await server.run(['setup'], { input: answers.join('\n') })).toMatchObject({ status: 0 });

    let caddy;
    await provide({
      url,
      server,
      inbox: smtp.inbox,
      startCaddy: async (directives) => (caddy = await startCaddy(url, server.url, directives)),
      async check(env = {}) {
        const { status, stdout } = await server.run(['check'], { env: { ...caddy?.trust, ...env } });
        return { status, fixes: stdout.match(/(?<=^FIX +)\S.*/gm) ?? [] };
      },
    });
    await Promise.all([caddy?.remove(), server.remove(), smtp.close()]);
  },
});

export { expect };
