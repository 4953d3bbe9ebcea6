import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listener } from '@/services/alerts/background';
import { reportError } from '@/services/crash-reports';

import { Dialog } from '../ui/dialog';

export function BatterySteps({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function openList(): void {
    onClose();
    listener?.openBatterySettings().catch(reportError);
  }

  return (
    <Dialog
      icon="battery-half"
      title={t('alerts.battery.title')}
      message={t('alerts.battery.steps')}
      confirm={{ label: t('alerts.battery.open'), onPress: openList }}
      onCancel={onClose}
    />
  );
}
