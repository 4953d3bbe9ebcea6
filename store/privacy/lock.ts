import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

/** `away` hides the app as `locked` does, but a quick return needs no PIN. */
export type LockStatus = 'off' | 'open' | 'away' | 'locked';

export type LockRoot = { lock: { status: LockStatus } };

const initialState: LockRoot['lock'] = { status: 'off' };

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

export const selectLockSet = (state: LockRoot): boolean => state.lock.status !== 'off';

/** Nothing may be shown, read aloud or marked as read, and no notification may name anyone. */
export const selectLocked = (state: LockRoot): boolean => selectLockSet(state) && state.lock.status !== 'open';
