import { meSchema } from '@/contract/records';
import { DATABASES } from '@/test/native/both-databases';
import { phone } from '@/test/native/phone';

import { EVERYTHING } from './database';
import { DeviceStorage, type OwnerStorage, SERVER_URL, ownerOf } from './device-storage';
import { addUnnumbered } from './entries';
import { ownerValue } from './kept';
import { openDatabase as openSqlite } from './open-database';
import { changeOutbox, readOutbox } from './outbox-table';
import { keepThumbnail, readPhoto } from './photos';
import released from './released/format-1.json';
import type { Write } from '../sync/write';

const releasedOn = (name: string) =>
  released.filter(({ shelf }) => shelf === name).map(({ value }) => JSON.parse(value));
const [{ me: releasedMe }] = releasedOn('account');
const WORDS = ownerValue<string>('words');

function account(userId: string, coupleId: string) {
  const me = {
    ...releasedMe,
    user: { ...releasedMe.user, id: userId },
    couple: { ...releasedMe.couple, id: coupleId },
  };
  return { me: meSchema.parse(me), clockOffset: 0 };
}

const writeOf = (clientId: string, photoId?: string) => ({ type: 'memory', clientId, changes: { photoId } }) as Write;
const outboxOf = (storage: OwnerStorage) => storage.transaction(readOutbox);

async function fillEveryTable(storage: OwnerStorage) {
  await storage.transaction(async (tables) => {
    await addUnnumbered(tables, releasedOn('cache')[0]);
    await changeOutbox(tables, () => [writeOf('write', 'queued/photo')]);
    await tables.photos.put([{ key: 'queued/photo', dataUri: 'data:' }]);
    await keepThumbnail(tables, 'seen', 'data:');
  });
  await storage.writeDraft('message', 'See you at nine');
  await storage.write(WORDS, 'See you at ten');
}

async function whatIsIn(storage: OwnerStorage) {
  const found = {
    ...(await storage.transaction(async (tables) => ({
      entries: await tables.entries.count('place', EVERYTHING),
      outbox: await tables.outbox.count('position', EVERYTHING),
      'queued photo': await readPhoto(tables, 'queued/photo'),
      thumbnail: await readPhoto(tables, 'seen'),
    }))),
    draft: await storage.readDraft('message'),
    value: await storage.read(WORDS),
  };
  return Object.entries(found).flatMap(([name, value]) => (value ? name : []));
}

describe.each(DATABASES)('$name', ({ open, leave }) => {
  async function anasStorage() {
    const storage = new DeviceStorage(open());
    await storage.handTo(account('ana', 'first'));
    return { storage, anas: storage.of('ana/first') };
  }

  test('keeps every table across a restart', async () => {
    await fillEveryTable((await anasStorage()).anas);
    expect(await whatIsIn(new DeviceStorage(open()).of('ana/first'))).toHaveLength(6);
  });

  test('keeps the outbox in the order written, and a photo only as long as its write', async () => {
    const { anas } = await anasStorage();
    await fillEveryTable(anas);
    await anas.transaction(async (tables) => {
      await changeOutbox(tables, (writes) => [...writes, ...['z', 'a', 'm'].map((id) => writeOf(id))]);
      await changeOutbox(tables, ([, z, ...rest]) => [{ ...z, refusal: 'No' } as Write, ...rest]);
    });
    expect(await outboxOf(anas)).toMatchObject([
      { clientId: 'z', refusal: 'No' },
      { clientId: 'a' },
      { clientId: 'm' },
    ]);
    expect(await whatIsIn(anas)).not.toContain('queued photo');
  });

  test('undoes a transaction that fails, and goes on', async () => {
    const database = open();
    const failing = database.transaction(async ({ drafts }) => {
      await drafts.put([{ key: 'key', draft: 'half done' }]);
      throw new Error('Failed midway');
    });
    await expect(failing).rejects.toThrow('Failed midway');
    expect(await database.transaction(({ drafts }) => drafts.get(['key']))).toEqual([]);
  });

  test.each([
    ['another user', account('cleo', 'first')],
    ['another couple', account('ana', 'second')],
  ])('passing to %s erases every table, and late writes do nothing', async (_to, next) => {
    const { storage, anas } = await anasStorage();
    await storage.write(SERVER_URL, 'https://ours.example');
    await fillEveryTable(anas);
    await storage.handTo(next);
    await fillEveryTable(anas);
    await anas.saveAccount(account('ana', 'first'));
    await storage.handTo(account('ana', 'third'), 'ana/first');

    expect(await storage.readAccount()).toEqual(next);
    expect(await whatIsIn(storage.of(ownerOf(next.me)))).toEqual([]);
    expect(await storage.read(SERVER_URL)).toBe('https://ours.example');
  });

  test('a dead token erases what came from the server, and keeps what the user wrote', async () => {
    const { storage, anas } = await anasStorage();
    await fillEveryTable(anas);
    await storage.eraseReceived();
    await anas.write(WORDS, 'Late');
    await anas.saveAccount(account('ana', 'first'));
    expect(await storage.readAccount()).toBeUndefined();

    await storage.handTo(account('ana', 'first'));
    expect(await whatIsIn(anas)).toEqual(['outbox', 'queued photo', 'draft']);
  });

  test('opens what format 1 stored, with its queued taps', async () => {
    await leave(1, [...released, { shelf: 'device', key: 'serverUrl', value: '"https://ours.example"' }]);
    const storage = new DeviceStorage(open());
    const { me } = (await storage.readAccount())!;
    const owned = storage.of(ownerOf(me));

    expect(me).toMatchObject(releasedMe);
    expect(me.couple).toMatchObject({ seq: 0, marks: { read: 0 } });
    expect(await storage.read(SERVER_URL)).toBe('https://ours.example');
    expect(await outboxOf(owned)).toEqual(releasedOn('outbox').map((tap) => ({ ...tap, type: 'tap' })));
    expect(await whatIsIn(owned)).toEqual(['entries', 'outbox']);
  });

  test("refuses a later release's format", async () => {
    await leave(99, []);
    await expect(new DeviceStorage(open()).readAccount()).rejects.toThrow(/version/i);
  });
});

describe('on a phone', () => {
  test('the first statement gives SQLCipher a 256-bit key that stays on this device', async () => {
    await new DeviceStorage(openSqlite()).readAccount();
    const key = phone.keychain.get('storage-key');
    expect(key).toEqual({
      value: expect.stringMatching(/^[\da-f]{64}$/),
      accessible: 'after-first-unlock-this-device-only',
    });
    expect(phone.sql[0]).toBe(`PRAGMA key = "x'${key?.value}'"`);
  });

  test('a file that has lost its key is replaced, but not one whose key is only locked away', async () => {
    await new DeviceStorage(openSqlite()).handTo(account('ana', 'first'));
    const storage = new DeviceStorage(openSqlite());
    phone.locked.add('storage-key');
    await expect(storage.readAccount()).rejects.toThrow();
    phone.locked.clear();
    expect(await storage.readAccount()).toBeDefined();

    phone.keychain.clear();
    expect(await new DeviceStorage(openSqlite()).readAccount()).toBeUndefined();
  });

  test('erased words leave no trace in the file', async () => {
    const storage = new DeviceStorage(openSqlite());
    await storage.handTo(account('ana', 'first'));
    await fillEveryTable(storage.of('ana/first'));
    expect(phone.readFile('couples.db').includes('See you at')).toBe(true);
    await storage.eraseAll();
    expect(phone.readFile('couples.db').includes('See you at')).toBe(false);
  });
});
