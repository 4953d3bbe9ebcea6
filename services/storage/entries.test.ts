import * as fc from 'fast-check';

import { dayOf } from '@/contract/days';
import { memoryEvent, messageEvent, milestoneEvent, tapEvent } from '@/contract/events';
import type { TapKind } from '@/contract/records';
import type { Change } from '@/contract/replies';
import { DATABASES } from '@/test/native/both-databases';
import { connectSqlite } from '@/test/native/fakes/sqlite-connection';

import { EVERYTHING } from './database';
import { addUnnumbered, applyChanges, eraseEntries, findMemory, placeOf, readDayMarks, readEvents } from './entries';
import { MAX_THUMBNAILS, keepThumbnail, readPhoto } from './photos';
import { sqliteDatabase } from './sqlite-database';
import { readUnread } from './unread';

const members = { userId: 'ana', partnerId: 'ben' };
const all = { places: EVERYTHING, limit: 1000 };
const on = (day: number) => `2027-01-0${day}T12:00:00.000Z`;
const january = { ...members, month: '2027-01', timeZone: 'UTC' };
const tap = (id: string, senderId: string, day: number, kind: TapKind = 'hug') =>
  tapEvent({ id, clientId: id, senderId, kind, sentAt: on(day), deliveredAt: null, seenAt: null });
const message = (id: string, senderId: string, day: number, text = id) =>
  messageEvent({ id, clientId: id, senderId, text, sentAt: on(day) });
const memory = (id: string, fields = {}) =>
  memoryEvent(
    {
      id,
      clientId: `client-${id}`,
      authorId: 'ben',
      title: id,
      note: '',
      date: '2027-01-01',
      photoId: null,
      createdAt: on(1),
      updatedAt: on(1),
      ...fields,
    },
    'UTC',
  );

describe.each(DATABASES)('$name', ({ open }) => {
  test('reads newest first, by type and below a place, and marks each day', async () => {
    const text = '\'; DROP TABLE entries; -- 👩‍❤️‍👨 \u0000 "\\';
    const week = milestoneEvent({ kind: 'week', value: 1, reachedAt: on(4) }, 'couple');
    const events = [week, tap('d', 'ana', 2), message('c', 'ben', 2, text), tap('b', 'ben', 2), tap('a', 'ana', 1)];
    await open().transaction(async (tables) => {
      await addUnnumbered(tables, [...events].reverse());
      expect(await readEvents(tables, members, all)).toEqual(events);
      expect(await readEvents(tables, members, { ...all, type: 'tap', limit: 2 })).toEqual([events[1], events[3]]);
      const places = { from: '', below: placeOf(events[2]) };
      expect(await readEvents(tables, members, { ...all, places })).toEqual(events.slice(3));

      expect(Object.fromEntries(await readDayMarks(tables, january))).toEqual({
        '2027-01-01': { you: true, partner: false, milestone: false },
        '2027-01-02': { you: true, partner: true, milestone: false },
        '2027-01-04': { you: false, partner: false, milestone: true },
      });
      expect([...(await readDayMarks(tables, { ...january, type: 'message' })).keys()]).toEqual(['2027-01-02']);
    });
  });

  test("a month's marks are those of its entries, in any zone and across a clock change", async () => {
    const database = open();
    const zones = fc.constantFrom(
      'Europe/Lisbon',
      'Atlantic/Azores',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
      'Pacific/Niue',
    );
    const quarterHours = fc.array(fc.nat(6 * 96), { maxLength: 12 });
    const property = fc.asyncProperty(zones, quarterHours, (timeZone, quarters) =>
      database.transaction(async (tables) => {
        await eraseEntries(tables);
        const instants = quarters.map((quarter) => Date.parse('2027-03-27') + quarter * 900_000);
        for (const at of instants)
          await addUnnumbered(tables, [{ ...tap(`${at}`, 'ana', 1), at: new Date(at).toISOString() }]);
        const marks = await readDayMarks(tables, { ...members, month: '2027-03', timeZone });
        expect(new Set(marks.keys())).toEqual(
          new Set(instants.map((at) => dayOf(at, timeZone)).filter((day) => day < '2027-04')),
        );
      }),
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('changes in any order, repeated, and beside an outdated page end the same', async () => {
    const moved = memory('kept', { title: 'Third', date: '2020-05-05' });
    const changes: Change[] = [
      { seq: 1, event: memory('kept') },
      { seq: 2, event: memory('gone') },
      { seq: 3, event: memory('kept', { title: 'Second' }) },
      { seq: 4, removedId: 'gone' },
      { seq: 5, event: moved },
    ];
    const steps = [...changes, ...changes, 'page' as const];
    const database = open();
    const property = fc.asyncProperty(fc.shuffledSubarray(steps, { minLength: steps.length }), (order) =>
      database.transaction(async (tables) => {
        await tables.entries.clear();
        for (const step of order) {
          await (step === 'page'
            ? addUnnumbered(tables, [memory('kept'), memory('gone')])
            : applyChanges(tables, [step], 'ana'));
        }
        expect(await readEvents(tables, members, all)).toEqual([moved]);
      }),
    );
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test("counts the partner's entries past a mark however many, and never an edit", async () => {
    const events = [
      memory('old'),
      tap('own', 'ana', 1),
      tap('first', 'ben', 3, 'miss'),
      ...Array.from({ length: 60 }, (_, index) => message(`m${index}`, 'ben', index === 0 ? 2 : 3)),
      memory('old', { title: 'Edited' }),
    ];
    await open().transaction(async (tables) => {
      await applyChanges(
        tables,
        events.map((event, index) => ({ seq: index + 1, event })),
        'ana',
      );
      const unread = await readUnread(tables, { tapsAfter: 1, after: 1 });
      expect(unread).toMatchObject({
        count: 61,
        taps: { miss: 1, hug: 0 },
        messageCount: 60,
        memoryCount: 0,
        oldestAt: on(2),
      });
      expect([unread.messages.length, unread.messages.at(-1)?.text]).toEqual([20, 'm59']);
    });
  });

  test("keeps a bounded number of thumbnails, and drops a removed memory's", async () => {
    await open().transaction(async (tables) => {
      await tables.photos.put(
        Array.from({ length: MAX_THUMBNAILS }, (_, index) => ({ key: `old${index}`, dataUri: 'old', storedAt: '0' })),
      );
      await applyChanges(tables, [{ seq: 1, event: memory('one', { photoId: 'photo' }) }], 'ana');
      await keepThumbnail(tables, 'photo', 'data:');
      expect([await tables.photos.count('storedAt', EVERYTHING), await readPhoto(tables, 'photo')]).toEqual([
        MAX_THUMBNAILS,
        'data:',
      ]);
      await applyChanges(tables, [{ seq: 2, removedId: 'one' }], 'ana');
      expect(await readPhoto(tables, 'photo')).toBeUndefined();
    });
  });
});

test('SQLite answers every read of the entries from an index', async () => {
  const connection = connectSqlite(':memory:');
  const steps: string[] = [];
  async function getAllAsync<Row>(sql: string, values: unknown[]) {
    const plan = await connection.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, values);
    steps.push(...plan.map(({ detail }) => detail));
    return connection.getAllAsync<Row>(sql, values);
  }
  await sqliteDatabase(async () => ({ ...connection, getAllAsync })).transaction(async (tables) => {
    steps.length = 0;
    await readEvents(tables, members, all);
    await readEvents(tables, members, { ...all, type: 'memory' });
    await readDayMarks(tables, january);
    await readUnread(tables, { tapsAfter: 0, after: 0 });
    await findMemory(tables, 'one');
  });
  expect(new Set(steps.filter((step) => /entries|days/.test(step)).map((step) => step.split(' ')[0]))).toEqual(
    new Set(['SEARCH']),
  );
});
