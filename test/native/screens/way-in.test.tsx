import { writeFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';

import { DAY_MS } from '@/contract/days';
import { newCouple, signIn, signUp } from '@/test/support/person';
import { startServer, type TestServer } from '@/test/support/server';
import { startSmtp } from '@/test/support/smtp';

import { launchApp, launchSignedIn } from '../app';
import { cleanUp } from '../clean-up';
import { phone } from '../phone';
import { gate, serverForTest } from '../world';
import { findButton, press, restartApp, showApp, typeInto } from './show-app';

const mockWritten = jest.fn();
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: { toDataURL: (_view: unknown, _options: unknown, done: (base64: string) => void) => done('iVBO\nRw0K') },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {},
  File: function File(folder: string, name: string) {
    return { uri: `${folder}/${name}`, create: () => undefined, write: mockWritten };
  },
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.remove());

test('a newcomer pastes the invitation as the server address, and its code waits through sign-in and profile', async () => {
  const { code } = await (await signUp(server, { name: 'Ben' })).ok('POST', '/pairing/code');
  await showApp(await launchApp());
  await press('Continue');

  await typeInto('Address', 'not an address');
  await press('Continue');
  await screen.findByText(/Enter an address such as/);
  await typeInto('Address', `My code is ${code}: ${server.url}/join#${code}`);
  await press('Continue');

  await typeInto('E-mail', ' Ana@Example.COM ');
  expect(await findButton(/Change server/)).toHaveTextContent(new URL(server.url).host, { exact: false });
  await press('Send code');
  await typeInto('Code', await server.codeFor('ana@example.com'));
  await press('Sign in');

  await typeInto('Display name', 'Ana');
  await press(/^Time zone/);
  await typeInto('City or country', 'são paulo');
  await press(/Sao Paulo/);
  await findButton(/America\/Sao Paulo/);
  await press('Continue');

  expect(await screen.findByLabelText("Partner's code")).toHaveDisplayValue(code);
  await press('Join');
  expect(await screen.findByRole('heading', { name: 'Ben' })).toBeVisible();
  expect(phone.keychain.get('session-token')).toBeDefined();
});

test('Share sends an invitation picture with the code and the address, and Copy the same as text', async () => {
  const ana = await signUp(server);
  await showApp(await launchSignedIn(server, ana));
  await press('Share');
  const { code } = await ana.ok('GET', '/pairing/code');
  await screen.findByLabelText(`An invitation with the code ${code} and the address ${server.url}`);
  jest.mocked(Sharing.shareAsync).mockReturnValueOnce(gate().opened);
  await press('Share picture');

  // On iOS the preview would lie over the share sheet, which is still open.
  expect(screen.queryByText('Share picture')).toBeNull();
  expect(mockWritten).toHaveBeenCalledWith('iVBORw0K', { encoding: 'base64' });
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    'file:///cache/invitation.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
  await press('Copy');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringContaining(`${server.url}/join#${code}`));
});

test('the link that opened the app fills in "Enter code", and waits for Join', async () => {
  const ben = await signUp(server, { name: 'Ben' });
  const { code } = await ben.ok('POST', '/pairing/code');
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(`couples://join#${code}`);
  await showApp(await launchSignedIn(server, await signUp(server)));

  await waitFor(() => expect(screen.getByLabelText("Partner's code")).toHaveDisplayValue(code));
  expect((await ben.me()).couple).toBeNull();
});

test('an invitation opened while paired is answered, and changes nothing', async () => {
  const { a: ana, coupleId } = await newCouple(server);
  const { code } = await (await signUp(server)).ok('POST', '/pairing/code');
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(`couples://join#${code}`);
  await showApp(await launchSignedIn(server, ana));

  await screen.findByText(/You already have a partner/);
  expect((await ana.me()).couple?.id).toBe(coupleId);
});

test('an app that restarts while the code is being fetched returns to the code field', async () => {
  const { email } = await signUp(server);
  const first = await launchApp(server.url);
  await showApp(first);
  await press('Continue');
  await typeInto('E-mail', email);
  await press('Send code');
  await screen.findByLabelText('Code');

  await restartApp(first);
  await typeInto('Code', await server.codeFor(email));
  await press('Sign in');
  expect(await findButton('Regenerate')).toBeVisible();
});

test("a mail server that refuses is told in the server's words, and an earlier code can still be entered", async () => {
  const smtp = await startSmtp({ onConnect: (_, done) => done(new Error('Go away')) });
  cleanUp(smtp.close);
  const env = {
    SMTP_URL: smtp.url,
    MAIL_FROM: 'us@example.com',
    PUBLIC_URL: 'https://us.example.com',
    ALLOWED_EMAILS: 'anyone',
  };
  await showApp(await launchApp((await serverForTest({ env })).server.url));
  await press('Continue');
  await typeInto('E-mail', 'ana@example.com');
  await press('Send code');
  await screen.findByText(/^The mail server refused/);
  await press('I already have a code');
  expect(await screen.findByLabelText('Code')).toBeVisible();
});

test("whoever is signed out by a restore is told the backup's date", async () => {
  const { server: restored } = await serverForTest();
  const ana = await signUp(restored);
  await showApp(await launchSignedIn(restored, ana));
  await findButton('Regenerate');
  const notice = { takenAt: '2020-03-05T12:00:00.000Z', restoredAt: new Date().toISOString() };
  writeFileSync(`${restored.dataDir}/restored.json`, JSON.stringify(notice));
  await restored.restart();
  await ana.ok('POST', '/auth/signout');
  expect(await screen.findByText(/restored from a backup made Mar \d, 2020/)).toBeVisible();
});

test('Regenerate on another device replaces the code on show here', async () => {
  const ana = await signUp(server);
  await showApp(await launchSignedIn(server, ana));
  await screen.findByTestId('pairing-code');
  const { code } = await (await signIn(server, ana.email)).ok('POST', '/pairing/code');
  expect(await screen.findByText(code)).toBeVisible();
});

test('whoever comes back after their code has expired is told that the one on show is new', async () => {
  const ana = await signUp(server);
  const { code } = await ana.ok('POST', '/pairing/code');
  await server.advanceClock(DAY_MS);
  await showApp(await launchSignedIn(server, ana));
  await screen.findByText(`Your code ${code} has expired. Give your partner this new one.`);
  expect(screen.getByTestId('pairing-code')).not.toHaveTextContent(code);
});

test('storage that cannot be opened is explained, and Try again recovers', async () => {
  const warned = jest.spyOn(console, 'warn').mockImplementation();
  const first = await launchSignedIn(server, await signUp(server));
  first.stop();
  [...phone.keychain.keys()].forEach((name) => phone.locked.add(name));
  await showApp(await launchApp());
  await screen.findByText("Can't open this device's storage");

  phone.locked.clear();
  await press('Try again');
  expect(await findButton('Regenerate')).toBeVisible();
  warned.mockRestore();
});
