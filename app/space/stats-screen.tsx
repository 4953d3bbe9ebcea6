import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Analytics } from '@/components/stats/analytics';
import { Counts } from '@/components/stats/counts';
import { LockedAnalytics } from '@/components/stats/locked-analytics';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useIsPremium } from '@/hooks/account/use-premium';
import { useRefetchInView } from '@/hooks/stats/use-refetch-in-view';
import { selectOffline } from '@/store/space/connection';
import { useAppSelector } from '@/store/hooks';
import { useStatsQuery } from '@/store/space/stats-api';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { currentData: stats, error, refetch } = useStatsQuery();
  useRefetchInView(refetch);
  const offline = useAppSelector(selectOffline);
  const isPremium = useIsPremium();
  return (
    <Screen title={t('stats.title')}>
      {!stats && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {stats && (
        <>
          {(offline || error) && (
            <Notice
              tone="blue"
              icon="cloud-offline-outline"
              message={t('stats.outOfDate')}
              action={error && { label: t('common.retry'), onPress: refetch }}
            />
          )}
          <Counts stats={stats} />
          {isPremium ? <Analytics /> : <LockedAnalytics />}
        </>
      )}
    </Screen>
  );
}
