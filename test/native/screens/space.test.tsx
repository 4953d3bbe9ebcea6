import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PACKS } from '@/contract/packs';

import { launchApp } from '../app';
import { phone } from '../phone';
import { anaOnHerPhone } from '../world';
import { findButton, openTab, press, showApp, typeInto } from './show-app';

async function openApp() {
  const world = await anaOnHerPhone({ now: '2027-03-10T12:00:00Z' });
  await showApp(world.app);
  return world;
}

async function choose(role: 'radio' | 'checkbox', name: string | RegExp) {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

test('the status editor saves a shortcut and sets the status', async () => {
  const { ben } = await openApp();
  await press('Set status');
  await choose('radio', '💼');
  await typeInto('Status message', 'In meetings');
  await press('Save as shortcut');
  await findButton('Use 💼 In meetings');
  await screen.findByText('Saved as a shortcut');

  await press('Set');

  await waitFor(() => expect(screen.queryByLabelText('Status message')).toBeNull());
  expect((await ben.me()).couple.partner.status).toMatchObject({ emoji: '💼', message: 'In meetings' });
});

test('a double tap on a shortcut sets the status once, however slow the storage', async () => {
  const { app, ana, ben } = await openApp();
  await ana.post('/saved-statuses', { emoji: '🚗', message: 'Driving' });
  await press('Set status');
  const shortcut = await findButton('Use 🚗 Driving');
  fireEvent.press(shortcut);
  fireEvent.press(shortcut);

  await findButton('Your status: 🚗 Driving');
  await app.untilSent();
  expect((await ben.ok('GET', '/timeline')).events).toHaveLength(1);
});

test('a message written offline is Queued on the timeline, and is sent once', async () => {
  const { ben, proxy, goOffline } = await openApp();
  await press('Message');
  await typeInto('Message', 'From the tunnel');
  await goOffline();
  await press('Send');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Send' })).toBeNull());
  await openTab('Timeline');
  expect(await screen.findByTestId('timeline-entry')).toHaveTextContent(/From the tunnel.*Queued/);

  proxy.setReachable(true);

  await waitFor(() => expect(screen.getByTestId('timeline-entry')).toHaveTextContent(/You · 12:0/));
  expect((await ben.ok('GET', '/timeline')).events).toMatchObject([{ message: { text: 'From the tunnel' } }]);
});

test('the timeline fills live, filters, and is read from SQLite after a restart with no network', async () => {
  const { app, ben, proxy } = await openApp();
  await openTab('Timeline');
  await screen.findByText('Your story starts with a first tap.');
  await ben.ok('PUT', '/status', { emoji: '📚', message: 'Studying' });
  await ben.post('/memories', { title: 'Porto', date: '2027-03-02' });
  await screen.findByText('Porto');
  await findButton('March 2, 2027, activity from Ben');
  expect(screen.queryByRole('button', { name: 'Edit Porto' })).toBeNull();

  await choose('checkbox', 'Statuses');
  await waitFor(() => expect(screen.getAllByTestId('timeline-entry')).toHaveLength(1));
  await screen.findByText('📚 Studying');

  screen.unmount();
  app.stop();
  proxy.setReachable(false);
  await showApp(await launchApp());
  await openTab('Timeline');
  expect(await screen.findAllByTestId('timeline-entry')).toHaveLength(2);
  await findButton('March 2, 2027, activity from Ben');
});

test('a past space opens read-only', async () => {
  const { ana, ben } = await openApp();
  await ana.post('/memories', { title: 'Porto', date: '2027-03-02' });
  await ben.ok('DELETE', '/me');

  await press(/Former partner/);

  await screen.findByText('Porto');
  await screen.findByText('Read-only. This space will be deleted on April 9, 2027.');
  expect(screen.queryByRole('button', { name: /^(Add|Edit)/ })).toBeNull();
});

test('a test purchase from Stats unlocks the charts and removes the ad', async () => {
  const { ben } = await openApp();
  await screen.findByTestId('ad-slot');
  await ben.tap();
  await openTab('Stats');
  await waitFor(() => expect(screen.getByTestId('totalTaps')).toHaveTextContent(/Total taps1$/));

  await press('Unlock with Premium');
  await press('Make a test purchase');
  await press('Confirm');
  await screen.findByText('You have Premium');
  await press('Close');

  await screen.findByLabelText('Taps by month. March 2027: you 0, Ben 1');
  await screen.findByLabelText(/^Taps by hour\. 12\sPM: 1$/);
  expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
});

test('a locked pack can be previewed, and chosen once premium is bought', async () => {
  const { ana } = await openApp();
  await openTab('Settings');
  await press(/Sound and haptic pack/);
  await screen.findByRole('radio', { name: 'Chimes, locked: needs Premium' });

  await press('Preview Chimes');
  await waitFor(() => expect(phone.sounds).toEqual([PACKS.chimes.soundFile]));
  if (Platform.OS === 'android') expect(phone.vibrations).toEqual([PACKS.chimes.hapticPattern]);
  else await waitFor(() => expect(phone.haptics).not.toEqual([]));

  await ana.ok('POST', '/billing/test-purchase', { planId: 'monthly' });
  await waitFor(() => expect(screen.queryByLabelText(/locked/)).toBeNull());
  await choose('radio', 'Chimes');
  await waitFor(async () => expect((await ana.me()).user.packId).toBe('chimes'));
});
