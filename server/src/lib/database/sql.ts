import { ColumnTypeEnum, type ArgType, type SqlQuery, type SqlQueryable } from '@prisma/driver-adapter-utils';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** All that SQLite and MySQL say differently. */
export type Dialect = {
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

const AS_GIVEN: ArgType = { scalarType: 'unknown', arity: 'scalar' };
const { Int32, Int64, Numeric, Boolean: Flag } = ColumnTypeEnum;
/** The drivers hand these over as text. */
const NUMERIC_TYPES = new Set<number>([Int32, Int64, Numeric, Flag]);

export function marks(values: readonly unknown[]): string {
  return `(${'?,'.repeat(values.length - 1)}?)`;
}

/** Keeps the planner off this column's index, where nearly every row would match. */
export function unindexed(column: string): string {
  return `+${column}`;
}

function query(sql: string, args: SqlValue[]): SqlQuery {
  return { sql, args, argTypes: args.map(() => AS_GIVEN) };
}

/** SQL straight through Prisma's driver adapter, for paths where compiling each query would cost more than running it. */
export class Sql {
  constructor(
    private readonly driver: Pick<SqlQueryable, 'queryRaw' | 'executeRaw'>,
    readonly dialect: Dialect,
  ) {}

  async rows<Row>(sql: string, args: SqlValue[] = []): Promise<Row[]> {
    const { columnNames, columnTypes, rows } = await this.driver.queryRaw(query(sql, args));
    const numeric = columnTypes.map((type) => NUMERIC_TYPES.has(type));
    return rows.map((values) => {
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => {
        const value = values[index];
        row[name] = numeric[index] && value !== null ? Number(value) : value;
      });
      return row as Row;
    });
  }

  async run(sql: string, args: SqlValue[] = []): Promise<void> {
    await this.driver.executeRaw(query(sql, args));
  }

  async insert(table: string, rows: SqlRow[], suffix = ''): Promise<void> {
    if (!rows[0]) return;
    const columns = Object.keys(rows[0]);
    const values = Array<string>(rows.length).fill(marks(columns)).join();
    const args: SqlValue[] = [];
    for (const row of rows) for (const column of columns) args.push(row[column] ?? null);
    await this.run(`INSERT INTO ${table} (${columns.join()}) VALUES ${values} ${suffix}`, args);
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
