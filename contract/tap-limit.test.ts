import { expect, test } from 'vitest';

import { allowTap } from './tap-limit';

const thirty = Array.from({ length: 30 }, (_, second) => second * 1000);

test('the 31st tap waits until the first is a minute old', () => {
  expect(allowTap(thirty, 45_000)).toEqual({ allowed: false, retryAfterMs: 15_000 });
  expect(allowTap(thirty, 60_000)).toEqual({ allowed: true, recent: [...thirty.slice(1), 60_000] });
});

test('a clock set back does not lock the button', () => {
  expect(allowTap(thirty, -3_600_000).allowed).toBe(true);
});
