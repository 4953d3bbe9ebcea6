import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { DAY, eventsOf, newCouple, photoFiles, picture, sharedServer, until, uploadPicture } from './fixtures';

const server = await sharedServer();
const hasFiles = (photoId) => photoFiles(server).some((name) => name.startsWith(photoId));

async function stored(upload, query = '') {
  const { a, b } = await newCouple(server);
  const reply = await b.call('GET', `/photos/${(await a.upload(upload)).body.id}${query}`);
  expect(reply.headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
  return sharp(reply.body).metadata();
}

describe('photos', () => {
  test('a large, rotated one is stored upright and smaller', async () => {
    const upload = await picture(4032, 3024).withMetadata({ orientation: 6 }).toBuffer();
    const full = await stored(upload);
    expect([full.width, full.height, full.orientation]).toEqual([1200, 1600, undefined]);
    expect(await stored(upload, '?size=thumbnail')).toMatchObject({ width: 480, height: 640 });
  });

  test('a small one keeps its size and loses its metadata', async () => {
    const upload = await picture(800, 600)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .toBuffer();
    expect((await sharp(upload).metadata()).exif).toBeDefined();
    const { width, height, exif, xmp, icc } = await stored(upload);
    expect([width, height, exif, xmp, icc]).toEqual([800, 600, undefined, undefined, undefined]);
  });

  test.each(['png', 'webp', 'gif', 'avif'])('%s becomes JPEG', async (format) =>
    expect((await stored(await picture().toFormat(format).toBuffer())).format).toBe('jpeg'),
  );

  test.each([
    ['text', 400, async () => Buffer.from('not a photo')],
    ['an empty file', 400, async () => Buffer.alloc(0)],
    ['SVG', 400, async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['half a JPEG', 400, async () => (await picture(900, 900).toBuffer()).subarray(0, 1500)],
    ['a pixel bomb', 413, () => picture(9000, 9000).png({ compressionLevel: 1 }).toBuffer()],
    ['16 MB', 413, async () => Buffer.alloc(16 * 2 ** 20)],
  ])('%s is refused with %i and leaves no file', async (_name, status, make) => {
    const { a } = await newCouple(server);
    const before = photoFiles(server);
    expect(await a.upload(await make())).toMatchObject({ status, body: { field: 'photo' } });
    expect(photoFiles(server)).toEqual(before);
  });

  test('the wrong field or no form is refused', async () => {
    const { a } = await newCouple(server);
    const replies = [await a.upload(await picture().toBuffer(), 'file'), await a.call('POST', '/photos', {})];
    expect(replies.map(({ status }) => status)).toEqual([400, 400]);
  });

  test('the quota is shared by the couple', async () => {
    const { a, b } = await newCouple(server);
    await server.query('UPDATE Photo SET bytes = ? WHERE id = ?', [2 ** 31 - 1, await uploadPicture(a)]);
    expect(await b.upload(await picture().toBuffer())).toMatchObject({ status: 413, body: { code: 'quota_exceeded' } });
  });

  test('the smallest takes 128 KiB of the quota, so that their number has an end', async () => {
    const { a } = await newCouple(server);
    await server.query('UPDATE Photo SET bytes = ? WHERE id = ?', [2 ** 31 - 128 * 1024, await uploadPicture(a)]);
    const tiny = await picture(8, 8).toBuffer();
    expect([(await a.upload(tiny)).status, (await a.upload(tiny)).status]).toEqual([200, 413]);
  });

  test('one for a past space is refused unread, and leaves no file', async () => {
    const { a, coupleId } = await newCouple(server);
    await a.ok('POST', '/unpair');
    const before = photoFiles(server);
    for (const file of [await picture().toBuffer(), Buffer.from('not a photo')])
      expect((await a.upload(file, 'photo', `coupleId=${coupleId}`)).status).toBe(403);
    expect(photoFiles(server)).toEqual(before);
  });

  test('one that no memory uses is swept after a day', async () => {
    const { a } = await newCouple(server);
    const [used, unused] = [await uploadPicture(a), await uploadPicture(a)];
    await a.post('/memories', { title: 'Kept', date: '2020-01-01', photoId: used });
    await server.advanceClock(DAY);
    await until(() => !hasFiles(unused));
    expect((await a.call('GET', `/photos/${used}`)).status).toBe(200);
  });
});

describe('memories', () => {
  test('are added once, edited and deleted, live for the partner, with their photos', async () => {
    const { a, b, coupleId } = await newCouple(server);
    const socket = await b.connect();
    const [first, second] = [await uploadPicture(a), await uploadPicture(a)];
    const body = {
      clientId: randomUUID(),
      coupleId,
      title: 'Lisbon',
      note: 'Rain',
      date: '2020-01-01',
      photoId: first,
    };
    const added = await a.ok('POST', '/memories', body);
    expect(await a.ok('POST', '/memories', body)).toEqual(added);

    const route = `/memories/${added.id}`;
    expect(await a.ok('PATCH', route, { title: 'Porto' })).toMatchObject({
      title: 'Porto',
      note: 'Rain',
      photoId: first,
    });
    const edited = await a.ok('PATCH', route, { note: '', date: '2021-05-05', photoId: second });
    expect(await eventsOf(b)).toMatchObject([{ memory: { ...edited, title: 'Porto', note: '', date: '2021-05-05' } }]);
    expect([hasFiles(first), hasFiles(second)]).toEqual([false, true]);
    expect((await a.call('PATCH', route, { date: '2999-01-01' })).status).toBe(400);

    await a.ok('DELETE', route);
    expect([await eventsOf(b), hasFiles(second)]).toEqual([[], false]);
    await socket.roundTrip();
    expect(socket.all('memory').map(({ change }) => change)).toEqual(['added', 'edited', 'edited', 'deleted']);
  });

  test('store nothing more when they are removed again', async () => {
    const { a, coupleId } = await newCouple(server);
    const { id } = await a.post('/memories', { title: 'Porto', date: '2020-01-01' });
    const rowsAfterRemoval = async () => {
      await a.ok('DELETE', `/memories/${id}?clientId=${randomUUID()}`);
      return (await server.query('SELECT clientId FROM AppliedWrite WHERE coupleId = ?', [coupleId])).length;
    };
    const atFirst = await rowsAfterRemoval();
    expect(await rowsAfterRemoval()).toBe(atFirst);
  });

  test("can't take the partner's photo, or one that another memory shows", async () => {
    const { a, b, coupleId } = await newCouple(server);
    const photoId = await uploadPicture(a);
    const add = async (person) =>
      (
        await person.call('POST', '/memories', {
          clientId: randomUUID(),
          coupleId,
          title: 'x',
          date: '2020-01-01',
          photoId,
        })
      ).status;
    expect([await add(b), await add(a), await add(a)]).toEqual([404, 200, 404]);
  });
});
