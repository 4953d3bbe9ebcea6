import { randomUUID } from 'node:crypto';

import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useDraft } from '@/hooks/space/use-draft';
import { useEntries } from '@/hooks/space/use-entries';
import { useMonthMarks } from '@/hooks/space/use-month-marks';
import { usePhoto } from '@/hooks/space/use-photo';
import { PROGRESS } from '@/services/sync/progress';
import { selectCouple, selectOwner, selectSessionExpired } from '@/store/account/session';
import { selectCaughtUp, selectUnread } from '@/store/space/space';
import { useSavedStatusesQuery } from '@/store/space/status-api';

import { launchApp, launchSignedIn, until } from './app';
import { cleanUp } from './clean-up';
import { SMALL_PHOTO } from './fakes/upload';
import { phone } from './phone';
import { anaOnHerPhone, drive, serverForTest } from './world';
import { type Person, newCouple, pair, signUp } from '../support/person';
import { wholeTimeline } from '../support/whole-timeline';

type Driven = ReturnType<typeof drive>;

const storageOf = (app: Driven) => app.services.storage.of(app.read(selectOwner)!);
const eventsOn = async (app: Driven) => (await app.entries()).map(({ key, ...event }) => event);

function mount<Value>({ store }: Driven, hook: () => Value) {
  // The real server's frames arrive when they will, outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const { result, unmount } = renderHook(hook, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  cleanUp(unmount);
  return result;
}

async function postWithPhoto(person: Person, title: string) {
  const photoId = (await person.upload(Buffer.from(SMALL_PHOTO.split(',')[1], 'base64'))).body.id;
  return person.post('/memories', { title, date: '2020-05-05', photoId });
}

test('what changed while the user stayed on Home is right in an offline Timeline', async () => {
  const { app, ben, goOffline } = await anaOnHerPhone();
  const { id } = await ben.post('/memories', { title: 'Porto', date: '2020-05-05' });
  await ben.ok('DELETE', `/memories/${id}`);
  await ben.post('/messages', { text: 'Wrong photo' });
  await app.until((state) => selectUnread(state).messageCount === 1);
  await goOffline();
  const timeline = mount(app, () => useEntries({}));
  await until(() => timeline.current.loaded);
  expect(timeline.current).toMatchObject({ entries: [{ message: { text: 'Wrong photo' } }], hasOlder: false });
  expect(phone.readFile('couples.db').includes('Porto')).toBe(false);
});

test('a new device shows what it lacks from the server, and fills itself across a restart', async () => {
  const { server, proxy } = await serverForTest();
  const { a: ana, b: ben, coupleId } = await newCouple(server);
  await ben.post('/memories', { title: 'Long ago', date: '2020-05-05' });
  for (let index = 0; index < 210; index += 1) {
    await (index % 2 ? ana : ben).ok('POST', '/messages', {
      clientId: randomUUID(),
      coupleId,
      text: `Number ${index}`,
    });
  }
  const otherDevice = await ana.connect();
  otherDevice.send({ type: 'marks', coupleId, read: 211 });
  await until(async () => (await ana.me()).couple.marks.read);

  let monthFails = 1;
  proxy.answers = ({ url = '' }) =>
    url.includes('cursor=') || (url.includes('calendar') && monthFails-- > 0) ? 503 : undefined;
  const app = drive(await launchSignedIn(proxy, ana));
  await until(async () => (await storageOf(app).read(PROGRESS))?.filledTo);
  const may = mount(app, () => ({
    month: useMonthMarks({ month: '2020-05' }),
    list: useEntries({ to: '2020-05-31' }),
  }));
  await until(() => may.current.month.error);
  await until(() => may.current.month.marks.has('2020-05-05') && may.current.list.entries.length === 1);
  app.stop();

  const pages: unknown[] = [];
  proxy.answers = ({ url }) => void (url?.startsWith('/timeline?coupleId') && pages.push(url));
  const reopened = drive(await launchApp());
  await until(async () => (await storageOf(reopened).read(PROGRESS))?.filled);
  expect(await eventsOn(reopened)).toEqual(await wholeTimeline(ana));

  const timeline = mount(reopened, () => useEntries({}));
  for (const held of [40, 80, 160]) {
    await until(() => timeline.current.entries.length === held);
    timeline.current.loadOlder();
  }
  await until(() => timeline.current.entries.length === 211);
  const [newest] = timeline.current.entries;
  await ben.tap();
  await until(() => timeline.current.entries.length === 212);
  expect(timeline.current.entries[1]).toBe(newest);
  expect(pages).toHaveLength(1);
});

test('a device that is ahead of the server fills itself again, and keeps its outbox', async () => {
  const { app, ana, ben, server, proxy, goOffline } = await anaOnHerPhone();
  for (const text of ['In the backup', 'Lost', 'Lost too']) await ben.post('/messages', { text });
  await until(async () => (await ana.me()).couple.marks.announced === 3);
  await goOffline();
  await server.stop();
  await server.query('DELETE FROM Post WHERE seq > 1');
  await server.query('UPDATE Ledger SET seq = 1');
  await server.query('UPDATE Membership SET receivedSeq = 0, announcedSeq = 0');
  await server.start();
  app.tap();
  proxy.setReachable(true);
  phone.setNetwork(true);
  await app.untilSent();
  await app.until(selectCaughtUp);
  await until(async () => (await storageOf(app).read(PROGRESS))?.filled);
  expect(await eventsOn(app)).toMatchObject([{ type: 'tap' }, { message: { text: 'In the backup' } }]);
});

test('a lost frame is one call, and a change of zone keeps a memory on its date', async () => {
  const { app, ana, ben, proxy } = await anaOnHerPhone();
  const calls: unknown[] = [];
  proxy.holds = ({ url }) => void (url?.startsWith('/changes') && calls.push(url));
  proxy.loses = ({ type }) => type === 'memory';
  await ben.post('/memories', { title: 'Porto', date: '2020-05-05' });
  await ben.post('/messages', { text: 'Remember?' });
  await app.until((state) => selectUnread(state).count === 2);

  await ana.ok('PUT', '/me', { timeZone: 'Asia/Tokyo' });
  await until(async () => (await app.entries())[1].at === '2020-05-05T14:59:59.999Z');
  expect([await eventsOn(app), calls.length]).toEqual([await wholeTimeline(ana), 1]);
});

test('a thumbnail recovers from a 503, and it, the month and the shortcuts are there offline', async () => {
  const { app, ana, ben, proxy, goOffline } = await anaOnHerPhone();
  await ana.ok('POST', '/saved-statuses', { clientId: randomUUID(), emoji: '🚆', message: 'On the train' });
  const { photoId } = await postWithPhoto(ben, 'Porto');
  const useAll = () => [
    usePhoto(photoId, 'thumbnail').uri,
    useSavedStatusesQuery().data?.length,
    useMonthMarks({ month: '2020-05' }).marks.size,
  ];
  const answers = [503];
  proxy.answers = ({ url }) => (url?.startsWith('/photos') ? answers.pop() : undefined);
  const online = mount(app, useAll);
  await until(() => online.current.every(Boolean));
  await goOffline();
  app.stop();

  const offline = mount(drive(await launchApp()), useAll);
  await until(() => offline.current.every(Boolean));
  expect(offline.current).toEqual([expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//), 1, 1]);
});

test('a past space is read from the server and never stored', async () => {
  const { app, ana, ben, server, coupleId } = await anaOnHerPhone();
  const { photoId } = await postWithPhoto(ben, 'Porto');
  await ana.ok('POST', '/unpair');
  const nextId = await pair(ana, await signUp(server, { name: 'Cleo' }));
  await app.until((state) => selectCouple(state)?.id === nextId && selectCaughtUp(state));
  const past = mount(app, () => [useEntries({ coupleId }).entries.length, usePhoto(photoId, 'thumbnail').uri]);
  await until(() => past.current.every(Boolean));
  expect(await app.entries()).toEqual([]);
  expect(String(phone.readFile('couples.db'))).not.toMatch(/Porto|image\/jpeg/);
});

test('a draft is there after the token is revoked and its user signs in again', async () => {
  const { app, ana, server } = await anaOnHerPhone();
  const { save } = mount(app, () => useDraft('memory:new')).current;
  for (const title of ['P', 'Po', 'Porto']) save({ title });
  await ana.ok('DELETE', '/devices');
  await app.until(selectSessionExpired);
  await app.signIn(server, ana.email);
  const editor = mount(app, () => useDraft('memory:new'));
  await until(() => editor.current.loaded);
  expect(editor.current.draft).toEqual({ title: 'Porto' });
});
