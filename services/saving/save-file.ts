import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { handOver } from './hand-over';
import type { RemoteFile, SaveOutcome } from './saving';

/** The app's own copy is not encrypted, so it goes as soon as the user has theirs, or hasn't taken it. */
async function saveThroughCache(name: string, fill: (file: File) => unknown): Promise<SaveOutcome> {
  const folder = new Directory(Paths.cache, 'outgoing', randomUUID());
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, name);
    await fill(file);
    return await handOver(file);
  } finally {
    if (folder.exists) folder.delete();
  }
}

export function saveRemoteFile({ url, name, signal, onProgress }: RemoteFile): Promise<SaveOutcome> {
  return saveThroughCache(name, (file) =>
    File.downloadFileAsync(url, file, { signal, onProgress: ({ bytesWritten }) => onProgress(bytesWritten) }),
  );
}

export function savePhoto(dataUri: string, name: string): Promise<SaveOutcome> {
  return saveThroughCache(name, (file) => file.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' }));
}
