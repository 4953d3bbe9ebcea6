import { reportError } from '@/services/crash-reports';
import type { Kept } from '@/services/storage/kept';

import { selectOwner } from './account/session';
import type { AppThunk } from './thunk';

export function readKept<Value>(kept: Kept<Value, 'owner'>): AppThunk<Promise<Value | undefined>> {
  return async (_, getState, { storage }) => {
    const owner = selectOwner(getState());
    if (!owner) return undefined;
    const value = await storage.of(owner).read(kept).catch(reportError);
    return selectOwner(getState()) === owner ? (value ?? undefined) : undefined;
  };
}

/** Keeps a value on the device until the account or the couple changes. */
export function keep<Value>(kept: Kept<Value, 'owner'>, value: NoInfer<Value>): AppThunk<Promise<void>> {
  return async (_, getState, { storage }) => {
    const owner = selectOwner(getState());
    if (owner) await storage.of(owner).write(kept, value).catch(reportError);
  };
}
