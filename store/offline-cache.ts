import { reportError } from '@/services/crash-reports';

import { selectOwner } from './account/session';
import type { AppThunk } from './thunk';

export function readCached<Value>(key: string): AppThunk<Promise<Value | undefined>> {
  return async (_, getState, { storage }) => {
    const owner = selectOwner(getState());
    if (!owner) return undefined;
    const value = await storage.shelvesOf(owner).get<Value>('cache', key).catch(reportError);
    return selectOwner(getState()) === owner ? (value ?? undefined) : undefined;
  };
}

/** Keeps a value for reading offline, until the account or the couple changes. */
export function writeCached(key: string, value: unknown): AppThunk<Promise<void>> {
  return async (_, getState, { storage }) => {
    const owner = selectOwner(getState());
    if (owner) await storage.shelvesOf(owner).put('cache', key, value).catch(reportError);
  };
}
