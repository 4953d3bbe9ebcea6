import { type PayloadAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { TAP_LIMIT } from '@/contract/limits';
import type { TapKind } from '@/contract/records';
import { allowTap } from '@/contract/tap-limit';
import { pulse } from '@/services/alerts/feedback';
import type { QueuedTap } from '@/services/sync/outbox';

import { type SessionRoot, ownerChanged, selectCouple, tapDelivered } from '../account/session';
import type { AppThunk } from '../thunk';

export type TapState = 'queued' | 'sent' | 'delivered';
export type LastTap = { clientId: string; kind: TapKind; state: TapState };

type TapsState = {
  queuedCount: number;
  newestQueued: QueuedTap | null;
  /** A receipt can overtake the acceptance of its tap when two tabs send the same one. */
  deliveredId: string | null;
  recentPresses: number[];
  restUntil: number | null;
};

type TapsRoot = SessionRoot & { taps: TapsState };

const initialState: TapsState = {
  queuedCount: 0,
  newestQueued: null,
  deliveredId: null,
  recentPresses: [],
  restUntil: null,
};

export const tapsSlice = createSlice({
  name: 'taps',
  initialState,
  reducers: {
    queueChanged(state, { payload: queue }: PayloadAction<readonly QueuedTap[]>) {
      state.queuedCount = queue.length;
      state.newestQueued = queue[queue.length - 1] ?? null;
    },
    pressCounted(state, { payload }: PayloadAction<number[]>) {
      state.recentPresses = payload;
    },
    restChanged(state, { payload }: PayloadAction<number | null>) {
      state.restUntil = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(ownerChanged, () => initialState)
      .addCase(tapDelivered, (state, { payload }) => {
        state.deliveredId = payload.id;
      }),
});

export const { pressCounted, queueChanged, restChanged } = tapsSlice.actions;

export const selectQueuedCount = (state: TapsRoot): number => state.taps.queuedCount;
export const selectRestUntil = (state: TapsRoot): number | null => state.taps.restUntil;

export const selectLastTap = createSelector(
  [
    (state: TapsRoot) => state.taps.newestQueued,
    (state: TapsRoot) => selectCouple(state)?.lastTap,
    (state: TapsRoot) => state.taps.deliveredId,
  ],
  (queued, stored, deliveredId): LastTap | null => {
    if (queued) return { clientId: queued.clientId, kind: queued.kind, state: 'queued' };
    if (!stored) return null;
    const delivered = stored.deliveredAt !== null || stored.id === deliveredId;
    return { clientId: stored.clientId, kind: stored.kind, state: delivered ? 'delivered' : 'sent' };
  },
);

/** Tells whether the press became a tap. One past the limit rests the button instead. */
export function sendTap(kind: TapKind): AppThunk<boolean, TapsRoot> {
  return (dispatch, getState, { link }) => {
    const { recentPresses, restUntil } = getState().taps;
    if (restUntil !== null || !link.space) return false;
    const allowance = allowTap(recentPresses, Date.now());
    if (!allowance.allowed) {
      dispatch(restChanged(Date.now() + TAP_LIMIT.restMs));
      return false;
    }
    pulse();
    void link.sendTap(randomUUID(), kind);
    dispatch(pressCounted(allowance.recent));
    return true;
  };
}
