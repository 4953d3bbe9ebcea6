import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { PAST_SPACE_DAYS } from '@/contract/limits';
import { usePartnerName } from '@/hooks/use-partner-name';
import { useAttempt } from '@/hooks/use-problem';
import { useUnpairMutation } from '@/store/account-api';

export function UnpairRow(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const name = usePartnerName();
  const [unpair] = useUnpairMutation();
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    // The dialog goes first: it would cover the retry toast.
    setAsking(false);
    void attempt(() => unpair().unwrap(), { retry: () => setAsking(true) });
  }

  return (
    <>
      <Row
        icon="heart-dislike"
        tone="danger"
        label={t('settings.unpair.label')}
        hint={t('settings.unpair.hint', { name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="heart-dislike"
          tone="danger"
          title={t('settings.unpair.title', { name })}
          message={t('settings.unpair.message', { days: PAST_SPACE_DAYS })}
          confirm={{ label: t('settings.unpair.label'), onPress: confirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
