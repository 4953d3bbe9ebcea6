import { PrismaMariaDb } from '@prisma/adapter-mariadb';
import { createPool, type Pool, type PoolConnection } from 'mariadb';

import type { PrismaClient as SqliteClient } from '../../generated/sqlite/client';
import { SetupError } from '../refusal';
import { retryLockConflicts, type Engine } from './engine';
import { reachMysql } from './mysql-connection';
import { Sql, type Dialect } from './sql';

const MIGRATION_LOCK = "CONCAT(DATABASE(), '.migrate')";
const MIGRATION_WAIT_SECONDS = 600;

const POOL_OPTIONS = {
  connectionLimit: 5,
  acquireTimeout: 3000,
  connectTimeout: 2000,
  keepAliveDelay: 10_000,
  // Rules are kept by locking rows, and a locked row must then be read as it now is.
  initSql: 'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // Otherwise the pool resets each returned connection, and that setting with it.
  noControlAfterUse: true,
};

const dialect: Dialect = {
  begin: 'BEGIN',
  lockRows: 'FOR UPDATE',
  onConflict: () => 'ON DUPLICATE KEY UPDATE',
  incoming: (column) => `VALUES(${column})`,
  floor: (expression) => `FLOOR(${expression})`,
  findTable: 'SELECT table_name FROM information_schema.tables WHERE table_schema = DATABASE() AND table_name = ?',
};

function sqlOn(connection: Pool | PoolConnection): Sql {
  return new Sql((text, args) => connection.query(text, args), dialect);
}

export async function openMysql(databaseUrl: string): Promise<Engine> {
  const options = { ...(await reachMysql(databaseUrl)), ...POOL_OPTIONS };
  const pool = createPool({ ...options, bigIntAsNumber: true, decimalAsNumber: true });

  const transact: Engine['transact'] = (work) =>
    retryLockConflicts(async () => {
      const connection = await pool.getConnection();
      return sqlOn(connection)
        .transact(work)
        .finally(() => connection.release());
    });

  return {
    name: 'mysql',
    async connectPrisma(role) {
      const { PrismaClient } = await import('../../generated/mysql/client');
      const adapter = new PrismaMariaDb({ ...options, ...(role === 'writer' && { connectionLimit: 1 }) });
      // Both clients are generated from one schema, so one's types serve for the other.
      return new PrismaClient({ adapter }) as unknown as SqliteClient;
    },
    reader: sqlOn(pool),
    transact,
    migrate: (apply) =>
      transact(async (sql) => {
        const [lock] = await sql.rows<{ held: number }>(
          `SELECT GET_LOCK(${MIGRATION_LOCK}, ${MIGRATION_WAIT_SECONDS}) AS held`,
        );
        if (!lock?.held) throw new SetupError('Another server is still migrating the database. Start again later.');
        await transact(apply).finally(() => sql.run(`DO RELEASE_LOCK(${MIGRATION_LOCK})`));
      }),
    close: () => pool.end(),
  };
}
