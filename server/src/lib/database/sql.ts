export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** All that SQLite and MySQL say differently. */
export type Dialect = {
  begin: string;
  /** Ends a SELECT whose rows stay locked until the commit. */
  lockRows: string;
  onConflict: (keyColumns: string[]) => string;
  incoming: (column: string) => string;
  floor: (expression: string) => string;
  findTable: string;
  /** Lists rows whose parent is gone, where migrations run without foreign keys. */
  findOrphans?: string;
};

/** On a conflict of `key`, other columns are replaced, but for those to `add` to or `keep`. */
type Conflict = { key: string[]; add?: string[]; keep?: string[] };

/** Runs a statement, and gives its rows with every number and flag as a number. */
export type Driver = (sql: string, args: SqlValue[]) => unknown[] | Promise<unknown[]>;

/** Keeps a statement below the number of values that SQLite binds. */
const ROWS_PER_INSERT = 500;

export function placeholders(values: readonly unknown[]): string {
  return `(${'?,'.repeat(values.length - 1)}?)`;
}

/** Keeps the planner off this column's index, where nearly every row would match. */
export function unindexed(column: string): string {
  return `+${column}`;
}

/** Plain SQL, for locks and for the paths where compiling a query would cost more than running it. */
export class Sql {
  constructor(
    private readonly driver: Driver,
    readonly dialect: Dialect,
  ) {}

  async rows<Row>(sql: string, args: SqlValue[] = []): Promise<Row[]> {
    return this.driver(sql, args) as Row[] | Promise<Row[]>;
  }

  async run(sql: string, args: SqlValue[] = []): Promise<void> {
    await this.driver(sql, args);
  }

  /** Only for a driver that is one connection. */
  async transact<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    await this.run(this.dialect.begin);
    try {
      const result = await work(this);
      await this.run('COMMIT');
      return result;
    } catch (error) {
      // A full disk or a lost connection has rolled back already, and then ROLLBACK itself fails.
      await this.run('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  async insert(table: string, rows: SqlRow[], suffix = ''): Promise<void> {
    if (!rows[0]) return;
    const columns = Object.keys(rows[0]);
    for (let done = 0; done < rows.length; done += ROWS_PER_INSERT) {
      const some = rows.slice(done, done + ROWS_PER_INSERT);
      const values = Array<string>(some.length).fill(placeholders(columns)).join();
      const args: SqlValue[] = [];
      for (const row of some) for (const column of columns) args.push(row[column] ?? null);
      await this.run(`INSERT INTO ${table} (${columns.join()}) VALUES ${values} ${suffix}`, args);
    }
  }

  upsert(table: string, rows: SqlRow[], { key, add = [], keep = [] }: Conflict): Promise<void> {
    const { incoming, onConflict } = this.dialect;
    const changes = Object.keys(rows[0] ?? {})
      .filter((column) => !key.includes(column))
      .map((column) => {
        if (keep.includes(column)) return `${column} = ${column}`;
        return `${column} = ${add.includes(column) ? `${column} + ` : ''}${incoming(column)}`;
      });
    return this.insert(table, rows, `${onConflict(key)} ${changes.join()}`);
  }
}
