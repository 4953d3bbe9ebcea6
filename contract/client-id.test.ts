import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';

import { orderedByTime } from './client-id';

test('client ids are distinct version 7 UUIDs that sort by time, whatever the clock says', () => {
  onTestFinished(() => vi.useRealTimers());
  const ids = [-1000, 1, Date.UTC(2027, 0), Date.UTC(2027, 0) + 1, Date.UTC(2999, 0)].map((now) => {
    vi.setSystemTime(now);
    return z.uuidv7().parse(orderedByTime(randomUUID()));
  });
  expect(ids.toSorted()).toEqual(ids);
  expect(ids).not.toContain(orderedByTime(randomUUID()));
});
