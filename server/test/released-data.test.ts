import { cpSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { Person, call, onMysql, unstartedServer } from './fixtures';

/** One data folder for each released format, as that release wrote it. Add to them, and never write one again. */
const RELEASED = path.join(import.meta.dirname, 'released');

test.skipIf(onMysql).each(readdirSync(RELEASED))('data in %s opens whole', async (format) => {
  const { now, key, token, email, password, photoId, replies } = JSON.parse(
    readFileSync(path.join(RELEASED, format, 'expected.json'), 'utf8'),
  );
  const server = await unstartedServer({ now, env: { SECRET_KEY: key } });
  cpSync(path.join(RELEASED, format, 'data'), server.dataDir, { recursive: true });
  const person = new Person(await server.start(), email, token);

  for (const [route, reply] of Object.entries(replies))
    expect(await person.ok('GET', route), route).toMatchObject(reply);
  expect((await sharp(await person.ok('GET', `/photos/${photoId}`)).metadata()).width).toBe(8);
  expect((await call(server, 'POST', '/auth/password', { email, password })).status).toBe(200);
  expect((await person.tap()).type).toBe('tap.accepted');
});
