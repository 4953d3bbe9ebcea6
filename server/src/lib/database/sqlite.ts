import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { PrismaBetterSQLite3 } from '@prisma/adapter-better-sqlite3';
import Sqlite from 'better-sqlite3';

import type { Engine } from './engine';
import { Sql, type Dialect, type SqlRow, type SqlValue } from './sql';

type Statement = (args: SqlValue[]) => SqlRow[];

/** Waiting for another program's lock blocks the event loop, so give up soon and let the app retry. */
const LOCK_WAIT_MS = 200;

const PREPARED = { maxCount: 1000, maxLength: 2000 };

/** On the writer's connection, reads would see a transaction that may yet fail. */
const PRAGMAS = {
  reader: ['query_only = ON'],
  writer: [
    // A tap changes five scattered pages, and each is written whole. This takes effect in a new database.
    'page_size = 1024',
    'journal_mode = WAL',
    'synchronous = FULL',
    'secure_delete = ON',
    'foreign_keys = ON',
    // A statement that writes many rows keeps an undo log, which would otherwise go to a temporary file.
    'temp_store = MEMORY',
    // In KiB, an eighth of the driver's: a commit that has split a page goes through the whole cache.
    'cache_size = -2000',
    // Only a last resort: it stalls the commit that sets it off, so JournalKeeper checkpoints long before.
    'wal_autocheckpoint = 300000',
  ],
};

const dialect: Dialect = {
  begin: 'BEGIN IMMEDIATE',
  // A write has locked everything.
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

/** Rows are named here: the driver takes half as long again, since it makes each column's name anew for every row. */
function prepare(connection: Sqlite.Database, text: string): Statement {
  const statement = connection.prepare<[SqlValue[]], SqlValue[]>(text);
  if (!statement.reader)
    return (args) => {
      statement.run(args);
      return [];
    };
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  return (args) =>
    statement.all(args).map((values) => {
      const row: SqlRow = {};
      names.forEach((name, index) => (row[name] = values[index] ?? null));
      return row;
    });
}

function connect(file: string, role: keyof typeof PRAGMAS): { sql: Sql; close: () => void } {
  const connection = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  for (const pragma of PRAGMAS[role]) connection.pragma(pragma);
  const prepared = new Map<string, Statement>();
  const sql = new Sql((text, args) => {
    const statement = prepared.get(text) ?? prepare(connection, text);
    if (prepared.size === PREPARED.maxCount) prepared.clear();
    if (text.length <= PREPARED.maxLength && args.length > 0) prepared.set(text, statement);
    return statement(args);
  }, dialect);
  return { sql, close: () => connection.close() };
}

export async function openSqlite(dataDir: string): Promise<Engine> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  const [writer, reader] = [connect(file, 'writer'), connect(file, 'reader')];

  return {
    name: 'sqlite',
    async connectPrisma(role) {
      const { PrismaClient } = await import('../../generated/sqlite/client');
      const prisma = new PrismaClient({ adapter: new PrismaBetterSQLite3({ url: file, timeout: LOCK_WAIT_MS }) });
      for (const pragma of PRAGMAS[role]) await prisma.$queryRawUnsafe(`PRAGMA ${pragma}`);
      return prisma;
    },
    reader: reader.sql,
    transact: (work) => writer.sql.transact(work),
    async migrate(apply) {
      // Prisma's scripts ask for this before they rebuild a table, but inside a transaction SQLite ignores them.
      await writer.sql.run('PRAGMA foreign_keys = OFF');
      await writer.sql.transact(apply).finally(() => writer.sql.run('PRAGMA foreign_keys = ON'));
    },
    async close() {
      reader.close();
      writer.close();
    },
  };
}
