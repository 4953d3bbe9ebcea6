import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { MAX_SAVED_STATUSES } from '../../contract/limits';
import { ON_SQLITE } from './commands';
import {
  DAY,
  MINUTE,
  TestSocket,
  eventsOf,
  newCouple,
  ownServer,
  pair,
  picture,
  sharedServer,
  until,
  uploadPicture,
} from './fixtures';

const server = await sharedServer();

/** Requests whose bodies never come. Gives the statuses of those that have been answered so far. */
function stall({ token, server }, route, type, count) {
  const statuses = [];
  const headers = { authorization: `Bearer ${token}`, 'content-type': type, 'content-length': 50_000 };
  const requests = Array.from({ length: count }, () => {
    const request = http.request(server.url + route, { method: 'POST', agent: false, headers }, ({ statusCode }) =>
      statuses.push(statusCode),
    );
    request.on('error', () => {}).flushHeaders();
    return request;
  });
  const hangUp = () => requests.forEach((request) => request.destroy());
  onTestFinished(hangUp);
  return { statuses, hangUp };
}

describe('one account', () => {
  test('has at most 128 requests under way, holds up no one else, and gets its places back', async () => {
    const { a, b } = await newCouple(server);
    const { statuses, hangUp } = stall(a, '/messages', 'application/json', 140);
    await until(() => statuses.length === 12);
    expect(await a.call('GET', '/me')).toMatchObject({ status: 429, headers: { 'retry-after': '1' } });
    expect(new Set(statuses)).toEqual(new Set([429]));
    expect((await b.tap()).type).toBe('tap.accepted');
    expect((await b.call('GET', '/timeline')).status).toBe(200);

    hangUp();
    await until(async () => (await a.call('GET', '/me')).status === 200);
    const replies = await Promise.all(Array.from({ length: 100 }, () => a.call('GET', '/me')));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  });

  test('says at most 600 hellos a minute, and keeps the socket that it has', async () => {
    const server = await ownServer(ON_SQLITE);
    const { a, b } = await newCouple(server);
    const hello = async () => {
      const socket = await TestSocket.open(server.url);
      socket.send({ type: 'hello', token: a.token });
      await until(() => socket.me ?? socket.closeCode);
      return socket;
    };
    await Promise.all(Array.from({ length: 599 }, hello));
    const [last, refused] = [await hello(), await hello()];
    expect([refused.closeCode, refused.frames]).toEqual([4429, []]);
    expect([(await last.tap()).type, (await b.tap()).type]).toEqual(['tap.accepted', 'tap.accepted']);
    await server.advanceClock(MINUTE);
    expect((await hello()).me.user.id).toBe(a.id);
  });

  test('stores at most 4 MB of text a day', async () => {
    // Redis's counts don't follow the server's clock.
    const server = await ownServer(ON_SQLITE);
    const { a, coupleId } = await newCouple(server);
    const note = `a${'\u20D7'.repeat(15)}`.repeat(500);
    const write = () =>
      a.call('POST', '/memories', { clientId: randomUUID(), coupleId, title: 'Heavy', date: '2020-01-01', note });
    let [stored, reply] = [0, await write()];
    for (; reply.status === 200; reply = await write()) stored += Buffer.byteLength(note);
    expect(reply).toMatchObject({ status: 429, body: { message: expect.stringContaining('4 MB of text a day') } });
    expect(stored / 2 ** 20).toBeCloseTo(4, 0);
    expect((await a.tap()).type).toBe('tap.accepted');
    await server.advanceClock(DAY);
    expect((await write()).status).toBe(200);
  });

  test('has an end to its shortcuts, even with premium', async () => {
    const { a } = await newCouple(server);
    await a.ok('POST', '/billing/test-purchase', { planId: 'yearly' });
    const rows = Array.from({ length: MAX_SAVED_STATUSES - 1 }, (_, n) => `('${n}', '${a.id}', '${n}', '')`);
    await server.query(`INSERT INTO SavedStatus (id, userId, clientId, sealedStatus) VALUES ${rows.join()}`);
    const save = () => a.call('POST', '/saved-statuses', { clientId: randomUUID(), emoji: '🙂', message: 'Fine' });
    expect([(await save()).status, (await save()).body.code]).toEqual([200, 'quota_exceeded']);
  });
});

describe('photos', () => {
  test('of 100 stalled uploads two are held, and their places are free once they end', async () => {
    const server = await ownServer(ON_SQLITE);
    const { a, b } = await newCouple(server);
    const { statuses, hangUp } = stall(a, '/photos', 'multipart/form-data; boundary=cut', 100);
    await until(() => statuses.length === 98);
    expect(new Set(statuses)).toEqual(new Set([429]));
    expect(await uploadPicture(b)).toBeDefined();
    hangUp();
    await server.advanceClock(DAY);
    await until(() => uploadPicture(a));
  });

  test.each([
    ['AVIF', () => picture(4000, 4000).avif({ effort: 0 })],
    ['interlaced PNG', () => picture(6000, 6000).png({ progressive: true, compressionLevel: 1 })],
    ['very wide PNG', () => picture(400_000, 100).png({ compressionLevel: 1 })],
  ])('a small %s that would take too much memory to unpack is refused', async (_name, make) => {
    const { a } = await newCouple(server);
    const reply = await a.upload(await make().toBuffer());
    expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining('too many pixels') } });
  });

  test('unpairing and pairing again gives no fresh quota while the old files stay', async () => {
    const { a, b } = await newCouple(server);
    await server.query('UPDATE Photo SET bytes = ? WHERE id = ?', [2 ** 31 - 1, await uploadPicture(a)]);
    await a.ok('POST', '/unpair');
    await pair(a, b);
    for (const person of [a, b])
      expect((await person.upload(await picture().toBuffer())).body.code).toBe('quota_exceeded');
  });

  test('an upload that is repeated is stored once', async () => {
    const { a, coupleId } = await newCouple(server);
    const [file, query] = [await picture().toBuffer(), `clientId=${randomUUID()}&coupleId=${coupleId}`];
    const [first, second] = [await a.upload(file, 'photo', query), await a.upload(file, 'photo', query)];
    expect(second.body).toEqual({ id: first.body.id });
    expect(await server.query('SELECT id FROM Photo WHERE coupleId = ?', [coupleId])).toHaveLength(1);
  });

  test('a damaged one is reported as that, and the rest shows', async () => {
    const { a } = await newCouple(server);
    const photoId = await uploadPicture(a);
    await a.post('/memories', { title: 'Porto', date: '2020-01-01', photoId });
    writeFileSync(path.join(server.dataDir, 'photos', `${photoId}.full`), 'damaged');
    expect(await a.call('GET', `/photos/${photoId}`)).toMatchObject({
      status: 404,
      body: { message: expect.stringContaining('damaged') },
    });
    expect((await a.call('GET', `/photos/${photoId}?size=thumbnail`)).status).toBe(200);
    expect(await eventsOf(a, 'type=memory')).toHaveLength(1);
  });
});
