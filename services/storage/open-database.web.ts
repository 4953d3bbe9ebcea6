import { type DBSchema, type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';

import type { Database, Table } from './database';
import { createSerial } from '../serial';

interface Schema extends DBSchema {
  entries: {
    key: number;
    value: { shelf: string; key: string; value: string };
    indexes: { shelf: string; entry: [string, string] };
  };
}

/** The format's version is the number of these that have run. Only ever append. */
const MIGRATIONS: ((database: IDBPDatabase<Schema>) => void)[] = [
  (database) => {
    const entries = database.createObjectStore('entries', { autoIncrement: true });
    entries.createIndex('shelf', 'shelf');
    entries.createIndex('entry', ['shelf', 'key'], { unique: true });
  },
];

function tableOf(entries: IDBPObjectStore<Schema, ['entries'], 'entries', 'readwrite'>): Table {
  const positionOf = (shelf: string, key: string): Promise<number | undefined> =>
    entries.index('entry').getKey([shelf, key]);
  return {
    get: async (shelf, key) => (await entries.index('entry').get([shelf, key]))?.value,
    list: async (shelf) => (await entries.index('shelf').getAll(shelf)).map((entry) => entry.value),
    async put(shelf, key, value) {
      await entries.put({ shelf, key, value }, await positionOf(shelf, key));
    },
    async remove(shelf, key) {
      const position = await positionOf(shelf, key);
      if (position !== undefined) await entries.delete(position);
    },
    async trim(shelf, keep) {
      const newestFirst = (await entries.index('shelf').getAllKeys(shelf)).reverse();
      await Promise.all(newestFirst.slice(keep).map((position) => entries.delete(position)));
    },
  };
}

/** IndexedDB, because expo-sqlite's web build fails in a second tab. */
export function openDatabase(): Database {
  const serial = createSerial();
  let connection: IDBPDatabase<Schema> | undefined;

  function disconnect(): void {
    connection?.close();
    connection = undefined;
  }

  return {
    transaction: (work) =>
      serial(async () => {
        connection ??= await openDB<Schema>('couples', MIGRATIONS.length, {
          upgrade: (database, version) => MIGRATIONS.slice(version).forEach((migration) => migration(database)),
          blocking: disconnect,
          terminated: disconnect,
        });
        const transaction = connection.transaction('entries', 'readwrite');
        const working = work(tableOf(transaction.store)).catch((error: unknown) => {
          if (!transaction.error) transaction.abort();
          throw error;
        });
        const [result] = await Promise.all([working, transaction.done]);
        return result;
      }),
  };
}
