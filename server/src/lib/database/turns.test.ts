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

test('groups of taps that share their turn without end neither overlap a write nor starve it', async () => {
  const turns = new Turns();
  let [running, mostRunning, writing] = [0, 0, true];
  const runningAtWrites = [];
  let thread = Promise.resolve();
  const group = async () => {
    mostRunning = Math.max(mostRunning, (running += 1));
    await (thread = thread.then(() => setImmediate()));
    running -= 1;
  };
  const lanes = [1, 2].map(async () => {
    while (writing) await turns.share(group);
  });
  const write = async () => runningAtWrites.push(running, await setImmediate().then(() => running));
  await Promise.all(Array.from({ length: 10 }, () => turns.take('other', write)));
  writing = false;
  await Promise.all(lanes);
  expect([mostRunning, runningAtWrites]).toEqual([2, Array(20).fill(0)]);
});

test('a turn that fails is passed on', async () => {
  const turns = new Turns();
  await expect(turns.take('other', () => Promise.reject(new Error('Full disk')))).rejects.toThrow('Full disk');
  expect(await turns.take('other', async () => 'written')).toBe('written');
});
