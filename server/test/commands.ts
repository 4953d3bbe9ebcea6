import { expect } from 'vitest';

export const OTHER_KEY = 'another key, which is long enough to be one';
/** Also when the suite runs on MySQL. */
export const ON_SQLITE = { env: { DATABASE_URL: '' } };

/** A command has failed, and said why in one line. */
export function expectOneLine({ status, stderr }, pattern) {
  expect({ status, lines: stderr.trim().split('\n') }).toEqual({ status: 1, lines: [expect.stringMatching(pattern)] });
}
