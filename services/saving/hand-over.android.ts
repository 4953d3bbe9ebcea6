import { Directory, type File } from 'expo-file-system';

import type { SaveOutcome } from './saving';

/** Android's share sheet can answer before the chosen app has read the file, so here the user chooses a folder. */
export async function handOver(file: File): Promise<SaveOutcome> {
  // A name of its own, since a copy can only fail at a file that is there already, or replace it.
  file.rename(file.name.replace(/\.\w+$/, `-${Date.now().toString(36)}$&`));
  try {
    await file.copy(await Directory.pickDirectoryAsync());
    return 'saved';
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return 'cancelled';
    throw error;
  }
}
