import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SaveOutcome } from './saving';

/** iOS answers once the chosen app has taken its copy. */
export async function handOver(file: File): Promise<SaveOutcome> {
  await shareAsync(file.uri);
  return 'offered';
}
