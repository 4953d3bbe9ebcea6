import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LastStep } from '@/components/leaving/last-step';
import { PinGate } from '@/components/lock/pin-gate';
import { Intro, Panel, Point } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { PAST_SPACE_DAYS } from '@/contract/limits';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useUnpairMutation } from '@/store/account/account-api';
import { selectCouple } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

export function UnpairScreen(): ReactElement | null {
  const { t } = useTranslation();
  const name = usePartnerName();
  const coupleId = useAppSelector((state) => selectCouple(state)?.id);
  const [unpair] = useUnpairMutation();
  if (!coupleId) return null;
  return (
    <Screen title={t('leaving.unpair.label')} leave="back">
      <PinGate>
        <Panel>
          <Intro icon="heart-dislike" tone="danger" title={t('leaving.unpair.title', { name })} />
          <Point icon="close-circle-outline" text={t('leaving.unpair.closes')} />
          <Point icon="time-outline" text={t('leaving.unpair.kept', { days: PAST_SPACE_DAYS })} />
          <Point icon="leaf-outline" text={t('leaving.unpair.fresh')} />
          <LastStep
            spaces={[{ id: coupleId }]}
            word="UNPAIR"
            label={t('leaving.unpair.label')}
            onConfirmed={() => unpair({ coupleId }).unwrap()}
          />
        </Panel>
      </PinGate>
    </Screen>
  );
}
