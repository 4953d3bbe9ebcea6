import { type PayloadAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { orderedByTime } from '@/contract/client-id';
import { TAP_LIMIT } from '@/contract/limits';
import type { Tap, TapKind } from '@/contract/records';
import { allowTap } from '@/contract/tap-limit';
import { pulse } from '@/services/alerts/feedback';
import { isQueuedTap, timeOf } from '@/services/sync/write';

import { selectOffline } from './connection';
import { type SpaceRoot, selectWrites } from './space';
import { ownerChanged, selectCouple, tapDelivered } from '../account/session';
import type { AppThunk } from '../thunk';

export type TapState = 'queued' | 'sent' | 'delivered';

export type LastTap = Pick<Tap, 'clientId' | 'kind' | 'sentAt' | 'deliveredAt'> & {
  state: TapState;
  /** Null while it is merely under way. */
  waitsFor: 'connection' | 'limit' | null;
  /** When the limit lets it go, on the device's clock. */
  leavesAt: number | null;
};

type TapsState = {
  /** A receipt can overtake the acceptance of its tap when two tabs send the same one. */
  receipt: { id: string; deliveredAt: string } | null;
  recentPresses: number[];
  restUntil: number | null;
  heldUntil: number | null;
};

type TapsRoot = SpaceRoot & { taps: TapsState };

const initialState: TapsState = { receipt: null, recentPresses: [], restUntil: null, heldUntil: null };

export const tapsSlice = createSlice({
  name: 'taps',
  initialState,
  reducers: {
    pressCounted(state, { payload }: PayloadAction<number[]>) {
      state.recentPresses = payload;
    },
    /** The count starts again, so presses after the rest queue until the server's minute is over. */
    restChanged(state, { payload }: PayloadAction<number | null>) {
      state.restUntil = payload;
      state.recentPresses = [];
    },
    tapsHeld(state, { payload }: PayloadAction<number | null>) {
      state.heldUntil = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(ownerChanged, () => initialState)
      .addCase(tapDelivered, (state, { payload }) => {
        state.receipt = payload;
      }),
});

export const { pressCounted, restChanged, tapsHeld } = tapsSlice.actions;

export const selectQueuedCount = (state: TapsRoot): number => selectWrites(state).filter(isQueuedTap).length;
export const selectRestUntil = (state: TapsRoot): number | null => state.taps.restUntil;

export const selectLastTap = createSelector(
  [
    (state: TapsRoot) => selectWrites(state).findLast(isQueuedTap),
    (state: TapsRoot) => selectCouple(state)?.lastTap,
    (state: TapsRoot) => state.taps.receipt,
    (state: TapsRoot) => state.taps.heldUntil,
    selectOffline,
  ],
  (queued, stored, receipt, heldUntil, offline): LastTap | null => {
    if (queued && queued.clientId !== stored?.clientId) {
      const { clientId, kind } = queued;
      const sentAt = new Date(timeOf(queued)).toISOString();
      const leavesAt = offline ? null : heldUntil;
      const waitsFor = offline ? 'connection' : leavesAt === null ? null : 'limit';
      return { clientId, kind, sentAt, deliveredAt: null, state: 'queued', waitsFor, leavesAt };
    }
    if (!stored) return null;
    const { clientId, kind, sentAt } = stored;
    const deliveredAt = stored.deliveredAt ?? (receipt?.id === stored.id ? receipt.deliveredAt : null);
    return {
      clientId,
      kind,
      sentAt,
      deliveredAt,
      state: deliveredAt ? 'delivered' : 'sent',
      waitsFor: null,
      leavesAt: null,
    };
  },
);

/** Tells whether the press became a tap. One past the limit rests the button instead. */
export function sendTap(kind: TapKind): AppThunk<boolean, TapsRoot> {
  return (dispatch, getState, { sync }) => {
    const { recentPresses, restUntil } = getState().taps;
    if (restUntil !== null || !sync.replica) return false;
    const allowance = allowTap(recentPresses, Date.now());
    if (!allowance.allowed) {
      dispatch(restChanged(Date.now() + TAP_LIMIT.restMs));
      return false;
    }
    pulse();
    void sync.replica.outbox.add(orderedByTime(randomUUID()), { type: 'tap', kind });
    dispatch(pressCounted(allowance.recent));
    return true;
  };
}
