import { toProblem } from '@/services/api/problem';
import { ownerValue } from '@/services/storage/kept';
import { accountApi } from '@/store/account/account-api';
import { refreshMe } from '@/store/account/account';
import { signOut } from '@/store/account/sign-out';
import { selectOnline } from '@/store/space/connection';
import { deleteAccount } from '@/store/account/delete-account';
import { keep, readKept } from '@/store/kept';
import { selectCouple, selectPartner, selectPhase, selectSessionExpired, selectUser } from '@/store/account/session';
import { selectLastTap, selectQueuedCount } from '@/store/space/taps';

import { launchApp, until } from './app';
import { phone } from './phone';
import { anaOnHerPhone, drive, gate, serverForTest, storedTaps } from './world';
import { call, newCouple, newEmail, pair, signUp } from '../support/person';

const { endpoints } = accountApi;
const WORDS = ownerValue<string>('words');
const inPhase = (phase: string) => (state: any) => selectPhase(state) === phase;

describe('signing in', () => {
  test('keeps the token in the keychain only, and a wrong code is a refusal', async () => {
    const { server } = await serverForTest();
    const app = drive(await launchApp(server.url));
    const email = newEmail();
    const wrong = await app.dispatch(endpoints.verifyCode.initiate({ email, code: '000000' }));
    expect(wrong.error).toMatchObject({ kind: 'refused', status: 401, code: 'wrong_credentials' });

    await app.signIn(server, email);
    expect(app.read(selectPhase)).toBe('needsProfile');
    const { value: token, accessible } = phone.keychain.get('session-token')!;
    expect(accessible).toBe('after-first-unlock-this-device-only');
    expect((await call(server, 'GET', '/me', undefined, { token })).body.user.email).toBe(email);
    expect(phone.readFile('couples.db').includes(token)).toBe(false);
  });

  test('needs no new code when the link fails just after the code was used', async () => {
    const { server, proxy } = await serverForTest();
    const app = drive(await launchApp(proxy.url));
    const email = newEmail();
    await app.dispatch(endpoints.requestCode.initiate({ email })).unwrap();
    const credentials = { email, code: await server.codeFor(email) };
    proxy.holds = ({ url }) => (url === '/me' ? Promise.reject(new Error('Lost')) : undefined);
    expect((await app.dispatch(endpoints.verifyCode.initiate(credentials))).error).toEqual({ kind: 'unreachable' });
    proxy.holds = () => undefined;
    await app.dispatch(endpoints.verifyCode.initiate(credentials)).unwrap();
    expect(app.read(selectUser)?.email).toBe(email);
  });

  test('again, to set a password, never looks like being signed out', async () => {
    const { app, ana, server } = await anaOnHerPhone();
    const phases = new Set<string>();
    app.store.subscribe(() => phases.add(app.read(selectPhase)));
    await app.signIn(server, ana.email, 'a long password');
    await app.until(selectOnline);
    expect([[...phases], app.read(selectUser)?.hasPassword]).toEqual([['paired'], true]);
  });

  test('an address is saved only if one of our servers answers there', async () => {
    const { proxy } = await serverForTest();
    const app = drive(await launchApp());
    proxy.setReachable(false);
    expect((await app.dispatch(endpoints.chooseServer.initiate(proxy.url))).error).toEqual({ kind: 'unreachable' });
    expect(app.store.getState().session.serverUrl).toBeNull();
    proxy.setReachable(true);
    await app.dispatch(endpoints.chooseServer.initiate(` ${proxy.url}/join#ABC234\n`)).unwrap();
    app.stop();
    expect((await launchApp()).store.getState().session.serverUrl).toBe(proxy.url);
  });
});

test('a socket that opens only after signing out is closed with nothing sent', async () => {
  const { app, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  app.tap();
  const handshake = gate();
  let connecting = false;
  const sent: unknown[] = [];
  proxy.holds = ({ url }) => (url === '/ws' ? ((connecting = true), handshake.opened) : undefined);
  proxy.onFrame = (frame) => sent.push(frame);
  // As on Android, where closing does nothing to a socket that is still connecting.
  const close = jest.spyOn(WebSocket.prototype, 'close');
  proxy.setReachable(true);
  await until(() => connecting);

  close.mockImplementationOnce(() => undefined);
  await app.dispatch(signOut());
  handshake.open();
  await until(() => proxy.socketsOpened === 2 && proxy.openSockets === 0);
  // The server would close it in the end too, but with a code.
  expect(close.mock.calls.filter((values) => values.length === 0).length).toBeGreaterThanOrEqual(2);
  close.mockRestore();
  expect(sent).toEqual([]);
});

test('the next account on a phone gets nothing of the last: no text, tap, file or late reply', async () => {
  const { app, ben, server, proxy } = await anaOnHerPhone();
  const { a: cleo, b: dan } = await newCouple(server, { name: 'Cleo' }, { name: 'Dan' });
  await app.dispatch(keep(WORDS, 'What Ana and Ben wrote'));
  const reply = gate();
  proxy.loses = ({ type }) => type === 'tap';
  app.tap();
  app.tap();
  const fetching = app.dispatch(refreshMe()).catch((problem) => problem);
  const anasToken = phone.keychain.get('session-token')?.value;
  await new Promise(
    (resolve) => (proxy.holds = ({ url }) => (url === '/me' ? (resolve(url), reply.opened) : undefined)),
  );
  phone.tray.add('tap');
  phone.removedFiles.length = 0;

  await app.dispatch(signOut());
  expect([phone.keychain.has('session-token'), phone.tray.size, phone.imageCacheWipes]).toEqual([false, 0, 1]);
  expect(phone.removedFiles).toEqual(['ImagePicker', 'ImageManipulator', 'outgoing', 'invitation.png']);
  expect(String(phone.readFile('couples.db'))).not.toMatch(/Ana|Ben/);
  await until(async () => (await call(server, 'GET', '/me', undefined, { token: anasToken })).status === 401);

  proxy.loses = () => false;
  proxy.holds = () => undefined;
  await app.signIn(server, cleo.email);
  reply.open();
  expect(await fetching).toEqual({ kind: 'stale' });
  expect([app.read(selectLastTap), await app.dispatch(readKept(WORDS))]).toEqual([null, undefined]);
  app.tap('hug');
  await app.untilTap('sent');
  expect(JSON.stringify(app.store.getState())).not.toMatch(/"Ana"|"Ben"/);
  expect([await storedTaps(ben), await storedTaps(dan)]).toMatchObject([[], [{ kind: 'hug' }]]);
});

test('a tap queued for the last partner never reaches the next', async () => {
  const { app, ana, ben, server, proxy, goOffline } = await anaOnHerPhone();
  await app.dispatch(keep(WORDS, 'What Ana and Ben wrote'));
  await goOffline();
  app.tap('miss');
  await ben.ok('POST', '/unpair');
  const cleo = await signUp(server, { name: 'Cleo' });
  await pair(ana, cleo);

  proxy.setReachable(true);
  await app.until((state) => selectPartner(state)?.displayName === 'Cleo');
  expect([app.read(selectQueuedCount), await app.dispatch(readKept(WORDS))]).toEqual([0, undefined]);
  expect(phone.imageCacheWipes).toBe(1);
  app.tap('hug');
  await app.untilTap('sent');
  expect(await storedTaps(cleo)).toMatchObject([{ kind: 'hug' }]);
});

test('unpairing and joining succeed whether the reply or the frame comes first', async () => {
  const { app, server, proxy } = await anaOnHerPhone();
  const cleo = await signUp(server, { name: 'Cleo' });
  proxy.delayMs = 300;
  await app.dispatch(endpoints.unpair.initiate());
  await app.until((state) => selectOnline(state) && selectCouple(state) === null);

  proxy.delayMs = 0;
  proxy.holds = ({ url }) => (url === '/pairing/join' ? app.until(inPhase('paired')) : undefined);
  const { error } = await app.dispatch(endpoints.join.initiate(await cleo.ok('POST', '/pairing/code')));
  expect([undefined, 'stale']).toContain(error && toProblem(error).kind);
  app.tap();
  await app.untilTap('sent');
  expect(await storedTaps(cleo)).toHaveLength(1);
});

test('a dead token erases the space, and keeps queued taps for the next sign-in', async () => {
  const { app, ana, ben, server, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  app.tap('hug');
  app.tap('miss');
  await ana.ok('DELETE', '/devices');
  proxy.setReachable(true);
  await app.until(selectSessionExpired);
  await until(() => !phone.keychain.has('session-token'));
  app.stop();

  const reopened = drive(await launchApp());
  expect(reopened.read(selectPhase)).toBe('signedOut');
  expect(String(phone.readFile('couples.db'))).not.toMatch(/Ana|Ben/);
  await reopened.signIn(server, ana.email);
  await reopened.untilTap('sent');
  expect(await storedTaps(ben)).toMatchObject([{ kind: 'hug' }, { kind: 'miss' }]);
});

test.each([
  ['the token', ['session-token'], 'paired'],
  ['the whole keychain', ['session-token', 'storage-key'], 'blocked'],
])('a locked phone that withholds %s signs nobody out', async (_what, secrets, phaseWhileLocked) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  (await anaOnHerPhone()).app.stop();
  phone.setAppState('background');
  phone.locked = new Set(secrets);
  const app = drive(await launchApp());
  expect(app.read(selectPhase)).toBe(phaseWhileLocked);

  phone.locked.clear();
  phone.setAppState('active');
  await app.until(selectOnline);
  expect(app.read(selectPhase)).toBe('paired');
  warn.mockRestore();
});

test('a token left in the keychain by an earlier install is dropped', async () => {
  (await anaOnHerPhone()).app.stop();
  phone.reinstall();
  const app = drive(await launchApp());
  expect([app.read(selectPhase), app.read(selectSessionExpired)]).toEqual(['signedOut', false]);
  await until(() => !phone.keychain.has('session-token'));
});

test('deleting the account leaves nothing on the phone', async () => {
  const { app, ana, proxy } = await anaOnHerPhone();
  proxy.loses = ({ type }) => type === 'tap';
  app.tap();
  proxy.holds = ({ method }) => (method === 'DELETE' ? until(() => proxy.openSockets === 0) : undefined);
  await app.dispatch(deleteAccount());
  await until(() => !phone.readFile('couples.db').includes(ana.id));
  expect([app.read(selectSessionExpired), phone.keychain.has('session-token')]).toEqual([false, false]);
});
