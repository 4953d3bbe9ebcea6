import { useTranslation } from 'react-i18next';

import { useServerConfigQuery, useUpdateMeMutation } from '@/store/account/account-api';
import { selectUser } from '@/store/account/session';
import { dismissOffer } from '@/store/alerts/notifications';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useAttempt } from '../forms/use-problem';
import { useToast } from '../ui/use-toast';

export function useServerSendsMail(): boolean {
  return useServerConfigQuery().data?.codesGoTo === 'email';
}

/** The way to turn mail alerts on, or null if they are on already or the server sends no mail. */
export function useMailOffer(): (() => void) | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const showToast = useToast();
  const [updateMe] = useUpdateMeMutation();
  const on = useAppSelector((state) => selectUser(state)?.mailAlerts);

  async function turnOn(): Promise<void> {
    await updateMe({ mailAlerts: true }).unwrap();
    dispatch(dismissOffer('onlyOpen'));
    showToast({ message: t('alerts.mail.accepted') });
  }

  return useServerSendsMail() && !on ? () => void attempt(turnOn) : null;
}
