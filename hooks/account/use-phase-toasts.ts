import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { selectPhase } from '@/store/account/session';

import { useToast } from '../ui/use-toast';

/** Says why Home has just gone, and keeps a toast from outliving the screens that it was about. */
export function usePhaseToasts(phase: ReturnType<typeof selectPhase>): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const previous = useRef(phase);
  useEffect(() => {
    if (previous.current === 'paired' && phase === 'unpaired') showToast({ message: t('pairing.ended') });
    else if (phase !== 'signedOut') showToast(null);
    previous.current = phase;
  }, [phase, showToast, t]);
}
