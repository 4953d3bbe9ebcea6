import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import { NO_NOTES, type PrivateNotes } from '@/services/storage/private-notes';

export type NotesRoot = { notes: PrivateNotes & { loaded: boolean } };

const initialState: NotesRoot['notes'] = { ...NO_NOTES, loaded: false };

export const notesSlice = createSlice({
  name: 'notes',
  initialState,
  reducers: {
    notesLoaded: (_, { payload }: PayloadAction<PrivateNotes>) => ({ ...payload, loaded: true }),
  },
});

export const { notesLoaded } = notesSlice.actions;
