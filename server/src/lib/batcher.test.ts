import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { Batcher } from './batcher';

test('only a full batch starts beside another, and what goes behind takes the room that is left', async () => {
  const [batches, finishes] = [[], []];
  const run = (letters) => {
    batches.push(letters.join(''));
    return new Promise((resolve) => finishes.push(() => resolve(letters.map((letter) => letter.toUpperCase()))));
  };
  const batcher = new Batcher(run, { maxSize: 3, maxRunning: 2 });
  const results = [];
  const add = async (letters, place = undefined) => {
    for (const letter of letters) results.push(batcher.add(letter, place));
    await setImmediate();
  };

  await add('a');
  await add('xy', 'behind');
  expect(batches).toEqual(['a']);
  await add('b');
  await add('z', 'behind');
  await add('cdef');
  expect(batches).toEqual(['a', 'bxy']);

  let idle = false;
  void batcher.idle().then(() => (idle = true));
  while (!idle) await setImmediate(finishes.shift()?.());
  expect(batches).toEqual(['a', 'bxy', 'cde', 'fz']);
  expect((await Promise.all(results)).join('')).toBe('AXYBZCDEF');
});
