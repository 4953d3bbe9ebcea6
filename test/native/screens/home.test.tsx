import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { PACKS } from '@/contract/packs';
import { guessPin, setPin } from '@/store/privacy/pin';
import { selectUnread } from '@/store/space/space';
import { newCouple } from '@/test/support/person';
import { startServer, type TestServer } from '@/test/support/server';

import { launchApp, launchSignedIn, until } from '../app';
import { cleanUp } from '../clean-up';
import { phone } from '../phone';
import { findButton, openTab, press, showApp } from './show-app';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.remove());

async function openHome() {
  const { a: ana, b: ben } = await newCouple(server);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await showApp(await launchSignedIn(server, ana));
  await findButton('Send a tap');
  return { ana, ben };
}

const expectSpoken = (words: string) =>
  waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(words));

test('a press pulses at once, is written to SQLite, and goes from Sent to a spoken Delivered', async () => {
  const { ben } = await openHome();
  phone.sql.length = 0;
  fireEvent.press(await findButton('Send a tap'));
  expect(phone.haptics).toEqual(['medium']);
  await screen.findByText('Sent');
  expect(phone.sql.join()).toMatch(/INSERT/);

  const socket = await ben.connect();
  cleanUp(() => socket.close());
  socket.send({ type: 'tap.received', ids: [(await socket.next('tap')).tap.id], seen: true });
  await screen.findByText('Delivered');
  await expectSpoken('Delivered');
});

test('an arriving tap plays the pack, and its banner is shown and spoken on another tab', async () => {
  const { ben } = await openHome();
  await openTab('Settings');
  await ben.tap({ kind: 'hug' });

  await expectSpoken('Hug, from Ben');
  await waitFor(() => expect(phone.sounds).toEqual([PACKS.default.soundFile]));
  if (Platform.OS === 'android') expect(phone.vibrations).toEqual([PACKS.default.hapticPattern]);
  else await waitFor(() => expect(phone.haptics).toHaveLength(PACKS.default.hapticPattern.length / 2));
});

test('what comes behind the lock is neither spoken nor cleared, and waits on Home', async () => {
  const { a: ana, b: ben } = await newCouple(server);
  const earlier = await launchSignedIn(server, ana);
  await earlier.store.dispatch(setPin('1234'));
  earlier.stop();
  const app = await launchApp();
  await showApp(app);
  await ben.post('/messages', { text: 'For your eyes only' });
  await until(() => selectUnread(app.store.getState()).messageCount === 1);
  expect(screen.queryByText('For your eyes only')).toBeNull();
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.join()).not.toMatch(/eyes/);

  await app.store.dispatch(guessPin('1234'));
  expect(await screen.findByRole('link', { name: /For your eyes only/ })).toBeVisible();
  expect(screen.getByHintText('1 unread')).toHaveAccessibleName('Timeline');
});

test('holding opens the four kinds without sending, and a screen reader has them as actions', async () => {
  const { ana } = await openHome();
  const lastKind = async () => (await ana.me()).couple.lastTap?.kind;
  await userEvent.longPress(await findButton('Send a tap'), { duration: 700 });
  await findButton('Goodnight');
  expect(await lastKind()).toBeUndefined();
  await press('Miss you');
  await waitFor(async () => expect(await lastKind()).toBe('miss'));

  const button = await findButton('Send a tap');
  const actions: { name: string; label: string }[] = button.props.accessibilityActions;
  expect(actions.map(({ label }) => label)).toEqual(['Thinking of you', 'Hug', 'Miss you', 'Goodnight']);
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: actions[3]!.name } });
  await waitFor(async () => expect(await lastKind()).toBe('goodnight'));
});

test("the partner's status, and a streak that both started, appear live", async () => {
  const { ben } = await openHome();
  await ben.ok('PUT', '/status', { emoji: '💼', message: 'In meetings' });
  await screen.findByText('In meetings');
  expect(screen.getByText('Updated just now')).toBeVisible();

  await ben.tap();
  await screen.findByLabelText('Ben: tapped today');
  await press('Send a tap');
  expect(await screen.findByLabelText('1 day streak')).toBeVisible();
});

test('notifications are asked for only on request; a refusal leaves the banner, until Settings allows them', async () => {
  phone.answer = 'denied';
  await openHome();
  await findButton('Turn on');
  expect(phone.permission).toBe('undetermined');
  await press('Turn on');
  await screen.findByText('Taps arrive only while the app is open');

  const [bannerButton] = screen.getAllByRole('button', { name: 'Settings' });
  fireEvent.press(bannerButton!);
  expect(Linking.openSettings).toHaveBeenCalled();
  act(() => phone.setAppState('background'));
  phone.permission = 'granted';
  act(() => phone.setAppState('active'));
  await waitFor(() => expect(screen.queryByText('Taps arrive only while the app is open')).toBeNull());
});

test('offline, Home says so and queues, and signing out warns about the waiting tap', async () => {
  await openHome();
  await server.stop();
  cleanUp(() => server.start());
  await screen.findByText(/You're offline/);
  await press('Send a tap');
  await screen.findByText('Queued');

  await openTab('Settings');
  await press(/^Sign out/);
  expect(await screen.findByText(/1 tap or entry hasn't been sent yet/)).toBeVisible();
});
