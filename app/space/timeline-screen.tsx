import { useIsFocused, useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { Activity, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadStory } from '@/components/story/download-story';
import { Timeline } from '@/components/timeline/timeline';
import { ZoneHint } from '@/components/timeline/zone-hint';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useDates } from '@/hooks/time/use-dates';
import { selectPastCouples } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';
import { selectOffline } from '@/store/space/connection';

import type { StackParams, TabParams } from '../routes';

/** Before its tab is first opened, the screen is built in spare moments and runs no effect: it reads and marks nothing. */
function UntilOpened({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const [opened, setOpened] = useState(focused);
  if (focused && !opened) setOpened(true);
  return <Activity mode={opened ? 'visible' : 'hidden'}>{children}</Activity>;
}

function CurrentSpace({ entryId, at }: NonNullable<TabParams['Timeline']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const offline = useAppSelector(selectOffline);
  const { setParams } = useNavigation<NavigationProp<TabParams, 'Timeline'>>();
  const wanted = useMemo(
    () => (entryId && at ? { entryId, at, onDone: () => setParams({ entryId: undefined, at: undefined }) } : undefined),
    [entryId, at, setParams],
  );
  const goHome = { label: t('timeline.emptyAction'), onPress: () => navigation.navigate('Tabs', { screen: 'Home' }) };
  return (
    <UntilOpened>
      <Screen
        title={t('timeline.title')}
        scroll={false}
        action={
          <Button
            variant="plain"
            icon="add"
            label={t('timeline.add')}
            onPress={() => navigation.navigate('MemoryEditor')}
          />
        }
      >
        <Timeline
          partnerName={partnerName}
          wanted={wanted}
          notices={
            <>
              {offline && <Notice tone="blue" icon="cloud-offline-outline" message={t('timeline.offline')} />}
              <ZoneHint />
            </>
          }
          empty={<EmptyState icon="heart" message={t('timeline.empty')} action={goHome} />}
        />
      </Screen>
    </UntilOpened>
  );
}

function PastSpace({ coupleId }: { coupleId: string }): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const space = useAppSelector((state) => selectPastCouples(state).find(({ id }) => id === coupleId));
  const partnerName = space?.partnerName ?? t('common.formerPartner');
  return (
    <Screen title={partnerName} leave="back" scroll={false}>
      {space ? (
        <Timeline
          // The name goes when the partner deletes their account, and what was loaded of theirs must go with it.
          key={partnerName}
          pastCoupleId={coupleId}
          partnerName={partnerName}
          notices={
            <>
              <Notice
                tone="blue"
                icon="lock-closed-outline"
                message={t('timeline.past.readOnly', { date: dates.date(space.deleteAt) })}
              />
              <DownloadStory coupleId={coupleId} />
              <ZoneHint />
            </>
          }
          empty={<EmptyState icon="archive-outline" message={t('timeline.past.empty')} />}
        />
      ) : (
        <EmptyState icon="archive-outline" message={t('timeline.past.gone')} />
      )}
    </Screen>
  );
}

export function TimelineScreen(): ReactElement {
  const route = useRoute<RouteProp<TabParams, 'Timeline'> | RouteProp<StackParams, 'PastSpace'>>();
  return route.name === 'PastSpace' ? (
    <PastSpace coupleId={route.params.coupleId} />
  ) : (
    <CurrentSpace {...route.params} />
  );
}
