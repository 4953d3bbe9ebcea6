import { expect, test } from 'vitest';

import { packInForce } from './packs';
import { meSchema, tapSchema } from './records';

test('a tap kind or a pack from a newer release reads as a plain tap or Default', () => {
  expect(tapSchema.shape.kind.parse('wave')).toBe('thinking');
  expect(meSchema.shape.user.shape.packId.parse('thunder')).toBe('default');
});

test('a premium pack is in force only while it is paid for', () => {
  const inForce = [packInForce('chimes', true), packInForce('chimes', false), packInForce('constructor', true)];
  expect(inForce.map(({ id }) => id)).toEqual(['chimes', 'default', 'default']);
});
