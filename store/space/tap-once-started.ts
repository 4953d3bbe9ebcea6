import type { TapKind } from '@/contract/records';

import type { AppStore } from '..';
import { selectLockSet, selectLockStatus } from '../privacy/lock';
import { until } from '../watch';
import { sendTap } from './taps';

/** For a press on a notification or the splash, which can come before the device's storage is read. None passes a lock. */
export async function tapOnceStarted(store: AppStore, kind: TapKind): Promise<boolean> {
  await until(store, (state) => selectLockStatus(state) !== 'unknown');
  return !selectLockSet(store.getState()) && store.dispatch(sendTap(kind));
}
