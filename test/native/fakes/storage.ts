import { rmSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { connectSqlite } from './sqlite-connection';
import { phone } from '../phone';

export const sqlite = {
  async openDatabaseAsync(name: string) {
    const { folder, sql } = phone;
    // An app that was just stopped finishes its writes first: unlike a killed one, it still holds the file.
    await nextTurn();
    return connectSqlite(path.join(folder, name), (statement) => {
      if (phone.diskFull && statement.startsWith('INSERT')) throw new Error('database or disk is full');
      sql.push(statement);
    });
  },
  deleteDatabaseAsync: async (name: string) => rmSync(path.join(phone.folder, name)),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  async getItemAsync(name: string) {
    if (phone.locked.has(name)) throw new Error('User interaction is not allowed');
    return phone.keychain.get(name)?.value ?? null;
  },
  async setItemAsync(name: string, value: string, options?: { keychainAccessible?: unknown }) {
    phone.keychain.set(name, { value, accessible: options?.keychainAccessible });
  },
  deleteItemAsync: async (name: string) => void phone.keychain.delete(name),
};
