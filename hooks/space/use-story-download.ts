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
    const { signal } = (running.current = new AbortController());
    function onProgress(progress: DownloadProgress): void {
      if (running.current?.signal === signal) setState({ step: 'running', ...progress });
    }
    function end(outcome: DownloadState): void {
      running.current = null;
      setState(outcome);
    }
    onProgress({ received: 0, expected: Infinity });
    dispatch(downloadStory({ coupleId, name, signal, onProgress })).then(
      (step) => end({ step }),
      (error: unknown) => end(signal.aborted ? { step: 'cancelled' } : { step: 'failed', error }),
    );
  }

  return { state, start, cancel: () => running.current?.abort() };
}
