import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

export function OfflineNotice(): ReactElement {
  const message = useTranslation().t('home.offline');
  useAnnouncement(message);
  return <Notice icon="cloud-offline" tone="violet" message={message} />;
}
