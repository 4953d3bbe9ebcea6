import { type PayloadAction, createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { packInForce } from '@/contract/packs';
import type { Couple, Me, Partner, PastCouple, Status, Streak, Tap, User } from '@/contract/records';
import { turnOver } from '@/contract/streak';
import { type SavedAccount, ownerOf } from '@/services/storage/device-storage';

export type Phase = 'starting' | 'blocked' | 'signedOut' | 'needsProfile' | 'unpaired' | 'paired';

type SessionState = {
  storage: 'unread' | 'unreadable' | 'read';
  serverUrl: string | null;
  account: SavedAccount | null;
  /** Null beside an account while a locked phone keeps it from us. */
  token: string | null;
  expired: boolean;
};

export type SessionRoot = { session: SessionState };

const initialState: SessionState = { storage: 'unread', serverUrl: null, account: null, token: null, expired: false };

/** Between two servers, frames can cross. Within a day nobody's tap is undone, so a streak that says so is the older. */
function isOvertaken(streak: Streak, known: Streak): boolean {
  const undoesATap = (known.youToday && !streak.youToday) || (known.partnerToday && !streak.partnerToday);
  return undoesATap && streak.dayEndsAt === known.dayEndsAt;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storageFailed(state) {
      if (state.storage === 'unread') state.storage = 'unreadable';
    },
    serverChosen(state, { payload }: PayloadAction<string | null>) {
      state.serverUrl = payload;
    },
    tokenChanged(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
    },
    /** Another user, another couple or nobody. Every slice that holds a couple's data starts afresh. */
    ownerChanged(state, { payload }: PayloadAction<Pick<SessionState, 'account' | 'token' | 'expired'>>) {
      Object.assign(state, payload, { storage: 'read' });
    },
    accountUpdated(state, { payload }: PayloadAction<SavedAccount>) {
      // What is equal keeps its identity, so that only what changed is drawn again.
      state.account = copyWithStructuralSharing(original(state)?.account, payload);
    },
    streakChanged({ account }, { payload }: PayloadAction<Streak>) {
      const couple = account?.me.couple;
      if (couple && !isOvertaken(payload, couple.streak))
        couple.streak = copyWithStructuralSharing(original(couple)?.streak, payload);
    },
    ownTapStored({ account }, { payload: tap }: PayloadAction<Tap>) {
      const couple = account?.me.couple;
      if (!couple || (couple.lastTap && couple.lastTap.sentAt > tap.sentAt)) return;
      if (couple.lastTap?.id !== tap.id || tap.deliveredAt) couple.lastTap = tap;
    },
    tapDelivered({ account }, { payload }: PayloadAction<{ id: string; deliveredAt: string }>) {
      const lastTap = account?.me.couple?.lastTap;
      if (lastTap?.id === payload.id) lastTap.deliveredAt = payload.deliveredAt;
    },
    statusChanged({ account }, { payload }: PayloadAction<{ userId: string; status: Status }>) {
      const person = [account?.me.user, account?.me.couple?.partner].find((each) => each?.id === payload.userId);
      if (person) person.status = payload.status;
    },
    /** Applies what the server's clock alone changes, so that it also happens offline. */
    timePassed({ account }, { payload: now }: PayloadAction<number>) {
      if (!account) return;
      const { user, couple } = account.me;
      if (couple) couple.streak = turnOver(couple.streak, now, couple.timeZone);
      if (user.isPremium && user.premiumUntil && Date.parse(user.premiumUntil) <= now) {
        user.isPremium = false;
        user.packId = packInForce(user.packId, false).id;
      }
    },
  },
});

export const {
  accountUpdated,
  ownTapStored,
  ownerChanged,
  serverChosen,
  statusChanged,
  storageFailed,
  streakChanged,
  tapDelivered,
  timePassed,
  tokenChanged,
} = sessionSlice.actions;

const NO_PAST_COUPLES: PastCouple[] = [];

export const selectServerUrl = (state: SessionRoot): string | null => state.session.serverUrl;
export const selectToken = (state: SessionRoot): string | null => state.session.token;
export const selectSessionExpired = (state: SessionRoot): boolean => state.session.expired;
export const selectAccount = (state: SessionRoot): SavedAccount | null => state.session.account;
export const selectClockOffset = (state: SessionRoot): number => selectAccount(state)?.clockOffset ?? 0;
export const selectMe = (state: SessionRoot): Me | null => selectAccount(state)?.me ?? null;
export const selectUser = (state: SessionRoot): User | null => selectMe(state)?.user ?? null;
export const selectCouple = (state: SessionRoot): Couple | null => selectMe(state)?.couple ?? null;
export const selectPartner = (state: SessionRoot): Partner | null => selectCouple(state)?.partner ?? null;
export const selectStreak = (state: SessionRoot): Streak | null => selectCouple(state)?.streak ?? null;
export const selectPastCouples = (state: SessionRoot): PastCouple[] => selectMe(state)?.pastCouples ?? NO_PAST_COUPLES;

export function selectOwner(state: SessionRoot): string | null {
  const me = selectMe(state);
  return me && ownerOf(me);
}

export function selectPhase(state: SessionRoot): Phase {
  const { storage } = state.session;
  if (storage !== 'read') return storage === 'unread' ? 'starting' : 'blocked';
  const me = selectMe(state);
  if (!me) return 'signedOut';
  if (me.user.displayName === null) return 'needsProfile';
  return me.couple ? 'paired' : 'unpaired';
}
