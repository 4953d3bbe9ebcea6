import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import { listener } from '@/services/alerts/background';
import type { NotificationPermission } from '@/services/alerts/system-notification';
import { reportError } from '@/services/crash-reports';
import { deviceSetting } from '@/services/storage/kept';

import { type SessionRoot, selectPhase, selectUser } from '../account/session';
import type { AppThunk } from '../thunk';

/** What is suggested once on Home, and stays in Settings. */
export type Offer = 'homeScreen' | 'battery' | 'onlyOpen';

/** Null stands for what has not been read yet. */
type NotificationsState = {
  permission: NotificationPermission | null;
  batterySaving: boolean;
  dismissedOffers: Offer[] | null;
  updateReady: boolean;
};

const DISMISSED_OFFERS = deviceSetting<Offer[]>('dismissedOffers');

const initialState: NotificationsState = {
  permission: null,
  batterySaving: false,
  dismissedOffers: null,
  updateReady: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    deviceRead: (state, { payload }: PayloadAction<Partial<NotificationsState>>) => ({ ...state, ...payload }),
    updateFound: (state) => ({ ...state, updateReady: true }),
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectBatterySaving: (state) => state.batterySaving,
    selectDismissedOffers: (state) => state.dismissedOffers,
    selectUpdateReady: (state) => state.updateReady,
  },
});

const { deviceRead } = notificationsSlice.actions;
export const { updateFound } = notificationsSlice.actions;
export const { selectBatterySaving, selectDismissedOffers, selectNotificationPermission, selectUpdateReady } =
  notificationsSlice.selectors;

/** Null until the device knows, so that an app started by the listener doesn't begin by stopping it. */
export function selectAlertsWanted(state: SessionRoot & { notifications: NotificationsState }): boolean | null {
  const permission = selectNotificationPermission(state);
  const phase = selectPhase(state);
  if (permission === null || phase === 'starting' || phase === 'blocked') return null;
  return permission === 'granted' && phase === 'paired' && selectUser(state)?.notificationsOn === true;
}

/** Reads what the user can change outside the app, or in another tab. */
export function readAlertSettings(): AppThunk {
  return (dispatch, _, { push, storage }) => {
    push.permission().then((permission) => dispatch(deviceRead({ permission })), reportError);
    listener?.isHeldByBatterySaving().then((batterySaving) => dispatch(deviceRead({ batterySaving })), reportError);
    storage
      .read(DISMISSED_OFFERS)
      .then((dismissedOffers = []) => dispatch(deviceRead({ dismissedOffers })), reportError);
  };
}

export function askForNotifications(): AppThunk<Promise<void>> {
  return (dispatch, _, { push }) =>
    push.register().then((permission) => void dispatch(deviceRead({ permission })), reportError);
}

export function dismissOffer(offer: Offer): AppThunk<void, { notifications: NotificationsState }> {
  return (dispatch, getState, { storage }) => {
    const dismissedOffers = [...new Set([...(selectDismissedOffers(getState()) ?? []), offer])];
    dispatch(deviceRead({ dismissedOffers }));
    storage.write(DISMISSED_OFFERS, dismissedOffers).catch(reportError);
  };
}
