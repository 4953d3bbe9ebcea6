import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Month } from '@/contract/days';
import type { AdvancedStats } from '@/contract/replies';
import { formatDay } from '@/hooks/time/use-days';
import { usePartnerName } from '@/hooks/space/use-partner-name';

import { Legend } from '../partner-marks';
import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';
import { monthsAround } from './chart-scale';

export function MonthsChart({ months, chosen }: { months: AdvancedStats['months']; chosen: Month }): ReactElement {
  const { t } = useTranslation();
  const name = usePartnerName();
  const shown = monthsAround(chosen, months.at(-1)?.month ?? chosen);
  const counts = shown.map((month) => months.find((count) => count.month === month));
  const sentences = counts.flatMap((count) =>
    count ? t('stats.months.summary', { ...count, month: formatDay(count.month, 'month'), name }) : [],
  );
  return (
    <ChartCard title={t('stats.months.title')}>
      <BarChart
        description={[t('stats.months.title'), ...sentences].join('. ')}
        columns={counts.map((count) => [count?.you ?? 0, count?.partner ?? 0])}
        tones={['blue', 'rose']}
        labels={shown.map((month) => formatDay(month, 'shortMonth'))}
        labelAlign="center"
      />
      <Legend partnerName={name} />
    </ChartCard>
  );
}
