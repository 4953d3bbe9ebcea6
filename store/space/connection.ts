import { type PayloadAction, createAction, createSlice } from '@reduxjs/toolkit';

import type { ServerFrame } from '@/contract/frames';
import type { SocketState } from '@/services/sync/socket';

export const frameReceived = createAction<ServerFrame>('connection/frameReceived');

const initialState: { socket: SocketState; offline: boolean } = { socket: 'closed', offline: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    socketChanged(state, { payload }: PayloadAction<SocketState>) {
      state.socket = payload;
    },
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.offline = payload;
    },
  },
  selectors: {
    selectOnline: (state) => state.socket === 'online',
    /** Not simply the opposite of online: a blip is neither. */
    selectOffline: (state) => state.offline,
  },
});

export const { offlineChanged, socketChanged } = connectionSlice.actions;
export const { selectOffline, selectOnline } = connectionSlice.selectors;
