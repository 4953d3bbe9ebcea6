import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { connectSqlite } from '../../test/support/database';
import { eventsOf, newCouple, onMysql, ownServer, until } from './fixtures';

/** Makes the database itself refuse some writes, as a fault would. */
function failWhen(server, event, condition) {
  return server.query(
    onMysql
      ? `CREATE TRIGGER fault BEFORE ${event} FOR EACH ROW IF ${condition} THEN SIGNAL SQLSTATE '45000'; END IF`
      : `CREATE TRIGGER fault BEFORE ${event} WHEN ${condition} BEGIN SELECT RAISE(ABORT, 'fault'); END`,
  );
}

function limitFiles(server, bytes) {
  execFileSync('prlimit', [`--pid=${server.process.pid}`, `--fsize=${bytes}:`]);
}

async function expectRefusedUntilMended(server, { breakIt, mendIt }) {
  const { a, b } = await newCouple(server);
  const [sender, partner] = [await a.connect(), await b.connect()];
  const clientId = randomUUID();
  await breakIt();
  expect(await sender.tap({ clientId })).toMatchObject({ code: 'unavailable', retryAfterMs: expect.any(Number) });
  await partner.roundTrip();
  expect([sender.all('tap.accepted'), partner.all('tap'), await eventsOf(b)]).toEqual([[], [], []]);

  await mendIt();
  const { tap } = await sender.tap({ clientId });
  expect((await partner.next('tap')).tap).toEqual(tap);
  expect((await b.ok('GET', '/stats')).totalTaps).toBe(1);
}

test('a tap whose transaction fails at its last step is neither accepted nor passed on', async () => {
  const server = await ownServer();
  await expectRefusedUntilMended(server, {
    breakIt: () => failWhen(server, 'UPDATE ON Ledger', '1 = 1'),
    mendIt: () => server.query('DROP TRIGGER fault'),
  });
});

test.skipIf(onMysql)('while another program locks the database, taps are refused as unavailable', async () => {
  const server = await ownServer();
  const other = connectSqlite(server.dataDir);
  await expectRefusedUntilMended(server, { breakIt: () => other.exec('BEGIN IMMEDIATE'), mendIt: () => other.close() });
});

test.skipIf(onMysql || process.platform !== 'linux')(
  'on a full disk the commit fails, and so does the tap',
  async () => {
    const server = await ownServer();
    await expectRefusedUntilMended(server, {
      breakIt: () => limitFiles(server, 1),
      mendIt: () => limitFiles(server, 'unlimited'),
    });
  },
);

test("a tap that can't be stored fails no other socket's, and none from its own overtakes it", async () => {
  const server = await ownServer();
  const { a, b } = await newCouple(server);
  const [sender, partner] = [await a.connect(), await b.connect()];
  const queue = Array.from({ length: 20 }, (_, n) => ({ clientId: randomUUID(), kind: n === 7 ? 'miss' : 'hug' }));
  const flush = () => Promise.all(queue.map((tap) => sender.tap(tap)));
  await failWhen(server, 'INSERT ON Tap', "NEW.kind = 'miss'");
  const [replies, ...others] = await Promise.all([flush(), ...queue.map(() => partner.tap())]);
  expect(others.map(({ type }) => type)).toEqual(Array(20).fill('tap.accepted'));
  expect(replies.slice(7).map(({ code }) => code)).toEqual(Array(13).fill('unavailable'));

  await server.query('DROP TRIGGER fault');
  await flush();
  const stored = (await eventsOf(b)).filter(({ actorId }) => actorId === a.id).reverse();
  expect(stored.map(({ tap }) => tap)).toMatchObject(queue);
});

test.skipIf(onMysql || process.platform !== 'linux')('other writes work again once a full disk has room', async () => {
  const server = await ownServer();
  const { a, coupleId } = await newCouple(server);
  const message = { clientId: randomUUID(), coupleId, text: 'Hello' };
  limitFiles(server, 1);
  expect((await a.call('POST', '/messages', message)).status).toBe(503);
  limitFiles(server, 'unlimited');
  await a.ok('POST', '/messages', message);
  expect(await eventsOf(a)).toHaveLength(1);
});

test('a receipt that cannot be stored is stored later, with no Delivered before', async () => {
  const server = await ownServer();
  const { a, b } = await newCouple(server);
  const [sender, partner] = [await a.connect(), await b.connect()];
  const { tap } = await sender.tap();
  await failWhen(server, 'UPDATE ON Tap', '1 = 1');
  partner.send({ type: 'tap.received', ids: [tap.id], seen: true });
  await until(() => server.output.includes("Couldn't store"));
  expect(sender.all('tap.delivered')).toEqual([]);
  await server.query('DROP TRIGGER fault');
  expect((await sender.next('tap.delivered')).id).toBe(tap.id);
});

async function stopAmidTaps(signal) {
  const server = await ownServer();
  const couples = await Promise.all(Array.from({ length: 8 }, () => newCouple(server)));
  const sockets = await Promise.all(couples.map(({ a }) => a.connect()));
  const stopped = new Promise((resolve) => sockets[0].socket.once('message', () => resolve(server.stop(signal))));
  for (let round = 0; round < 30; round += 1) {
    for (const socket of sockets)
      socket.send({ type: 'tap', clientId: randomUUID(), coupleId: socket.me.couple.id, kind: 'hug', ageMs: 0 });
    await new Promise(setImmediate);
  }
  await stopped;
  const closeCodes = new Set(await Promise.all(sockets.map((socket) => socket.closed())));
  const { exitCode } = server.process;
  await server.start();
  return {
    closeCodes,
    exitCode,
    accepted: sockets.flatMap((socket) => socket.all('tap.accepted').map(({ tap }) => tap.id)).sort(),
    stored: (await server.query('SELECT id FROM Tap')).map(({ id }) => id).sort(),
  };
}

test('every accepted tap survives kill -9', async () => {
  const { accepted, stored } = await stopAmidTaps('SIGKILL');
  expect(accepted).not.toEqual([]);
  expect(stored).toEqual(expect.arrayContaining(accepted));
});

test('SIGTERM answers every tap that it stored, then tells the apps to reconnect', async () => {
  const { accepted, stored, closeCodes, exitCode } = await stopAmidTaps('SIGTERM');
  expect({ stored, closeCodes, exitCode }).toEqual({ stored: accepted, closeCodes: new Set([1012]), exitCode: 0 });
});
