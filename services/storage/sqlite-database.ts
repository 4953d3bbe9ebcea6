import type { Database, Table } from './database';
import { createSerial } from '../serial';

type Value = string | number;

/** The part of expo-sqlite's connection that is used. */
export type SqliteConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: Value[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: Value[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
};

/** The format's version, kept in `user_version`, is the number of these that have run. Only ever append. */
const MIGRATIONS = [
  `CREATE TABLE entries (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     shelf TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     UNIQUE (shelf, key)
   )`,
];

async function migrate(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The storage was written by a newer version of the app');
  for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

function tableOf(connection: SqliteConnection): Table {
  const select = async (where: string, values: Value[]): Promise<string[]> => {
    const rows = await connection.getAllAsync<{ value: string }>(`SELECT value FROM entries WHERE ${where}`, values);
    return rows.map((row) => row.value);
  };
  const run = async (sql: string, values: Value[]): Promise<void> => void (await connection.runAsync(sql, values));
  return {
    get: async (shelf, key) => (await select('shelf = ? AND key = ?', [shelf, key]))[0],
    list: (shelf) => select('shelf = ? ORDER BY position', [shelf]),
    put: (shelf, key, value) =>
      run(
        `INSERT INTO entries (shelf, key, value) VALUES (?, ?, ?)
         ON CONFLICT (shelf, key) DO UPDATE SET value = excluded.value`,
        [shelf, key, value],
      ),
    remove: (shelf, key) => run('DELETE FROM entries WHERE shelf = ? AND key = ?', [shelf, key]),
    trim: (shelf, keep) =>
      run(
        `DELETE FROM entries WHERE position IN
           (SELECT position FROM entries WHERE shelf = ? ORDER BY position DESC LIMIT -1 OFFSET ?)`,
        [shelf, keep],
      ),
  };
}

/** Connects at the first transaction, and again at the next one if that failed. */
export function sqliteDatabase(connect: () => Promise<SqliteConnection>): Database {
  // expo-sqlite's own exclusive transactions open a second connection, which would not have the key.
  const serial = createSerial();
  let migrated: SqliteConnection | undefined;

  async function open(): Promise<SqliteConnection> {
    const connection = await connect();
    await connection.execAsync('PRAGMA secure_delete = ON');
    await connection.withTransactionAsync(() => migrate(connection));
    return connection;
  }

  return {
    transaction: <Result>(work: (table: Table) => Promise<Result>) =>
      serial(async () => {
        const connection = (migrated ??= await open());
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await work(tableOf(connection));
        });
        return result;
      }),
  };
}
