import { screen } from '@testing-library/react-native';

import { signOut } from '@/store/account/sign-out';

import type { FaultyProxy } from '../../simulation/faulty-proxy';
import { launchApp, until } from '../app';
import { phone } from '../phone';
import { anaOnHerPhone } from '../world';
import { findButton, openTab, press, restartApp, showApp, typeInto } from './show-app';

type World = Awaited<ReturnType<typeof anaOnHerPhone>>;

/** The server does what was asked, and its reply never comes. With `thenOffline`, nothing else gets through either. */
function loseReplyTo(proxy: FaultyProxy, route: string, { thenOffline = false } = {}) {
  proxy.holds = ({ method, url }) => {
    if (`${method} ${url}` !== route) return undefined;
    proxy.holds = () => undefined;
    if (thenOffline) proxy.setReachable(false);
    return Promise.reject(new Error('lost'));
  };
}

async function openSetting(row: RegExp) {
  const world = await anaOnHerPhone();
  await showApp(world.app);
  await openTab('Settings');
  await press(row);
  return world;
}

describe('the partner who was left', () => {
  test('finds a quiet screen on coming back, until they go on, and no pairing code is made before', async () => {
    const { app, ana, ben } = await anaOnHerPhone();
    app.stop();
    await ben.ok('POST', '/unpair');
    const reopened = await launchApp();
    await showApp(reopened);
    await screen.findByText(/^Ben unpaired on/);
    expect(screen.getByText(/You can read and download it until/)).toBeVisible();
    expect(screen.getByText(/deletes their account.*at once/)).toBeVisible();
    expect(await findButton('Download our story')).toBeVisible();
    expect((await ana.call('GET', '/pairing/code')).status).toBe(404);

    await press('Continue');
    await findButton('Regenerate');
    await restartApp(reopened);
    expect(await findButton('Regenerate')).toBeVisible();
  });

  test('is told after signing in, and that a deleted account took its entries', async () => {
    const { app, ana, ben, server } = await anaOnHerPhone();
    await app.dispatch(signOut());
    await ben.ok('DELETE', '/me');
    await showApp(app);
    await app.signIn(server, ana.email);
    await screen.findByText(/Their entries went with their account/);
    expect(await findButton(/^Former partner/)).toBeVisible();
  });
});

test('signing out offline revokes the token when the network returns, after a restart too', async () => {
  const { app, ana, proxy, goOffline } = await anaOnHerPhone();
  const deviceCount = async () => (await ana.ok('GET', '/devices')).items.length;
  await goOffline();
  await app.dispatch(signOut());
  app.stop();
  await launchApp();
  expect(await deviceCount()).toBe(2);

  proxy.setReachable(true);
  phone.setNetwork(true);
  await until(() => !phone.keychain.has('note-revocations'));
  expect(await deviceCount()).toBe(1);
});

describe('a lost reply', () => {
  async function deleteAccount() {
    await typeInto('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');
  }

  async function savePassword({ server, ana }: World) {
    await press('Send code');
    await screen.findByLabelText('Code');
    await typeInto('Code', await server.codeFor(ana.email));
    await typeInto('New password', 'a long way round');
    await press('Save password');
  }

  async function buy() {
    await press('Make a test purchase');
    await press('Confirm');
  }

  const ACTIONS = [
    {
      row: /^Delete account/,
      route: 'DELETE /me',
      act: deleteAccount,
      done: 'Your account has been deleted',
      doubt: /may or may not have been deleted/,
      later: /it was most likely deleted/,
    },
    {
      row: /^Password/,
      route: 'POST /auth/verify-code',
      act: savePassword,
      done: 'Password saved',
      doubt: /may or may not have been saved/,
      later: /Your new password may have been saved/,
    },
    {
      row: /^Premium/,
      route: 'POST /billing/test-purchase',
      act: buy,
      done: 'Premium is on',
      doubt: /may have gone through/,
      later: 'You have Premium',
    },
  ];

  test.each(ACTIONS)('to $route is followed up, and the app says what happened', async ({ row, route, act, done }) => {
    const world = await openSetting(row);
    loseReplyTo(world.proxy, route);
    await act(world);
    expect(await screen.findByText(done)).toBeVisible();
  });

  test.each(ACTIONS)('to $route, with the link then down, is told as what may have happened', async (action) => {
    const world = await openSetting(action.row);
    loseReplyTo(world.proxy, action.route, { thenOffline: true });
    await action.act(world);
    await screen.findByText(action.doubt);

    world.proxy.setReachable(true);
    phone.setNetwork(true);
    expect(await screen.findByText(action.later)).toBeVisible();
  });
});
