import { selectPartner, selectSessionExpired, selectStreak } from '@/store/account/session';
import { selectSocketBlocked } from '@/store/space/connection';
import { selectOwnStatus, selectRecentMessages, selectSpaceLoaded, selectWaitingCount } from '@/store/space/space';
import { selectLastTap } from '@/store/space/taps';
import {
  addMemory,
  clearStatus,
  discardRefused,
  editMemory,
  removeMemory,
  sendMessage,
  setStatus,
} from '@/store/space/writes';

import { launchApp, until } from './app';
import { sendPartsByAddress } from './fakes/pickers';
import { SMALL_PHOTO } from './fakes/upload';
import { phone } from './phone';
import { anaOnHerPhone, drive, gate, setPhoneClock } from './world';
import { pair, signUp } from '../support/person';
import { wholeTimeline } from '../support/whole-timeline';

const porto = { title: 'Porto', note: 'Rain', date: '2020-05-05', photo: null };
const withPhoto = { ...porto, photo: { dataUri: SMALL_PHOTO } };
const memoriesIn = (events: any[]) => events.flatMap(({ memory }) => memory ?? []);

beforeAll(sendPartsByAddress);

test('a message written offline survives a restart, is sent once, and counts for the day it was written', async () => {
  const { app, ben, server, proxy, goOffline } = await anaOnHerPhone({ now: '2027-01-10T23:50:00Z' });
  await ben.tap();
  await goOffline();
  await app.dispatch(sendMessage({ text: 'Goodnight' }));
  app.stop();
  await server.advanceClock(8 * 3_600_000);
  setPhoneClock(Date.now() + 8 * 3_600_000);

  const reopened = drive(await launchApp());
  await reopened.until(selectSpaceLoaded);
  const [queued] = reopened.read(selectRecentMessages);
  expect(queued).toMatchObject({ message: { text: 'Goodnight' }, pending: { state: 'queued' } });
  const counts = new Set<number>();
  reopened.store.subscribe(() => counts.add(reopened.read(selectRecentMessages).length));
  proxy.setReachable(true);
  await reopened.untilSent();

  const [stored, ...older] = await wholeTimeline(ben);
  expect([stored.at.slice(0, 10), older.length, [...counts]]).toEqual(['2027-01-10', 1, [1]]);
  expect(reopened.read(selectRecentMessages)).toEqual([{ ...stored, key: queued.key }]);
  await reopened.until((state) => selectStreak(state)?.current === 1);
});

test('a write whose reply is lost is one entry, shown as sent', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  proxy.holds = ({ method }) => (method === 'POST' ? Promise.reject(new Error('Lost')) : undefined);
  await app.dispatch(sendMessage({ text: 'Once' }));
  await app.dispatch(addMemory(porto));
  await app.untilSent();
  expect((await app.entries()).map(({ pending }) => pending)).toEqual([undefined, undefined]);
  expect(await wholeTimeline(ben)).toHaveLength(2);
});

test('edits made while earlier ones are unanswered are all kept', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  const replies = gate();
  proxy.holds = () => replies.opened;
  proxy.loses = ({ type }) => type === 'memory';
  await app.dispatch(addMemory(porto));
  await until(async () => (await wholeTimeline(ben)).length === 1);
  for (const change of [{ note: 'Sun' }, { title: 'Oporto' }]) {
    const [shown] = memoriesIn(await app.entries());
    await app.dispatch(editMemory(shown, { title: shown.title, note: shown.note, ...change }));
  }
  replies.open();
  await app.untilSent();
  expect(memoriesIn(await wholeTimeline(ben))).toMatchObject([{ title: 'Oporto', note: 'Sun' }]);
  expect(memoriesIn(await app.entries())).toEqual(memoriesIn(await wholeTimeline(ben)));
});

test('an edit and a removal of a memory that another device has removed leave nothing in the outbox', async () => {
  const { app, ana, proxy } = await anaOnHerPhone();
  await app.dispatch(addMemory(porto));
  await app.untilSent();
  const [memory] = memoriesIn(await app.entries());
  await ana.ok('DELETE', `/memories/${memory.id}`);
  const [editArrived, replies] = [gate(), gate()];
  proxy.holds = ({ method }) => {
    if (method === 'PATCH') editArrived.open();
    return replies.opened;
  };
  await app.dispatch(editMemory(memory, { title: 'Oporto' }));
  await editArrived.opened;
  await app.dispatch(removeMemory(memory));
  replies.open();
  await app.untilSent();
  expect(app.read(selectWaitingCount)).toBe(0);
});

test('two devices edit different fields of a memory, and both edits and the photo are kept', async () => {
  const { app, ana, proxy, goOffline } = await anaOnHerPhone();
  await app.dispatch(addMemory(porto));
  await app.untilSent();
  await goOffline();
  const [memory] = memoriesIn(await app.entries());
  const photoId = (await ana.upload(Buffer.from(SMALL_PHOTO.split(',')[1], 'base64'))).body.id;
  await ana.ok('PATCH', `/memories/${memory.id}`, { note: 'Sun', photoId });
  await app.dispatch(editMemory(memory, { ...porto, title: 'Oporto' }));
  proxy.setReachable(true);
  await app.untilSent();
  expect(memoriesIn(await app.entries())).toMatchObject([{ title: 'Oporto', note: 'Sun', photoId }]);
});

test.each([
  ['the memory is deleted', removeMemory, []],
  ['its photo is removed', (memory: any) => editMemory(memory, { photo: null }), [{ title: 'Porto', photoId: null }]],
])('taps and words pass an upload, and nothing unwanted is published when %s', async (_case, takeBack, published) => {
  const { app, ben, proxy } = await anaOnHerPhone();
  const bensSocket = await ben.connect();
  let uploading = false;
  proxy.holds = ({ url }) => (url?.startsWith('/photos') ? ((uploading = true), gate().opened) : undefined);
  await app.dispatch(addMemory(withPhoto));
  await until(() => uploading);
  app.tap();
  await app.dispatch(sendMessage({ text: 'A photo is coming' }));
  await app.until((state) => selectWaitingCount(state) === 1);

  await app.dispatch(takeBack(memoriesIn(await app.entries())[0]));
  await app.untilSent();
  await bensSocket.roundTrip();
  expect(memoriesIn(bensSocket.all('memory'))).toMatchObject(published);
});

test('what is refused for good stays with its text, holds up nothing, and can be mended or discarded', async () => {
  const { app, ben } = await anaOnHerPhone();
  await app.dispatch(addMemory({ ...withPhoto, date: '2999-01-01' }));
  for (const text of ['x'.repeat(201), 'Short']) await app.dispatch(sendMessage({ text }));
  await app.untilSent();
  const [memory] = await app.entries();
  expect(memory).toMatchObject({
    memory: { note: 'Rain' },
    pending: { state: 'refused', reason: expect.stringMatching(/earlier/) },
  });

  await app.dispatch(discardRefused(app.read(selectRecentMessages).find(({ pending }) => pending)!.pending!.clientId));
  await app.dispatch(editMemory(memoriesIn([memory])[0], { date: porto.date }));
  await app.until((state) => selectWaitingCount(state) === 0);
  expect(await wholeTimeline(ben)).toMatchObject([
    { message: { text: 'Short' } },
    { memory: { note: 'Rain', photoId: expect.any(String) } },
  ]);
});

test('a busy server is asked again, and statuses keep their order', async () => {
  const { app, ana, proxy } = await anaOnHerPhone();
  const answers = [429, 503];
  proxy.answers = ({ url }) => (url === '/status' ? answers.shift() : undefined);
  for (const message of ['One', 'Two']) await app.dispatch(setStatus({ emoji: '🚆', message }));
  expect(app.read(selectOwnStatus)).toMatchObject({ message: 'Two', pending: { state: 'queued' } });
  await app.untilSent();
  expect(await wholeTimeline(ana)).toMatchObject([{ status: { message: 'Two' } }, { status: { message: 'One' } }]);
  expect(app.read(selectOwnStatus)).toEqual((await ana.me()).user.status);

  await app.dispatch(clearStatus());
  expect(app.read(selectOwnStatus)).toBeNull();
  await app.untilSent();
  expect([app.read(selectOwnStatus), (await ana.me()).user.status]).toEqual([null, null]);
});

test('a status from a device that missed a change of partner never reaches the new one', async () => {
  const { app, ana, server, proxy } = await anaOnHerPhone();
  proxy.silence();
  await ana.ok('POST', '/unpair');
  const cleo = await signUp(server, { name: 'Cleo' });
  await pair(ana, cleo);
  await app.dispatch(setStatus({ emoji: '❤️', message: 'Miss you, Ben' }));
  await app.until((state) => selectPartner(state)?.displayName === 'Cleo');
  expect([await wholeTimeline(cleo), app.read(selectWaitingCount)]).toEqual([[], 0]);
});

test('a dead token keeps a queued memory and its photo for the next sign-in', async () => {
  const { app, ana, ben, server, proxy, goOffline } = await anaOnHerPhone();
  await goOffline();
  await app.dispatch(addMemory(withPhoto));
  await ana.ok('DELETE', '/devices');
  proxy.setReachable(true);
  await app.until(selectSessionExpired);
  await app.signIn(server, ana.email);
  await until(async () => (await wholeTimeline(ben)).length > 0);
  expect(memoriesIn(await wholeTimeline(ben))).toMatchObject([{ title: 'Porto', photoId: expect.any(String) }]);
});

test('behind a proxy that drops Upgrade the app knows the cause, and all but taps get through', async () => {
  const { app, ben, proxy } = await anaOnHerPhone();
  proxy.upgrades = false;
  proxy.cut();
  await ben.post('/messages', { text: 'Hello?' });
  await app.until(selectSocketBlocked);
  app.tap();
  await app.dispatch(sendMessage({ text: 'Here' }));
  await app.until((state) => selectRecentMessages(state).filter(({ pending }) => !pending).length === 2);
  expect(app.read(selectLastTap)).toMatchObject({ state: 'queued', waitsFor: 'connection' });

  proxy.upgrades = true;
  phone.setNetwork(true);
  await app.untilTap('sent');
  expect(app.read(selectSocketBlocked)).toBe(false);
});

test('words that the phone has no room for are not claimed to be saved', async () => {
  const { app } = await anaOnHerPhone();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  phone.diskFull = true;
  await expect(app.dispatch(sendMessage({ text: 'Hello' }))).rejects.toMatchObject({
    message: expect.stringMatching(/space/),
  });
  expect(app.read(selectRecentMessages)).toEqual([]);
  phone.diskFull = false;
  warn.mockRestore();
});
