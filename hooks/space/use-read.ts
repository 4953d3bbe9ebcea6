import { useCallback, useEffect, useRef, useState } from 'react';

import { type Problem, isRefusedForGood, toProblem } from '@/services/api/problem';
import { coalesce } from '@/services/serial';
import type { Replica } from '@/services/sync/replica';
import { useAppSelector } from '@/store/hooks';
import { selectReachable } from '@/store/space/connection';
import { after } from '@/store/watch';

type Read<Value> = (signal: AbortSignal) => Promise<Value>;
type Outcome<Value> = { loaded: boolean; value?: Value; error?: Problem };

const RETRY_MS = 3000;

/** Tries again by itself, for as long as the server can be reached and has not refused for good. */
export function useRetry(error: Problem | undefined, retry: () => void): void {
  const reachable = useAppSelector(selectReachable);
  useEffect(() => {
    if (!error || error.kind === 'stale' || isRefusedForGood(error) || !reachable) return undefined;
    return after(error.retryAfterMs ?? RETRY_MS, retry);
  }, [error, reachable, retry]);
}

/** Reads whenever `read` is another, and after each change to the entries of `follow`. */
export function useRead<Value>(read: Read<Value>, follow?: Replica | null): Outcome<Value> & { retry: () => void } {
  const [state, setState] = useState<Outcome<Value> & { read: Read<Value> }>();
  const refresh = useRef<() => void>(undefined);
  useEffect(() => {
    const leaving = new AbortController();
    const run = coalesce(async () => {
      const outcome = await read(leaving.signal).then(
        (value) => ({ loaded: true, value }),
        (error: unknown) => ({ loaded: false, error: { ...toProblem(error) } }),
      );
      if (!leaving.signal.aborted) setState({ ...outcome, read });
    });
    refresh.current = run;
    void run();
    const stop = follow?.listen(run);
    return () => {
      leaving.abort();
      stop?.();
    };
  }, [read, follow]);

  const { loaded, value, error }: Outcome<Value> = state?.read === read ? state : { loaded: false };
  const retry = useCallback(() => void refresh.current?.(), []);
  useRetry(error, retry);
  return { loaded, value, error, retry };
}
