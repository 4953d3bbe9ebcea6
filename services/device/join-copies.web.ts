import type { AppCopies, CopyNote } from './app-copies';

const IN_FRONT = 'in-front';

export function joinCopies(): AppCopies {
  const channel = new BroadcastChannel('couples');
  let leaveFront: (() => void) | undefined;
  return {
    exclusively: async (work) => await navigator.locks.request('account', work),
    tell: (note) => channel.postMessage(note),
    listen(listener) {
      const receive = ({ data }: MessageEvent<CopyNote>): void => listener(data);
      channel.addEventListener('message', receive);
      return () => channel.removeEventListener('message', receive);
    },
    // A lock, because the browser gives it up for a tab that crashes.
    setInFront(inFront) {
      leaveFront?.();
      if (!inFront) return;
      const left = new Promise<void>((resolve) => (leaveFront = resolve));
      void navigator.locks.request(IN_FRONT, { mode: 'shared' }, () => left);
    },
    isAnyInFront: async () => (await navigator.locks.query()).held?.some(({ name }) => name === IN_FRONT) ?? false,
  };
}
