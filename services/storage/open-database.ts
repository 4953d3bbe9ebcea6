import { getRandomValues } from 'expo-crypto';
import { type SQLiteDatabase, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database } from './database';
import { readSecret, writeSecret } from './secrets';
import { sqliteDatabase } from './sqlite-database';

const FILE = 'couples.db';

async function connect(): Promise<SQLiteDatabase> {
  let key = await readSecret('storage-key');
  if (!key) {
    // A file without its key, as after a move to another phone, can never be read again.
    await (await openDatabaseAsync(FILE)).closeAsync();
    await deleteDatabaseAsync(FILE);
    key = Array.from(getRandomValues(new Uint8Array(32)), (byte) => byte.toString(16).padStart(2, '0')).join('');
    await writeSecret('storage-key', key);
  }
  const connection = await openDatabaseAsync(FILE);
  // The x'…' form is a raw key, which spares SQLCipher's slow derivation at every launch.
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);
  return connection;
}

export function openDatabase(): Database {
  return sqliteDatabase(connect);
}
