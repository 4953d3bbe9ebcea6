import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import type { TapKind } from '@/contract/records';
import type { Arrival } from '@/services/alerts/arrival';

import { ownerChanged } from '../account/session';

type ArrivalsState = {
  /** What has come since the banner went up, added up by type. */
  showing: Arrival[];
  lastTap: { id: string; kind: TapKind } | null;
};

const initialState: ArrivalsState = { showing: [], lastTap: null };

function addUp(earlier: Arrival | undefined, arrival: Arrival): Arrival {
  if (!earlier || earlier.type === 'milestone' || arrival.type === 'milestone') return arrival;
  return { ...arrival, count: earlier.count + arrival.count };
}

export const arrivalsSlice = createSlice({
  name: 'arrivals',
  initialState,
  reducers: {
    arrived(state, { payload: arrival }: PayloadAction<Arrival>) {
      const earlier = state.showing.find(({ type }) => type === arrival.type);
      state.showing = [...state.showing.filter((shown) => shown !== earlier), addUp(earlier, arrival)];
      if (arrival.type === 'tap') state.lastTap = { id: arrival.id, kind: arrival.kind };
    },
    bannerClosed(state) {
      state.showing = [];
    },
  },
  extraReducers: (builder) => builder.addCase(ownerChanged, () => initialState),
  selectors: { selectArrivals: (state) => state.showing, selectLastArrivedTap: (state) => state.lastTap },
});

export const { arrived, bannerClosed } = arrivalsSlice.actions;
export const { selectArrivals, selectLastArrivedTap } = arrivalsSlice.selectors;
