import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasBiometrics } from '@/hooks/privacy/use-has-biometrics';
import { reportError } from '@/services/crash-reports';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { PIN_GUESSES, giveUpPin, guessPin, scanForPin, selectPin } from '@/store/privacy/pin';

import { Button } from '../ui/button';
import { Intro, Panel } from '../ui/panel';
import { PinPad } from './pin-pad';

/** Asks for the PIN, or the face or finger that stands in for it. */
export function PinCheck({ message, onPassed }: { message?: string; onPassed?: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pin = useAppSelector(selectPin);
  const canScan = useHasBiometrics() && !!pin?.biometrics;
  const [leftAtFirst] = useState(PIN_GUESSES - (pin?.wrongGuesses ?? 0));
  const [forgotten, setForgotten] = useState(false);

  async function guess(digits: string): Promise<string | void> {
    const { right, guessesLeft } = await dispatch(guessPin(digits));
    if (right) return onPassed?.();
    if (guessesLeft > 0) return `${t('lock.wrong')} ${t('lock.guessesLeft', { count: guessesLeft })}`;
  }

  function scan(): void {
    dispatch(scanForPin()).then((passed) => passed && onPassed?.(), reportError);
  }

  const scanUnasked = useEffectEvent(scan);
  useEffect(() => {
    if (canScan) scanUnasked();
  }, [canScan]);

  if (forgotten) {
    return (
      <Panel below={<Button variant="plain" label={t('common.back')} onPress={() => setForgotten(false)} />}>
        <Intro icon="key" title={t('lock.forgot.label')} message={t('lock.forgot.message')} />
        <Button label={t('lock.forgot.confirm')} onPress={() => dispatch(giveUpPin()).catch(reportError)} />
      </Panel>
    );
  }
  return (
    <PinPad
      title={t('lock.enter')}
      message={leftAtFirst < PIN_GUESSES ? t('lock.guessesLeft', { count: leftAtFirst }) : message}
      onComplete={guess}
      onScan={canScan ? scan : undefined}
    >
      <Button variant="plain" label={t('lock.forgot.label')} onPress={() => setForgotten(true)} />
    </PinPad>
  );
}
