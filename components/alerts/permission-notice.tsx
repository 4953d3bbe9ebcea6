import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMailOffer } from '@/hooks/alerts/use-mail-offer';
import { ALERT_REACH } from '@/services/alerts/background';
import { openNotificationSettings } from '@/services/alerts/notifier';
import { INSTALLED } from '@/services/device/this-device';
import { selectUser } from '@/store/account/session';
import { askForNotifications, selectNotificationPermission } from '@/store/alerts/notifications';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';

const WEB_STEPS = INSTALLED ? 'installed' : 'browser';

/** A phone goes straight to its settings, unless there is mail to offer as well. A browser can only be explained. */
function DeniedNotice(): ReactElement {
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

/** Gives the reason before the system asks, and the consequence after a refusal. Silent if the user wants no alerts. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(
    (state) => selectUser(state)?.notificationsOn && selectNotificationPermission(state),
  );
  if (permission === 'denied') return <DeniedNotice />;
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      icon="notifications"
      tone="blue"
      message={t(ALERT_REACH === 'reminders' ? 'alerts.ask.reminders' : 'alerts.ask.taps')}
      action={{ label: t('alerts.ask.allow'), onPress: () => dispatch(askForNotifications()) }}
    />
  );
}
