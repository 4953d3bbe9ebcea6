import { PrismaMariaDb } from '@prisma/adapter-mariadb';

import { PrismaClient } from '../../generated/mysql/client';
import { SetupError } from '../refusal';
import type { Engine, Orm } from './engine';
import { Sql, type Dialect } from './sql';

const MIGRATION_LOCK = "CONCAT(DATABASE(), '.migrate')";
const MIGRATION_WAIT_SECONDS = 600;

const POOL_OPTIONS = {
  acquireTimeout: '3000',
  connectTimeout: '2000',
  keepAliveDelay: '10000',
  // Rules are kept by locking rows, and a locked row must then be read as it now is.
  initSql: 'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // Otherwise the pool resets each returned connection, and that setting with it.
  noControlAfterUse: 'true',
};

const dialect: Dialect = {
  lockRows: 'FOR UPDATE',
  onConflict: () => 'ON DUPLICATE KEY UPDATE',
  incoming: (column) => `VALUES(${column})`,
  floor: (expression) => `FLOOR(${expression})`,
  findTable: 'SELECT table_name FROM information_schema.tables WHERE table_schema = DATABASE() AND table_name = ?',
};

export async function openMysql(databaseUrl: string): Promise<Engine> {
  const url = new URL(databaseUrl);
  for (const [name, value] of Object.entries(POOL_OPTIONS)) url.searchParams.set(name, value);
  // The driver reads a space as %20 only.
  const pool = await new PrismaMariaDb(url.href.replace(/\?.*/, (query) => query.replaceAll('+', '%20'))).connect();
  try {
    await new Sql(pool, dialect).rows('SELECT 1');
  } catch {
    await pool.dispose();
    throw new SetupError(
      `Can't open the database at ${url.host}${url.pathname}: check DATABASE_URL, and that it runs.`,
    );
  }

  const begin: Engine['begin'] = async () => {
    const connection = await pool.startTransaction();
    // The adapter's commit only returns the connection to the pool.
    return { connection, release: () => connection.commit() };
  };

  return {
    name: 'mysql',
    dialect,
    reader: pool,
    // Both clients are generated from one schema, so one's types serve for the other.
    createOrm: (adapter) => new PrismaClient({ adapter }) as unknown as Orm,
    begin,
    async whileMigrating(migrate) {
      const { connection, release } = await begin();
      const sql = new Sql(connection, dialect);
      try {
        const [lock] = await sql.rows<{ held: number }>(
          `SELECT GET_LOCK(${MIGRATION_LOCK}, ${MIGRATION_WAIT_SECONDS}) AS held`,
        );
        if (!lock?.held) throw new SetupError('Another server is still migrating the database. Start again later.');
        await migrate();
      } finally {
        await sql.run(`DO RELEASE_LOCK(${MIGRATION_LOCK})`);
        await sql.run('COMMIT');
        await release();
      }
    },
    eraseJournal: async () => {},
    close: () => pool.dispose(),
  };
}
