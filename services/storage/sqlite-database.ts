import { type Database, EVERYTHING, INDEXES, type Table, type TableName, type Tables, tablesFrom } from './database';
import { type ShelfItem, adoptShelves } from './format-1';
import { createSerial } from '../serial';

type Value = string | number;

/** The part of expo-sqlite's connection that is used. */
export type SqliteConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: Value[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: Value[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
};

/** Lists go in as one JSON value, since each statement costs a trip to native code. */
function tableOf(connection: SqliteConnection, name: TableName): Table {
  const indexed = ['key', ...INDEXES[name]];
  const withKeys = 'key IN (SELECT value FROM json_each(?))';

  async function select(where: string, values: Value[]): Promise<{ key: string }[]> {
    const rows = await connection.getAllAsync<{ body: string }>(`SELECT body FROM ${name} WHERE ${where}`, values);
    return rows.map(({ body }) => JSON.parse(body));
  }

  async function runForEach(sql: string, items: unknown[]): Promise<void> {
    if (items.length > 0) await connection.runAsync(sql, [JSON.stringify(items)]);
  }

  return {
    get: (keys) => select(withKeys, [JSON.stringify(keys)]),
    put: (rows) =>
      runForEach(
        `INSERT OR REPLACE INTO ${name} (body, ${indexed.join()})
         SELECT value, ${indexed.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
        rows,
      ),
    remove: (keys) => runForEach(`DELETE FROM ${name} WHERE ${withKeys}`, keys),
    async clear({ from, below } = EVERYTHING) {
      await connection.runAsync(`DELETE FROM ${name} WHERE key >= ? AND key < ?`, [from, below]);
    },
    list: (index, { from, below }, { descending, limit = -1 } = {}) =>
      select(`${index} >= ? AND ${index} < ? ORDER BY ${index} ${descending ? 'DESC' : ''} LIMIT ?`, [
        from,
        below,
        limit,
      ]),
    async count(index, { from, below }) {
      const sql = `SELECT count(*) AS found FROM ${name} WHERE ${index} >= ? AND ${index} < ?`;
      return (await connection.getAllAsync<{ found: number }>(sql, [from, below]))[0]?.found ?? 0;
    },
    async hasAny(index, ranges) {
      const rows = await connection.getAllAsync<{ found: number }>(
        `SELECT EXISTS (
           SELECT 1 FROM ${name} WHERE ${index} >= wanted.value ->> 'from' AND ${index} < wanted.value ->> 'below'
         ) AS found FROM json_each(?) AS wanted ORDER BY wanted.key`,
        [JSON.stringify(ranges)],
      );
      return rows.map(({ found }) => found === 1);
    },
  };
}

function tablesOf(connection: SqliteConnection): Tables {
  return tablesFrom((name) => tableOf(connection, name));
}

/** The format's version, kept in `user_version`, is the number of these that have run. Only ever append. */
const MIGRATIONS: ((connection: SqliteConnection) => Promise<void>)[] = [
  (connection) =>
    connection.execAsync(`CREATE TABLE entries (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     shelf TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     UNIQUE (shelf, key)
   )`),
  async (connection) => {
    const items = await connection.getAllAsync<ShelfItem>('SELECT * FROM entries ORDER BY position', []);
    await connection.execAsync(`
      DROP TABLE entries;
      CREATE TABLE entries (
        key TEXT PRIMARY KEY, body TEXT NOT NULL, place TEXT, lane TEXT, unread TEXT, clientId TEXT, photoId TEXT
      );
      CREATE INDEX entries_place ON entries (place);
      CREATE INDEX entries_lane ON entries (lane);
      CREATE INDEX entries_unread ON entries (unread) WHERE unread IS NOT NULL;
      CREATE INDEX entries_clientId ON entries (clientId) WHERE clientId IS NOT NULL;
      CREATE INDEX entries_photoId ON entries (photoId) WHERE photoId IS NOT NULL;
      CREATE TABLE days (key TEXT PRIMARY KEY, body TEXT NOT NULL, day TEXT);
      CREATE INDEX days_day ON days (day);
      CREATE TABLE outbox (key TEXT PRIMARY KEY, body TEXT NOT NULL, position TEXT);
      CREATE TABLE drafts (key TEXT PRIMARY KEY, body TEXT NOT NULL);
      CREATE TABLE photos (key TEXT PRIMARY KEY, body TEXT NOT NULL, storedAt TEXT);
      CREATE INDEX photos_storedAt ON photos (storedAt);
      CREATE TABLE settings (key TEXT PRIMARY KEY, body TEXT NOT NULL);
    `);
    await adoptShelves(tablesOf(connection), items);
  },
];

async function migrate(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The storage was written by a newer version of the app');
  for (const migration of MIGRATIONS.slice(version)) await migration(connection);
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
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
    transaction: <Result>(work: (tables: Tables) => Promise<Result>) =>
      serial(async () => {
        const connection = (migrated ??= await open());
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await work(tablesOf(connection));
        });
        return result;
      }),
  };
}
