import { expect, test } from 'vitest';

import { readSettings } from './settings';

const PUBLIC_URL = 'https://us.example.com';
const LIST = 'ana@example.com,ben@example.com';
const mail = (SMTP_URL) => ({ SMTP_URL, MAIL_FROM: 'us@example.com' });

test.each([
  [{ HOST: '0.0.0.0' }, /TLS_CERT and TLS_KEY, or TRUST_PROXY/],
  [{ HOST: '::', TRUST_PROXY: 'false' }, /TLS_CERT and TLS_KEY, or TRUST_PROXY/],
  [{ TRUST_PROXY: 'my proxy' }, /^TRUST_PROXY must/],
  [{ TLS_CERT: 'cert.pem' }, /set both/],
  [{ PUBLIC_URL: 'http://us.example.com' }, /^PUBLIC_URL must be an address such as https/],
  [{ PUBLIC_URL: `${PUBLIC_URL}/app` }, /^PUBLIC_URL must have no path/],
  [{ TEST_BILLING: 'maybe' }, /^TEST_BILLING must be on or off/],
  [{ KEY_FILE: 'data/secret.key' }, /outside DATA_DIR/],
  [{ DATABASE_URL: 'postgres://localhost/couples' }, /^DATABASE_URL must be/],
  [{ ALLOWED_EMAILS: ',' }, /^ALLOWED_EMAILS must list/],
  [{ ALLOWED_EMAILS: 'ana@example.com, anyone' }, /^ALLOWED_EMAILS must list/],
  [{ PUBLIC_URL, ALLOWED_EMAILS: 'anyone' }, /needs SMTP_URL/],
  [mail('smtp:mail.example.com'), /^SMTP_URL must be an address/],
  [mail('smtp://mail.example.com?ignoreTLS=true'), /must use TLS/],
  [mail('smtp://mail.example.com?requireTLS=false'), /must use TLS/],
])('%o is refused by name', (env, pattern) => expect(() => readSettings(env)).toThrow(pattern));

test.each([{ PUBLIC_URL }, { TRUST_PROXY: '1' }, { HOST: '0.0.0.0', TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }])(
  'with %o others can reach the server, so it needs ALLOWED_EMAILS, and then no mail',
  (env) => {
    expect(() => readSettings(env)).toThrow(/set ALLOWED_EMAILS/);
    expect(readSettings({ ...env, ALLOWED_EMAILS: LIST })).toMatchObject({ mail: undefined, localOnly: false });
  },
);

test.each([
  ' Ana@Example.com ; ben@example.com, ',
  'ana@example.com\nben@example.com',
  'Ana Lima <ana@example.com>, "Ben" <ben@example.com>',
])('the list %j names both partners', (ALLOWED_EMAILS) =>
  expect([...readSettings({ ALLOWED_EMAILS }).allowedEmails].join()).toBe(LIST),
);

test.each([
  [{}, true],
  [{ PUBLIC_URL, ALLOWED_EMAILS: LIST }, true],
  [{ ALLOWED_EMAILS: LIST, TEST_BILLING: 'off' }, false],
  [{ ALLOWED_EMAILS: 'Anyone' }, false],
  [{ ALLOWED_EMAILS: 'anyone', TEST_BILLING: 'on' }, true],
])('with %o, test billing is %s', (env, on) => expect(readSettings(env).testBilling).toBe(on));

test.each([
  ['smtp://me:a%2Fb@mail.example.com:587', 'smtp://me:a%2Fb@mail.example.com:587?requireTLS=true'],
  ['smtp://192.168.1.2?requireTLS=true', 'smtp://192.168.1.2?requireTLS=true'],
  ['smtp://localhost.example.com', 'smtp://localhost.example.com?requireTLS=true'],
])('mail through %s requires TLS', (given, used) => expect(readSettings(mail(given)).mail.url).toBe(used));

test.each(['smtp://localhost:25', 'smtp://127.0.0.1', 'smtp://[::1]:25', 'smtps://me@example.com:pw@mail.example.com'])(
  'mail through %s is left as given',
  (url) => expect(readSettings(mail(url)).mail.url).toBe(url),
);

test.each(['ab/cd', '12/34', 'ab#cd', '12#cd', '12?cd'])('the password %s is told how to be written', (password) => {
  expect(() => readSettings(mail(`smtps://me:${password}@mail.example.com`))).toThrow(/^SMTP_URL .* write \/ as %2F/);
  expect(() => readSettings({ DATABASE_URL: `mysql://me:${password}@db/couples` })).toThrow(/^DATABASE_URL .*%2F/);
});

test('an empty variable does not erase a setting in the file', () =>
  expect(readSettings({ ALLOWED_EMAILS: LIST }, { ALLOWED_EMAILS: ' ' }).allowedEmails.size).toBe(2));
