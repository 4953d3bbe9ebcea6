import { selectArrivals } from '@/store/alerts/arrivals';
import { selectOffline, selectOnline } from '@/store/space/connection';

import { until } from './app';
import { phone } from './phone';
import { anaOnHerPhone, storedTaps } from './world';

test('the socket closes in the background, and taps wait until the app opens', async () => {
  phone.permission = 'granted';
  const { app, ben, proxy } = await anaOnHerPhone();
  phone.setAppState('inactive');
  expect(app.read(selectOnline)).toBe(true);
  phone.setAppState('background');
  await until(() => proxy.openSockets === 0);
  await ben.tap();
  await ben.tap();
  expect(await storedTaps(ben)).toMatchObject([{ deliveredAt: null }, { deliveredAt: null }]);

  phone.setAppState('active');
  expect(app.read(selectOffline)).toBe(false);
  await until(async () => (await storedTaps(ben)).every((tap) => tap.seenAt));
  expect(app.read(selectArrivals)).toMatchObject([{ count: 2 }]);
  expect([phone.sounds.length, phone.notifications, phone.foregroundService]).toEqual([1, [], null]);
});

test('taps made just before leaving go out before the socket closes', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  proxy.delayMs = 100;
  app.tap();
  app.tap();
  phone.setAppState('background');
  await until(() => proxy.openSockets === 0);
  expect(await storedTaps(ben)).toHaveLength(2);
});
