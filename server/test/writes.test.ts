import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE, eventsOf, newCouple, pair, sharedServer, signUp, uploadPicture } from './fixtures';

const server = await sharedServer();

/** A couple of a day's standing, so that writes can have an age. */
async function settledCouple() {
  const couple = await newCouple(server);
  await server.advanceClock(DAY);
  return { ...couple, write: (fields = {}) => ({ clientId: randomUUID(), coupleId: couple.coupleId, ...fields }) };
}

const asQuery = (fields) => `?${new URLSearchParams(fields)}`;
const statusSeenBy = async (person) => (await person.me()).couple.partner.status?.message ?? null;

describe('messages', () => {
  test('a message reaches both partners as typed, once however often it is retried', async () => {
    const { a, b, coupleId } = await newCouple(server);
    const sockets = [await a.connect(), await b.connect()];
    const body = {
      clientId: randomUUID(),
      coupleId,
      text: "<img src=x onerror=alert(1)> {{name}} $t(x) '; --\n你好 👩‍❤️‍👨",
    };
    const replies = await Promise.all([1, 2, 3].map(() => a.ok('POST', '/messages', body)));
    expect(replies).toEqual(Array(3).fill({ ...replies[0], text: body.text }));
    expect(await eventsOf(b)).toMatchObject([{ actorId: a.id, message: replies[0] }]);
    for (const socket of sockets) {
      await socket.roundTrip();
      expect(socket.all('message')).toMatchObject([{ message: replies[0] }]);
    }
  });

  test('one written offline is stored once, and counts for the day it was written', async () => {
    const { a, b, write } = await settledCouple();
    await b.tap({ ageMs: DAY });
    const message = write({ text: 'From the tunnel', ageMs: DAY });
    const first = await a.ok('POST', '/messages', message);
    expect(await a.ok('POST', '/messages', { ...message, ageMs: 0 })).toEqual(first);
    expect(await eventsOf(b, 'type=message')).toHaveLength(1);
    expect((await a.me()).couple.streak).toMatchObject({ current: 1, youToday: false });
  });

  test('any age dates one between the pairing and now', async () => {
    const { a, write } = await settledCouple();
    const sentAt = async (ageMs) => (await a.ok('POST', '/messages', write({ text: 'Hi', ageMs }))).sentAt;
    expect(await sentAt(1e300)).toBe((await a.me()).couple.pairedAt);
    expect(Date.parse(await sentAt(-DAY))).toBeLessThanOrEqual(server.now());
  });
});

describe('statuses', () => {
  test('show live and on Me, and the timeline keeps the text that each had', async () => {
    const { a, b } = await newCouple(server);
    const socket = await b.connect();
    for (const message of ['In meetings', 'Free', 'Free']) await a.ok('PUT', '/status', { emoji: '💼', message });
    expect(await socket.next('status')).toMatchObject({
      userId: a.id,
      status: { emoji: '💼', message: 'In meetings' },
    });
    expect((await b.me()).couple.partner.status).toEqual((await a.me()).user.status);
    expect((await eventsOf(b)).map(({ status }) => status.message)).toEqual(['Free', 'In meetings']);
  });

  test('Emoji length', async () => {
    const { a } = await newCouple(server);
    const message = `${'a'.repeat(79)}👩‍❤️‍👨`;
    expect((await a.ok('PUT', '/status', { emoji: '🙂', message })).message).toBe(message);
    expect((await a.call('PUT', '/status', { emoji: '🙂', message: `a${message}` })).status).toBe(400);
  });

  test('1, 2, then 1 again as a retry leaves 2', async () => {
    const { a, b, write } = await settledCouple();
    const [one, two] = ['1', '2'].map((message) => write({ emoji: '🙂', message }));
    const first = await a.ok('PUT', '/status', one);
    await a.ok('PUT', '/status', two);
    expect(await a.ok('PUT', '/status', one)).toEqual(first);
    expect(await statusSeenBy(b)).toBe('2');
    expect((await eventsOf(b)).map(({ status }) => status.clientId)).toEqual([two.clientId, one.clientId]);
  });

  test('an older one joins the timeline, and is never sent as current', async () => {
    const { a, b, write } = await settledCouple();
    const partner = await b.connect();
    await a.ok('PUT', '/status', write({ emoji: '🏠', message: 'Home' }));
    await a.ok('PUT', '/status', write({ emoji: '🚆', message: 'On the train', ageMs: HOUR }));
    expect(await partner.next('status.late')).toMatchObject({ seq: 2, status: { message: 'On the train' } });
    expect(partner.all('status')).toHaveLength(1);
    expect(await statusSeenBy(b)).toBe('Home');
    expect((await eventsOf(b)).map(({ status }) => status.message)).toEqual(['Home', 'On the train']);
  });

  test('one that waited behind a slow write still replaces it', async () => {
    const { a, b, write } = await settledCouple();
    const slow = write({ emoji: '🙂', message: '1' });
    await a.ok('PUT', '/status', slow);
    await a.ok('PUT', '/status', write({ emoji: '🙂', message: '2', ageMs: 7000, follows: slow.clientId }));
    expect(await statusSeenBy(b)).toBe('2');
    expect((await eventsOf(b)).map(({ status }) => status.message)).toEqual(['2', '1']);
  });

  test('clearing adds no entry, outlasts an older status, and when repeated spares a newer one', async () => {
    const { a, b, write } = await settledCouple();
    await a.ok('PUT', '/status', write({ emoji: '🙂', message: 'Busy' }));
    const partner = await b.connect();
    const clear = `/status${asQuery(write())}`;
    await a.ok('DELETE', clear);
    expect((await partner.next('partner')).me.couple).toMatchObject({ seq: 1, partner: { status: null } });

    await a.ok('PUT', '/status', write({ emoji: '🙂', message: 'Older', ageMs: HOUR }));
    expect(await statusSeenBy(b)).toBeNull();
    await a.ok('PUT', '/status', write({ emoji: '🙂', message: 'Newer' }));
    await a.ok('DELETE', clear);
    await a.ok('DELETE', `/status${asQuery(write({ ageMs: MINUTE }))}`);
    expect(await statusSeenBy(b)).toBe('Newer');
  });

  test("one set while the server's clock was ahead can be replaced", async () => {
    const { a, b, write } = await settledCouple();
    await server.advanceClock(DAY);
    await a.ok('PUT', '/status', write({ emoji: '🙂', message: 'Tomorrow' }));
    await server.advanceClock(-DAY);
    await a.ok('PUT', '/status', write({ emoji: '🙂', message: 'Today', ageMs: 20 }));
    expect(await statusSeenBy(b)).toBe('Today');
  });

  test('a device that missed a new pairing neither sets nor clears one', async () => {
    const { a, write } = await settledCouple();
    await a.ok('POST', '/unpair');
    const c = await signUp(server);
    await pair(a, c);
    await a.ok('PUT', '/status', { emoji: '🙂', message: 'For you' });
    expect((await a.call('PUT', '/status', write({ emoji: '💔', message: 'For another' }))).status).toBe(403);
    expect((await a.call('DELETE', `/status${asQuery(write())}`)).status).toBe(403);
    expect(await statusSeenBy(c)).toBe('For you');
  });
});

describe('memories', () => {
  test('each field keeps its newest edit, through repeats and late arrivals', async () => {
    const { a, b, write } = await settledCouple();
    const { id } = await a.ok('POST', '/memories', write({ title: 'Prto', date: '2020-01-01', ageMs: 2 * HOUR }));
    const edit = (fields) => a.ok('PATCH', `/memories/${id}`, fields);
    const withPhoto = write({ photoId: await uploadPicture(a), note: 'Rain' });
    await edit(withPhoto);
    await edit(write({ note: 'Sun' }));
    await edit(withPhoto);
    await edit(write({ title: 'Porto', note: 'Fog', photoId: null, ageMs: HOUR }));
    expect((await eventsOf(b))[0].memory).toMatchObject({ title: 'Porto', note: 'Sun', photoId: withPhoto.photoId });
    expect((await b.call('GET', `/photos/${withPhoto.photoId}`)).status).toBe(200);
    expect((await b.me()).couple.seq).toBe(4);
  });

  test('a caller may send the whole memory back as its edit, again and again', async () => {
    const { a } = await newCouple(server);
    const memory = await a.post('/memories', { title: 'Porto', date: '2020-01-01' });
    for (const title of ['Braga', 'Faro'])
      expect((await a.ok('PATCH', `/memories/${memory.id}`, { ...memory, title })).title).toBe(title);
  });

  test('a removed one stays removed, whichever write is repeated', async () => {
    const { a, b, write } = await settledCouple();
    const added = write({ title: 'Porto', date: '2020-01-01', photoId: await uploadPicture(a) });
    const memory = await a.ok('POST', '/memories', added);
    for (let tries = 0; tries < 2; tries += 1) await a.ok('DELETE', `/memories/${memory.id}`);
    expect(await a.ok('POST', '/memories', added)).toEqual(memory);
    expect((await a.call('PATCH', `/memories/${memory.id}`, write({ note: 'Late' }))).status).toBe(404);
    expect(await b.ok('GET', '/changes')).toEqual({ changes: [{ seq: 2, removedId: memory.id }], more: false });
  });

  test("a day's memories are paged in the order that they were written, not that they arrived", async () => {
    const { a, write } = await settledCouple();
    const date = new Date(server.now() + DAY).toISOString().slice(0, 10);
    await server.setClock(`${date}T12:00Z`);
    for (const hours of [1, 4, 2, 5, 3])
      await a.ok('POST', '/memories', write({ title: `${hours}`, date, ageMs: hours * HOUR }));
    let titles = '';
    for (let cursor = ''; cursor !== null;) {
      const page = await a.ok('GET', `/timeline?limit=1${cursor && `&cursor=${cursor}`}`);
      titles += page.events[0].memory.title;
      cursor = page.nextCursor;
    }
    expect(titles).toBe('12345');
  });
});
