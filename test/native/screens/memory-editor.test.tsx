import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { Person } from '../../support/person';
import { datePicker, library, loadDownsampled, sendPartsByAddress } from '../fakes/pickers';
import { anaOnHerPhone } from '../world';
import { findButton, openTab, press, showApp, typeInto } from './show-app';

jest.mock('expo-image-picker', () => jest.requireActual('../fakes/pickers').imagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/pickers').imageManipulator);
jest.mock('expo-file-system', () => jest.requireActual('../fakes/pickers').fileSystem);
jest.mock('expo-sharing', () => jest.requireActual('../fakes/pickers').sharing);

beforeAll(sendPartsByAddress);
beforeAll(() => void Object.assign(Image, { loadAsync: loadDownsampled }));
beforeEach(library.reset);

async function startMemory(title: string) {
  const world = await anaOnHerPhone({ now: '2027-01-10T15:30:00Z', ana: { timeZone: 'Asia/Tokyo' } });
  await showApp(world.app);
  await openTab('Timeline');
  await press('Add');
  await typeInto('Title', title);
  return world;
}

async function storedEvents(person: Person) {
  const read = async () => (await person.ok('GET', '/timeline')).events;
  await waitFor(async () => expect(await read()).not.toEqual([]));
  return read();
}

async function openDatePicker() {
  if (Platform.OS === 'ios') return (await screen.findByLabelText('Date')).props;
  await press('January 11, 2027');
  return datePicker.DateTimePickerAndroid.open.mock.lastCall[0];
}

test('a photo is held to 1600 px, uploaded and saved, and leaves no file or disk cache on the phone', async () => {
  const { ben } = await startMemory('Cascais');
  await press('Add a photo');
  await findButton('Remove photo');
  expect(library.saved).toEqual({ width: 1200, height: 1600, format: 'jpeg' });
  expect(library.decoded?.height).toBe(Platform.OS === 'android' ? 1600 : 4032);
  expect([...library.files]).toEqual([]);

  await press('Save');

  await findButton('Open the photo of Cascais');
  const [{ memory }] = await storedEvents(ben);
  expect((await ben.call('GET', `/photos/${memory.photoId}`)).headers['content-type']).toBe('image/jpeg');
  await screen.findByText(/^You · /);
  await findButton('Open the photo of Cascais');
  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('none');

  await press('Open the photo of Cascais');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save photo' })).toBeEnabled());
  await press('Save photo');
  expect(library.handedOver).toEqual([{ name: expect.stringMatching(/^memory-2027-01-11.*\.jpg$/), start: 'ffd8' }]);
  expect([...library.files]).toEqual([]);
});

test('a downloaded story is handed over, and no copy stays behind, even of one that failed', async () => {
  await showApp((await anaOnHerPhone()).app);
  await openTab('Settings');

  library.diskFull = true;
  await press(/Download our story/);
  await screen.findByText(/^The download didn't finish/);
  expect([...library.files]).toEqual([]);

  library.diskFull = false;
  await press(/Download our story/);
  await screen.findByText(/open index\.html/);
  expect(library.handedOver).toEqual([{ name: expect.stringMatching(/^our-story-.*\.zip$/), start: '504b' }]);
  expect([...library.files]).toEqual([]);
});

test('a small PNG is not enlarged, and keeps its clear parts for the server to fill', async () => {
  Object.assign(library, { photo: { width: 800, height: 600 }, mimeType: 'image/png' });
  await startMemory('Cascais');
  await press('Add a photo');

  await findButton('Remove photo');
  expect(library.saved).toEqual({ width: 800, height: 600, format: 'webp' });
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
  expect(await storedEvents(ben)).toMatchObject([{ memory: { date: '2027-01-05' } }]);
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
