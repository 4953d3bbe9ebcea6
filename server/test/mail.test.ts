import { expect, onTestFinished, test } from 'vitest';

import { startSmtp } from '../../test/support/smtp';
import { call, ownServer, submitForm, until } from './fixtures';

const ANA = 'ana@example.com';

/** `trouble` is what the mail server does next: nothing, `refuse` a recipient, `hang` on one, or be `down`. */
async function serverWithMail(env = {}) {
  const mail = { trouble: '' };
  const smtp = await startSmtp({
    onConnect: (_session, done) => done(mail.trouble === 'down' ? new Error('Down') : null),
    onRcptTo({ address }, _session, done) {
      if (mail.trouble !== 'hang') done(mail.trouble === 'refuse' ? new Error(`No ${address}`) : null);
    },
  });
  onTestFinished(smtp.close);
  const open = { PUBLIC_URL: 'https://us.example.com/', ALLOWED_EMAILS: 'anyone' };
  const server = await ownServer({ env: { SMTP_URL: smtp.url, MAIL_FROM: 'Us <us@example.com>', ...open, ...env } });
  return {
    server,
    mail,
    inbox: smtp.inbox,
    ask: (email, headers) => call(server, 'POST', '/auth/request-code', { email }, { headers }),
    enter: (email, { raw }) =>
      call(server, 'POST', '/auth/verify-code', { email, code: /Your code is (\d+)/.exec(raw)[1] }),
  };
}

test('the code goes by SMTP to that address alone, is not printed, and signs in', async () => {
  const { inbox, server, ask, enter } = await serverWithMail();
  expect((await ask(' Ana@Example.com')).status).toBe(204);
  expect(inbox).toMatchObject([{ to: [ANA], raw: expect.stringContaining('From: Us <us@example.com>') }]);

  const { body } = await enter(ANA, inbox[0]);
  expect(server.output).not.toMatch(/ana@|Sign-in code for/);
  expect((await call(server, 'GET', '/config')).body).toMatchObject({
    codesGoTo: 'email',
    publicUrl: 'https://us.example.com',
  });
  expect((await call(server, 'GET', '/billing/plans', undefined, body)).body).toEqual({ plans: [] });
  expect((await call(server, 'POST', '/billing/test-purchase', { planId: 'monthly' }, body)).status).toBe(403);
});

test.each([
  ['refuse', /mail server refused/],
  ['hang', /mail server isn't answering/],
])('should the mail server %s, the reply says so and the code already mailed lives', async (trouble, words) => {
  const { inbox, server, mail, ask, enter } = await serverWithMail();
  await ask(ANA);
  mail.trouble = trouble;
  expect(await ask(ANA)).toMatchObject({
    status: 503,
    body: { code: 'unavailable', message: expect.stringMatching(words) },
  });
  expect((await enter(ANA, inbox[0])).status).toBe(200);
  await until(() => server.output.includes('SMTP_URL'));
  expect(server.output).not.toContain(ANA);
});

test('a listed and an unlisted address are answered alike, whatever the mail server does', async () => {
  const { inbox, mail, ask } = await serverWithMail({ ALLOWED_EMAILS: ANA });
  // A reply that waited for the listed address's mail would be a 503 under `refuse` and `hang`.
  for (const [trouble, status] of Object.entries({ none: 204, refuse: 204, hang: 204, down: 503 })) {
    mail.trouble = trouble;
    const [unlisted, listed] = [await ask('eve@example.com'), await ask(ANA)];
    expect([listed.status, unlisted.status, listed.body], trouble).toEqual([status, status, unlisted.body]);
    await until(() => inbox.length > 0);
  }
  expect(inbox).toMatchObject([{ to: [ANA] }]);
});

test("the support page's mail says that its code deletes, and that code opens nothing", async () => {
  const { inbox, server, enter } = await serverWithMail();
  await submitForm(server, '/support/code', { email: ANA });
  expect(inbox[0].raw).toMatch(/Subject: Your code to delete[^]*It deletes your account/);
  expect((await enter(ANA, inbox[0])).status).toBe(401);
});

test('a server that was never opened to others mails no code to a visitor who comes through a proxy', async () => {
  const { inbox, server, ask } = await serverWithMail({ PUBLIC_URL: '', ALLOWED_EMAILS: '' });
  const visitor = { 'x-forwarded-for': '203.0.113.7' };
  expect((await ask(ANA, visitor)).body.message).toContain('ALLOWED_EMAILS');
  expect((await submitForm(server, '/support/code', { email: ANA }, visitor)).body).toContain('ALLOWED_EMAILS');
  expect(inbox).toEqual([]);
});
