import { type IDBPDatabase, type IDBPTransaction, openDB } from 'idb';

import {
  type Database,
  type Range,
  TABLE_NAMES,
  type Table,
  type TableName,
  type Tables,
  tablesFrom,
} from './database';
import { adoptShelves } from './format-1';
import { createSerial } from '../serial';

type Transaction = IDBPTransaction<unknown, string[], 'readwrite' | 'versionchange'>;

function keyRange({ from, below }: Range): IDBKeyRange {
  // IndexedDB throws at an empty range. No key is a number, so this one finds nothing.
  return from < below ? IDBKeyRange.bound(from, below, false, true) : IDBKeyRange.only(0);
}

function tableOf(transaction: Transaction, name: TableName): Table {
  const store = transaction.objectStore(name);
  return {
    get: async (keys) => (await Promise.all(keys.map((key) => store.get(key)))).filter(Boolean),
    put: async (rows) => void (await Promise.all(rows.map((row) => store.put(row)))),
    remove: async (keys) => void (await Promise.all(keys.map((key) => store.delete(key)))),
    clear: (keys) => (keys ? store.delete(keyRange(keys)) : store.clear()),
    async list(index, range, { descending, limit } = {}) {
      if (!descending) return store.index(index).getAll(keyRange(range), limit);
      const rows = [];
      let cursor = await store.index(index).openCursor(keyRange(range), 'prev');
      while (cursor && rows.push(cursor.value) !== limit) cursor = await cursor.continue();
      return rows;
    },
    count: (index, range) => store.index(index).count(keyRange(range)),
    hasAny: (index, ranges) =>
      Promise.all(ranges.map(async (range) => (await store.index(index).getKey(keyRange(range))) !== undefined)),
  };
}

/** Undoes the whole transaction if the work fails. */
function workIn<Result>(transaction: Transaction, work: (tables: Tables) => Promise<Result>): Promise<Result> {
  return work(tablesFrom((name) => tableOf(transaction, name))).catch((error: unknown) => {
    if (!transaction.error) transaction.abort();
    throw error;
  });
}

/** The format's version is the number of these that have run. Only ever append. */
const MIGRATIONS: ((database: IDBPDatabase, transaction: Transaction) => Promise<void>)[] = [
  async (database) => {
    const entries = database.createObjectStore('entries', { autoIncrement: true });
    entries.createIndex('shelf', 'shelf');
    entries.createIndex('entry', ['shelf', 'key'], { unique: true });
  },
  async (database, transaction) => {
    const items = await transaction.objectStore('entries').getAll();
    database.deleteObjectStore('entries');
    const create = (name: TableName, ...indexes: string[]): void => {
      const store = database.createObjectStore(name, { keyPath: 'key' });
      for (const index of indexes) store.createIndex(index, index);
    };
    create('entries', 'place', 'lane', 'unread', 'clientId', 'photoId');
    create('days', 'day');
    create('outbox', 'position');
    create('drafts');
    create('photos', 'storedAt');
    create('settings');
    await workIn(transaction, (tables) => adoptShelves(tables, items));
  },
];

/** IndexedDB, because expo-sqlite's web build fails in a second tab. */
export function openDatabase(): Database {
  const serial = createSerial();
  let connection: IDBPDatabase | undefined;

  function disconnect(): void {
    connection?.close();
    connection = undefined;
  }

  return {
    transaction: (work) =>
      serial(async () => {
        connection ??= await openDB('couples', MIGRATIONS.length, {
          async upgrade(database, version, _newVersion, transaction) {
            for (const migration of MIGRATIONS.slice(version)) await migration(database, transaction);
          },
          blocking: disconnect,
          terminated: disconnect,
        });
        const transaction = connection.transaction<string[], 'readwrite'>(TABLE_NAMES, 'readwrite');
        const [result] = await Promise.all([workIn(transaction, work), transaction.done]);
        return result;
      }),
  };
}
