import { useState, type Dispatch, type SetStateAction } from 'react';

import { monthOf, type Day, type Month } from '@/contract/days';
import type { EventType, TimelineEvent } from '@/contract/records';

import { useEntries } from './use-entries';

/** Entries of one type, up to the end of a day, or older than another. */
export type Scope = { type?: EventType; to?: Day; before?: Pick<TimelineEvent, 'at' | 'id'> };

export type TimelineView = ReturnType<typeof useEntries> & {
  scope: Scope;
  setScope: Dispatch<SetStateAction<Scope>>;
  month: Month;
  turnTo: (month: Month) => void;
};

/** The part of a timeline that is looked at. The calendar follows the list, and can be turned without it. */
export function useTimelineView(coupleId: string | undefined, today: Day): TimelineView {
  const [scope, setScope] = useState<Scope>({});
  const [turnedMonth, turnTo] = useState<Month>();
  const [followedDay, setFollowedDay] = useState<Day>();
  if (scope.to !== followedDay) {
    setFollowedDay(scope.to);
    turnTo(undefined);
  }
  return {
    ...useEntries({ coupleId, ...scope }),
    scope,
    setScope,
    month: turnedMonth ?? monthOf(scope.to ?? today),
    turnTo,
  };
}
