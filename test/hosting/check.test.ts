import { startSmtp } from '../support/smtp';
import { expect, test } from './fixtures';

const failing = (...patterns) => ({ status: 1, fixes: patterns.map((pattern) => expect.stringMatching(pattern)) });

test('check names each step that a new host has still to take', async ({ host }) => {
  expect(await host.check()).toEqual(failing(/^Server: Start the server/));
  await host.server.start();
  expect(await host.check()).toEqual(failing(/^Address: .* start the proxy/));
  await host.startCaddy();
  expect(await host.check({ NODE_EXTRA_CA_CERTS: '' })).toEqual(failing(/^Address: .* a valid certificate/));
  expect(await host.check()).toEqual({ status: 0, fixes: [] });
});

test("check gives the mail server's refusal, and a folder that takes no writes", async ({ host }) => {
  await host.server.start();
  await host.startCaddy();
  const refusing = await startSmtp({ onMailFrom: (_from, _session, done) => done(new Error('Not your address')) });
  const result = await host.check({ SMTP_URL: refusing.url, DATA_DIR: '.env/data' }).finally(refusing.close);
  expect(result).toEqual(failing(/^Mail: Correct SMTP_URL or MAIL_FROM.*Not your address/, /^Disk: /));
});

for (const [fault, directives, fix] of [
  ['drops Upgrade', 'request_header -Upgrade', /^WebSocket: Make the proxy pass the Upgrade/],
  ['caps bodies at 10 MB', 'request_body {\n max_size 10MB\n }', /^Upload: Let the proxy take bodies of 16 MB/],
  ['serves another site', 'respond "Welcome"', /^Address: Point the proxy at port/],
])
  test(`check finds a proxy that ${fault}`, async ({ host }) => {
    await host.server.start();
    await host.startCaddy(directives);
    expect(await host.check()).toEqual(failing(fix));
  });
