import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import { reportError } from '@/services/crash-reports';
import type { NotificationPermission } from '@/services/alerts/system-notification';

import type { AppThunk } from '../thunk';

const initialState: { permission: NotificationPermission | null; updateReady: boolean } = {
  permission: null,
  updateReady: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
    updateFound(state) {
      state.updateReady = true;
    },
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectUpdateReady: (state) => state.updateReady,
  },
});

export const { permissionRead, updateFound } = notificationsSlice.actions;
export const { selectNotificationPermission, selectUpdateReady } = notificationsSlice.selectors;

export function readNotificationPermission(): AppThunk<Promise<void>> {
  return (dispatch, _, { push }) =>
    push.permission().then((found) => void dispatch(permissionRead(found)), reportError);
}

export function askForNotifications(): AppThunk<Promise<void>> {
  return (dispatch, _, { push }) => push.register().then((given) => void dispatch(permissionRead(given)), reportError);
}
