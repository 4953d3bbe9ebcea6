import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { anaOnHerPhone } from '../world';
import { findButton, press, showApp, typeInto } from './show-app';

test('a dialog over an editor presents no second modal, so the space can end under both', async () => {
  const { app, ben } = await anaOnHerPhone();
  await showApp(app);
  await press('Message');
  await typeInto('Message', 'Half a thought');
  await press('Close');
  await findButton('Keep editing');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);

  await ben.ok('POST', '/unpair');
  await screen.findByText('Your space has closed');
  expect(screen.queryByText('Keep editing', { includeHiddenElements: true })).toBeNull();
});
