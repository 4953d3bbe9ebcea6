import { useEffect } from 'react';

import type { Phase } from '@/store/account/session';

import { useToast } from '../ui/use-toast';

/** Keeps a toast from outliving the screens that it was about. */
export function usePhaseToasts(phase: Phase): void {
  const showToast = useToast();
  useEffect(() => {
    if (phase !== 'signedOut') showToast(null);
  }, [phase, showToast]);
}
