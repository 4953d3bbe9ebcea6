import { PrismaMariaDb } from '@prisma/adapter-mariadb';
import { createConnection, createPool, type Pool, type PoolConnection, type SqlError } from 'mariadb';

import { PrismaClient } from '../../generated/mysql/client';
import type { PrismaClient as SqliteClient } from '../../generated/sqlite/client';
import { SetupError } from '../refusal';
import { retryLockConflicts, type Engine } from './engine';
import { Sql, type Dialect } from './sql';

const MIGRATION_LOCK = "CONCAT(DATABASE(), '.migrate')";
const MIGRATION_WAIT_SECONDS = 600;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

const ADVICE: [RegExp, string][] = [
  [/public key/i, 'across a network, add ?ssl=true to DATABASE_URL'],
  [
    /certificate/i,
    'its certificate must name this host, and NODE_EXTRA_CA_CERTS the file of the authority that signed it',
  ],
];

const POOL_OPTIONS = {
  connectionLimit: '5',
  acquireTimeout: '3000',
  connectTimeout: '2000',
  keepAliveDelay: '10000',
  // Rules are kept by locking rows, and a locked row must then be read as it now is.
  initSql: 'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // Otherwise the pool resets each returned connection, and that setting with it.
  noControlAfterUse: 'true',
};

const dialect: Dialect = {
  begin: 'BEGIN',
  lockRows: 'FOR UPDATE',
  onConflict: () => 'ON DUPLICATE KEY UPDATE',
  incoming: (column) => `VALUES(${column})`,
  floor: (expression) => `FLOOR(${expression})`,
  findTable: 'SELECT table_name FROM information_schema.tables WHERE table_schema = DATABASE() AND table_name = ?',
};

function driverUrl(databaseUrl: string, options: Record<string, string>): string {
  const url = new URL(databaseUrl.replace(/^mysql:/i, 'mariadb:'));
  // Without TLS, Oracle's MySQL takes a password only under its public key, which anyone on the way could replace.
  if (LOOPBACK.test(url.hostname)) url.searchParams.set('allowPublicKeyRetrieval', 'true');
  for (const [name, value] of Object.entries(options)) url.searchParams.set(name, value);
  // The driver reads a space as %20 only.
  return url.href.replace(/\?.*/, (query) => query.replaceAll('+', '%20'));
}

/** A pool only says that it timed out, so one connection is tried first, for the reason. */
async function requireReachable(databaseUrl: string): Promise<void> {
  try {
    await (await createConnection(driverUrl(databaseUrl, { connectTimeout: '10000' }))).end();
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const { text, message, code } = error as SqlError;
    const reason = (text || message || String(code)).replace(/\s+/g, ' ');
    const [, advice] = ADVICE.find(([pattern]) => pattern.test(reason)) ?? [];
    throw new SetupError(
      `Can't open the database at ${host}${pathname}: ${advice ?? 'check DATABASE_URL, and that it runs'} (${reason}).`,
    );
  }
}

function sqlOn(connection: Pool | PoolConnection): Sql {
  return new Sql((text, args) => connection.query(text, args), dialect);
}

export async function openMysql(databaseUrl: string): Promise<Engine> {
  await requireReachable(databaseUrl);
  const pool = createPool(driverUrl(databaseUrl, { ...POOL_OPTIONS, bigIntAsNumber: 'true', decimalAsNumber: 'true' }));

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
      const options = { ...POOL_OPTIONS, ...(role === 'writer' && { connectionLimit: '1' }) };
      // Both clients are generated from one schema, so one's types serve for the other.
      return new PrismaClient({
        adapter: new PrismaMariaDb(driverUrl(databaseUrl, options)),
      }) as unknown as SqliteClient;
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
