import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { signOut } from '@/store/account/sign-out';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectWaitingCount } from '@/store/space/space';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const waiting = useAppSelector((state) => (asking ? selectWaitingCount(state) : 0));
  const label = t('settings.signOut.label');
  return (
    <>
      <Row
        icon="log-out"
        tone="quiet"
        label={label}
        hint={t('settings.signOut.hint')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon={waiting ? 'warning' : 'log-out'}
          tone={waiting ? 'danger' : 'blue'}
          title={t('settings.signOut.title')}
          message={waiting ? t('settings.signOut.waiting', { count: waiting }) : t('settings.signOut.message')}
          confirm={{ label, onPress: () => dispatch(signOut()) }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
