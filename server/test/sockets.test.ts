import { once } from 'node:events';
import { connect } from 'node:net';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { TestSocket, newCouple, sharedServer, signUp, until } from './fixtures';

const server = await sharedServer();

test.each([
  ['a wrong token', { type: 'hello', token: 'nope' }],
  ['no token', { type: 'hello' }],
  ['another frame first', { type: 'ping' }],
])('%s closes with 4401 and is told nothing', async (_name, frame) => {
  const socket = await TestSocket.open(server.url);
  socket.send(frame);
  expect([await socket.closed(), socket.frames]).toEqual([4401, []]);
});

test('a tap that breaks the contract is refused for good, and unknown frames are ignored', async () => {
  const socket = await (await newCouple(server)).a.connect();
  socket.send({ type: 'from-a-newer-app' });
  for (const fields of [{ kind: 'wave' }, { clientId: 'x' }, { ageMs: 'old' }, { coupleId: null }])
    expect(await socket.tap(fields)).toMatchObject({ type: 'tap.refused', code: 'invalid' });
  expect((await socket.tap()).type).toBe('tap.accepted');
});

test('no frame harms the server or the socket', async () => {
  const { a, coupleId } = await newCouple(server);
  const socket = await a.connect();
  const anything = fc.jsonValue({ stringUnit: 'binary' });
  const text = fc.string({ unit: 'binary', minLength: 1 });
  const shaped = fc.record({
    type: fc.constantFrom('tap', 'tap.received', 'hello', '__proto__'),
    clientId: fc.oneof(fc.uuid(), anything),
    coupleId: fc.oneof(fc.constant(coupleId), text),
    kind: fc.constant('hug'),
    ageMs: fc.oneof(fc.double(), anything),
    ids: fc.oneof(fc.array(text), anything),
    seen: fc.boolean(),
  });
  for (const frame of fc.sample(fc.oneof(anything, shaped), { seed: 3, numRuns: 300 })) socket.send(frame);
  for (const raw of ['', '{', '['.repeat(60_000), Buffer.from([0, 255, 128]), Buffer.alloc(0)]) socket.socket.send(raw);
  await socket.tap();
  expect(socket.all('tap.refused').filter(({ code }) => code === 'unavailable')).toEqual([]);
  expect(server.output).not.toContain('"level":50');
});

test('connections that break while they wait to be taken up harm no one', async () => {
  const person = await signUp(server);
  const { hostname: host, port } = new URL(server.url);
  const wires = Array.from({ length: 300 }, () => connect({ host, port: Number(port) }));
  await Promise.all(
    wires.map((wire, n) => once(wire, 'connect').then(() => (n % 2 ? wire.resetAndDestroy() : wire.resume().end()))),
  );
  await until(() => wires.every(({ closed }) => closed));
  expect((await person.connect()).me.user.id).toBe(person.id);
});

test('a frame past 64 KiB closes the socket', async () => {
  const socket = await (await signUp(server)).connect();
  socket.send({ type: 'ping', padding: 'x'.repeat(65_536) });
  expect(await socket.closed()).toBe(1009);
});

test('a burst of 200 frames passes, and a flood is closed', async () => {
  const socket = await (await signUp(server)).connect();
  for (let n = 0; n < 200; n += 1) socket.send({ type: 'ping' });
  await until(() => socket.all('pong').length === 200);
  for (let n = 0; n < 3000; n += 1) socket.send({ type: 'ping' });
  expect(await socket.closed()).toBe(4429);
});

test("an eleventh socket takes the place of the user's oldest", async () => {
  const person = await signUp(server);
  const sockets = [];
  for (let n = 0; n < 11; n += 1) sockets.push(await person.connect());
  expect(await sockets[0].closed()).toBe(4429);
  await Promise.all(sockets.slice(1).map((socket) => socket.roundTrip()));
});

test('a socket that never reads is dropped, and its partner is not held up', async () => {
  const { a, b } = await newCouple(server);
  const stuck = await b.connect();
  stuck.socket.pause();
  // Each refusal quotes the clientId.
  for (let n = 0; n < 300; n += 1) stuck.send({ type: 'tap', clientId: 'x'.repeat(60_000) });
  expect((await a.tap()).type).toBe('tap.accepted');
  // A client that never reads finds out only by writing.
  await until(() => {
    stuck.socket.ping(() => {});
    return stuck.socket.readyState !== stuck.socket.OPEN;
  });
  expect(await stuck.closed()).toBe(1006);
});

test(
  'the heartbeat drops a socket that is silent or never says hello, and keeps one that answers or is in the background',
  { timeout: 120_000 },
  async () => {
    const person = await signUp(server);
    const [answering, pocketed] = [await person.connect(), await person.connect({ autoPong: false })];
    pocketed.send({ type: 'presence', background: true });
    const listener = await TestSocket.open(server.url, { autoPong: false });
    listener.send({ type: 'hello', token: person.token, background: true });
    expect(await (await TestSocket.open(server.url)).closed()).toBe(4408);
    // Opened a beat after the others, so their turn to be dropped would have come first.
    expect(await (await person.connect({ autoPong: false })).closed(90_000)).toBe(1006);
    for (const socket of [answering, pocketed, listener]) await socket.roundTrip();
  },
);
