import { reportError } from '@/services/crash-reports';
import { readNotes } from '@/services/storage/private-notes';

import type { AppStore } from '..';
import type { Stop } from '../watch';
import { notesLoaded } from './notes';

export function followPrivacy(store: AppStore): Stop[] {
  readNotes().then((notes) => store.dispatch(notesLoaded(notes)), reportError);
  return [];
}
