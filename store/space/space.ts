import { type PayloadAction, createSelector, createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import type { Status, Tap } from '@/contract/records';
import { NOTHING_UNREAD, type Unread } from '@/services/storage/unread';
import { type EntryOf, type Pending, type Viewer, layOver, pendingOf } from '@/services/sync/entry';
import { RECENT_MESSAGES, type Summary } from '@/services/sync/summary';
import { type Write, isRefused, timeOf } from '@/services/sync/write';

import { type SessionRoot, ownerChanged, selectUser } from '../account/session';
import type { AppThunk } from '../thunk';

type SpaceState = { summary: Summary | null; writes: readonly Write[]; caughtUp: boolean };
export type SpaceRoot = SessionRoot & { space: SpaceState };

const initialState: SpaceState = { summary: null, writes: [], caughtUp: false };

/** What is equal keeps its identity, so that only what changed is drawn again. */
export const spaceSlice = createSlice({
  name: 'space',
  initialState,
  reducers: {
    spaceChanged(state, { payload }: PayloadAction<Partial<SpaceState>>): SpaceState {
      const before = original(state) as SpaceState;
      return copyWithStructuralSharing(before, { ...before, ...payload });
    },
  },
  extraReducers: (builder) => builder.addCase(ownerChanged, () => initialState),
});

export const { spaceChanged } = spaceSlice.actions;

export const selectSpaceLoaded = ({ space }: SpaceRoot): boolean => space.summary !== null;
/** Every change that the server has told of is on the device, and it can still be heard. */
export const selectCaughtUp = ({ space }: SpaceRoot): boolean => space.caughtUp;
export const selectUnread = ({ space }: SpaceRoot): Unread => space.summary?.unread ?? NOTHING_UNREAD;
export const selectPartnerLastTap = ({ space }: SpaceRoot): Tap | null => space.summary?.partnerLastTap ?? null;
export const selectWrites = ({ space }: SpaceRoot): readonly Write[] => space.writes;
/** Refused writes count too: they hold text that is nowhere else. */
export const selectWaitingCount = ({ space }: SpaceRoot): number => space.writes.length;

export const selectViewer = createSelector(
  [(state: SessionRoot) => selectUser(state)?.id ?? '', (state: SessionRoot) => selectUser(state)?.timeZone ?? 'UTC'],
  (userId, timeZone): Viewer => ({ userId, timeZone }),
);

/** Oldest first. */
export const selectRecentMessages = createSelector(
  [({ space }: SpaceRoot) => space.summary?.messages, selectWrites, selectViewer],
  (messages, writes, viewer) =>
    layOver(messages ?? [], writes, viewer)
      .filter((entry): entry is EntryOf<'message'> => entry.type === 'message')
      .slice(0, RECENT_MESSAGES)
      .reverse(),
);

export const selectOwnStatus = createSelector(
  [
    (state: SpaceRoot) => selectUser(state)?.status ?? null,
    (state: SpaceRoot) => selectWrites(state).findLast((write) => write.type === 'status' && !isRefused(write)),
  ],
  (current, write): (Status & { pending?: Pending }) | null => {
    if (write?.type !== 'status') return current;
    return (
      write.status && { ...write.status, updatedAt: new Date(timeOf(write)).toISOString(), pending: pendingOf(write) }
    );
  },
);

/** When the oldest queued tap or message was made, by the server's clock. */
export function selectOldestQueuedActionAt(state: SpaceRoot): number | null {
  const oldest = selectWrites(state).find((write) => ['tap', 'message'].includes(write.type) && !isRefused(write));
  return oldest ? timeOf(oldest) : null;
}

/** Marks all that `selectUnread` holds, unless the user can't be looking. */
export function markRead(): AppThunk<void, SpaceRoot> {
  return (_, getState, { sync: { replica } }) => {
    const { summary } = getState().space;
    if (summary?.unread.count && replica?.inbox.isWatched()) void replica.markRead(summary.cursor);
  };
}
