import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { Toggle } from '@/components/ui/toggle';
import { useAttempt } from '@/hooks/forms/use-problem';
import { ALERT_REACH } from '@/services/alerts/background';
import { useUpdateMeMutation } from '@/store/account/account-api';

export function NotificationsRow({ on }: { on: boolean }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const label = t('alerts.notifications.label');
  return (
    <Row
      icon="notifications"
      tone="amber"
      label={label}
      hint={t(`alerts.notifications.${ALERT_REACH}`)}
      trailing={
        <Toggle
          label={label}
          on={isLoading ? !!originalArgs?.notificationsOn : on}
          onChange={(notificationsOn) => attempt(() => updateMe({ notificationsOn }).unwrap())}
        />
      }
    />
  );
}
