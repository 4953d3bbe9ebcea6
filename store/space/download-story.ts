import { STALE } from '@/services/api/problem';
import { saveRemoteFile } from '@/services/saving/save-file';
import type { SaveOutcome } from '@/services/saving/saving';

import { selectServerUrl } from '../account/session';
import type { AppThunk } from '../thunk';

export type DownloadProgress = { received: number; expected: number };

type StoryDownload = {
  coupleId: string | undefined;
  name: string;
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

export function downloadStory({ coupleId, name, signal, onProgress }: StoryDownload): AppThunk<Promise<SaveOutcome>> {
  return async (_dispatch, getState, { http }) => {
    const { path, bytes } = await http.call('POST /export/link', { body: { coupleId }, signal });
    const serverUrl = selectServerUrl(getState());
    if (serverUrl === null) throw STALE;
    return saveRemoteFile({
      url: serverUrl + path,
      name,
      bytes,
      signal,
      onProgress: (received) => onProgress({ received, expected: bytes }),
    });
  };
}
