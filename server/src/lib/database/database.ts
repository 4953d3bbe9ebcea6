import path from 'node:path';

import type { PrismaClient } from '../../generated/sqlite/client';
import type { Settings } from '../hosting/settings';
import { Refusal } from '../refusal';
import { retryLockConflicts, type Engine, type Orm } from './engine';
import { JournalKeeper } from './journal-keeper';
import { applyMigrations } from './migrations';
import { openEngine } from './open-engine';
import { Sql, type Driver } from './sql';
import { Turns } from './turns';

/** Prisma's models, and plain SQL. In a write both are the one transaction. */
export type Queries = { orm: Orm; sql: Sql };

/** Prisma's own 2 and 5 seconds would fail a write on a machine that is merely busy. */
const PATIENCE = { maxWait: 60_000, timeout: 60_000 };

/** Prisma gives counts as BigInt, sums as Decimal and flags as booleans. */
function rawDriver(transaction: Pick<PrismaClient, '$queryRawUnsafe'>): Driver {
  return async (text, args) => {
    const rows = await transaction.$queryRawUnsafe<Record<string, unknown>[]>(text, ...args);
    for (const row of rows)
      for (const [name, value] of Object.entries(row))
        if (value !== null && typeof value !== 'string') row[name] = Number(value);
    return rows;
  };
}

/** Reads see only what is committed. Writes take turns, each in one transaction that is on disk when it resolves. */
export class Database {
  readonly read: Queries;
  readonly turns = new Turns();
  private writer: PrismaClient | undefined;
  private journal: JournalKeeper | undefined;

  private constructor(
    private readonly settings: Settings,
    private readonly engine: Engine,
    private readonly reader: PrismaClient,
  ) {
    this.read = { orm: reader, sql: engine.reader };
  }

  static async open(settings: Settings): Promise<Database> {
    const engine = await openEngine(settings);
    return new Database(settings, engine, await engine.connectPrisma('reader'));
  }

  /** `work` may run again after a deadlock, so it must do nothing but use the queries. */
  write<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.turns.take('other', () => retryLockConflicts(() => this.transact(work)));
  }

  async hasTable(name: string): Promise<boolean> {
    const { sql } = this.read;
    return (await sql.rows(sql.dialect.findTable, [name])).length > 0;
  }

  migrate(migrationsDir: string): Promise<void> {
    return this.engine.migrate((sql) => applyMigrations(sql, path.join(migrationsDir, this.engine.name)));
  }

  async keepJournal(threadFile: string): Promise<void> {
    if (this.engine.name === 'sqlite') this.journal = await JournalKeeper.start(threadFile, this.settings, this.turns);
  }

  /** Has the copies of deleted rows removed from SQLite's journal, as soon as no reader needs them. */
  async eraseJournal(): Promise<void> {
    if (this.journal) this.journal.holdsDeletedRows = true;
  }

  async close(): Promise<void> {
    await this.journal?.stop();
    await this.turns.take('other', async () => {
      await this.reader.$disconnect();
      await this.writer?.$disconnect();
      await this.engine.close();
    });
    await this.journal?.closeFile();
  }

  private async transact<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    const writer = (this.writer ??= await this.engine.connectPrisma('writer'));
    try {
      return await writer.$transaction(
        (orm) => work({ orm, sql: new Sql(rawDriver(orm), this.read.sql.dialect) }),
        PATIENCE,
      );
    } catch (error) {
      // When COMMIT or ROLLBACK itself fails, as on a full disk, Prisma 6 never frees the connection.
      if (!(error instanceof Refusal)) {
        this.writer = undefined;
        writer.$disconnect().catch(() => {});
      }
      throw error;
    }
  }
}
