import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import type { Arrival } from '@/services/alerts/arrival';

import { ownerChanged } from '../account/session';

const initialState: { showing: Arrival[]; lastTapId: string | null } = { showing: [], lastTapId: null };

export const arrivalsSlice = createSlice({
  name: 'arrivals',
  initialState,
  reducers: {
    arrived(state, { payload: arrival }: PayloadAction<Arrival>) {
      state.showing = [...state.showing.filter(({ type }) => type !== arrival.type), arrival];
      if (arrival.type === 'tap') state.lastTapId = arrival.id;
    },
    arrivalDismissed(state, { payload: id }: PayloadAction<string>) {
      state.showing = state.showing.filter((arrival) => arrival.id !== id);
    },
  },
  extraReducers: (builder) => builder.addCase(ownerChanged, () => initialState),
  selectors: { selectArrivals: (state) => state.showing, selectLastTapArrivalId: (state) => state.lastTapId },
});

export const { arrivalDismissed, arrived } = arrivalsSlice.actions;
export const { selectArrivals, selectLastTapArrivalId } = arrivalsSlice.selectors;
