import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppSelector } from '@/store/hooks';
import { selectSocketBlocked } from '@/store/space/connection';

export function OfflineNotice(): ReactElement {
  const { t } = useTranslation();
  const message = t(useAppSelector(selectSocketBlocked) ? 'home.socketBlocked' : 'home.offline');
  useAnnouncement(message);
  return <Notice icon="cloud-offline" tone="violet" message={message} />;
}
