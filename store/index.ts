import {
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
  combineSlices,
  configureStore,
} from '@reduxjs/toolkit';

import { type Services, createServices } from '@/services/create-services';

import { api } from './api';
import { arrivalsSlice } from './alerts/arrivals';
import { connectionSlice } from './space/connection';
import { createHost } from './host';
import { spaceSlice } from './space/space';
import { notificationsSlice } from './alerts/notifications';
import { lockSlice } from './privacy/lock';
import { notesSlice } from './privacy/notes';
import { sessionSlice } from './account/session';
import { tapsSlice } from './space/taps';

const reducer = combineSlices(
  api,
  arrivalsSlice,
  connectionSlice,
  lockSlice,
  notesSlice,
  notificationsSlice,
  sessionSlice,
  spaceSlice,
  tapsSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** A store with services of its own. It does nothing until `startApp`. */
export function createStore(): AppStore {
  const dispatch = ((action: UnknownAction) => store.dispatch(action)) as AppDispatch;
  const services = createServices(createHost(dispatch, () => store.getState()));
  const store: AppStore = configureStore({
    reducer,
    // The state holds the token and what the couple wrote.
    devTools: process.env.NODE_ENV !== 'production',
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
      ),
  });
  return store;
}
