import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import { appFrameSchema } from '../../contract/frames';
import { createHttpApp } from '../src/http-app';
import { readSettings } from '../src/lib/hosting/settings';
import {
  Person,
  TestSocket,
  dumpTables,
  newCouple,
  pair,
  picture,
  sharedServer,
  signIn,
  signUp,
  writeEverything,
} from './fixtures';

const WORD = 'heliotrope';
const server = await sharedServer();

/** What outsiders aim at: one couple's records, written by `owner`. */
let target;
/** What `owner` wrote with an earlier partner, whom the current one must not see. */
let past;
let owner, partner, earlierPartner;

const write = ({ coupleId }, fields) => ({ clientId: randomUUID(), coupleId, ...fields });
const memory = { title: 'Intruder', date: '2020-01-01' };

/**
 * Every route, with how to try it. `open` needs no token. `own` touches only the caller's data, so it is tried for
 * leaks and side effects. `aimed` names a record of the target, and must be refused.
 */
const ROUTES = {
  'GET /health': 'open',
  'GET /config': 'open',
  'GET /support': 'open',
  'POST /support/code': 'open',
  'POST /support/delete': 'open',
  'GET /downloads/:id': 'open',
  'GET /mail/off/:id': 'open',
  'POST /mail/off/:id': 'open',
  'POST /auth/request-code': 'open',
  'POST /auth/verify-code': 'open',
  'POST /auth/password': 'open',

  'GET /me': { own: () => [''] },
  'PUT /me': { own: (aim) => ['', { coupleId: aim.coupleId, id: owner.id, userId: owner.id, displayName: 'Me' }] },
  'GET /devices': { own: () => [''] },
  'DELETE /devices': { own: () => [''] },
  'DELETE /devices/:id': { aimed: (aim) => [aim.deviceId] },
  'GET /pairing/code': { own: () => [''] },
  'POST /pairing/code': { own: () => [''] },
  'POST /pairing/join': { aimed: (aim) => ['', { code: aim.code }], refusedWith: [409] },
  'GET /saved-statuses': { own: () => [''] },
  'POST /saved-statuses': { own: (aim) => ['', write(aim, { userId: owner.id, emoji: '🙂', message: 'Mine' })] },
  'DELETE /saved-statuses/:id': { aimed: (aim) => [aim.savedId] },
  'GET /billing/plans': { own: () => [''] },
  'POST /billing/test-purchase': { own: () => ['', { planId: 'yearly', userId: owner.id }] },

  'GET /timeline': { own: () => [''], aimed: (aim) => [`?coupleId=${aim.coupleId}`] },
  'GET /changes': { own: () => [''], aimed: (aim) => [`?coupleId=${aim.coupleId}&after=0`] },
  'GET /export': { own: () => [''], aimed: (aim) => [`?coupleId=${aim.coupleId}`] },
  'POST /export/link': { own: () => [''], aimed: (aim) => ['', { coupleId: aim.coupleId }] },
  'DELETE /status': { own: () => [''], aimed: (aim) => [`?coupleId=${aim.coupleId}`] },
  'GET /timeline/calendar': { aimed: (aim) => [`?month=2020-02&coupleId=${aim.coupleId}`] },
  'GET /stats': { own: (aim) => [`?coupleId=${aim.coupleId}`] },
  'GET /stats/advanced': { own: (aim) => [`?coupleId=${aim.coupleId}`] },
  'PUT /status': {
    own: () => ['', { userId: owner.id, emoji: '🙂', message: 'Mine' }],
    aimed: (aim) => ['', write(aim, { userId: owner.id, emoji: '🙂', message: 'Mine' })],
  },
  'POST /messages': { aimed: (aim) => ['', write(aim, { text: 'Intruder' })] },
  'POST /memories': { aimed: (aim) => ['', write(aim, memory)] },
  'PATCH /memories/:id': { aimed: (aim) => [aim.memoryId, memory] },
  'DELETE /memories/:id': { aimed: (aim) => [aim.memoryId] },
  'POST /photos': { own: () => [''], aimed: (aim) => [`?coupleId=${aim.coupleId}`] },
  'GET /photos/:id': { aimed: (aim) => [aim.photoId] },

  'POST /unpair': { own: (aim) => ['', { coupleId: aim.coupleId }] },
  'POST /auth/signout': { own: () => [''], endsSession: true },
  'DELETE /me': { own: () => ['', { id: owner.id }], endsSession: true },
};

/** Every frame that an app can send, aimed at the target. */
const FRAMES = {
  hello: () => ({ token: owner.token }),
  tap: (aim) => write(aim, { kind: 'hug', ageMs: 0 }),
  'tap.received': (aim) => ({ ids: [aim.tapId], seen: true }),
  marks: ({ coupleId }) => ({ coupleId, received: 3, announced: 3, read: 3 }),
  presence: () => ({ background: false }),
  ping: () => ({}),
  pong: () => ({}),
};

const PAST_READS = ['GET /timeline', 'GET /timeline/calendar', 'GET /photos/:id', 'GET /export', 'POST /export/link'];

async function attempt(person, route, [suffix, body]) {
  const [method, path] = route.split(' ');
  if (route === 'POST /photos') return person.upload(await picture().toBuffer(), 'photo', suffix.slice(1));
  return person.call(method, path.replace(':id', '') + suffix, body);
}

/** Every stored row that names the couples or their members. */
async function protectedRows() {
  const ids = [target.coupleId, past.coupleId, owner.id, partner.id];
  const rows = Object.values(await dumpTables(server)).flat();
  return rows.map((row) => JSON.stringify(row)).filter((row) => ids.some((id) => row.includes(id)));
}

async function pairWithCode(codeOwner, joiner) {
  const { code } = await codeOwner.ok('POST', '/pairing/code');
  return { code, coupleId: (await joiner.ok('POST', '/pairing/join', { code })).couple.id };
}

async function sendEveryFrame(socket, aim) {
  for (const [type, fields] of Object.entries(FRAMES)) socket.send({ type, ...fields(aim) });
  // Answered only after the receipt before it has been through a transaction.
  await socket.tap({ coupleId: aim.coupleId });
}

beforeAll(async () => {
  [owner, partner, earlierPartner] = await Promise.all([signUp(server), signUp(server), signUp(server)]);
  past = { ...(await pairWithCode(owner, earlierPartner)), ...(await writeEverything(owner, `past-${WORD.slice(1)}`)) };
  earlierPartner.oldSocket = await earlierPartner.connect();
  await owner.ok('POST', '/unpair');
  target = { ...(await pairWithCode(owner, partner)), ...(await writeEverything(owner, WORD)) };
  await owner.ok('PUT', '/me', { displayName: 'Owner' });
});

test('every registered route and frame has an entry here', () => {
  const app = createHttpApp({ settings: readSettings({}) }, server.folder);
  const registered = app.router.stack.flatMap(({ route, handle }) => {
    expect(handle.stack, 'a nested router would hide its routes from this test').toBeUndefined();
    return Object.keys(route?.methods ?? {}).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
  expect(registered.sort()).toEqual(Object.keys(ROUTES).sort());
  expect(appFrameSchema.options.map(({ shape }) => shape.type.value).sort()).toEqual(Object.keys(FRAMES).sort());
});

describe.each([
  ['nobody', async () => new Person(server, '', '')],
  [
    'a signed-out token',
    async () => {
      const device = await signIn(server, owner.email);
      await device.ok('POST', '/auth/signout');
      return device;
    },
  ],
  [
    'a deleted account',
    async () => {
      const { a } = await newCouple(server);
      await a.ok('DELETE', '/me');
      return a;
    },
  ],
])('%s', (_name, create) => {
  test('gets 401 from every route that is not open, and 4401 from the socket', async () => {
    const person = await create();
    const before = await protectedRows();
    for (const [route, entry] of Object.entries(ROUTES).filter(([, one]) => one !== 'open'))
      expect((await attempt(person, route, (entry.aimed ?? entry.own)(target))).status, route).toBe(401);

    for (const [type, fields] of Object.entries(FRAMES).filter(([name]) => name !== 'hello')) {
      const socket = await TestSocket.open(server.url);
      if (person.token) socket.send({ type: 'hello', token: person.token });
      socket.send({ type, ...fields(target) });
      expect([await socket.closed(), socket.frames], type).toEqual([4401, []]);
    }
    expect(await protectedRows()).toEqual(before);
  });
});

test('a former partner can read the past space but not write to it, even on a socket from before', async () => {
  const before = await protectedRows();
  for (const route of PAST_READS)
    expect((await attempt(earlierPartner, route, ROUTES[route].aimed(past))).status, route).toBe(200);
  for (const writer of [earlierPartner, owner])
    for (const route of [
      'PUT /status',
      'DELETE /status',
      'POST /photos',
      'GET /changes',
      'POST /messages',
      'POST /memories',
      'PATCH /memories/:id',
      'DELETE /memories/:id',
    ])
      expect((await attempt(writer, route, ROUTES[route].aimed(past))).status, route).toBeOneOf([403, 404]);

  const { oldSocket } = earlierPartner;
  for (const aim of [past, target]) await sendEveryFrame(oldSocket, aim);
  expect(oldSocket.all('tap.accepted')).toEqual([]);
  expect(JSON.stringify(oldSocket.frames)).not.toMatch(new RegExp(`${WORD}|${target.coupleId}`));
  expect(await protectedRows()).toEqual(before);
});

test("the partner sees nothing of the past space, and can't change the other's records", async () => {
  const before = await protectedRows();
  for (const route of PAST_READS)
    expect((await attempt(partner, route, ROUTES[route].aimed(past))).status, route).toBe(403);
  for (const route of Object.keys(ROUTES).filter((name) => /^(PATCH|DELETE).*:id/.test(name)))
    expect((await attempt(partner, route, ROUTES[route].aimed(target))).status, route).toBeOneOf([403, 404]);
  expect(await protectedRows()).toEqual(before);
});

describe.each([
  ['an unpaired user', () => signUp(server)],
  ['another couple', async () => (await newCouple(server)).a],
  [
    'a former partner who has paired again',
    async () => {
      await pair(earlierPartner, await signUp(server));
      return earlierPartner;
    },
  ],
])('%s', (_name, create) => {
  test('reads and changes nothing through any route or frame', async () => {
    const person = await create();
    const before = await protectedRows();
    const secrets = new RegExp([WORD, owner.email, partner.id, target.memoryId, target.tapId].join('|'));

    const socket = await person.connect();
    await sendEveryFrame(socket, target);
    expect(socket.all('tap.refused').map(({ code }) => code)).toEqual(['forbidden', 'forbidden']);
    const ownCoupleId = socket.me.couple?.id;
    if (ownCoupleId) {
      const withTheirPhoto = write({ coupleId: ownCoupleId }, { ...memory, photoId: target.photoId });
      expect((await person.call('POST', '/memories', withTheirPhoto)).status).toBe(404);
    }

    for (const [route, { own, aimed, endsSession, refusedWith = [403, 404] }] of Object.entries(ROUTES)) {
      if (aimed) expect((await attempt(person, route, aimed(target))).status, route).toBeOneOf(refusedWith);
      // Deleting the former partner would rightly remove their rows from the past space.
      if (!own || (route === 'DELETE /me' && person === earlierPartner)) continue;
      const reply = await attempt(endsSession ? await signIn(server, person.email) : person, route, own(target));
      expect(reply.status, route).toBeLessThan(500);
      expect(JSON.stringify(reply.body), route).not.toMatch(secrets);
      expect(reply.headers['cache-control'], route).toBe('no-store');
    }
    expect(JSON.stringify(socket.frames)).not.toMatch(secrets);
    expect(await protectedRows()).toEqual(before);
  });
});

test('a link to a download, or to turn mail off, cannot be made up', async () => {
  const before = await protectedRows();
  for (const route of ['GET /downloads/:id', 'GET /mail/off/:id', 'POST /mail/off/:id'])
    for (const guess of [owner.id, target.coupleId, owner.token, `${owner.id}-${'0'.repeat(24)}`])
      expect((await attempt(earlierPartner, route, [guess])).status, route).toBe(404);
  expect(await protectedRows()).toEqual(before);
});

test("a receipt counts only from the tap's receiver", async () => {
  const [outsider, sender] = [await (await newCouple(server)).a.connect(), await owner.connect()];
  for (const socket of [outsider, sender]) await sendEveryFrame(socket, target);
  expect(await server.query('SELECT deliveredAt FROM Tap WHERE id = ?', [target.tapId])).toMatchObject([
    { deliveredAt: null },
  ]);
});
