import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { PACKS } from '@/contract/packs';
import { bannerClosed, selectArrivals } from '@/store/alerts/arrivals';
import { selectOnline } from '@/store/space/connection';
import { selectPartner, selectStreak } from '@/store/account/session';
import { signOut } from '@/store/account/sign-out';
import { lockChanged } from '@/store/privacy/lock';
import { markRead, selectCaughtUp, selectPartnerLastTap, selectUnread } from '@/store/space/space';
import { selectLastTap } from '@/store/space/taps';

import { launchApp, until } from './app';
import { cleanUp } from './clean-up';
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

test('a backlog, and a tap that comes during it, are announced together and all marked seen', async () => {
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

describe('announcing', () => {
  test('60 messages that came while signed out are announced once, with their count, and stay until read', async () => {
    const { app, ana, ben, server, coupleId } = await anaOnHerPhone();
    await app.dispatch(signOut());
    for (let index = 0; index < 60; index += 1) {
      await ben.ok('POST', '/messages', { clientId: randomUUID(), coupleId, text: `Number ${index}` });
    }
    await app.signIn(server, ana.email);
    await until(async () => (await ana.me()).couple.marks.announced === 60);
    expect([app.read(selectArrivals), phone.sounds.length]).toMatchObject([[{ count: 60, text: 'Number 59' }], 1]);
    app.stop();

    const reopened = drive(await launchApp());
    await reopened.until((state) => selectCaughtUp(state) && selectUnread(state).messageCount === 60);
    expect([reopened.read(selectArrivals), phone.sounds.length]).toEqual([[], 1]);
  });

  test('what was read on another device is neither announced nor unread', async () => {
    const { app, ana, ben, proxy, coupleId, goOffline } = await anaOnHerPhone();
    await goOffline();
    for (const text of ['Read there', 'Still new']) await ben.post('/messages', { text });
    const otherDevice = await ana.connect();
    otherDevice.send({ type: 'marks', coupleId, read: 1 });
    await until(async () => (await ana.me()).couple.marks.read);
    proxy.setReachable(true);
    await app.until((state) => selectUnread(state).count === 1 && selectArrivals(state).length > 0);
    expect(app.read(selectArrivals)).toMatchObject([{ count: 1, text: 'Still new' }]);

    otherDevice.send({ type: 'marks', coupleId, read: 2 });
    await app.until((state) => selectUnread(state).count === 0);
  });

  test('reading offline reaches the server later', async () => {
    const { app, ana, ben, proxy, goOffline } = await anaOnHerPhone();
    await ben.tap({ kind: 'miss' });
    await app.until((state) => selectUnread(state).taps.miss === 1);
    await goOffline();
    app.dispatch(markRead());
    await app.until((state) => selectUnread(state).count === 0);
    proxy.setReachable(true);
    await until(async () => (await ana.me()).couple.marks.read === 1);
    expect(app.read(selectPartnerLastTap)?.kind).toBe('miss');
  });

  test('three taps and two messages together are all counted, make one sound and cause no call', async () => {
    const { app, ben, proxy } = await anaOnHerPhone();
    const calls: unknown[] = [];
    proxy.holds = ({ url }) => void calls.push(url);
    const stopped = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    cleanUp(() => stopped.mockRestore());
    const socket = await ben.connect();
    for (const kind of ['hug', 'hug', 'miss']) await socket.tap({ kind });
    for (const text of ['One', 'Two']) await ben.post('/messages', { text });
    await app.until((state) => selectArrivals(state).some((each) => each.type === 'message' && each.count === 2));
    expect([app.read(selectArrivals), phone.sounds.length]).toMatchObject([[{ count: 3 }, { count: 2 }], 1]);
    expect(calls.filter((url) => url !== '/config')).toEqual([]);
  });

  test('while locked, a tap is delivered but not shown, seen or read', async () => {
    const { app, ana, ben } = await anaOnHerPhone();
    app.dispatch(lockChanged('locked'));
    await ben.tap();
    await until(async () => (await storedTaps(ben))[0].deliveredAt);
    await app.until((state) => selectUnread(state).count === 1);
    app.dispatch(markRead());
    await until(async () => (await ana.me()).couple.marks.received === 1);
    expect([app.read(selectArrivals), phone.sounds, (await storedTaps(ben))[0].seenAt]).toEqual([[], [], null]);

    app.dispatch(lockChanged('open'));
    await until(() => allSeen(ben));
    expect([phone.sounds.length, (await ana.me()).couple.marks.read]).toEqual([1, 0]);
  });

  test('a tap that the phone has no room for is felt, and acknowledged only once it is stored', async () => {
    const { ben, proxy } = await anaOnHerPhone();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    cleanUp(() => warn.mockRestore());
    phone.diskFull = true;
    await ben.tap();
    await until(() => phone.sounds.length === 1);
    expect(await storedTaps(ben)).toMatchObject([{ deliveredAt: null }]);
    phone.diskFull = false;
    proxy.cut();
    await until(() => allSeen(ben));
  });

  test("a newer server's pack is Default, and its kind a plain tap", async () => {
    const { app, ben, proxy, goOffline } = await anaOnHerPhone();
    await goOffline();
    proxy.onFrame = (frame: any) => {
      if (frame.type === 'ready') frame.me.user.packId = 'thunder';
      if (frame.type === 'tap') frame.tap.kind = 'wink';
    };
    proxy.setReachable(true);
    await app.until(selectCaughtUp);
    await ben.tap({ kind: 'hug' });
    await until(() => allSeen(ben));
    expect([app.read(selectArrivals), phone.sounds]).toMatchObject([[{ kind: 'thinking' }], ['pack_default.wav']]);
  });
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
    expect(app.read(selectStreak)).toEqual({ ...(await ana.me()).couple.streak, week: '-----b?', assumed: true });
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

  test('claims no missed day at an offline launch, and takes the word of the server once it answers', async () => {
    const { app, ana, ben, server, proxy, goOffline } = await anaOnHerPhone({ now: '2027-01-10T12:00:00Z' });
    await Promise.all([ana.tap(), ben.tap()]);
    await app.until((state) => selectStreak(state)?.current === 1);
    await goOffline();
    app.stop();
    await server.setClock('2027-01-12T12:00:00Z');
    setPhoneClock(Date.now() + 2 * 86_400_000);

    const reopened = drive(await launchApp());
    await reopened.until((state) => selectStreak(state)?.dayEndsAt.startsWith('2027-01-13'));
    expect(reopened.read(selectStreak)).toMatchObject({ current: 1, lapsed: false, assumed: true });
    proxy.setReachable(true);
    await reopened.until(selectOnline);
    expect(reopened.read(selectStreak)?.lapsed).toBe(true);
  });
});
