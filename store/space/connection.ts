import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import type { SocketState } from '@/services/sync/socket';

type Connection = { socket: SocketState; offline: boolean; socketBlocked: boolean };

const initialState: Connection = { socket: 'closed', offline: false, socketBlocked: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<Connection>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectOnline: (state) => state.socket === 'online',
    /** Not simply the opposite of online: a blip is neither. */
    selectOffline: (state) => state.offline || state.socketBlocked,
    /** Calls get through and the socket doesn't, so only taps wait. */
    selectSocketBlocked: (state) => state.socketBlocked,
    selectReachable: (state) => state.socket === 'online' || state.socketBlocked,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectOffline, selectOnline, selectReachable, selectSocketBlocked } = connectionSlice.selectors;
