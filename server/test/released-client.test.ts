import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { eventsOf, newCouple, ownServer } from './fixtures';

const FIRST_FRAME_TYPES =
  /^(ready|tap(\.(accepted|refused|delivered))?|status|message|memory|milestone|pair\.\w+|partner|pong)$/;

test('a client that knows nothing of numbers, ages or marks can do all that it could', async () => {
  const { a, b, coupleId } = await newCouple(await ownServer());
  const sender = await a.connect();
  const taps = [(await sender.tap()).tap];
  await a.ok('POST', '/messages', { clientId: randomUUID(), coupleId, text: 'Between two taps' });
  taps.push((await sender.tap()).tap);

  const partner = await b.connect();
  await partner.roundTrip();
  expect(partner.all('tap').map(({ tap, more }) => [tap, more])).toEqual([
    [taps[0], true],
    [taps[1], undefined],
  ]);
  partner.send({ type: 'tap.received', ids: taps.map(({ id }) => id), seen: true });
  for (const { id } of taps) expect((await sender.next('tap.delivered')).id).toBe(id);

  for (let tries = 0; tries < 2; tries += 1) {
    const status = await a.ok('PUT', '/status', { emoji: '🚆', message: 'On my way' });
    expect(status).toEqual({ emoji: '🚆', message: 'On my way', updatedAt: expect.any(String) });
    expect(await partner.next('status')).toMatchObject({ userId: a.id, status });
  }
  const message = await a.ok('POST', '/messages', { clientId: randomUUID(), coupleId, text: 'Landed' });
  expect(await partner.next('message')).toMatchObject({ message, streak: { partnerToday: true } });

  const added = await a.ok('POST', '/memories', {
    clientId: randomUUID(),
    coupleId,
    title: 'Porto',
    date: '2020-01-01',
  });
  const edited = await a.ok('PATCH', `/memories/${added.id}`, { note: 'Rain' });
  await a.ok('DELETE', `/memories/${added.id}`);
  for (const [change, memory] of Object.entries({ added, edited, deleted: edited }))
    expect(await partner.next('memory')).toMatchObject({ change, memory });
  expect((await eventsOf(b)).map(({ type }) => type)).toEqual(['message', 'status', 'tap', 'message', 'tap']);

  await a.ok('POST', '/unpair');
  expect((await partner.next('pair.dissolved')).me.pastCouples).toMatchObject([{ id: coupleId, partnerName: 'Ana' }]);
  for (const { type } of [...sender.frames, ...partner.frames]) expect(type).toMatch(FIRST_FRAME_TYPES);
});
