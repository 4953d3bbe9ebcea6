import path from 'node:path';
import { inspect } from 'node:util';

import type { SqlDriverAdapter, SqlQuery, SqlQueryable, Transaction } from '@prisma/driver-adapter-utils';

import type { Settings } from '../hosting/settings';
import type { Engine, Orm } from './engine';
import { applyMigrations } from './migrations';
import { Sql } from './sql';

/** Two ways to the same connection: Prisma's models, and plain SQL for the hot paths. */
export type Queries = { orm: Orm; sql: Sql };

const DEADLOCK_TRIES = 5;

function isDeadlock(error: unknown): boolean {
  return /deadlock/i.test(inspect(error));
}

/**
 * Reads see only what is committed. Writes take turns, each in one transaction that is on disk when it resolves.
 * The transaction is ours and not Prisma's, so that models and plain SQL share it.
 */
export class Database {
  readonly read: Queries;
  private readonly writing: Queries;
  private transaction: SqlQueryable | undefined;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private turns = 0;

  private constructor(private readonly engine: Engine) {
    this.read = this.queriesOn(() => engine.reader);
    this.writing = this.queriesOn(() => {
      if (!this.transaction) throw new Error('The transaction has ended');
      return this.transaction;
    });
  }

  static async open({ databaseUrl, dataDir }: Settings): Promise<Database> {
    const engine = databaseUrl
      ? await (await import('./mysql')).openMysql(databaseUrl)
      : await (await import('./sqlite')).openSqlite(dataDir);
    return new Database(engine);
  }

  get othersAwaitATurn(): boolean {
    return this.turns > 1;
  }

  /** `work` may run again after a deadlock, so it must do nothing but use the queries. */
  write<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.takeTurn(async () => {
      for (let tries = 1; ; tries += 1) {
        try {
          return await this.transact(work);
        } catch (error) {
          if (tries === DEADLOCK_TRIES || !isDeadlock(error)) throw error;
        }
      }
    });
  }

  async hasTable(name: string): Promise<boolean> {
    return (await this.read.sql.rows(this.engine.dialect.findTable, [name])).length > 0;
  }

  migrate(migrationsDir: string): Promise<void> {
    const folder = path.join(migrationsDir, this.engine.name);
    return this.engine.whileMigrating(() => this.write(({ sql }) => applyMigrations(sql, folder)));
  }

  eraseJournal(): Promise<void> {
    return this.takeTurn(this.engine.eraseJournal);
  }

  close(): Promise<void> {
    return this.takeTurn(this.engine.close);
  }

  /** Runs `task` while no write of ours does, so that another thread can have SQLite's lock without waiting. */
  takeTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    this.turns += 1;
    const turn = this.lastTurn.then(task).finally(() => (this.turns -= 1));
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  private async transact<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    const { connection, release } = await this.engine.begin();
    this.transaction = connection;
    try {
      const result = await work(this.writing);
      await this.writing.sql.run('COMMIT');
      return result;
    } catch (error) {
      // A full disk or a lost connection has rolled back already, and then ROLLBACK itself fails.
      await this.writing.sql.run('ROLLBACK').catch(() => {});
      throw error;
    } finally {
      this.transaction = undefined;
      await release();
    }
  }

  private queriesOn(connection: () => SqlQueryable): Queries {
    const { reader, dialect, createOrm } = this.engine;
    const nothing = async (): Promise<void> => {};
    const queryable: SqlQueryable = {
      provider: reader.provider,
      adapterName: reader.adapterName,
      queryRaw: (query: SqlQuery) => connection().queryRaw(query),
      executeRaw: (query: SqlQuery) => connection().executeRaw(query),
    };
    // Prisma asks for a transaction around some single calls; they join the one that is open.
    const joined: Transaction = {
      ...queryable,
      options: { usePhantomQuery: true },
      commit: nothing,
      rollback: nothing,
    };
    const adapter: SqlDriverAdapter = {
      ...queryable,
      startTransaction: async () => joined,
      executeScript: nothing,
      dispose: nothing,
    };
    return { orm: createOrm({ ...queryable, connect: async () => adapter }), sql: new Sql(queryable, dialect) };
  }
}
