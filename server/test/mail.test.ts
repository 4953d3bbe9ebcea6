import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { call, ownServer } from './fixtures';

async function serverWithMail() {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('nobody') ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const env = {
    SMTP_URL,
    MAIL_FROM: 'Us <us@example.com>',
    PUBLIC_URL: 'https://us.example.com/',
    ALLOWED_EMAILS: 'anyone',
  };
  return { inbox, server: await ownServer({ env }) };
}

test('the code goes by SMTP to that address alone, is not printed, and signs in', async () => {
  const { inbox, server } = await serverWithMail();
  expect((await call(server, 'POST', '/auth/request-code', { email: ' Ana@Example.com' })).status).toBe(204);
  expect(inbox).toMatchObject([{ to: ['ana@example.com'], raw: expect.stringContaining('From: Us <us@example.com>') }]);

  const [, code] = /Your code is (\d{6})/.exec(inbox[0].raw);
  const { body } = await call(server, 'POST', '/auth/verify-code', { email: 'ana@example.com', code });
  expect(server.output).not.toMatch(/ana@|Sign-in code for/);
  expect((await call(server, 'GET', '/config')).body).toMatchObject({
    codesGoTo: 'email',
    publicUrl: 'https://us.example.com',
  });
  expect((await call(server, 'GET', '/billing/plans', undefined, body)).body).toEqual({ plans: [] });
  expect((await call(server, 'POST', '/billing/test-purchase', { planId: 'monthly' }, body)).status).toBe(403);
});

test('mail that cannot be sent is reported, and the log does not name the address', async () => {
  const { server } = await serverWithMail();
  const reply = await call(server, 'POST', '/auth/request-code', { email: 'nobody@example.com' });
  expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await server.stop();
  expect(server.output).toContain('SMTP_URL');
  expect(server.output).not.toContain('nobody');
});
