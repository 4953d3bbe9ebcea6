import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { migrationsDir, prisma, schemaFile } from '../../scripts/database-schema';
import { Database } from '../src/lib/database/database';
import { dumpTables, onMysql, ownServer, unstartedServer } from './fixtures';

test('the migrations build exactly what the schema describes', async () => {
  const server = await ownServer();
  await server.stop();
  await server.query('DROP TABLE _migration');
  const url = server.env.DATABASE_URL ?? `file:${server.dataDir}/database.sqlite`;
  const schema = schemaFile(onMysql ? 'mysql' : 'sqlite');
  expect(prisma('migrate', 'diff', '--from-url', url, '--to-schema-datamodel', schema)).toContain('No difference');
});

describe.runIf(!onMysql)('a further migration of the released sample', () => {
  async function releasedSample() {
    const server = await unstartedServer();
    const migrations = path.join(server.folder, 'migrations');
    cpSync(path.join(import.meta.dirname, 'released/format-1/data'), server.dataDir, { recursive: true });
    cpSync(migrationsDir('sqlite'), path.join(migrations, 'sqlite'), { recursive: true });
    const migrate = async (script?: string) => {
      if (script) writeFileSync(path.join(migrations, 'sqlite/9000-further.sql'), script);
      const db = await Database.open({ dataDir: server.dataDir });
      await db.migrate(migrations).finally(() => db.close());
    };
    await migrate();
    const { _migration, ...before } = await dumpTables(server);
    return { server, migrate, before };
  }

  test("keeps every row when Prisma's script rebuilds the table that they hang from", async () => {
    const { server, migrate, before } = await releasedSample();
    const [current, changed] = [schemaFile('sqlite'), path.join(server.folder, 'schema.prisma')];
    writeFileSync(
      changed,
      readFileSync(current, 'utf8').replace('model Membership {', '$&\nkeyVersion Int @default(0)'),
    );
    const script = prisma(
      'migrate',
      'diff',
      '--from-schema-datamodel',
      current,
      '--to-schema-datamodel',
      changed,
      '--script',
    );
    expect(script).toContain('DROP TABLE "Membership"');

    await migrate(script);
    const after = await dumpTables(server);
    expect(after).toMatchObject(before);
    expect(after.Membership[0].keyVersion).toBe(0);
    for (const table of ['Tap', 'Post', 'Memory', 'Photo']) expect(after[table], table).not.toEqual([]);
  });

  test('changes nothing if it would leave rows without their parent', async () => {
    const { server, migrate, before } = await releasedSample();
    await expect(migrate('DELETE FROM Membership;')).rejects.toThrow('without their parent');
    expect(await dumpTables(server)).toMatchObject(before);
  });
});
