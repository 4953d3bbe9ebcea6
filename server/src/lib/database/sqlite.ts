import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { PrismaBetterSQLite3 } from '@prisma/adapter-better-sqlite3';
import type { SqlDriverAdapter } from '@prisma/driver-adapter-utils';

import { PrismaClient } from '../../generated/sqlite/client';
import type { Engine } from './engine';
import type { Dialect } from './sql';

/** Waiting for another program's lock blocks the event loop, so give up soon and let the app retry. */
const LOCK_WAIT_MS = 200;

const dialect: Dialect = {
  // BEGIN IMMEDIATE has already locked everything.
  lockRows: '',
  onConflict: (keyColumns) => `ON CONFLICT (${keyColumns.join()}) DO UPDATE SET`,
  incoming: (column) => `excluded.${column}`,
  floor: (expression) => `CAST(${expression} AS INTEGER)`,
  findTable: 'SELECT name FROM sqlite_master WHERE name = ?',
  findOrphans: 'PRAGMA foreign_key_check',
};

export function sqliteFile(dataDir: string): string {
  return path.join(dataDir, 'database.sqlite');
}

export async function connectSqlite(file: string, pragmas: string[]): Promise<SqlDriverAdapter> {
  const connection = await new PrismaBetterSQLite3({ url: file, timeout: LOCK_WAIT_MS }).connect();
  await connection.executeScript(pragmas.map((pragma) => `PRAGMA ${pragma};`).join(''));
  return connection;
}

export async function openSqlite(dataDir: string): Promise<Engine> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  const writer = await connectSqlite(file, [
    'journal_mode = WAL',
    'synchronous = FULL',
    'secure_delete = ON',
    'foreign_keys = ON',
    // A statement that writes many rows keeps an undo log, which would otherwise go to a temporary file.
    'temp_store = MEMORY',
    // Taps rewrite the same pages, so a longer journal means less to copy; a much longer one stalls them.
    'wal_autocheckpoint = 4000',
  ]);
  // On the writer's connection, reads would see a transaction that may yet fail.
  const reader = await connectSqlite(file, ['query_only = ON']);

  return {
    name: 'sqlite',
    dialect,
    reader,
    createOrm: (adapter) => new PrismaClient({ adapter }),
    async begin() {
      await writer.executeScript('BEGIN IMMEDIATE');
      return { connection: writer, release: async () => {} };
    },
    async whileMigrating(migrate) {
      // Prisma's scripts ask for this before they rebuild a table, but inside a transaction SQLite ignores them.
      await writer.executeScript('PRAGMA foreign_keys = OFF');
      await migrate().finally(() => writer.executeScript('PRAGMA foreign_keys = ON'));
    },
    eraseJournal: () => writer.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'),
    async close() {
      await reader.dispose();
      await writer.dispose();
    },
  };
}
