import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS, daySpanAt, daysBetween } from '@/contract/days';
import { reminderBefore } from '@/contract/reminders';
import { WEEK_LENGTH, type Streak } from '@/contract/streak';
import { formatDay } from '@/hooks/time/use-days';
import { useNow } from '@/hooks/time/use-now';
import { relativeDates } from '@/hooks/time/use-relative-dates';
import { useIsAwayFrom, useTimeZone } from '@/hooks/time/use-zone';
import { zoneCity } from '@/services/device/time-zones';
import { useAppSelector } from '@/store/hooks';
import { selectOnline } from '@/store/space/connection';
import { selectOldestQueuedActionAt } from '@/store/space/space';

import { outlookOf, type Outlook } from './outlook';

const WITH_COUNTDOWN: Outlook[] = ['atRisk', 'yourTurn', 'yoursToStart', 'unknown'];

function timeLeft(leftMs: number, t: TFunction): string {
  const allMinutes = Math.max(1, Math.ceil(leftMs / MINUTE_MS));
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  if (hours === 0) return t('time.minutesLeft', { minutes });
  return t(minutes === 0 ? 'time.hoursLeft' : 'time.hoursAndMinutesLeft', { hours, minutes });
}

/** Where the streak stands, and what to do about it by when. */
export function useOutlook(streak: Streak, coupleZone: string): { outlook: Outlook; words: string } {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useTimeZone();
  const away = useIsAwayFrom(coupleZone);
  const today = daySpanAt(Date.parse(streak.dayEndsAt) - 1, coupleZone);
  const mayMend = useAppSelector((state) => (selectOldestQueuedActionAt(state) ?? Infinity) < today.start);
  // Online, today's tap is queued for too short a time to mention.
  const waits = useAppSelector((state) => !selectOnline(state) && selectOldestQueuedActionAt(state) !== null);
  const late = now >= reminderBefore(today.end, timeZone).at;
  const outlook = outlookOf(streak, { queued: waits || mayMend, late });

  const { mended, current } = streak;
  const silentDay = mayMend ? null : streak.silentDay;
  const sentences = [
    silentDay &&
      t(away ? 'streak.missedElsewhere' : 'streak.missed', {
        day: formatDay(
          silentDay,
          daysBetween(silentDay, today.day) < WEEK_LENGTH ? 'weekdayName' : 'shortDate',
          today.day,
        ),
        place: zoneCity(coupleZone),
      }),
    mended && t('streak.mended'),
    late && !silentDay && WITH_COUNTDOWN.includes(outlook) && timeLeft(today.end - now, t),
    t(`streak.outlook.${outlook}`, { deadline: relativeDates(now, timeZone).deadline(today.end), next: current + 1 }),
  ];
  return { outlook, words: sentences.filter(Boolean).join(' ') };
}
