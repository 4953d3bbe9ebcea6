import { type PayloadAction, createSlice, nanoid } from '@reduxjs/toolkit';

import type { TapKind } from '@/contract/records';
import type { Arrival } from '@/services/alerts/arrival';

import { ownerChanged } from '../account/session';

/** A tap that the big button has become, on its way in or out. */
export type PassingTap = { id: string; kind: TapKind; mine: boolean };

type ArrivalsState = {
  /** What has come since the banner went up, added up by type. */
  showing: Arrival[];
  passingTap: PassingTap | null;
};

const initialState: ArrivalsState = { showing: [], passingTap: null };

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
      if (arrival.type === 'tap') state.passingTap = { id: arrival.id, kind: arrival.kind, mine: false };
    },
    bannerClosed(state) {
      state.showing = [];
    },
    tapLeft: {
      prepare: (kind: TapKind) => ({ payload: { id: nanoid(), kind, mine: true } }),
      reducer(state, { payload }: PayloadAction<PassingTap>) {
        state.passingTap = payload;
        state.showing = state.showing.filter(({ type }) => type !== 'tap');
      },
    },
    tapPassed(state) {
      state.passingTap = null;
    },
  },
  extraReducers: (builder) => builder.addCase(ownerChanged, () => initialState),
  selectors: { selectArrivals: (state) => state.showing, selectPassingTap: (state) => state.passingTap },
});

export const { arrived, bannerClosed, tapLeft, tapPassed } = arrivalsSlice.actions;
export const { selectArrivals, selectPassingTap } = arrivalsSlice.selectors;
