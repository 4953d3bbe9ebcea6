import { Platform } from 'react-native';

import { PACKS } from '@/contract/packs';
import { bannerClosed, selectArrivals } from '@/store/alerts/arrivals';
import { selectOnline } from '@/store/space/connection';
import { selectPartner, selectStreak } from '@/store/account/session';
import { selectLastTap } from '@/store/space/taps';

import { launchApp, until } from './app';
import { phone } from './phone';
import { anaOnHerPhone, drive, setPhoneClock, storedTaps, tapMany } from './world';

const allSeen = async (person: any) => (await storedTaps(person)).every((tap) => tap.seenAt);

test("a tap plays the pack without disturbing the user's music, raises a banner and is marked seen", async () => {
  const { app, ben } = await anaOnHerPhone();
  await ben.tap({ kind: 'hug' });
  await until(() => allSeen(ben));

  expect(app.read(selectArrivals)).toMatchObject([{ type: 'tap', kind: 'hug', count: 1 }]);
  expect(app.read(selectStreak)?.partnerToday).toBe(true);
  expect(phone.sounds).toEqual(['pack_default.wav']);
  expect(phone.audioMode).toEqual({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  if (Platform.OS === 'ios') await until(() => phone.haptics.length === 2);
  expect({ haptics: phone.haptics, vibrations: phone.vibrations }).toEqual(
    Platform.select({
      ios: { haptics: ['medium', 'medium'], vibrations: [] },
      android: { haptics: [], vibrations: [PACKS.default.hapticPattern] },
    }),
  );
});

test("a tap from the user's other device moves the tick and plays nothing", async () => {
  const { app, ana } = await anaOnHerPhone();
  await ana.tap({ kind: 'miss' });
  await app.untilTap('sent');
  expect(app.read(selectLastTap)?.kind).toBe('miss');
  expect([app.read(selectArrivals), phone.sounds]).toEqual([[], []]);
});

test('Backlog', async () => {
  const { app, ben, server, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  await tapMany(server, ben, 150);
  const received: string[] = [];
  let another: Promise<unknown> | undefined;
  proxy.onFrame = (frame) => {
    if (frame.more) another ??= ben.tap({ kind: 'goodnight' });
    if (frame.type === 'tap.received') received.push(...(frame.ids as string[]));
  };

  proxy.setReachable(true);
  await until(() => new Set(received).size === 151);
  await another;
  await until(() => allSeen(ben));
  expect(app.read(selectArrivals)).toMatchObject([{ count: 151, kind: 'goodnight' }]);
  expect(phone.sounds.length).toBeLessThanOrEqual(2);
});

test('a tap whose receipt was lost is not played again, even after a restart', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  proxy.loses = ({ type }) => type === 'tap.received';
  await ben.tap();
  await until(() => phone.sounds.length === 1);
  app.stop();
  await until(() => proxy.openSockets === 0);
  expect(await storedTaps(ben)).toMatchObject([{ deliveredAt: null }]);

  proxy.loses = () => false;
  const reopened = drive(await launchApp());
  await until(() => allSeen(ben));
  expect([phone.sounds.length, reopened.read(selectArrivals)]).toEqual([1, []]);
});

test('after a gap the app catches up on receipts, the streak, the partner and missed messages', async () => {
  const { app, ben, proxy, goOffline } = await anaOnHerPhone();
  await ben.post('/messages', { text: 'Heard live' });
  await app.until((state) => selectArrivals(state).length === 1);
  app.dispatch(bannerClosed());
  app.tap();
  await app.untilTap('sent');
  await goOffline();

  const bensSocket = await ben.connect();
  bensSocket.send({ type: 'tap.received', ids: [(await bensSocket.next('tap')).tap.id], seen: true });
  await ben.ok('PUT', '/status', { emoji: '🚆', message: 'On the train' });
  for (const text of ['First missed', 'Second missed']) await ben.post('/messages', { text });
  proxy.setReachable(true);

  await app.until((state) => selectArrivals(state)[0]?.count === 2);
  expect(app.read(selectArrivals)).toMatchObject([{ type: 'message', text: 'Second missed' }]);
  await app.untilTap('delivered');
  expect(app.read(selectPartner)?.status?.message).toBe('On the train');
  expect(app.read(selectStreak)?.current).toBe(1);
});

describe("the couple's midnight", () => {
  test('turns Home over while it is open and offline, just as the server would', async () => {
    const { app, ana, ben, server, goOffline } = await anaOnHerPhone({
      now: '2027-01-10T12:00:00Z',
      ana: { timeZone: 'Asia/Seoul' },
      ben: { timeZone: 'America/Los_Angeles' },
    });
    await Promise.all([ana.tap(), ben.tap()]);
    await server.setClock('2027-01-10T14:59:57Z');
    await ana.ok('PUT', '/me', { displayName: 'Ana B' });
    await app.until((state) => state.session.account?.me.user.displayName === 'Ana B');
    await goOffline();

    await app.until((state) => selectStreak(state)?.dayEndsAt === '2027-01-11T15:00:00.000Z');
    expect(app.read(selectStreak)).toMatchObject({ current: 1, lapsed: false, youToday: false, partnerToday: false });
    await server.setClock('2027-01-10T15:00:01Z');
    expect(app.read(selectStreak)).toEqual((await ana.me()).couple.streak);
  });

  test('is not brought on by setting the phone a year ahead', async () => {
    const { app, ana, ben } = await anaOnHerPhone({ now: '2027-01-10T12:00:00Z' });
    await Promise.all([ana.tap(), ben.tap()]);
    await app.until((state) => selectStreak(state)?.current === 1);
    const before = app.read(selectStreak);
    setPhoneClock(Date.now() + 365 * 86_400_000);
    phone.setAppState('active');
    await app.until((state) => selectStreak(state)?.dayEndsAt === before?.dayEndsAt);
    expect(app.read(selectStreak)).toEqual(before);
  });

  test.each([
    ['both tapped, two days ago', true, 2, true],
    ['only one tapped yesterday', false, 2, true],
    ['both tapped yesterday', true, 1, false],
  ])('is caught up at an offline launch: %s', async (_case, noTapsSince, days, lapsed) => {
    const { app, ana, ben, server, proxy, goOffline } = await anaOnHerPhone({ now: '2027-01-10T12:00:00Z' });
    await Promise.all([ana.tap(), ben.tap()]);
    await app.until((state) => selectStreak(state)?.current === 1);
    if (!noTapsSince) {
      await server.advanceClock(86_400_000);
      await ben.tap();
      await app.until((state) => selectStreak(state)?.youToday === false);
    }
    await goOffline();
    app.stop();
    await server.setClock(`2027-01-${10 + days}T12:00:00Z`);
    setPhoneClock(Date.now() + days * 86_400_000);

    const reopened = drive(await launchApp());
    await reopened.until((state) => selectStreak(state)?.dayEndsAt.startsWith(`2027-01-${11 + days}`));
    const offline = reopened.read(selectStreak);
    expect(offline?.lapsed).toBe(lapsed);
    proxy.setReachable(true);
    await reopened.until(selectOnline);
    expect(reopened.read(selectStreak)).toEqual(offline);
  });
});
