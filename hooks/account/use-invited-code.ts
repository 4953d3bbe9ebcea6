import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { watchOpenedLinks } from '@/services/invitations/opened-link';
import { keepInvitation, selectInvitedCode } from '@/store/account/invitation';
import type { Phase } from '@/store/account/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLocked } from '@/store/privacy/lock';
import { keepNotes } from '@/store/privacy/notes';

import { useToast } from '../ui/use-toast';

/** The code of the invitation that was opened. It is kept through sign-in and restarts, until the user is paired. */
export function useInvitedCode(phase: Phase): string | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const code = useAppSelector(selectInvitedCode);
  const locked = useAppSelector(selectLocked);
  const offered = useRef<string>(undefined);

  useEffect(() => watchOpenedLinks((url) => void dispatch(keepInvitation(url))), [dispatch]);
  useEffect(() => {
    if (phase === 'unpaired') offered.current = code;
    if (phase !== 'paired' || !code || locked) return;
    if (offered.current !== code) showToast({ message: t('pairing.theirs.alreadyPaired') });
    offered.current = undefined;
    void dispatch(keepNotes({ invitation: null }));
  }, [phase, code, locked, dispatch, showToast, t]);

  return code;
}
