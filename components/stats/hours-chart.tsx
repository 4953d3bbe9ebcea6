import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUR_MS } from '@/contract/days';
import type { AdvancedStats } from '@/contract/replies';
import { formatInstant } from '@/hooks/time/use-dates';
import { formatDay } from '@/hooks/time/use-days';

import { Text } from '../ui/text';
import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';

const LABELLED_HOURS = [0, 6, 12, 18];

function nameOfHour(hour: number): string {
  return formatInstant(hour * HOUR_MS, 'hour', 'UTC');
}

type Props = Pick<AdvancedStats, 'lookBack'> & { zone?: string };

export function HoursChart({ lookBack, zone }: Props): ReactElement {
  const { t } = useTranslation();
  const { tapsByHour } = lookBack;
  const most = Math.max(...tapsByHour);
  const month = formatDay(lookBack.month, 'month');
  const sentences = tapsByHour.flatMap((taps, hour) =>
    taps > 0 ? t('stats.hours.summary', { hour: nameOfHour(hour), taps }) : [],
  );
  return (
    <ChartCard title={t('stats.hours.title')}>
      <BarChart
        description={[t('stats.hours.title'), ...sentences].join('. ')}
        columns={tapsByHour.map((taps) => [taps])}
        tones={['violet']}
        labels={LABELLED_HOURS.map(nameOfHour)}
        labelAlign="left"
      />
      <Text variant="hint" tone="quiet">
        {most > 0
          ? t('stats.hours.busiest', {
              month,
              hour: nameOfHour(tapsByHour.indexOf(most)),
              zone: zone ?? t('stats.yourTime'),
            })
          : t('stats.hours.none', { month })}
      </Text>
    </ChartCard>
  );
}
