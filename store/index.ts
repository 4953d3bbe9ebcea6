import {
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
  combineSlices,
  configureStore,
} from '@reduxjs/toolkit';

import { reportError } from '@/services/crash-reports';
import { type Services, createServices } from '@/services/create-services';

import { expireSession } from './account/account';
import { api } from './api';
import { arrivalsSlice } from './alerts/arrivals';
import { connectionSlice, offlineChanged, socketChanged } from './space/connection';
import { applyFrame } from './space/frames';
import { notificationsSlice } from './alerts/notifications';
import { lockSlice } from './privacy/lock';
import { notesSlice } from './privacy/notes';
import { refetchMiddleware } from './refetch';
import { selectMe, selectOwner, sessionSlice } from './account/session';
import { queueChanged, tapsSlice } from './space/taps';

const reducer = combineSlices(
  api,
  arrivalsSlice,
  connectionSlice,
  lockSlice,
  notesSlice,
  notificationsSlice,
  sessionSlice,
  tapsSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** A store with services of its own. It does nothing until `startApp`. */
export function createStore(): AppStore {
  const services = createServices({
    access() {
      const { serverUrl, account, token } = store.getState().session;
      return serverUrl && (token || !account) ? { serverUrl, token: token ?? undefined } : null;
    },
    owner: () => selectOwner(store.getState()),
    me: () => selectMe(store.getState()),
    onTokenRefused: (token) => void store.dispatch(expireSession(token)),
    onFrame: (frame) => store.dispatch(applyFrame(frame)),
    onState: (state) => store.dispatch(socketChanged(state)),
    onOffline: (offline) => store.dispatch(offlineChanged(offline)),
    onQueue: (queue) => store.dispatch(queueChanged(queue)),
    onError: reportError,
  });
  const store: AppStore = configureStore({
    reducer,
    // The state holds the token and what the couple wrote.
    devTools: __DEV__,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
        refetchMiddleware,
      ),
  });
  return store;
}
