import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';

import { SetupError } from '../refusal';
import type { Sql } from './sql';

/** Applies the folder's `.sql` files that have not run yet, in order of name. */
export async function applyMigrations(sql: Sql, folder: string): Promise<void> {
  await sql.run('CREATE TABLE IF NOT EXISTS _migration (name VARCHAR(191) NOT NULL PRIMARY KEY)');
  const applied = (await sql.rows<{ name: string }>('SELECT name FROM _migration')).map(({ name }) => name);
  const known = (await readdir(folder)).sort();
  if (applied.some((name) => !known.includes(name)))
    throw new SetupError('A newer release has used this database. Run that release, or restore a backup.');

  for (const name of known.filter((file) => !applied.includes(file))) {
    const script = await readFile(path.join(folder, name), 'utf8');
    for (const statement of script.split(/;\s*$/m)) if (statement.trim()) await sql.run(statement);
    if (sql.dialect.findOrphans && (await sql.rows(sql.dialect.findOrphans)).length > 0)
      throw new SetupError(`Migration ${name} would leave rows without their parent, so nothing was changed.`);
    await sql.insert('_migration', [{ name }]);
  }
}
