import 'fake-indexeddb/auto';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IDBFactory } from 'fake-indexeddb';
import { openDB } from 'idb';

import type { Me } from '@/contract/records';
import { connectSqlite } from '@/test/native/fakes/sqlite-connection';
import { phone } from '@/test/native/phone';

import { DeviceStorage } from './device-storage';
// eslint-disable-next-line import/no-duplicates -- lint takes the first for its web twin
import { openDatabase as openSqlite } from './open-database';
// eslint-disable-next-line import/no-duplicates
import { openDatabase as openIndexedDb } from './open-database.web';

const account = (userId: string, coupleId: string) => ({
  me: { user: { id: userId }, couple: { id: coupleId } } as Me,
  clockOffset: 0,
  signedInAt: '2027-01-01T00:00:00.000Z',
});
const file = () => path.join(phone.folder, 'couples.db');

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
});

describe.each([
  ['SQLite', openSqlite, () => connectSqlite(file()).execAsync('PRAGMA user_version = 99')],
  ['IndexedDB', openIndexedDb, async () => (await openDB('couples', 99)).close()],
])('%s', (_name, open, writeFutureFormat) => {
  async function anasStorage() {
    const storage = new DeviceStorage(open());
    await storage.handTo(account('ana', 'first'));
    return { storage, shelves: storage.shelvesOf('ana/first') };
  }

  test('keeps entries in the order first put, across a restart', async () => {
    const { shelves } = await anasStorage();
    await Promise.all(['z', 'a', 'm', 'gone'].map((key) => shelves.put('outbox', key, key)));
    await shelves.put('outbox', 'z', "'; DROP TABLE entries; -- 👩‍❤️‍👨");
    await shelves.remove('outbox', 'gone');
    await shelves.remove('outbox', 'never there');

    const reopened = new DeviceStorage(open()).shelvesOf('ana/first');
    expect(await reopened.list('outbox')).toEqual(["'; DROP TABLE entries; -- 👩‍❤️‍👨", 'a', 'm']);
    expect(await reopened.list('cache')).toEqual([]);
  });

  test('trims a shelf to its newest entries', async () => {
    const { shelves } = await anasStorage();
    for (const key of ['a', 'b', 'c']) await shelves.put('outbox', key, key);
    await shelves.trim('outbox', 2);
    expect(await shelves.list('outbox')).toEqual(['b', 'c']);
  });

  test('lets one of two racing callers raise a level, and never lowers it', async () => {
    const { shelves } = await anasStorage();
    const race = await Promise.all([shelves.raise('heard-taps', ['a'], 2), shelves.raise('heard-taps', ['a', 'b'], 1)]);
    expect(race).toEqual([[0], [2, 0]]);
    expect(await shelves.raise('heard-taps', ['a', 'b'], 2)).toEqual([2, 1]);
  });

  test('undoes a transaction that fails, and goes on', async () => {
    const database = open();
    const failing = database.transaction(async (table) => {
      await table.put('shelf', 'key', 'half done');
      throw new Error('Failed midway');
    });
    await expect(failing).rejects.toThrow('Failed midway');
    expect(await database.transaction((table) => table.list('shelf'))).toEqual([]);
  });

  test.each([
    ['another user', account('cleo', 'first')],
    ['another couple', account('ana', 'second')],
  ])('passing to %s erases the data, and late writes do nothing', async (_to, next) => {
    const { storage, shelves } = await anasStorage();
    await storage.writeSetting('serverUrl', 'https://ours.example');
    await shelves.put('outbox', 'early', 1);
    await storage.handTo(next);
    await shelves.put('outbox', 'late', 2);
    await shelves.saveAccount(account('ana', 'first'));
    await storage.handTo(account('ana', 'third'), 'ana/first');

    expect(await storage.readAccount()).toEqual(next);
    expect(await storage.shelvesOf(`${next.me.user.id}/${next.me.couple?.id}`).list('outbox')).toEqual([]);
    expect(await storage.readSetting('serverUrl')).toBe('https://ours.example');
  });

  test('a dead token erases what can be read, and keeps the outbox', async () => {
    const { storage, shelves } = await anasStorage();
    await shelves.put('outbox', 'tap', 'hug');
    await shelves.put('cache', 'timeline', 'our words');
    await storage.eraseReadable();
    await shelves.put('cache', 'late', 'more words');
    await shelves.saveAccount(account('ana', 'first'));
    expect(await storage.readAccount()).toBeUndefined();

    await storage.handTo(account('ana', 'first'));
    expect([await shelves.list('outbox'), await shelves.list('cache')]).toEqual([['hug'], []]);
  });

  test("refuses a later release's format", async () => {
    await anasStorage();
    await writeFutureFormat();
    await expect(new DeviceStorage(open()).readAccount()).rejects.toThrow(/version/i);
  });
});

describe('on a phone', () => {
  test('the first statement gives SQLCipher a 256-bit key that stays on this device', async () => {
    await new DeviceStorage(openSqlite()).readAccount();
    const key = phone.keychain.get('storage-key');
    expect(key).toEqual({
      value: expect.stringMatching(/^[\da-f]{64}$/),
      accessible: 'after-first-unlock-this-device-only',
    });
    expect(phone.sql[0]).toBe(`PRAGMA key = "x'${key?.value}'"`);
  });

  test('a file that has lost its key is replaced, but not one whose key is only locked away', async () => {
    await new DeviceStorage(openSqlite()).handTo(account('ana', 'first'));
    const storage = new DeviceStorage(openSqlite());
    phone.locked.add('storage-key');
    await expect(storage.readAccount()).rejects.toThrow();
    phone.locked.clear();
    expect(await storage.readAccount()).toBeDefined();

    phone.keychain.clear();
    expect(await new DeviceStorage(openSqlite()).readAccount()).toBeUndefined();
  });

  test('erased words leave no trace in the file', async () => {
    const storage = new DeviceStorage(openSqlite());
    await storage.handTo(account('ana', 'first'));
    await storage.shelvesOf('ana/first').put('cache', 'timeline', 'meet me in Lisbon '.repeat(500));
    await storage.eraseAll();
    expect(readFileSync(file()).includes('Lisbon')).toBe(false);
  });
});
