import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffered } from '@/hooks/alerts/use-is-offered';
import { useMailOffer } from '@/hooks/alerts/use-mail-offer';
import { ALERT_REACH } from '@/services/alerts/background';
import { IOS_WEB_APP } from '@/services/device/this-device';
import { restartApp } from '@/services/installed-app/worker';
import { selectUser } from '@/store/account/session';
import {
  dismissOffer,
  selectBatterySaving,
  selectNotificationPermission,
  selectUpdateReady,
} from '@/store/alerts/notifications';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { Notice } from '../ui/notice';
import { DeviceGuide } from './device-guide';
import { PermissionNotice } from './permission-notice';

/** Where a closed app hears nothing. Without mail to offer, it is only worth saying if nothing else is raised either. */
function MailOffer(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const acceptMail = useMailOffer();
  if (!acceptMail && ALERT_REACH !== 'open-app') return null;
  return (
    <Notice
      icon={acceptMail ? 'mail' : 'notifications-off'}
      tone="blue"
      message={t('alerts.onlyOpen')}
      action={acceptMail ? { label: t('alerts.mail.accept'), onPress: acceptMail } : undefined}
      onDismiss={() => dispatch(dismissOffer('onlyOpen'))}
    />
  );
}

/** The one thing that would most help taps to reach this device. Silent about alerts if the user wants none. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const updateReady = useAppSelector(selectUpdateReady);
  const permission = useAppSelector(selectNotificationPermission);
  const batterySaving = useAppSelector(selectBatterySaving);
  const wanted = useAppSelector((state) => selectUser(state)?.notificationsOn);
  const offersHomeScreen = useIsOffered('homeScreen') && IOS_WEB_APP === 'tab';
  const offersBattery = useIsOffered('battery') && batterySaving;
  const offersMail = useIsOffered('onlyOpen') && ALERT_REACH !== 'background';

  if (updateReady && restartApp) {
    const action = { label: t('alerts.update.take'), onPress: restartApp };
    return <Notice icon="sparkles" tone="violet" message={t('alerts.update.ready')} action={action} />;
  }
  if (offersHomeScreen) return <DeviceGuide name="homeScreen" as="notice" />;
  if (!wanted || permission === null) return null;
  if (permission === 'denied' || permission === 'undetermined') return <PermissionNotice />;
  if (offersBattery) return <DeviceGuide name="battery" as="notice" />;
  return offersMail ? <MailOffer /> : null;
}
