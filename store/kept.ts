import type { OwnedValue } from '@/services/storage/kept';

import { readCached, writeCached } from './offline-cache';
import type { AppThunk } from './thunk';

export function readKept<Value>(kept: OwnedValue<Value>): AppThunk<Promise<Value | undefined>> {
  return readCached(kept.name);
}

export function keep<Value>(kept: OwnedValue<Value>, value: Value): AppThunk<Promise<void>> {
  return writeCached(kept.name, value);
}
