import { expect, test } from 'vitest';

import { prisma, schemaFile } from '../../scripts/database-schema';
import { onMysql, ownServer } from './fixtures';

test('the migrations build exactly what the schema describes', async () => {
  const server = await ownServer();
  await server.stop();
  await server.query('DROP TABLE _migration');
  const url = server.env.DATABASE_URL ?? `file:${server.dataDir}/database.sqlite`;
  const schema = schemaFile(onMysql ? 'mysql' : 'sqlite');
  expect(prisma('migrate', 'diff', '--from-url', url, '--to-schema-datamodel', schema)).toContain('No difference');
});
