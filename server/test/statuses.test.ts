import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { newCouple, ownServer } from './fixtures';

test("clearing a status stores its client id, and so counts towards the day's text", async () => {
  const { a } = await newCouple(await ownServer());
  const clear = () => a.call('DELETE', `/status?clientId=${randomUUID()}`);
  expect((await clear()).status).toBe(204);

  const { id } = await a.post('/memories', { title: 'Heavy', date: '2020-01-01' });
  const note = `a${'\u20D7'.repeat(15)}`.repeat(500);
  for (let sent = 0; sent <= 4 * 2 ** 20; sent += Buffer.byteLength(note))
    await a.call('PATCH', `/memories/${id}`, { note });
  expect(await clear()).toMatchObject({ status: 429, body: { message: expect.stringContaining('text a day') } });
});
