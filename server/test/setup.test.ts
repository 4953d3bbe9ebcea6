import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'dotenv';
import { expect, test } from 'vitest';

import { ON_SQLITE, OTHER_KEY, expectOneLine } from './commands';
import { signUp, unstartedServer } from './fixtures';

const COUPLE = ['us.example.com', 'ana@example.com', 'ben@example.com'];

async function newHost() {
  const server = await unstartedServer(ON_SQLITE);
  const file = path.join(server.folder, '.env');
  const setUp = (...answers) => server.run(['setup'], { input: answers.join('\r\n') });
  return { server, file, setUp, written: () => parse(readFileSync(file)) };
}

test('three answers, as pasted, make a private .env with which a server without mail prints its codes', async () => {
  const { server, file, setUp, written } = await newHost();
  expect((await setUp(' HTTPS://Us.Example.com/ ', 'Ana <Ana@Example.com>', "o'ben@example.com")).status).toBe(0);
  expect(written()).toEqual({
    PUBLIC_URL: 'https://us.example.com',
    ALLOWED_EMAILS: "ana@example.com,o'ben@example.com",
  });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const ana = await signUp(await server.start(), { email: 'ana@example.com' });
  expect((await ana.me()).user.displayName).toBe('Ana');
});

test.each([
  [['mail.example.com', '', 'me@example.com', 'a/b#%'], 'smtp://me%40example.com:a%2Fb%23%25@mail.example.com:587'],
  [['mail.example.com:465', '', ''], 'smtps://mail.example.com:465'],
  [['smtps://me:secret@mail.example.com'], 'smtps://me:secret@mail.example.com'],
])('the answers %j give SMTP_URL=%s', async (mail, SMTP_URL) => {
  const { setUp, written } = await newHost();
  await setUp(...COUPLE, ...mail);
  expect(written()).toMatchObject({ SMTP_URL, MAIL_FROM: 'ana@example.com' });
});

test.each([
  [['http://us.example.com'], /^Address.* such as https:/],
  [COUPLE.slice(0, 2), /^Your partner's e-mail/],
  [[...COUPLE.slice(0, 2), 'ANA@example.com'], /an address of your own/],
])('the answers %j write nothing, and name the question', async (answers, pattern) => {
  const { file, setUp } = await newHost();
  expectOneLine(await setUp(...answers), pattern);
  expect(existsSync(file)).toBe(false);
});

test('an existing .env changes only after a yes, and loses nothing', async () => {
  const { file, setUp, written } = await newHost();
  const before = `# Ours\nSECRET_KEY="${OTHER_KEY}"\nPUBLIC_URL=https://old.example.com\n`;
  writeFileSync(file, before);
  expectOneLine(await setUp(...COUPLE), /already exists/);
  expect(readFileSync(file, 'utf8')).toBe(before);

  await setUp('y', ...COUPLE);
  expect(written()).toMatchObject({ SECRET_KEY: OTHER_KEY, PUBLIC_URL: 'https://us.example.com' });
  expect(readFileSync(file, 'utf8')).toContain(before.replace('PUBLIC', '# PUBLIC'));
});
