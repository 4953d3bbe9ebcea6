import { PACKS } from '@/contract/packs';
import { accountApi } from '@/store/account/account-api';
import { selectArrivals } from '@/store/alerts/arrivals';
import { selectOnline } from '@/store/space/connection';
import { askForNotifications, selectNotificationPermission } from '@/store/alerts/notifications';
import { selectUser } from '@/store/account/session';

import { launchApp, until } from './app';
import { phone } from './phone';
import { anaOnHerPhone, setPhoneClock, storedTaps } from './world';

const updateMe = accountApi.endpoints.updateMe.initiate;

async function listening() {
  const world = await anaOnHerPhone({ ben: { name: '{{count}} <b>Ben' } });
  expect(world.app.read(selectNotificationPermission)).toBe('undetermined');
  expect(phone.foregroundService).toBeNull();
  await world.app.dispatch(askForNotifications());
  await until(() => phone.foregroundService);
  return world;
}

test('the foreground service keeps the socket, and a tap in the pocket is Delivered but not yet seen', async () => {
  const { app, ana, ben } = await listening();
  expect(phone.foregroundService).toMatchObject({ foregroundServiceType: ['remoteMessaging'] });
  await until(async () => (await ana.me()).user.pushToken === 'local:android');
  phone.setAppState('background');
  await ben.tap({ kind: 'hug' });
  await until(async () => (await storedTaps(ben))[0].deliveredAt);
  await ben.tap();
  await until(async () => (await storedTaps(ben))[1].deliveredAt);

  const titles = phone.notifications.map(({ content }) => content.title);
  expect(titles).toEqual(['{{count}} <b>Ben sent you a hug', '{{count}} <b>Ben sent you 2 taps']);
  expect(phone.tray.size).toBe(1);
  expect(await storedTaps(ben)).toMatchObject([{ seenAt: null }, { seenAt: null }]);

  phone.setAppState('active');
  await until(async () => (await storedTaps(ben)).every((tap) => tap.seenAt));
  expect(app.read(selectArrivals)).toMatchObject([{ count: 2 }]);
  expect([phone.sounds, phone.vibrations, phone.tray.size]).toEqual([[], [], 0]);
});

test('brought back by Android with no screen, the app listens again', async () => {
  const { app, ben } = await listening();
  app.stop();
  phone.setAppState('background');
  phone.foregroundService = null;
  await launchApp();
  await ben.tap();
  await until(() => phone.notifications.length === 1);
});

test('the lock screen shows no message text', async () => {
  const { ben } = await listening();
  phone.setAppState('background');
  await ben.post('/messages', { text: 'Meet me in Lisbon' });
  await until(() => phone.notifications.length === 1);
  expect(phone.notifications[0]?.content.title).toMatch(/sent you a message$/);
  expect(JSON.stringify(phone.notifications)).not.toContain('Lisbon');
});

test('Pack change', async () => {
  const { app, ana, ben, server } = await listening();
  async function channelOfNextTap() {
    phone.notifications.length = 0;
    await ben.tap();
    const { trigger } = await until(() => phone.notifications[0]!);
    return phone.channels.get((trigger as { channelId: string }).channelId);
  }
  const { user } = await ana.ok('POST', '/billing/test-purchase', { planId: 'monthly' });
  await app.dispatch(updateMe({ packId: 'chimes' })).unwrap();
  phone.setAppState('background');
  expect(await channelOfNextTap()).toMatchObject({
    sound: 'pack_chimes.wav',
    vibrationPattern: PACKS.chimes.hapticPattern,
  });

  // No frame says that premium has ended.
  await server.setClock(user.premiumUntil);
  setPhoneClock(Date.parse(user.premiumUntil) + 60_000);
  phone.setAppState('active');
  phone.setAppState('background');
  expect(app.read(selectUser)).toMatchObject({ isPremium: false, packId: 'default' });
  expect(await channelOfNextTap()).toMatchObject({
    sound: 'pack_default.wav',
    vibrationPattern: PACKS.default.hapticPattern,
  });
});

test('turning notifications off stops the service, and then the socket closes in the background', async () => {
  const { app, proxy } = await listening();
  await app.dispatch(updateMe({ notificationsOn: false })).unwrap();
  await until(() => phone.foregroundService === null);
  phone.setAppState('background');
  await until(() => proxy.openSockets === 0);
  expect(app.read(selectOnline)).toBe(false);
});

test("a refusal is remembered, and a change in the system's settings is noticed on return", async () => {
  const { app } = await anaOnHerPhone();
  phone.answer = 'denied';
  await app.dispatch(askForNotifications());
  expect([app.read(selectNotificationPermission), phone.foregroundService]).toEqual(['denied', null]);
  phone.setAppState('background');
  phone.permission = 'granted';
  phone.setAppState('active');
  await until(() => phone.foregroundService);
});
