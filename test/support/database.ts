import { randomBytes } from 'node:crypto';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { createConnection } from 'mariadb';

export function connectSqlite(dataDir: string) {
  return new Sqlite(path.join(dataDir, 'database.sqlite'), { fileMustExist: true });
}

function connectMysql(url: string) {
  return createConnection(
    `${url.replace(/^mysql:/, 'mariadb:')}?bigIntAsNumber=true&decimalAsNumber=true&allowPublicKeyRetrieval=true`,
  );
}

export async function queryDatabase(env: Record<string, string>, sql: string, args: unknown[] = []): Promise<any[]> {
  if (env.DATABASE_URL) {
    const connection = await connectMysql(env.DATABASE_URL);
    return connection.query(sql, args).finally(() => connection.end());
  }
  const database = connectSqlite(env.DATA_DIR!);
  try {
    const statement = database.prepare(sql);
    return statement.reader ? statement.all(args) : [statement.run(args)];
  } finally {
    database.close();
  }
}

export async function throwawayMysql(serverUrl: string) {
  const name = `couples_${randomBytes(6).toString('hex')}`;
  await queryDatabase({ DATABASE_URL: `${serverUrl}/mysql` }, `CREATE DATABASE ${name}`);
  return `${serverUrl}/${name}`;
}
