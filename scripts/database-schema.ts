import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

export const ENGINES = ['sqlite', 'mysql'] as const;
type EngineName = (typeof ENGINES)[number];

export function schemaFile(engine: EngineName): string {
  return `server/prisma/${engine}/schema.prisma`;
}

export function migrationsDir(engine: EngineName): string {
  return `server/prisma/${engine}/migrations`;
}

export function prisma(...args: string[]): string {
  const env = { ...process.env, CHECKPOINT_DISABLE: '1' };
  return execFileSync(process.execPath, ['node_modules/prisma/build/index.js', ...args], { env, encoding: 'utf8' });
}

/** A Prisma schema names one provider, and MySQL's plain String holds only 191 characters. */
function deriveMysqlSchema(): void {
  const schema = readFileSync(schemaFile('sqlite'), 'utf8')
    .replaceAll('sqlite"', 'mysql"')
    .replace('file:unused.db', 'mysql://localhost/unused')
    .replace(/^ +(sealed\w+|\w+Json) +String\??/gm, '$& @db.MediumText');
  writeFileSync(schemaFile('mysql'), schema);
}

export function generateClients(): void {
  deriveMysqlSchema();
  for (const engine of ENGINES) prisma('generate', '--schema', schemaFile(engine));
}
