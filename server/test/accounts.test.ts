import { describe, expect, test } from 'vitest';

import { meSchema } from '../../contract/records';
import { Keyring } from '../src/lib/crypto/keyring';
import { DAY, MINUTE, call, newCouple, newEmail, ownServer, sharedServer, signIn, signUp, until } from './fixtures';

const server = await sharedServer();
const post = (route, body, on = server, headers = {}) => call(on, 'POST', route, body, { headers });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode(email, on = server) {
  expect((await post('/auth/request-code', { email }, on)).status).toBe(204);
  return on.codeFor(email.trim().toLowerCase());
}

describe('e-mailed codes', () => {
  test('open one account, whatever the case and spaces of its address', async () => {
    const code = await requestCode(' Ana@Example.COM ');
    const { body } = await post('/auth/verify-code', { email: 'ana@example.com', code: ` ${code}\n` });
    const me = meSchema.parse((await call(server, 'GET', '/me', undefined, { token: body.token })).body);
    expect(me).toMatchObject({ user: { email: 'ana@example.com', displayName: null }, couple: null });
    expect((await signIn(server, 'ana@example.com')).id).toBe(me.user.id);
  });

  test('both spellings of a domain are one account, also one that is stored under the other', async () => {
    const SECRET_KEY = 'a key for this test, and long enough';
    const on = await ownServer({ env: { SECRET_KEY, ALLOWED_EMAILS: 'a@bücher.example' } });
    const { id } = await signIn(on, 'a@xn--bcher-kva.example');
    expect((await signIn(on, 'a@bücher.example')).id).toBe(id);
    await on.query('UPDATE User SET emailHash = ?', [new Keyring(SECRET_KEY).hash('email', 'a@bücher.example')]);
    for (const email of ['a@bücher.example', 'a@xn--bcher-kva.example']) expect((await signIn(on, email)).id).toBe(id);
  });

  test('stay good beside a newer one, until one of them is used', async () => {
    const email = newEmail();
    const codes = [await requestCode(email), await requestCode(email)];
    expect((await post('/auth/verify-code', { email, code: codes[0] })).status).toBe(200);
    expect((await post('/auth/verify-code', { email, code: codes[1] })).status).toBe(401);
  });

  test('work once, also when sent twice at the same moment', async () => {
    const email = newEmail();
    const code = await requestCode(email);
    const replies = await Promise.all([1, 2, 3].map(() => post('/auth/verify-code', { email, code })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [9 * MINUTE, 200],
    [10 * MINUTE, 401],
  ])('after %i ms give %i', async (waitMs, status) => {
    const email = newEmail();
    const code = await requestCode(email);
    await server.advanceClock(waitMs);
    expect((await post('/auth/verify-code', { email, code })).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries give %i', async (tries, status) => {
    const email = newEmail();
    const code = await requestCode(email);
    await Promise.all(Array.from({ length: tries }, () => post('/auth/verify-code', { email, code: otherThan(code) })));
    expect((await post('/auth/verify-code', { email, code })).status).toBe(status);
  });

  test('open only the address that they were sent to', async () => {
    const [mine, theirs] = [newEmail(), newEmail()];
    const code = await requestCode(mine);
    expect((await post('/auth/verify-code', { email: theirs, code })).status).toBe(401);
  });

  test('are not spent on a password that is too short', async () => {
    const email = newEmail();
    const code = await requestCode(email);
    expect((await post('/auth/verify-code', { email, code, password: 'short' })).body.field).toBe('password');
    expect((await post('/auth/verify-code', { email, code, password: 'long enough' })).status).toBe(200);
  });
});

describe('passwords', () => {
  test('are stored with Argon2id, and a reset signs every other device out', async () => {
    const first = await signUp(server, { password: 'first password' });
    const { email } = first;
    const [{ passwordHash }] = await server.query('SELECT passwordHash FROM User WHERE id = ?', [first.id]);
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    expect((await post('/auth/password', { email: email.toUpperCase(), password: 'first password' })).status).toBe(200);

    const socket = await first.connect();
    const second = await signIn(server, email, { password: 'second password' });
    expect(await socket.closed()).toBe(4401);
    expect((await first.call('GET', '/me')).status).toBe(401);
    expect((await second.ok('GET', '/devices')).items).toHaveLength(1);
    expect((await post('/auth/password', { email, password: 'first password' })).status).toBe(401);
    expect((await post('/auth/password', { email, password: 'second password' })).status).toBe(200);
  });

  test('are refused alike for an unknown address, an account without one, and a wrong one', async () => {
    const emails = [
      newEmail(),
      (await signUp(server)).email,
      (await signUp(server, { password: 'the right one' })).email,
    ];
    for (const email of emails)
      expect(await post('/auth/password', { email, password: 'a wrong one' })).toMatchObject({
        status: 401,
        body: { code: 'wrong_credentials', message: "That e-mail and password don't match." },
      });
  });
});

describe('guessing', () => {
  test("a stranger's tries are stopped, and lock no signed-in device out", async () => {
    const on = await ownServer();
    const victim = await signUp(on, { password: 'the right one' });
    const { email } = victim;
    const guesses = Array.from({ length: 15 }, (_, n) => post('/auth/password', { email, password: `guess ${n}` }, on));
    const replies = await Promise.all(guesses);
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(Number(replies.find(({ status }) => status === 429).headers['retry-after'])).toBeGreaterThan(800);

    for (let n = 0; n < 9; n += 1) await requestCode(email, on);
    expect((await post('/auth/request-code', { email }, on)).status).toBe(429);

    expect((await victim.call('PUT', '/me', { displayName: 'Still here' })).status).toBe(200);
  });

  test("30 wrong codes end a stranger's guessing, and the mailbox's owner still gets in", async () => {
    const on = await ownServer();
    const { email } = await signUp(on);
    const enter = async (code) => (await post('/auth/verify-code', { email, code }, on)).status;
    for (let round = 0; round < 6; round += 1) {
      const code = await requestCode(email, on);
      for (let n = 0; n < 5; n += 1) expect(await enter(otherThan(code))).toBe(401);
    }
    const code = await requestCode(email, on);
    expect(code).toMatch(/^\d{16}$/);
    for (let n = 0; n < 6; n += 1)
      for (const guess of [code.slice(0, 6), '0'.repeat(16)]) expect(await enter(guess)).toBe(401);
    expect(await enter(code)).toBe(200);
  });

  test('asking for many codes buys a stranger no more than 30 chances', async () => {
    const email = newEmail();
    const codes = [];
    for (let n = 0; n < 10; n += 1) codes.push(await requestCode(email));
    for (let n = 0; n < 3; n += 1) await post('/auth/verify-code', { email, code: otherThan(codes[0]) });
    expect((await post('/auth/verify-code', { email, code: codes[0] })).status).toBe(429);
  });

  test('behind a proxy that names no visitor, wrong guesses are not held against everyone', async () => {
    const on = await ownServer({ env: { TRUST_PROXY: '1', ALLOWED_EMAILS: 'anyone' } });
    for (let n = 0; n < 101; n += 1) await post('/auth/verify-code', { email: newEmail(), code: '999999' }, on);
    expect((await signUp(on)).token).toBeTruthy();
  });

  test.each([
    ['a forwarded address is believed behind a trusted proxy', { TRUST_PROXY: '1', ALLOWED_EMAILS: 'anyone' }, 401],
    ['a forwarded address is ignored without one', {}, 429],
  ])('one network gets 100 wrong tries over all accounts; %s', async (_name, env, fromElsewhere) => {
    const on = await ownServer({ env });
    const guess = async (from) =>
      (await post('/auth/verify-code', { email: newEmail(), code: '999999' }, on, { 'x-forwarded-for': from })).status;
    for (let n = 0; n < 100; n += 1) await guess(`2001:db8::${n}`);
    expect(await guess('2001:db8::ffff')).toBe(429);
    expect(await guess('2001:db8:1::1')).toBe(fromElsewhere);
  });
});

describe('devices', () => {
  test('are listed, and signing the others out closes their sockets', async () => {
    const phone = await signUp(server, { device: 'Phone' });
    const laptop = await signIn(server, phone.email, { device: 'Laptop' });
    const [phoneSocket, laptopSocket] = [await phone.connect(), await laptop.connect()];
    expect((await phone.ok('GET', '/devices')).items).toMatchObject([
      { name: 'Laptop', current: false },
      { name: 'Phone', current: true },
    ]);
    expect((await phone.call('DELETE', '/devices/')).status).toBe(404);

    await phone.ok('DELETE', '/devices');
    expect(await laptopSocket.closed()).toBe(4401);
    await phoneSocket.roundTrip();
    await phone.ok('POST', '/auth/signout');
    expect(await phoneSocket.closed()).toBe(4401);
  });

  test.each([
    ['a sign-in leaves 25', 25, ({ email }) => signIn(server, email)],
    ['a reset leaves one', 1, ({ email }) => signIn(server, email, { password: 'a new password' })],
    ['the others can be signed out', 1, (person) => person.ok('DELETE', '/devices')],
    ['the account can be deleted', 0, (person) => person.ok('DELETE', '/me')],
    ['they expire', 1, () => server.advanceClock(100 * DAY)],
  ])('after 1,050 sign-ins, %s', async (_name, left, act) => {
    const person = await signUp(server);
    const long = server.now() - 100 * DAY;
    const rows = Array.from(
      { length: 1050 },
      (_, n) => `('${person.id}${n}', '${person.id}${n}', '${person.id}', '', ${long}, ${long})`,
    );
    await server.query(
      `INSERT INTO Session (id, tokenHash, userId, sealedName, createdAt, lastUsedAt) VALUES ${rows.join()}`,
    );
    await act(person);
    const count = async () => (await server.query('SELECT id FROM Session WHERE userId = ?', [person.id])).length;
    await until(async () => (await count()) < 1000);
    expect(await count()).toBe(left);
  });

  test('hear of a new sign-in, also of one that has signed out again', async () => {
    const phone = await signUp(server, { device: 'Phone' });
    const socket = await phone.connect();
    const stranger = await signIn(server, phone.email, { device: 'Laptop' });
    expect((await socket.next('partner')).me.user.signIns).toMatchObject([{ name: 'Laptop' }, { name: 'Phone' }]);
    await stranger.ok('POST', '/auth/signout');
    expect((await phone.me()).user.signIns[0].name).toBe('Laptop');
  });

  test('stay signed in while they are used, and not after 180 idle days', async () => {
    const used = await signUp(server);
    const idle = await signIn(server, used.email);
    await server.advanceClock(100 * DAY);
    await used.ok('PUT', '/me', {});
    await server.advanceClock(100 * DAY);
    expect([(await used.call('GET', '/me')).status, (await idle.call('GET', '/me')).status]).toEqual([200, 401]);
  });
});

describe('the profile', () => {
  test('cannot grant premium, a couple or another address', async () => {
    const { coupleId } = await newCouple(server);
    const person = await signUp(server);
    const before = (await person.me()).user;
    const forged = { premiumUntil: '2999-01-01T00:00:00Z', isPremium: true, coupleId, id: 'x', email: 'x@example.com' };
    expect(await person.ok('PUT', '/me', forged)).toMatchObject({ user: before, couple: null });
  });

  test('reaches the partner live, without the address or the push token', async () => {
    const { a, b } = await newCouple(server);
    const socket = await b.connect();
    await a.ok('PUT', '/me', { displayName: '<b>{{name}}</b>', avatarEmoji: '🦊', pushToken: 'local' });
    expect((await socket.next('partner')).me.couple.partner).toEqual({
      id: a.id,
      displayName: '<b>{{name}}</b>',
      avatarEmoji: '🦊',
      timeZone: 'UTC',
      status: null,
    });
  });

  test.each([
    ['{', 400],
    ['[]', 400],
    [`{"displayName":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 400],
    [JSON.stringify({ displayName: 'a'.repeat(31) }), 400],
    [JSON.stringify({ displayName: 'a'.repeat(300_000) }), 413],
  ])('refuses bad body %#', async (body, status) => {
    const reply = await (await signUp(server)).call('PUT', '/me', body);
    expect(reply).toMatchObject({ status, body: { code: expect.any(String), message: expect.any(String) } });
  });
});

test('ALLOWED_EMAILS keeps strangers out without telling them so', async () => {
  const on = await ownServer({ env: { ALLOWED_EMAILS: ' Ana@example.com, ben@example.com' } });
  expect((await post('/auth/request-code', { email: 'eve@example.com' }, on)).status).toBe(204);
  await signUp(on, { email: 'ana@example.com' });
  expect(on.output).not.toContain('eve@');
});
