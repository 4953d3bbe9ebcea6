import 'fake-indexeddb/auto';

import path from 'node:path';

import { IDBFactory } from 'fake-indexeddb';
import { openDB } from 'idb';

import type { ShelfItem } from '@/services/storage/format-1';
import { openDatabase as openSqlite } from '@/services/storage/open-database';
import { openDatabase as openIndexedDb } from '@/services/storage/open-database.web';

import { connectSqlite } from './fakes/sqlite-connection';
import { phone } from './phone';

const file = () => path.join(phone.folder, 'couples.db');

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
});

/** `leave` writes shelves as format 1 did, under any version number. */
export const DATABASES = [
  {
    name: 'SQLite',
    open: openSqlite,
    async leave(version: number, items: ShelfItem[]) {
      phone.keychain.set('storage-key', { value: '0'.repeat(64), accessible: undefined });
      const connection = connectSqlite(file());
      await connection.execAsync(`
        CREATE TABLE entries (position INTEGER PRIMARY KEY AUTOINCREMENT, shelf TEXT, key TEXT, value TEXT, UNIQUE (shelf, key));
        PRAGMA user_version = ${version}`);
      for (const { shelf, key, value } of items) {
        await connection.runAsync('INSERT INTO entries (shelf, key, value) VALUES (?, ?, ?)', [shelf, key, value]);
      }
      await connection.closeAsync();
    },
  },
  {
    name: 'IndexedDB',
    open: openIndexedDb,
    async leave(version: number, items: ShelfItem[]) {
      const database = await openDB('couples', version, {
        upgrade: (created) =>
          void created.createObjectStore('entries', { autoIncrement: true }).createIndex('shelf', 'shelf'),
      });
      for (const item of items) await database.put('entries', item);
      database.close();
    },
  },
];
