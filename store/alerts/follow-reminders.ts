import { createSelector } from '@reduxjs/toolkit';
import { t } from 'i18next';

import { daySpanAt } from '@/contract/days';
import { streakReminders } from '@/contract/reminders';
import { replaceReminders } from '@/services/alerts/notifier';
import type { ScheduledReminder } from '@/services/alerts/system-notification';
import { reportError } from '@/services/crash-reports';
import { formatInstant } from '@/services/device/format-instant';
import { onFrontChange } from '@/services/device/presence';
import { deviceTimeZone } from '@/services/device/time-zones';

import type { AppStore, RootState } from '..';
import { selectClockOffset, selectCouple, selectStreak } from '../account/session';
import { selectLockSet } from '../privacy/lock';
import { selectOldestQueuedActionAt } from '../space/space';
import { selectLastTap } from '../space/taps';
import { type Stop, watch } from '../watch';
import { selectAlertsWanted } from './notifications';

/** What is still in the outbox counts for the day on which it was made. */
const selectActedToday = createSelector(
  [selectCouple, selectLastTap, selectOldestQueuedActionAt],
  (couple, lastTap, queuedAt): boolean => {
    if (!couple) return false;
    const { start } = daySpanAt(Date.parse(couple.streak.dayEndsAt) - 1, couple.timeZone);
    return couple.streak.youToday || Math.max(queuedAt ?? 0, lastTap ? Date.parse(lastTap.sentAt) : 0) >= start;
  },
);

function remindersDue(state: RootState): ScheduledReminder[] {
  const couple = selectCouple(state);
  if (!couple || !selectAlertsWanted(state)) return [];
  const zone = deviceTimeZone();
  const wordsFor = (dayEndsAt: number): Omit<ScheduledReminder, 'at'> =>
    selectLockSet(state)
      ? { title: t('alerts.reminder.unnamed') }
      : {
          title: t('alerts.reminder.title'),
          body: t('alerts.reminder.body', { time: formatInstant(dayEndsAt, 'time', zone) }),
        };
  return streakReminders({ ...couple.streak, youToday: selectActedToday(state) }, couple.timeZone, zone)
    .map(({ at, dayEndsAt }) => ({ at: at - selectClockOffset(state), ...wordsFor(dayEndsAt) }))
    .filter(({ at }) => at > Date.now());
}

/** Has the system remind the user before the couple's day ends, which needs neither the app nor a network. */
export function followReminders(store: AppStore): Stop[] {
  if (!replaceReminders) return [];
  function reschedule(): void {
    const state = store.getState();
    if (selectAlertsWanted(state) !== null) replaceReminders?.(remindersDue(state)).catch(reportError);
  }
  const causes = [selectAlertsWanted, selectStreak, selectActedToday, selectLockSet];
  // The phone may have travelled to another zone since the app was last in front.
  return [
    ...causes.map((cause) => watch<unknown>(store, cause, reschedule)),
    onFrontChange((inFront) => inFront && reschedule()),
  ];
}
