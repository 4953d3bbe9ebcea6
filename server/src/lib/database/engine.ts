import type { SqlDriverAdapter, SqlDriverAdapterFactory, SqlQueryable } from '@prisma/driver-adapter-utils';

import type { PrismaClient } from '../../generated/sqlite/client';
import type { Dialect } from './sql';

export type Orm = Omit<PrismaClient, `$${string}`>;

/** A connection inside a transaction. `release` is called after its COMMIT or ROLLBACK. */
export type OpenTransaction = { connection: SqlQueryable; release: () => Promise<void> };

/** What SQLite and MySQL each supply. */
export type Engine = {
  name: 'sqlite' | 'mysql';
  dialect: Dialect;
  /** Sees only what is committed. */
  reader: SqlDriverAdapter;
  createOrm: (adapter: SqlDriverAdapterFactory) => Orm;
  begin: () => Promise<OpenTransaction>;
  /** Runs `migrate` while no other server can, and while dropping a table deletes nothing from the others. */
  whileMigrating: (migrate: () => Promise<void>) => Promise<void>;
  /** Removes the copies of deleted rows that a journal still holds, where the engine can. */
  eraseJournal: () => Promise<void>;
  close: () => Promise<void>;
};
