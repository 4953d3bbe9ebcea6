import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PinGate } from '@/components/lock/pin-gate';
import { PinPad } from '@/components/lock/pin-pad';
import { Button } from '@/components/ui/button';
import { Intro, Panel, Point } from '@/components/ui/panel';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Toggle } from '@/components/ui/toggle';
import { useHasBiometrics } from '@/hooks/privacy/use-has-biometrics';
import { useToast } from '@/hooks/ui/use-toast';
import { scanBiometrics } from '@/services/device/biometrics';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNeedsPin } from '@/store/privacy/lock';
import { PIN_DIGITS, PIN_GUESSES, removePin, selectPin, setPin, updatePin } from '@/store/privacy/pin';

const PLATFORM = Platform.select({ android: 'android', ios: 'ios', default: 'web' } as const);

function ChoosePin({ onChosen }: { onChosen: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lockIsAsking = useAppSelector(selectNeedsPin);
  const [first, setFirst] = useState<string | null>(null);

  async function take(digits: string): Promise<string | void> {
    if (!first) return setFirst(digits);
    if (digits !== first) {
      setFirst(null);
      return t('lock.mismatch');
    }
    await dispatch(setPin(digits));
    onChosen();
  }

  // Or guesses typed at the lock would also choose the new PIN.
  if (lockIsAsking) return null;
  return (
    <PinPad
      title={first ? t('lock.repeat') : t('lock.choose')}
      message={first ? undefined : t('lock.chooseHint', { digits: PIN_DIGITS })}
      onComplete={take}
    />
  );
}

function LockSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const pin = useAppSelector(selectPin);
  const hasBiometrics = useHasBiometrics();
  const [choosing, setChoosing] = useState(false);
  const sayNotStored = (): void => showToast({ message: t('lock.notStored') });

  function finishChoosing(): void {
    setChoosing(false);
    if (pin) showToast({ message: t('lock.changed') });
  }

  async function allowBiometrics(biometrics: boolean): Promise<void> {
    if (!biometrics || (await scanBiometrics())) await dispatch(updatePin({ biometrics }));
  }

  if (choosing) return <ChoosePin onChosen={finishChoosing} />;
  const controls = pin && (
    <RowGroup>
      {hasBiometrics && (
        <Row
          icon="finger-print"
          tone="rose"
          label={t('lock.biometrics.use')}
          hint={t('lock.biometrics.hint')}
          trailing={
            <Toggle
              label={t('lock.biometrics.use')}
              on={pin.biometrics}
              onChange={(on) => allowBiometrics(on).catch(sayNotStored)}
            />
          }
        />
      )}
      <Row icon="keypad" label={t('lock.change')} onPress={() => setChoosing(true)} />
      <Row
        icon="lock-open"
        tone="quiet"
        label={t('lock.remove')}
        trailing={false}
        onPress={() => dispatch(removePin()).catch(sayNotStored)}
      />
    </RowGroup>
  );
  return (
    <Panel below={controls}>
      <Intro icon="lock-closed" tone={pin ? 'green' : 'rose'} title={pin ? t('lock.isOn') : t('lock.pitch')} />
      <Point icon="time-outline" text={t('lock.points.when')} />
      <Point icon="eye-off-outline" text={t(`lock.points.hides.${PLATFORM}`)} />
      <Point icon="key-outline" text={t('lock.points.forgotten', { guesses: PIN_GUESSES })} />
      {!pin && <Button label={t('lock.choose')} onPress={() => setChoosing(true)} />}
    </Panel>
  );
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('lock.title')} leave="back">
      <PinGate>
        <LockSettings />
      </PinGate>
    </Screen>
  );
}
