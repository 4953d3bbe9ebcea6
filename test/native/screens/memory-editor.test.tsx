import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { datePicker, library, sendPartsByAddress } from '../fakes/pickers';
import { anaOnHerPhone } from '../world';
import { findButton, openTab, press, showApp, typeInto } from './show-app';

jest.mock('expo-image-picker', () => jest.requireActual('../fakes/pickers').imagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/pickers').imageManipulator);
jest.mock('expo-file-system', () => jest.requireActual('../fakes/pickers').fileSystem);

beforeAll(sendPartsByAddress);
beforeEach(library.reset);

async function startMemory(title: string) {
  const world = await anaOnHerPhone({ now: '2027-01-10T15:30:00Z', ana: { timeZone: 'Asia/Tokyo' } });
  await showApp(world.app);
  await openTab('Timeline');
  await press('Add');
  await typeInto('Title', title);
  return world;
}

async function openDatePicker() {
  if (Platform.OS === 'ios') return (await screen.findByLabelText('Date')).props;
  await press('January 11, 2027');
  return datePicker.DateTimePickerAndroid.open.mock.lastCall[0];
}

test('a photo is held to 1600 px, uploaded, and leaves no file or disk cache on the phone', async () => {
  const { ben } = await startMemory('Cascais');
  await press('Add a photo');
  await findButton('Remove photo');
  expect(library.resizes).toEqual([{ height: 1600 }]);
  expect([...library.files]).toEqual([]);

  await press('Save');

  await findButton('Open the photo of Cascais');
  const [{ memory }] = (await ben.ok('GET', '/timeline')).events;
  expect((await ben.call('GET', `/photos/${memory.photoId}`)).headers['content-type']).toBe('image/jpeg');
  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    cachePolicy: 'memory',
    source: { uri: expect.stringMatching(/size=thumbnail$/), headers: { Authorization: expect.any(String) } },
  });
});

test('a small photo is not enlarged', async () => {
  library.photo = { width: 800, height: 600 };
  await startMemory('Cascais');
  await press('Add a photo');

  await findButton('Remove photo');
  expect(library.resizes).toEqual([]);
});

test('with photo access denied there is no photo control, and the memory still saves', async () => {
  library.permission = 'denied';
  await startMemory('Words alone');

  await waitFor(() => expect(screen.queryByText('Add a photo')).toBeNull());
  await press('Save');
  await findButton('Edit Words alone');
});

test('Picked date: the picker ends at the author’s today, and a date is saved as picked', async () => {
  const { ben } = await startMemory('Late ramen');
  const picker = await openDatePicker();
  expect(picker.maximumDate.toDateString()).toBe('Mon Jan 11 2027');

  await act(async () => picker.onValueChange({}, new Date(2027, 0, 5, 0, 30)));
  await press('Save');

  await findButton('Edit Late ramen');
  expect((await ben.ok('GET', '/timeline')).events).toMatchObject([{ memory: { date: '2027-01-05' } }]);
});

test('the author can delete a memory', async () => {
  await startMemory('A slip');
  await press('Save');
  await press('Edit A slip');
  await press('Delete memory');
  await press('Delete');

  await screen.findByText('Your story starts with a first tap.');
  expect(screen.queryByText('A slip')).toBeNull();
});
