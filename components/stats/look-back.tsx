import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdvancedStats } from '@/contract/replies';
import { formatDay } from '@/hooks/time/use-days';
import { usePartnerName } from '@/hooks/space/use-partner-name';

import { Fact } from './fact';

export function LookBack({ lookBack, zone }: Pick<AdvancedStats, 'lookBack'> & { zone?: string }): ReactElement {
  const { t } = useTranslation();
  const name = usePartnerName();
  const { busiestDay } = lookBack;
  return (
    <>
      {(['you', 'partner', 'messages', 'memories', 'daysCounted'] as const).map((figure) => (
        <Fact key={figure} label={t(`stats.lookBack.${figure}`, { name })} value={lookBack[figure].toLocaleString()} />
      ))}
      {busiestDay && (
        <Fact
          label={zone ? t('stats.lookBack.busiestDayElsewhere', { zone }) : t('stats.lookBack.busiestDay')}
          value={t('stats.lookBack.busiest', { day: formatDay(busiestDay.day, 'shortDate'), count: busiestDay.taps })}
        />
      )}
    </>
  );
}
