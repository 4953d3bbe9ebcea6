import { expect, test } from 'vitest';

import { memoryEvent, messageEvent, milestoneEvent, statusEvent, tapEvent } from '../../contract/events';
import { changesSchema } from '../../contract/replies';
import { DAY, eventsOf, newCouple, pair, sharedServer, signUp, writeEverything } from './fixtures';

const server = await sharedServer();
const byId = (events) => Object.fromEntries(events.map((event) => [event.id, event]));

async function changesOf(person, { after = 0, limit = 200 } = {}) {
  const { changes, more } = changesSchema.parse(await person.ok('GET', `/changes?after=${after}&limit=${limit}`));
  return more ? [...changes, ...(await changesOf(person, { after: changes.at(-1).seq, limit }))] : changes;
}

test('frames are numbered without a gap, and they, the changes and the timeline give the same entries', async () => {
  const { a, b, coupleId } = await newCouple(server, {}, { timeZone: 'Asia/Tokyo' });
  const [sender, listener] = [await a.connect(), await b.connect()];
  const { memoryId } = await writeEverything(a, 'first');
  await a.ok('PATCH', `/memories/${memoryId}`, { title: 'Better' });
  const removal = await listener.next('memory', ({ change }) => change === 'deleted');
  const edit = await listener.next('memory', ({ change }) => change === 'edited');
  await server.advanceClock(6 * DAY);
  for (let daysAgo = 6; daysAgo >= 0; daysAgo -= 1)
    for (const socket of [sender, listener]) await socket.tap({ ageMs: daysAgo * DAY });
  await listener.next('milestone');

  const frames = listener.frames.filter(({ seq }) => seq).sort((one, other) => one.seq - other.seq);
  expect(frames.map(({ seq }) => seq)).toEqual(frames.map((_, index) => index + 1));
  expect(listener.frames.filter(({ seq }) => seq)).toEqual(frames);
  expect((await b.me()).couple.seq).toBe(frames.length);

  const toEvent = (frame) => {
    if (frame.tap) return tapEvent(frame.tap);
    if (frame.memory) return memoryEvent(frame.memory, 'Asia/Tokyo');
    if (frame.milestone) return milestoneEvent(frame.milestone, coupleId);
    return frame.status ? statusEvent(frame) : messageEvent(frame.message);
  };
  const timeline = byId(await eventsOf(b));
  expect(byId(frames.map(toEvent).filter(({ id }) => id !== removal.memory.id))).toEqual(timeline);

  const changes = await changesOf(b);
  expect(byId(changes.flatMap(({ event }) => event ?? []))).toEqual(timeline);
  expect(changes).toContainEqual({ seq: edit.seq, event: timeline[memoryId] });
  expect(changes).toContainEqual({ seq: removal.seq, removedId: removal.memory.id });
  expect(await changesOf(b, { after: 3, limit: 2 })).toEqual(changes.slice(3));
});

test("changes are refused for any couple but the caller's current one", async () => {
  const { a, coupleId: pastId } = await newCouple(server);
  const statusOf = async (coupleId) => (await a.call('GET', `/changes?coupleId=${coupleId}`)).status;
  await a.ok('POST', '/unpair');
  expect(await statusOf(pastId)).toBe(403);
  const currentId = await pair(a, await signUp(server));
  const { coupleId: strangersId } = await newCouple(server);
  expect([await statusOf(pastId), await statusOf(strangersId), await statusOf(currentId)]).toEqual([403, 403, 200]);
});

test("marks only rise, stop at the latest change, and reach the user's devices but never the partner", async () => {
  const { a, b, coupleId } = await newCouple(server);
  const [sender, phone, tablet] = [await a.connect(), await b.connect(), await b.connect()];
  for (let n = 0; n < 3; n += 1) await sender.tap();

  phone.send({ type: 'marks', coupleId, received: 99, read: 2 });
  expect((await tablet.next('marks')).marks).toEqual({ received: 3, announced: 0, read: 2 });
  (await (await signUp(server)).connect()).send({ type: 'marks', coupleId, read: 3 });
  phone.send({ type: 'marks', coupleId, announced: 3, read: 1 });
  const { marks } = await tablet.next('marks');
  expect(marks).toEqual({ received: 3, announced: 3, read: 2 });
  expect((await b.me()).couple).toMatchObject({ seq: 3, marks });
  expect((await a.me()).couple.marks).toEqual({ received: 0, announced: 0, read: 0 });
  expect(sender.all('marks')).toEqual([]);
});

test('a damaged row is left out, and the rest shows', async () => {
  const { a, b } = await newCouple(server);
  await writeEverything(a, 'lost');
  await b.post('/messages', { text: 'Still here' });
  for (const table of ['Post', 'Memory'])
    await server.query(`UPDATE ${table} SET sealedBody = 'x' WHERE authorId = ?`, [a.id]);
  await server.query("UPDATE Membership SET sealedStatus = 'x' WHERE userId = ?", [a.id]);
  await server.query("UPDATE User SET sealedProfile = 'x' WHERE id = ?", [a.id]);

  expect((await eventsOf(b)).map(({ type }) => type)).toEqual(['message', 'tap']);
  expect((await changesOf(b, { limit: 1 })).flatMap(({ event }) => event?.type ?? [])).toEqual(['tap', 'message']);
  expect((await b.me()).couple.partner.status).toBeNull();
});

test('a damaged memory can still be deleted', async () => {
  const { a } = await newCouple(server);
  const { id } = await a.post('/memories', { title: 'Porto', date: '2020-01-01' });
  await server.query("UPDATE Memory SET sealedBody = 'x' WHERE id = ?", [id]);
  await a.ok('DELETE', `/memories/${id}`);
  expect(await changesOf(a)).toEqual([{ seq: 2, removedId: id }]);
});

test('from the moment that a member has left, no read shows anything of theirs', async () => {
  const { a, b, coupleId } = await newCouple(server);
  const { photoId } = await writeEverything(a, 'gone');
  const { sentAt } = await b.post('/messages', { text: 'Mine' });
  await a.ok('POST', '/unpair');
  // Erasure passes over a time of 0, so the rows are certain to be still there.
  await server.query('UPDATE Membership SET leftAt = 0 WHERE userId = ?', [a.id]);

  const daysIn = async (month) => (await b.ok('GET', `/timeline/calendar?coupleId=${coupleId}&month=${month}`)).days;
  expect((await eventsOf(b, `coupleId=${coupleId}`)).map(({ actorId }) => actorId)).toEqual([b.id]);
  expect([await daysIn(sentAt.slice(0, 7)), await daysIn('2020-02')]).toMatchObject([
    [{ you: true, partner: false }],
    [],
  ]);
  expect((await b.call('GET', `/photos/${photoId}`)).status).toBe(403);
  expect((await b.me()).pastCouples).toMatchObject([{ partnerName: null, endedByYou: false }]);
  expect((await a.call('GET', `/timeline?coupleId=${coupleId}`)).status).toBe(403);
});
