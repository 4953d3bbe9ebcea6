import BetterSqlite from 'better-sqlite3';

/** A real SQLite file behind the part of expo-sqlite's interface that the app uses. It has no SQLCipher. */
export function connectSqlite(file: string, onStatement: (sql: string) => void = () => undefined) {
  const database = new BetterSqlite(file);
  // The app is killed in these tests, but never the machine.
  database.pragma('synchronous = OFF');
  const prepare = (sql: string) => {
    onStatement(sql);
    return database.prepare(sql);
  };
  return {
    async execAsync(sql: string) {
      onStatement(sql);
      database.exec(sql);
    },
    runAsync: async (sql: string, values: unknown[]) => prepare(sql).run(values),
    getAllAsync: async <Row>(sql: string, values: unknown[]) => prepare(sql).all(values) as Row[],
    async withTransactionAsync(work: () => Promise<void>) {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        if (database.inTransaction) database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => void database.close(),
  };
}
