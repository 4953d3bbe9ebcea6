import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import { reportError } from '@/services/crash-reports';
import {
  NO_NOTES,
  type NoteName,
  type PrivateNotes,
  readNote,
  readNotes,
  writeNote,
} from '@/services/storage/private-notes';

import { type Phase, type SessionRoot, selectPhase } from '../account/session';
import type { AppThunk } from '../thunk';

export type NotesRoot = SessionRoot & { notes: PrivateNotes & { storage: 'unread' | 'unreadable' | 'read' } };

const initialState = { ...NO_NOTES, storage: 'unread' } as NotesRoot['notes'];

export const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    notesRead: (_, { payload }: PayloadAction<PrivateNotes>) => ({ ...payload, storage: 'read' as const }),
    notesChanged: (state, { payload }: PayloadAction<Partial<PrivateNotes>>) => ({ ...state, ...payload }),
    notesFailed(state) {
      if (state.storage === 'unread') state.storage = 'unreadable';
    },
  },
});

const { notesRead, notesChanged, notesFailed } = notesSlice.actions;

/** The session's phase, held back until the device knows whether there is a PIN. */
export function selectShownPhase(state: NotesRoot): Phase {
  if (state.notes.storage === 'read') return selectPhase(state);
  return state.notes.storage === 'unread' ? 'starting' : 'blocked';
}

export function loadNotes(): AppThunk<Promise<void>> {
  return (dispatch, _, { copies }) =>
    copies
      .exclusively(async () => void dispatch(notesRead(await readNotes())))
      .catch((error: unknown) => {
        dispatch(notesFailed());
        reportError(error);
      });
}

/** Starts from what is stored, so that two tabs never undo each other. Rejects if the device can't store it. */
export function changeNote<Name extends NoteName>(
  name: Name,
  change: (stored: PrivateNotes[Name]) => PrivateNotes[Name],
): AppThunk<Promise<PrivateNotes[Name]>> {
  return (dispatch, _, { copies }) =>
    copies.exclusively(async () => {
      const stored = await readNote(name);
      const note = change(stored);
      if (note !== stored) await writeNote(name, note);
      dispatch(notesChanged({ [name]: note }));
      return note;
    });
}

/** Takes effect at once, and holds for this run of the app even if the device can't store it. */
export function keepNotes(notes: Partial<PrivateNotes>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(notesChanged(notes));
    const names = Object.keys(notes) as NoteName[];
    await Promise.all(names.map((name) => dispatch(changeNote(name, () => notes[name] ?? null)))).catch(reportError);
  };
}
