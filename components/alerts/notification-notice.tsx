import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openNotificationSettings } from '@/services/alerts/notifier';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { askForNotifications, selectNotificationPermission } from '@/store/alerts/notifications';
import { selectUser } from '@/store/account/session';

import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';

/** Gives the reason before the system asks, and the consequence after a refusal. Silent if the user wants no alerts. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const wanted = useAppSelector((state) => selectUser(state)?.notificationsOn);
  const [explaining, setExplaining] = useState(false);

  if (!wanted || permission === null || permission === 'granted') return null;
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications"
        tone="blue"
        message={t('home.notifications.reason')}
        action={{ label: t('home.notifications.allow'), onPress: () => dispatch(askForNotifications()) }}
      />
    );
  }
  return (
    <>
      <Notice
        icon="notifications-off"
        tone="amber"
        message={t('home.notifications.denied')}
        action={{
          label: t('home.notifications.settings'),
          onPress: openNotificationSettings ?? (() => setExplaining(true)),
        }}
      />
      {explaining && (
        <Dialog
          icon="notifications"
          title={t('home.notifications.browserTitle')}
          message={t('home.notifications.browserSteps')}
          cancelLabel={t('common.close')}
          onCancel={() => setExplaining(false)}
        />
      )}
    </>
  );
}
