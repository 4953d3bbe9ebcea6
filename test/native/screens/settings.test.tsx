import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { call, newCouple } from '@/test/support/person';
import { startServer, type TestServer } from '@/test/support/server';

import { launchSignedIn } from '../app';
import { phone } from '../phone';
import { findButton, openTab, press, showApp, typeInto } from './show-app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.remove());

async function openSettings() {
  phone.permission = 'granted';
  const { a: ana, b: ben } = await newCouple(server);
  await showApp(await launchSignedIn(server, ana));
  await openTab('Settings');
  return { ana, ben };
}

test('Settings says what alerts this phone, saves the toggle and opens Support', async () => {
  const { ana } = await openSettings();
  await screen.findByText(
    Platform.OS === 'ios' ? /On iPhone, taps wait until you open the app/ : /Alerts come while the app is closed too/,
  );
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);
  await waitFor(async () => expect((await ana.me()).user.notificationsOn).toBe(false));

  await press(/^Support/);
  expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/support`);
});

test('the profile is edited, and Settings shows the change', async () => {
  await openSettings();
  await press(/^Profile/);
  await typeInto('Display name', 'Anita');
  await press('Save');
  expect(await findButton(/Anita/)).toBeVisible();
});

test('choosing a password keeps this phone signed in, as the only device', async () => {
  const { ana } = await openSettings();
  await press(/^Password/);
  await press('Send code');
  await typeInto('Code', await server.codeFor(ana.email));
  await typeInto('New password', 'a long way round');
  await press('Save password');

  await findButton(/Change your password/);
  await press(/^Signed-in devices/);
  await screen.findByText('You are signed in nowhere else.');
  const reply = await call(server, 'POST', '/auth/password', { email: ana.email, password: 'a long way round' });
  expect(reply.status).toBe(200);
});

test('unpairing leads to Pairing, where the past space turns to "Former partner" once they delete', async () => {
  const { ben } = await openSettings();
  await press(/End your space with Ben/);
  await screen.findByText(/read the timeline for 30 days/);
  expect(await findButton('Download our story')).toBeVisible();
  await typeInto('Type UNPAIR to confirm', ' unpair');
  await press('Unpair');
  await findButton('Regenerate');
  await findButton(/^Ben/);

  await ben.ok('DELETE', '/me');
  expect(await findButton(/^Former partner/)).toBeVisible();
});

test('deleting the account takes the token out of the keychain and returns to Welcome', async () => {
  const { ana } = await openSettings();
  await press(/^Delete account/);
  await typeInto('Type DELETE to confirm', 'DELETE');
  await press('Delete my account');

  await screen.findByText('Your account has been deleted');
  expect(await findButton('Continue')).toBeVisible();
  expect(phone.keychain.has('session-token')).toBe(false);
  expect((await ana.call('GET', '/me')).status).toBe(401);
});
