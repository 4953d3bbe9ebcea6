import { act, screen, waitFor } from '@testing-library/react-native';

import * as flame from '@/components/streak/flame';

import { findButton, press, showApp } from './show-app';
import { until } from '../app';
import { cleanUp } from '../clean-up';
import { phone } from '../phone';
import { anaOnHerPhone, storedTaps } from '../world';

test('the battery exemption is asked for with its reason, until it is given', async () => {
  Object.assign(phone, { permission: 'granted', batterySaving: true });
  await showApp((await anaOnHerPhone()).app);
  await press('Fix');
  await screen.findByText(/stops them after a restart/);
  await press('Open the list');
  act(() => phone.setAppState('background'));
  act(() => phone.setAppState('active'));
  await waitFor(() => expect(screen.queryByText('Battery saving can delay taps.')).toBeNull());
});

test('a screen that fails to draw gives way to one that reopens it, and taps still go out', async () => {
  const { app, ben } = await anaOnHerPhone();
  const logs = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')].map((log) => log.mockImplementation());
  cleanUp(() => logs.forEach((log) => log.mockRestore()));
  const broken = jest.spyOn(flame, 'Flame').mockImplementation(() => {
    throw new Error('A part that fails');
  });
  await showApp(app);
  await screen.findByText('Something went wrong');
  app.tap();
  await until(async () => (await storedTaps(ben)).length === 1);

  broken.mockRestore();
  await press('Reopen');
  await findButton('Send a tap');
});
