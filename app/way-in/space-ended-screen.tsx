import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PastSpaces } from '@/components/pairing/past-spaces';
import { DownloadStory } from '@/components/story/download-story';
import { Button } from '@/components/ui/button';
import { Intro, Panel, Point } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { DAY_MS } from '@/contract/days';
import { PAST_SPACE_DAYS } from '@/contract/limits';
import { useDates } from '@/hooks/time/use-dates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { keepNotes } from '@/store/privacy/notes';
import { selectUntoldEnding } from '@/store/privacy/untold';

/** For the partner who did not choose it. Nothing here asks them to pair again. */
export function SpaceEndedScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { date } = useDates();
  const space = useAppSelector(selectUntoldEnding);
  if (!space) return null;
  const { id, partnerName: name, deleteAt } = space;
  const endedOn = date(new Date(Date.parse(deleteAt) - PAST_SPACE_DAYS * DAY_MS).toISOString());
  const onward = (
    <>
      <PastSpaces />
      <Button variant="plain" label={t('common.continue')} onPress={() => dispatch(keepNotes({ toldEndOf: id }))} />
    </>
  );
  return (
    <Screen>
      <Panel below={onward}>
        <Intro
          icon="leaf"
          tone="quiet"
          title={t('leaving.ended.title')}
          message={
            name ? t('leaving.ended.unpaired', { name, date: endedOn }) : t('leaving.ended.deleted', { date: endedOn })
          }
        />
        <Point icon="time-outline" text={t('leaving.ended.stays', { date: date(deleteAt) })} />
        <Point icon="person-remove-outline" text={name ? t('leaving.ended.ifDeleted') : t('leaving.ended.onlyYours')} />
        <DownloadStory coupleId={id} />
      </Panel>
    </Screen>
  );
}
