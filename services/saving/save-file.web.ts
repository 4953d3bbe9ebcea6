import axios from 'axios';

import type { RemoteFile, SaveOutcome } from './saving';

/** The page sees a file's progress and its end only by holding it. A larger one is left to the browser. */
const MOST_HELD_BYTES = 100e6;
/** Safari reads the file only after asking the user. */
const HOLD_MS = 120_000;

function download(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function saveRemoteFile({ url, name, bytes, signal, onProgress }: RemoteFile): Promise<SaveOutcome> {
  if (bytes > MOST_HELD_BYTES) {
    download(url, name);
    return 'started';
  }
  const { data } = await axios.get<Blob>(url, {
    responseType: 'blob',
    signal,
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  const held = URL.createObjectURL(data);
  download(held, name);
  setTimeout(() => URL.revokeObjectURL(held), HOLD_MS);
  return 'offered';
}

export async function savePhoto(uri: string, name: string): Promise<SaveOutcome> {
  download(uri, name);
  return 'offered';
}
