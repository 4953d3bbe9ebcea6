import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectNeedsPin } from '@/store/privacy/lock';
import { selectPin } from '@/store/privacy/pin';

import { PinCheck } from './pin-check';

/** Where there is a PIN, asks for it once more, although the app is open. */
export function PinGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasPin = useAppSelector((state) => !!selectPin(state));
  const lockIsAsking = useAppSelector(selectNeedsPin);
  const [passed, setPassed] = useState(!hasPin);
  if (passed || !hasPin) return children;
  return !lockIsAsking && <PinCheck message={t('lock.confirm')} onPassed={() => setPassed(true)} />;
}
