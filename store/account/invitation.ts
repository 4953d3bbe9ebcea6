import { codeInLink } from '@/contract/invitation';
import { reportError } from '@/services/crash-reports';

import { type NotesRoot, changeNote } from '../privacy/notes';
import type { AppThunk } from '../thunk';

export const selectInvitedCode = (state: NotesRoot): string | undefined => state.notes.invitation?.code;

/** Keeps the code of the invitation link in `text`, if it has one. */
export function keepInvitation(text: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const code = codeInLink(text);
    if (code) await dispatch(changeNote('invitation', () => ({ code, at: Date.now() }))).catch(reportError);
  };
}
