import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMailOffer } from '@/hooks/alerts/use-mail-offer';
import { openNotificationSettings } from '@/services/alerts/notifier';
import { INSTALLED } from '@/services/device/this-device';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';

const WEB_STEPS = INSTALLED ? 'installed' : 'browser';

/** A phone goes straight to its settings, unless there is mail to offer as well. A browser can only be explained. */
export function DeniedNotice(): ReactElement {
  const { t } = useTranslation();
  const acceptMail = useMailOffer();
  const [explaining, setExplaining] = useState(false);
  const closeAnd = (act: () => unknown) => (): void => {
    setExplaining(false);
    act();
  };
  const onPress = (!acceptMail && openNotificationSettings) || ((): void => setExplaining(true));
  return (
    <>
      <Notice
        icon="notifications-off"
        tone="amber"
        message={t('alerts.onlyOpen')}
        action={{ label: t('alerts.denied.settings'), onPress }}
      />
      {explaining && (
        <Dialog
          icon="notifications"
          title={t('alerts.denied.title')}
          message={t(`alerts.denied.${openNotificationSettings ? 'phone' : WEB_STEPS}`)}
          confirm={
            openNotificationSettings
              ? { label: t('alerts.denied.openSettings'), onPress: closeAnd(openNotificationSettings) }
              : undefined
          }
          cancelLabel={t('common.close')}
          onCancel={() => setExplaining(false)}
        >
          {acceptMail && (
            <Button variant="soft" icon="mail" label={t('alerts.mail.instead')} onPress={closeAnd(acceptMail)} />
          )}
        </Dialog>
      )}
    </>
  );
}
