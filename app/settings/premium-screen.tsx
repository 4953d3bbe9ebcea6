import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Plans } from '@/components/premium/plans';
import { Button } from '@/components/ui/button';
import { Intro } from '@/components/ui/panel';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { FREE_SAVED_STATUSES } from '@/contract/limits';
import { useDates } from '@/hooks/time/use-dates';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useToast } from '@/hooks/ui/use-toast';
import { useRestorePurchasesMutation } from '@/store/account/billing-api';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

const BENEFITS = [
  { name: 'packs', icon: 'musical-notes', tone: 'rose' },
  { name: 'charts', icon: 'bar-chart', tone: 'blue' },
  { name: 'statuses', icon: 'bookmark', tone: 'green' },
  { name: 'ads', icon: 'eye-off', tone: 'amber' },
] as const;

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const attempt = useAttempt();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const until = user?.isPremium ? user.premiumUntil : null;
  const [restorePurchases, restoring] = useRestorePurchasesMutation();

  function restore(): void {
    void attempt(async () => {
      const { isPremium } = await restorePurchases().unwrap();
      showToast({ message: t(isPremium ? 'premium.restored' : 'premium.nothingToRestore') });
    });
  }

  return (
    <Screen title={t('premium.title')} leave="close">
      <Intro
        icon="sparkles"
        tone="violet"
        title={t(until ? 'premium.active' : 'premium.pitch')}
        message={until ? t('premium.activeUntil', { date: dates.date(until) }) : t('premium.yoursAlone')}
      />
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            label={t(`premium.benefits.${name}.title`)}
            hint={t(`premium.benefits.${name}.hint`, { limit: FREE_SAVED_STATUSES })}
          />
        ))}
      </RowGroup>
      {!until && <Plans />}
      <Button variant="plain" label={t('premium.restore')} busy={restoring.isLoading} onPress={restore} />
    </Screen>
  );
}
