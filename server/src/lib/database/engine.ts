import { inspect } from 'node:util';

import type { PrismaClient } from '../../generated/sqlite/client';
import type { Sql } from './sql';

export type Orm = Omit<PrismaClient, `$${string}`>;
export type SqlWork<Result> = (sql: Sql) => Promise<Result>;

/** What SQLite and MySQL each supply: Prisma's client, and their own driver for what must be quicker than that. */
export type Engine = {
  name: 'sqlite' | 'mysql';
  /** Loads Prisma, which the threads never do. */
  connectPrisma: (role: 'reader' | 'writer') => Promise<PrismaClient>;
  /** Sees only what is committed. */
  reader: Sql;
  /** One transaction on the driver, which is on disk when it resolves. Call it again only then. */
  transact: <Result>(work: SqlWork<Result>) => Promise<Result>;
  /** Runs `apply` while no other server can, and while dropping a table deletes nothing from the others. */
  migrate: (apply: SqlWork<void>) => Promise<void>;
  close: () => Promise<void>;
};

const DEADLOCK_TRIES = 5;

export async function retryLockConflicts<Result>(transaction: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await transaction();
    } catch (error) {
      if (tries === DEADLOCK_TRIES || !/deadlock/i.test(inspect(error, { depth: 4 }))) throw error;
    }
  }
}
