import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LastStep } from '@/components/leaving/last-step';
import { PinGate } from '@/components/lock/pin-gate';
import { Intro, Panel, Point } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { PAST_SPACE_DAYS } from '@/contract/limits';
import { useToast } from '@/hooks/ui/use-toast';
import { deleteAccount } from '@/store/account/delete-account';
import { selectCouple, selectPastCouples } from '@/store/account/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const coupleId = useAppSelector((state) => selectCouple(state)?.id);
  const pastSpaces = useAppSelector(selectPastCouples).map(({ id, partnerName }) => ({
    id,
    caption: t('leaving.deletion.pastSpace', { name: partnerName ?? t('common.formerPartner') }),
  }));

  async function erase(): Promise<void> {
    await dispatch(deleteAccount());
    showToast({ message: t('leaving.deletion.deleted') });
  }

  return (
    <Screen title={t('leaving.deletion.label')} leave="back">
      <PinGate>
        <Panel>
          <Intro icon="trash" tone="danger" title={t('leaving.deletion.title')} />
          <Point icon="close-circle-outline" text={t('leaving.deletion.erased')} />
          <Point icon="time-outline" text={t('leaving.deletion.partner', { days: PAST_SPACE_DAYS })} />
          <LastStep
            spaces={coupleId ? [{ id: coupleId }, ...pastSpaces] : pastSpaces}
            word="DELETE"
            label={t('leaving.deletion.submit')}
            onConfirmed={erase}
          />
        </Panel>
      </PinGate>
    </Screen>
  );
}
