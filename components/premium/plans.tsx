import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { PlanId } from '@/contract/replies';
import { useProblemText } from '@/hooks/forms/use-problem';
import { useToast } from '@/hooks/ui/use-toast';
import { usePlansQuery, usePurchaseMutation } from '@/store/account/billing-api';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Notice } from '../ui/notice';
import { ErrorState, LoadingState } from '../ui/states';
import { Text } from '../ui/text';
import { Choice } from './choice';

export function Plans(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const describe = useProblemText();
  const { data: plans, error, refetch } = usePlansQuery();
  const [purchase, { isLoading }] = usePurchaseMutation();
  const [chosenId, setChosenId] = useState<PlanId>();
  const [confirming, setConfirming] = useState(false);

  if (!plans) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const chosen = plans.find(({ id }) => id === chosenId) ?? plans[0];
  if (!chosen) return <Notice tone="blue" icon="information-circle-outline" message={t('premium.notOnSale')} />;

  // No Retry on the toast: a purchase is made only by confirming it.
  async function buy(planId: PlanId): Promise<void> {
    setConfirming(false);
    const { data: entitlement, error: failure } = await purchase(planId);
    if (failure) showToast({ message: t('premium.failed', { reason: describe(failure) }) });
    else showToast({ message: entitlement ? t('premium.purchased') : t('premium.unanswered') });
  }

  function cancel(): void {
    setConfirming(false);
    showToast({ message: t('premium.cancelled') });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('premium.plansTitle')} style={styles.plans}>
        {plans.map(({ id, months }) => (
          <Choice
            key={id}
            label={t(`premium.plans.${id}`)}
            hint={t('premium.months', { count: months })}
            chosen={id === chosen.id}
            onPress={() => setChosenId(id)}
          />
        ))}
      </View>
      <Button label={t('premium.buy')} busy={isLoading} onPress={() => setConfirming(true)} />
      <Text variant="hint" tone="quiet" centered>
        {t('premium.testNote')}
      </Text>
      {confirming && (
        <Dialog
          icon="sparkles"
          title={t('premium.confirmTitle')}
          message={t('premium.confirmBody', { plan: t('premium.months', { count: chosen.months }) })}
          confirm={{ label: t('premium.confirm'), onPress: () => void buy(chosen.id) }}
          onCancel={cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: SPACE.sm } });
