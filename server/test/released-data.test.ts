import { cpSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { importFile } from 'mariadb';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { Person, call, onMysql, unstartedServer } from './fixtures';

/** What each released format stored, as that release wrote it on each engine. Add to them, and never write one again. */
const RELEASED = path.join(import.meta.dirname, 'released');
const samples = readdirSync(RELEASED).filter((name) => name.endsWith('-mysql') === onMysql);

async function startOn(sample, { now, key }) {
  const server = await unstartedServer({ now, env: { SECRET_KEY: key } });
  cpSync(path.join(RELEASED, sample, 'data'), server.dataDir, { recursive: true });
  if (onMysql) {
    const { hostname: host, port, username: user, password, pathname } = new URL(server.env.DATABASE_URL);
    const address = {
      host,
      port: Number(port),
      user,
      password,
      database: pathname.slice(1),
      allowPublicKeyRetrieval: true,
    };
    await importFile({
      ...address,
      file: path.join(RELEASED, sample, 'dump.sql'),
      initSql: 'SET foreign_key_checks = 0',
    });
  }
  return server.start();
}

test.each(samples)('%s opens whole, numbered, with only its unseen taps unread', async (sample) => {
  const expected = JSON.parse(readFileSync(path.join(RELEASED, sample, 'expected.json'), 'utf8'));
  const { token, email, password, photoId, replies } = expected;
  const server = await startOn(sample, expected);
  const person = new Person(server, email, token);

  // These two are worked out and not stored, by rules that have changed.
  for (const figure of ['daysTogether', 'nextMilestone']) delete replies['/stats/advanced'][figure];
  for (const [route, reply] of Object.entries(replies))
    expect(await person.ok('GET', route), route).toMatchObject(reply);
  expect((await sharp(await person.ok('GET', `/photos/${photoId}`)).metadata()).width).toBe(8);
  expect((await call(server, 'POST', '/auth/password', { email, password })).status).toBe(200);

  const { seq, marks, partner } = (await person.me()).couple;
  const { changes } = await person.ok('GET', '/changes');
  const { events } = replies['/timeline'];
  expect(changes.map((change) => change.seq)).toEqual(events.map((_, index) => index + 1));
  expect(changes.map(({ event }) => event)).toEqual(expect.arrayContaining(events));

  const theirs = changes.filter(({ event }) => event.actorId === partner.id);
  const after = (mark) => theirs.filter((change) => change.seq > mark);
  expect(after(marks.read)).toEqual(theirs.filter(({ event }) => event.tap?.seenAt === null));
  expect(after(marks.announced)).toEqual(theirs.filter(({ event }) => event.tap?.deliveredAt === null));
  expect(after(marks.received)).toHaveLength(1);

  const socket = await person.connect();
  expect(await socket.tap()).toMatchObject({ type: 'tap.accepted', seq: seq + 1 });
  expect(socket.all('tap').map(({ tap }) => tap)).toEqual(after(marks.read).map(({ event }) => event.tap));
});
