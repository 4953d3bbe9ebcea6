import { PACKS } from '@/contract/packs';
import { accountApi } from '@/store/account/account-api';
import { setPin } from '@/store/privacy/pin';
import { selectUnread } from '@/store/space/space';
import { selectOnline } from '@/store/space/connection';
import { askForNotifications, selectNotificationPermission } from '@/store/alerts/notifications';
import { selectUser } from '@/store/account/session';

import { launchApp, until } from './app';
import { android } from './fakes/android';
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
  await until(async () => (await ana.me()).user.pushToken === 'local:android');
  phone.setAppState('background');
  await ben.tap({ kind: 'hug' });
  await until(async () => (await storedTaps(ben))[0].deliveredAt);
  await ben.tap();
  await until(async () => (await storedTaps(ben))[1].deliveredAt);

  const titles = phone.notifications.map(({ title }) => title);
  // Android reads a title as HTML.
  expect(titles).toEqual(['{{count}} &lt;b&gt;Ben sent you a hug', '{{count}} &lt;b&gt;Ben sent you 2 taps']);
  expect(phone.tray.size).toBe(1);
  expect(await storedTaps(ben)).toMatchObject([{ seenAt: null }, { seenAt: null }]);

  phone.setAppState('active');
  await until(async () => (await storedTaps(ben)).every((tap) => tap.seenAt));
  expect(app.read(selectUnread).tapCount).toBe(2);
  expect([phone.sounds, phone.vibrations, phone.tray.size]).toEqual([[], [], 0]);
});

test('after a reboot the trigger brings the listener back, with no screen', async () => {
  const { app, ben } = await listening();
  expect(phone.trigger).toMatchObject({ interval: 15, timeUnit: 'MINUTES' });
  app.stop();
  phone.setAppState('background');
  phone.foregroundService = null;
  await Promise.all([launchApp(), android.fireTrigger()]);
  await ben.tap();
  await until(() => phone.notifications.length === 1);
  expect([phone.foregroundService, phone.trigger]).not.toContain(null);
});

test('"Tap back" answers in kind without opening the app, even if the press is what starts it', async () => {
  const { app, ana, ben } = await listening();
  const sentByAna = async () => (await storedTaps(ben)).filter((tap) => tap.senderId === ana.id).map((tap) => tap.kind);
  phone.setAppState('background');
  await ben.tap({ kind: 'hug' });
  await android.pressAction(await until(() => phone.notifications[0]!), 'Tap back');
  expect(await sentByAna()).toEqual(['hug']);

  await ben.tap({ kind: 'goodnight' });
  const second = await until(() => phone.notifications[1]!);
  app.stop();
  await Promise.all([launchApp(), android.pressAction(second, 'Tap back')]);
  expect(await sentByAna()).toEqual(['hug', 'goodnight']);
});

test("with a lock, a notification names no one and can't be answered", async () => {
  const { app, ben } = await listening();
  await app.dispatch(setPin('1234'));
  phone.setAppState('background');
  await ben.tap({ kind: 'hug' });
  const notification = await until(() => phone.notifications[0]!);
  expect(notification.title).toBe('Something is waiting for you');
  expect(JSON.stringify(notification)).not.toMatch(/Ben|hug|Tap back/);
});

test('the lock screen shows no message text', async () => {
  const { ben } = await listening();
  phone.setAppState('background');
  await ben.post('/messages', { text: 'Meet me in Lisbon' });
  await until(() => phone.notifications.length === 1);
  expect(phone.notifications[0]?.title).toMatch(/sent you a message$/);
  expect(JSON.stringify(phone.notifications)).not.toContain('Lisbon');
});

test('a notification has the chosen pack, and Default once premium ends', async () => {
  const { app, ana, ben, server } = await listening();
  async function channelOfNextTap() {
    phone.notifications.length = 0;
    await ben.tap();
    const notification = await until(() => phone.notifications[0]!);
    return phone.channels.get(notification.android?.channelId);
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

test('turning notifications off stops the service for good, and then the socket closes in the background', async () => {
  const { app, proxy } = await listening();
  await app.dispatch(updateMe({ notificationsOn: false })).unwrap();
  await android.serviceTask;
  expect([phone.foregroundService, phone.trigger]).toEqual([null, null]);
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
