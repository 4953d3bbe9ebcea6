import { createSelector } from '@reduxjs/toolkit';

import type { PastCouple } from '@/contract/records';

import { selectPastCouples, selectUser } from '../account/session';
import type { NotesRoot } from './notes';

/** The latest space, if the partner ended it and this device has yet to say so. */
export function selectUntoldEnding(state: NotesRoot): PastCouple | null {
  const [latest] = [...selectPastCouples(state)].sort((one, other) => other.deleteAt.localeCompare(one.deleteAt));
  return latest?.endedByYou === false && latest.id !== state.notes.toldEndOf ? latest : null;
}

/** Sign-ins since this device's own that its user has not yet looked at, newest first. */
export const selectUntoldSignIns = createSelector(
  [(state: NotesRoot) => selectUser(state)?.signIns, (state: NotesRoot) => state.notes.toldSignInAt],
  (signIns, toldAt) => signIns?.filter(({ at }) => toldAt && at > toldAt) ?? [],
);
