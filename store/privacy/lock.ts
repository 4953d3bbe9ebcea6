import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

/** `unknown` lasts until the device's storage is read. `away` hides the app too, but a quick return needs no PIN. */
export type LockStatus = 'unknown' | 'off' | 'open' | 'away' | 'locked';

export type LockRoot = { lock: { status: LockStatus } };

const initialState: LockRoot['lock'] = { status: 'unknown' };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockChanged(state, { payload }: PayloadAction<LockStatus>) {
      state.status = payload;
    },
  },
});

export const { lockChanged } = lockSlice.actions;

export const selectLockStatus = (state: LockRoot): LockStatus => state.lock.status;
export const selectLockSet = (state: LockRoot): boolean => state.lock.status !== 'off';
export const selectNeedsPin = (state: LockRoot): boolean => state.lock.status === 'locked';

/** Nothing may be shown, read aloud or marked as read, and no notification may name anyone. */
export const selectLocked = (state: LockRoot): boolean => selectLockSet(state) && state.lock.status !== 'open';
