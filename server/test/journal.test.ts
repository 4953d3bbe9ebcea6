import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { connectSqlite } from '../../test/support/database';
import { newCouple, onMysql, ownServer, until } from './fixtures';

test.runIf(!onMysql)(
  "a memory's replaced and deleted words leave the journal, once a long read has ended",
  async () => {
    const server = await ownServer();
    const { a } = await newCouple(server);
    const isStored = (text) =>
      ['', '-wal'].some((suffix) => readFileSync(path.join(server.dataDir, `database.sqlite${suffix}`)).includes(text));
    const sealedWords = async () => (await server.query('SELECT sealedBody FROM Memory'))[0].sealedBody;

    const { id } = await a.post('/memories', { title: 'Porto', date: '2020-01-01' });
    const original = await sealedWords();
    await a.ok('PATCH', `/memories/${id}`, { title: 'Braga' });
    await until(() => !isStored(original));

    const edited = await sealedWords();
    const backup = connectSqlite(server.dataDir).exec('BEGIN; SELECT * FROM Memory');
    onTestFinished(() => void backup.close());
    await a.ok('DELETE', `/memories/${id}`);
    const socket = await a.connect();
    for (let n = 0; n < 20; n += 1) expect((await socket.tap()).type).toBe('tap.accepted');
    expect(isStored(edited)).toBe(true);
    backup.exec('COMMIT');
    await until(() => !isStored(edited));
  },
);
