import { expect, test } from 'vitest';

import { SealingKey } from './sealing-key';

test('a ciphertext opens only under its own key, in its own record, unchanged', () => {
  const key = new SealingKey();
  const sealed = key.sealBytes(Buffer.from('hello'), 'message:1');
  expect(String(key.openBytes(sealed, 'message:1'))).toBe('hello');
  expect(key.sealBytes(Buffer.from('hello'), 'message:1')).not.toEqual(sealed);

  expect(() => key.openBytes(sealed, 'message:2')).toThrow();
  expect(() => new SealingKey().openBytes(sealed, 'message:1')).toThrow();
  sealed[14] ^= 1;
  expect(() => key.openBytes(sealed, 'message:1')).toThrow();
});
