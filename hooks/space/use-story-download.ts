import { useEffect, useRef, useState } from 'react';

import { storyFileName } from '@/contract/story';
import type { SaveOutcome } from '@/services/saving/saving';
import { useAppDispatch } from '@/store/hooks';
import { downloadStory, type DownloadProgress } from '@/store/space/download-story';

import { useToday } from '../time/use-days';

export type DownloadState =
  { step: 'idle' | SaveOutcome } | ({ step: 'running' } & DownloadProgress) | { step: 'failed'; error: unknown };

/** One download at a time, which leaving the screen cancels. */
export function useStoryDownload(coupleId?: string): { state: DownloadState; start: () => void; cancel: () => void } {
  const dispatch = useAppDispatch();
  const name = storyFileName(useToday());
  const [state, setState] = useState<DownloadState>({ step: 'idle' });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function start(): void {
    if (running.current) return;
    const download = new AbortController();
    running.current = download;
    function report(next: DownloadState): void {
      if (running.current !== download) return;
      if (next.step !== 'running') running.current = null;
      setState(next);
    }
    const onProgress = (progress: DownloadProgress): void => report({ step: 'running', ...progress });
    onProgress({ received: 0, expected: Infinity });
    dispatch(downloadStory({ coupleId, name, signal: download.signal, onProgress })).then(
      (step) => report({ step }),
      (error: unknown) => report({ step: 'failed', error }),
    );
  }

  function cancel(): void {
    running.current?.abort();
    running.current = null;
    setState({ step: 'cancelled' });
  }

  return { state, start, cancel };
}
