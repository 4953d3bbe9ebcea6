import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceGuide } from '@/components/alerts/device-guide';
import { Row, RowGroup } from '@/components/ui/row';
import { Toggle } from '@/components/ui/toggle';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useServerSendsMail } from '@/hooks/alerts/use-mail-offer';
import { useAttempt } from '@/hooks/forms/use-problem';
import { ALERT_REACH } from '@/services/alerts/background';
import { IOS_WEB_APP } from '@/services/device/this-device';
import { useUpdateMeMutation } from '@/store/account/account-api';
import { selectUser } from '@/store/account/session';
import { selectAlertsWanted, selectBatterySaving } from '@/store/alerts/notifications';
import { useAppSelector } from '@/store/hooks';

type SwitchProps = { field: 'notificationsOn' | 'mailAlerts'; icon: IconName; tone: Tone; label: string; hint: string };

function SwitchRow({ field, ...row }: SwitchProps): ReactElement {
  const attempt = useAttempt();
  const saved = useAppSelector((state) => selectUser(state)?.[field]);
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const on = (isLoading ? originalArgs?.[field] : saved) === true;
  const save = (next: boolean): unknown => attempt(() => updateMe({ [field]: next }).unwrap());
  return <Row {...row} trailing={<Toggle label={row.label} on={on} onChange={save} />} />;
}

/** `children`, and then each way in which this device and this server can reach the user. */
export function AlertRows({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const sendsMail = useServerSendsMail();
  const heldBack = useAppSelector((state) => selectAlertsWanted(state) && selectBatterySaving(state));
  return (
    <RowGroup title={title}>
      {children}
      <SwitchRow
        field="notificationsOn"
        icon="notifications"
        tone="amber"
        label={t('alerts.notifications.label')}
        hint={t(`alerts.notifications.${ALERT_REACH}`)}
      />
      {sendsMail && (
        <SwitchRow
          field="mailAlerts"
          icon="mail"
          tone="blue"
          label={t('alerts.mail.label')}
          hint={t('alerts.mail.hint')}
        />
      )}
      {heldBack && <DeviceGuide name="battery" as="row" />}
      {IOS_WEB_APP === 'tab' && <DeviceGuide name="homeScreen" as="row" />}
    </RowGroup>
  );
}
