import { DAY_MS } from '@/contract/days';
import { wipeAccount } from '@/store/account/account';
import { selectClockOffset } from '@/store/account/session';
import { setPin } from '@/store/privacy/pin';
import { selectOnline } from '@/store/space/connection';

import { launchSignedIn, until } from './app';
import { phone } from './phone';
import { drive, serverForTest } from './world';
import { newCouple } from '../support/person';

jest.mock('@/services/device/time-zones', () => ({ deviceTimeZone: () => 'Europe/Lisbon' }));

test('a reminder waits for the evening, moves to tomorrow once the user has tapped, and goes with the account', async () => {
  const { server, proxy } = await serverForTest({ now: '2027-03-01T10:00:00Z' });
  const { a: ana, b: ben } = await newCouple(server, { timeZone: 'Europe/Berlin' });
  await Promise.all([ana.tap(), ben.tap()]);
  await server.advanceClock(DAY_MS);
  phone.permission = 'granted';
  const app = drive(await launchSignedIn(proxy, ana));
  const serverTimes = () =>
    phone.reminders.map(({ at }) =>
      new Date(Math.round((at + app.read(selectClockOffset)) / 60_000) * 60_000).toISOString(),
    );
  const untilScheduledFor = (instant: string) =>
    until(() => serverTimes().join() === instant, `a reminder at ${instant}`);

  await untilScheduledFor('2027-03-02T20:00:00.000Z');
  expect(phone.reminders[0]?.body).toMatch(/ends at 11:00\sPM/);

  proxy.setReachable(false);
  await app.until((state) => !selectOnline(state));
  app.tap();
  await untilScheduledFor('2027-03-03T20:00:00.000Z');

  await app.dispatch(setPin('1234'));
  await until(() => phone.reminders[0]?.title === 'You have a reminder');
  expect(JSON.stringify(phone.reminders)).not.toMatch(/streak|tap/);

  await app.dispatch(wipeAccount());
  await until(() => phone.reminders.length === 0);
});
