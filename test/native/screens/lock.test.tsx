import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY_MS, MINUTE_MS } from '@/contract/days';
import { signOut } from '@/store/account/sign-out';
import { selectLockSet } from '@/store/privacy/lock';
import { selectPin, setPin } from '@/store/privacy/pin';
import { selectQueuedCount } from '@/store/space/taps';

import { until } from '../app';
import { phone } from '../phone';
import { anaOnHerPhone, setPhoneClock, storedTaps } from '../world';
import { findButton, openTab, press, restartApp, showApp, typeInto } from './show-app';

const PIN = '2580';

async function anaWithPin() {
  phone.permission = 'granted';
  const world = await anaOnHerPhone();
  await world.app.dispatch(setPin(PIN));
  await showApp(world.app);
  return world;
}

async function enter(digits: string) {
  await screen.findByLabelText('0 of 4 digits entered');
  for (const digit of digits) await press(digit);
}

const setAppState = (state: 'active' | 'inactive' | 'background') => act(async () => phone.setAppState(state));

async function leaveFor(ms: number) {
  await setAppState('background');
  setPhoneClock(Date.now() + ms);
  await setAppState('active');
}

const partnerShows = () => screen.queryAllByText(/Ben/).length > 0;

test('a PIN is chosen twice, covers the app when it next opens, and is needed to turn the lock off', async () => {
  const { app } = await anaOnHerPhone();
  await showApp(app);
  await openTab('Settings');
  await press(/^App lock/);
  await press('Choose a PIN');
  await enter(PIN);
  await enter('2581');
  await screen.findByText(/didn't match/);
  await enter(PIN);
  await enter(PIN);
  await screen.findByText('The lock is on');
  expect(phone.screenHidden).toBe(true);

  await restartApp(app);
  await screen.findByText('Enter your PIN');
  expect(partnerShows()).toBe(false);
  await enter(PIN);
  await openTab('Settings');
  await press(/^App lock/);
  await enter(PIN);
  await press('Turn the lock off');
  await findButton('Choose a PIN');
  expect(phone.screenHidden).toBe(false);
});

test('the app switcher sees nothing, a quick return needs no PIN, and a longer absence or a clock set back does', async () => {
  await anaWithPin();
  await setAppState('inactive');
  expect(partnerShows()).toBe(false);
  await leaveFor(0);
  expect(partnerShows()).toBe(true);

  for (const absence of [MINUTE_MS, -DAY_MS]) {
    await leaveFor(absence);
    expect(partnerShows()).toBe(false);
    await enter(PIN);
    await findButton('Send a tap');
  }
});

test('the lock covers an editor and its dialog, and loses nothing typed', async () => {
  await anaWithPin();
  await openTab('Settings');
  await press(/^Profile/);
  await typeInto('Display name', 'Anita');
  await press('Back');
  await findButton('Keep editing');
  await setAppState('inactive');
  expect(screen.queryByText('Keep editing')).toBeNull();

  await leaveFor(MINUTE_MS);
  expect([screen.queryByText('Keep editing'), screen.queryByDisplayValue('Anita')]).toEqual([null, null]);
  await enter(PIN);
  await press('Keep editing');
  expect(screen.getByDisplayValue('Anita')).toBeVisible();
});

test('no other PIN pad listens behind the lock', async () => {
  await anaWithPin();
  await openTab('Settings');
  for (const opensPad of [/^App lock/, 'Change PIN']) {
    await press(opensPad);
    await leaveFor(MINUTE_MS);
    expect(screen.getAllByLabelText('0 of 4 digits entered', { includeHiddenElements: true })).toHaveLength(1);
    await enter(PIN);
    await findButton('Back');
    await enter(PIN);
  }
});

test('a tap that reaches a locked app is delivered, but neither shown, read aloud nor seen until it opens', async () => {
  const { ben } = await anaWithPin();
  await leaveFor(MINUTE_MS);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await ben.tap({ kind: 'hug' });
  await until(async () => (await storedTaps(ben))[0].deliveredAt);
  expect([(await storedTaps(ben))[0].seenAt, partnerShows()]).toEqual([null, false]);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(JSON.stringify(phone.notifications)).not.toMatch(/Ben|hug/);

  await enter(PIN);
  await until(async () => (await storedTaps(ben))[0].seenAt);
});

test('five wrong guesses sign the device out, whatever the restarts and the clock', async () => {
  const { app, ana } = await anaWithPin();
  await leaveFor(MINUTE_MS);
  for (const guess of ['0000', '1111', '2222']) await enter(guess);
  await screen.findByText('Wrong PIN. 2 tries left.');

  setPhoneClock(Date.now() + 30 * DAY_MS);
  await restartApp(app);
  await enter('3333');
  await screen.findByText(/One more wrong try signs this device out/);
  await enter('4444');
  await screen.findByText(/The PIN was forgotten, or wrong too often/);
  await until(async () => (await ana.ok('GET', '/devices')).items.length === 1);
});

test('a forgotten PIN means signing in again, which removes it and sends what was waiting', async () => {
  const { app, ana, ben, server, proxy, goOffline } = await anaWithPin();
  await goOffline();
  app.tap('miss');
  await app.until((state) => selectQueuedCount(state) === 1);
  await leaveFor(MINUTE_MS);
  await press('Forgot your PIN?');
  await press('Sign in again');
  await screen.findByLabelText('E-mail');

  proxy.setReachable(true);
  await app.signIn(server, ana.email);
  await findButton('Send a tap');
  await until(async () => (await storedTaps(ben))[0]?.kind === 'miss');
  expect(app.read(selectLockSet)).toBe(false);
});

test('the PIN outlasts a revoked token, but not signing out', async () => {
  const { app, ana, server } = await anaWithPin();
  await ana.ok('DELETE', '/devices');
  await screen.findByText(/You were signed out/);
  await app.signIn(server, ana.email);
  await enter(PIN);
  await findButton('Send a tap');

  await app.dispatch(signOut());
  expect(phone.keychain.has('note-pin')).toBe(false);
});

test('a face or finger opens the app only once it has been allowed to, and the PIN still does', async () => {
  phone.biometrics = 'passes';
  const { app } = await anaWithPin();
  await openTab('Settings');
  await press(/^App lock/);
  await enter(PIN);
  expect(phone.biometricPrompts).toBe(0);
  fireEvent(await screen.findByLabelText('Use face or fingerprint'), 'valueChange', true);
  await app.until((state) => selectPin(state)?.biometrics);

  await leaveFor(MINUTE_MS);
  await screen.findByText('The lock is on');
  phone.biometrics = 'fails';
  await leaveFor(MINUTE_MS);
  await waitFor(() => expect(phone.biometricPrompts).toBe(3));
  await enter(PIN);
  await screen.findByText('The lock is on');
});

test('Unpair and Delete account ask for the PIN, although the app is open', async () => {
  await anaWithPin();
  await openTab('Settings');
  for (const row of [/^Unpair/, /^Delete account/]) {
    await press(row);
    await screen.findByText('Enter your PIN');
    expect(screen.queryByLabelText(/to confirm$/)).toBeNull();
    await enter(PIN);
    await screen.findByLabelText(/to confirm$/);
    await press('Back');
  }
});
