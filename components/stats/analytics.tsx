import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Month } from '@/contract/days';
import { useRefetchInView } from '@/hooks/stats/use-refetch-in-view';
import { useIsAwayFrom, useProfileZone } from '@/hooks/time/use-zone';
import { zoneCity } from '@/services/device/time-zones';
import { useAdvancedStatsQuery } from '@/store/space/stats-api';

import { MonthStepper } from '../month-stepper';
import { Card } from '../ui/card';
import { ErrorState, LoadingState } from '../ui/states';
import { ChartCard } from './chart-card';
import { HoursChart } from './hours-chart';
import { LookBack } from './look-back';
import { MonthsChart } from './months-chart';
import { StreakHistory } from './streak-history';

export function Analytics(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Month>();
  const profileZone = useProfileZone();
  // Days and hours are counted in the profile's zone, which is named when the device is elsewhere.
  const zone = useIsAwayFrom(profileZone) ? t('stats.placeTime', { place: zoneCity(profileZone) }) : undefined;
  // `data` outlasts a change of month, which keeps the page still; `currentData` is only ever the chosen month's.
  const { data, currentData, error, refetch } = useAdvancedStatsQuery(
    { month: chosen },
    { refetchOnMountOrArgChange: true },
  );
  useRefetchInView(refetch);
  const waiting = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  if (!data) return <Card>{waiting}</Card>;

  const month = chosen ?? data.lookBack.month;
  return (
    <>
      <MonthsChart months={data.months} chosen={month} />
      <ChartCard title={t('stats.lookBack.title')}>
        <MonthStepper
          month={month}
          earliest={data.months[0]?.month ?? month}
          latest={data.months.at(-1)?.month ?? month}
          onChange={setChosen}
        />
        {currentData ? <LookBack lookBack={currentData.lookBack} zone={zone} /> : waiting}
      </ChartCard>
      <HoursChart lookBack={data.lookBack} zone={zone} />
      <StreakHistory streaks={data.streaks} />
    </>
  );
}
