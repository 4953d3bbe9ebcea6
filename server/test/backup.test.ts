import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, readFileSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { connectSqlite } from '../../test/support/database';
import { OTHER_KEY, expectOneLine } from './commands';
import { call, eventsOf, newCouple, onMysql, ownServer, photoFiles, signIn, until, writeEverything } from './fixtures';

async function backUp(server, folder) {
  const { status, stdout } = await server.run(['backup', folder]);
  expect([status, stdout]).toEqual([0, expect.stringContaining('useless without the key')]);
}

/** With its sessions, and no manifest. */
function backUpAsFirstRelease(server, folder) {
  cpSync(path.join(server.dataDir, 'photos'), path.join(folder, 'photos'), { recursive: true });
  const database = connectSqlite(server.dataDir);
  database.prepare('VACUUM INTO ?').run(path.join(folder, 'database.sqlite'));
  database.close();
}

const restore = async (server, folder) => expect(await server.run(['restore', folder])).toMatchObject({ status: 0 });
const copyOver = (server, folder) => cpSync(folder, server.dataDir, { recursive: true });

const FORMATS = [
  ['a backup', backUp],
  ["release 0.1's backup", backUpAsFirstRelease],
];

/** A running server whose couple has written more since the backup. */
async function backedUp(take = backUp) {
  const server = await ownServer();
  const { a } = await newCouple(server);
  const folder = path.join(server.folder, 'my backup');
  const from = Date.now();
  const { photoId } = await writeEverything(a, 'marzipan');
  const read = async (person) => [await eventsOf(person), await person.ok('GET', `/photos/${photoId}`)];
  const saved = await read(a);
  await take(server, folder);
  const to = Date.now();
  await writeEverything(a, 'nougat');
  return { server, a, folder, read, saved, from, to };
}

describe.skipIf(onMysql).each(FORMATS)('%s', (_format, take) => {
  test.each([
    ['restored', restore],
    ["copied over a killed server's folder", copyOver],
  ])('%s is whole, and everyone signs in again and is told its date', async (_way, bringBack) => {
    const { server, a, folder, read, saved, from, to } = await backedUp(take);
    await server.kill();
    await bringBack(server, folder);
    await server.start();

    expect((await a.call('GET', '/me')).status).toBe(401);
    const { restoredFrom } = (await call(server, 'GET', '/config')).body;
    expect(Date.parse(restoredFrom)).toSatisfy((at) => at >= from && at <= to);
    const again = await signIn(server, a.email);
    await server.restart();
    expect(await read(again)).toEqual(saved);
    expect(photoFiles(server)).toHaveLength(2);
  });

  test('that has lost a photo or part of its database is not taken for whole', async () => {
    const { server, folder } = await backedUp(take);
    await server.stop();
    truncateSync(path.join(folder, 'photos', readdirSync(path.join(folder, 'photos'))[0]));
    expectOneLine(await server.run(['restore', folder]), /lost 1 of its photo files/);
    expect((await server.run(['restore', folder, '--allow-lost-photos'])).status).toBe(0);

    truncateSync(path.join(folder, 'database.sqlite'), 40_960);
    expectOneLine(await server.run(['restore', folder]), /damaged or incomplete/);
    expectOneLine(await server.run([], { env: { DATA_DIR: folder } }), /damaged or incomplete/);
  });
});

describe.skipIf(onMysql)('the commands', () => {
  test('restore changes nothing beside a running server or with a wrong key, and can be undone', async () => {
    const { server, a, folder, read } = await backedUp();
    const latest = await read(a);
    expectOneLine(await server.run(['backup', folder]), /not empty/);
    expectOneLine(await server.run(['restore', folder]), /stop it first/);
    await server.kill();
    const files = () => [
      readdirSync(server.dataDir),
      readFileSync(path.join(server.dataDir, 'database.sqlite'), 'hex'),
    ];
    const before = files();
    expectOneLine(await server.run(['restore', folder], { env: { SECRET_KEY: OTHER_KEY } }), /not the key/);
    expect(files()).toEqual(before);

    const [, replaced] = /kept in (.+)\. Delete/.exec((await server.run(['restore', folder])).stdout);
    await restore(server, replaced);
    expect(await read(await signIn(await server.start(), a.email))).toEqual(latest);
  });

  test('a backup that is killed part-way cannot be mistaken for one', async () => {
    const server = await ownServer();
    await writeEverything((await newCouple(server)).a, 'marzipan');
    await server.stop();
    // Reading a pipe holds the backup until it is killed.
    const photo = path.join(server.dataDir, 'photos', photoFiles(server)[0]);
    rmSync(photo);
    execFileSync('mkfifo', [photo]);
    const backups = path.join(server.folder, 'backups');
    mkdirSync(backups);
    const command = server.spawnCommand(['backup', path.join(backups, 'monday')]);
    const name = await until(() => readdirSync(backups).find((one) => existsSync(path.join(backups, one, 'photos'))));
    command.kill('SIGKILL');
    await once(command, 'close');

    expect(readdirSync(backups)).toEqual([expect.stringMatching(/^monday\.unfinished-/)]);
    expectOneLine(await server.run(['restore', path.join(backups, name)]), /cut short/);
    expectOneLine(await server.run([], { env: { DATA_DIR: path.join(backups, name) } }), /cut short/);
  });
});
