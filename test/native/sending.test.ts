import { DAY_MS } from '@/contract/days';
import { TAP_KINDS } from '@/contract/records';
import { selectOffline, selectOnline } from '@/store/space/connection';
import { selectPartner, selectPhase, selectStreak, selectUser } from '@/store/account/session';
import { selectLastTap, selectQueuedCount, selectRestUntil } from '@/store/space/taps';

import { launchApp, until } from './app';
import { phone } from './phone';
import { anaOnHerPhone, drive, setPhoneClock, storedTaps } from './world';

const kindsOf = (taps: { kind: string }[]) => taps.map(({ kind }) => kind);

test('a tap pulses, is saved before it leaves, and goes Queued, Sent, Delivered', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  const bensSocket = await ben.connect();
  phone.sql.length = 0;
  let writtenOnLeaving: string[] = [];
  proxy.onFrame = ({ type }, direction) =>
    void (type === 'tap' && direction === 'up' && (writtenOnLeaving = [...phone.sql]));

  app.tap('hug');
  expect(phone.haptics).toEqual(['medium']);
  expect(app.read(selectLastTap)).toMatchObject({ kind: 'hug', state: 'queued' });
  await app.untilTap('sent');
  expect(writtenOnLeaving).toContainEqual(expect.stringContaining('INTO outbox'));

  const { tap } = await bensSocket.next('tap');
  bensSocket.send({ type: 'tap.received', ids: [tap.id], seen: true });
  await app.untilTap('delivered');
  expect(phone.sounds).toEqual([]);
});

test('a tap leaves what it does not change as it was, so that it is not drawn again', async () => {
  const { app, proxy } = await anaOnHerPhone();
  app.tap();
  await app.untilTap('sent');
  const untouched = () => [app.read(selectUser), app.read(selectPartner), app.read(selectStreak)];
  const before = untouched();
  app.tap();
  proxy.cut();
  await app.untilTap('sent');
  untouched().forEach((value, index) => expect(value).toBe(before[index]));
});

test('the outbox survives the app being killed, and Home opens with the server unreachable', async () => {
  const { app, ben, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  app.tap('hug');
  app.tap('miss');
  app.stop();

  const reopened = drive(await launchApp());
  expect(reopened.read(selectPhase)).toBe('paired');
  expect(reopened.read(selectPartner)?.displayName).toBe('Ben');
  reopened.tap('goodnight');
  await reopened.until((state) => selectOffline(state) && selectQueuedCount(state) === 3);

  proxy.setReachable(true);
  await reopened.untilTap('sent');
  expect(kindsOf(await storedTaps(ben))).toEqual(['hug', 'miss', 'goodnight']);
});

test('a tap still goes out when the phone has no room to save it', async () => {
  const { app, ben } = await anaOnHerPhone();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  phone.diskFull = true;
  app.tap();
  await app.untilTap('sent');
  expect(await storedTaps(ben)).toHaveLength(1);
  phone.diskFull = false;
  warn.mockRestore();
});

test('a tap sent into a silent socket shows the app as offline, and then arrives once', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  const bensSocket = await ben.connect();
  proxy.silence();
  app.tap();
  await until(() => app.read(selectOffline), 'the offline banner', 30_000);
  await app.untilTap('sent');
  await bensSocket.roundTrip();
  expect(app.read(selectOffline)).toBe(false);
  expect(bensSocket.all('tap')).toHaveLength(1);
});

test('taps whose answers are lost are stored and delivered once, in order', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  const bensSocket = await ben.connect();
  const answers = new Map<string, number>();
  // Each tap's first two answers are lost with their connection.
  proxy.loses = ({ type, tap }: any) => {
    if (type !== 'tap.accepted') return false;
    const count = answers.set(tap.id, (answers.get(tap.id) ?? 0) + 1).get(tap.id)!;
    if (count <= 2) proxy.cut();
    return count <= 2;
  };
  for (const kind of ['hug', 'miss', 'goodnight'] as const) app.tap(kind);
  await app.untilSent();
  await bensSocket.roundTrip();

  expect(kindsOf(await storedTaps(ben))).toEqual(['hug', 'miss', 'goodnight']);
  expect(bensSocket.all('tap')).toHaveLength(3);
});

test('a tap whose answer is lost is settled by the next call for changes, and shows its own tick', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  proxy.loses = ({ type }) => type === 'tap.accepted';
  app.tap('miss');
  await until(async () => (await storedTaps(ben)).length === 1);
  await ben.post('/messages', { text: 'And I you' });
  await app.untilSent();
  expect(app.read(selectLastTap)).toMatchObject({ kind: 'miss', state: 'sent' });
});

test('a tap that travelled slowly stays before the next, which left on a new connection', async () => {
  const { app, ben, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  app.tap('hug');
  app.tap('miss');
  // The server can't see the time in transit, so the first seems to be made as it arrives.
  proxy.onFrame = (frame) => void (frame.kind === 'hug' && (frame.ageMs = 0));
  proxy.loses = ({ kind }) => kind === 'miss';
  proxy.setReachable(true);
  await app.until((state) => selectQueuedCount(state) === 1);
  proxy.loses = () => false;
  proxy.cut();
  await app.untilSent();
  expect(kindsOf(await storedTaps(ben))).toEqual(['hug', 'miss']);
});

test('a queue longer than the limit drains in order', async () => {
  const { app, ben, server, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  const kinds = Array.from({ length: 70 }, (_, index) => TAP_KINDS[index % 4]!);
  for (const kind of kinds) {
    expect(app.tap(kind)).toBe(true);
    setPhoneClock(Date.now() + 180_000);
  }
  await server.advanceClock(70 * 180_000);

  // The server's minute passes at once, and the wait that it names is cut to match.
  let refusals = 0;
  let minutePassed = false;
  proxy.onFrame = (frame) => {
    if (frame.type === 'tap.accepted') minutePassed = false;
    if (frame.type !== 'tap.refused') return;
    refusals += 1;
    if (!minutePassed) void server.advanceClock(frame.retryAfterMs as number);
    minutePassed = true;
    frame.retryAfterMs = 200;
  };
  proxy.setReachable(true);
  await app.untilTap('sent');
  expect(refusals).toBeGreaterThanOrEqual(2);
  expect(kindsOf(await storedTaps(ben))).toEqual(kinds);
});

test('queued taps leave together, without waiting for an answer', async () => {
  const { app, ben, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  const kinds = Array.from({ length: 25 }, (_, index) => TAP_KINDS[index % 4]!);
  kinds.forEach((kind) => app.tap(kind));
  proxy.loses = ({ type }) => type === 'tap.accepted';
  proxy.setReachable(true);
  await until(async () => (await storedTaps(ben)).length === 25);
  expect([kindsOf(await storedTaps(ben)), proxy.socketsOpened]).toEqual([kinds, 2]);
});

test('after 30 taps the button rests once, and a press after the rest queues and says why it waits', async () => {
  const { app } = await anaOnHerPhone();
  const pressedAt = Date.now();
  const taken = Array.from({ length: 32 }, () => app.tap());
  expect([taken.filter(Boolean).length, phone.haptics.length]).toEqual([30, 30]);
  expect(app.read(selectRestUntil)).toBeGreaterThanOrEqual(pressedAt + 10_000);
  await app.until((state) => selectRestUntil(state) === null);

  expect(app.tap('hug')).toBe(true);
  await app.until((state) => selectLastTap(state)?.waitsFor === 'limit');
  expect(app.read(selectLastTap)).toMatchObject({ kind: 'hug', state: 'queued', leavesAt: expect.any(Number) });
  expect([app.read(selectQueuedCount), app.read(selectRestUntil)]).toEqual([1, null]);
});

test.each([
  ['stays wrong', 0],
  ['is corrected while the tap waits', -365 * DAY_MS],
])('a tap is dated right by a clock that is a year ahead and %s', async (_case, correction) => {
  const { app, ben, server, proxy, goOffline } = await anaOnHerPhone({ now: '2027-01-10T12:00:00Z' });
  await server.advanceClock(3 * DAY_MS);
  const madeAt = server.now();
  setPhoneClock(madeAt + 365 * DAY_MS);
  await goOffline();
  proxy.setReachable(true);
  await app.until(selectOnline);

  await goOffline();
  app.tap();
  setPhoneClock(Date.now() + correction);
  proxy.setReachable(true);
  await app.untilTap('sent');
  const [tap] = await storedTaps(ben);
  expect(Math.abs(Date.parse(tap.sentAt) - madeAt)).toBeLessThan(30_000);
  expect(app.read(selectStreak)?.youToday).toBe(true);
});

test('a tap made offline at 23:50 counts for that day', async () => {
  const { app, ben, server, proxy, goOffline } = await anaOnHerPhone({ now: '2027-01-10T23:50:00Z' });
  await ben.tap();
  await goOffline();
  app.tap();
  app.stop();
  await server.advanceClock(8 * 3_600_000);
  setPhoneClock(Date.now() + 8 * 3_600_000);

  proxy.setReachable(true);
  const reopened = drive(await launchApp());
  await reopened.untilTap('sent');
  expect(reopened.read(selectStreak)).toMatchObject({ current: 1, lapsed: false, youToday: false });
});

test('a short blip shows no banner, and a returning network ends the wait at once', async () => {
  const { app, proxy } = await anaOnHerPhone();
  const banners: boolean[] = [];
  app.store.subscribe(() => banners.push(app.read(selectOffline)));
  phone.setNetwork(false);
  expect(app.read(selectOnline)).toBe(false);
  phone.setNetwork(true);
  expect(app.store.getState().connection.socket).toBe('connecting');
  await app.until(selectOnline);
  expect(proxy.socketsOpened).toBe(2);
  expect(banners).not.toContain(true);
});
