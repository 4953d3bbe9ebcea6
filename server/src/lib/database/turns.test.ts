import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { Turns } from './turns';

test('taps wait for one queued write at most, and endless taps starve no write', async () => {
  const turns = new Turns();
  let order = '';
  const run = (letter) => async () => {
    order += `(${letter}`;
    await setImmediate();
    order += ')';
  };
  let writing = true;
  const writes = Array.from({ length: 10 }, () => turns.take('other', run('w')));
  void Promise.all(writes).then(() => (writing = false));
  while (writing) await turns.take('taps', run('t'));
  expect(order).toMatch(/^(\([tw]\))+$/);
  expect(order).not.toContain('(w)(w)');
});

test('a turn that fails is passed on', async () => {
  const turns = new Turns();
  await expect(turns.take('other', () => Promise.reject(new Error('Full disk')))).rejects.toThrow('Full disk');
  expect(await turns.take('other', async () => 'written')).toBe('written');
});
