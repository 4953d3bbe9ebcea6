import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/contract/records';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { keepNotes } from '@/store/privacy/notes';
import { selectUntoldSignIns } from '@/store/privacy/untold';

import { Notice } from '../ui/notice';

function NewSignIns({ latest, count }: { latest: User['signIns'][number]; count: number }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { when } = useRelativeDates();
  const dismiss = (): void => void dispatch(keepNotes({ toldSignInAt: latest.at }));

  function review(): void {
    dismiss();
    navigate('Devices');
  }

  return (
    <Notice
      icon="shield-outline"
      tone="amber"
      message={t('settings.devices.newSignIn', {
        count,
        name: latest.name ?? t('settings.devices.unnamed'),
        when: when(latest.at),
      })}
      action={{ label: t('settings.devices.review'), onPress: review }}
      onDismiss={dismiss}
    />
  );
}

/** Stays on each device until it is answered there, so that whoever signed in can't clear it from afar. */
export function SignInNotice(): ReactElement | null {
  const signIns = useAppSelector(selectUntoldSignIns);
  return signIns[0] ? <NewSignIns latest={signIns[0]} count={signIns.length} /> : null;
}
