import { useCallback, useMemo } from 'react';

import { type Day, dayOf, monthOf } from '@/contract/days';
import type { Problem } from '@/services/api/problem';
import { type DayMark, addDayMark } from '@/services/storage/entries';
import { layOver } from '@/services/sync/entry';
import type { MonthScope } from '@/services/sync/gateway';
import { useAppSelector } from '@/store/hooks';
import { selectViewer, selectWrites } from '@/store/space/space';

import { useRead } from './use-read';
import { useReplica, useServices } from './use-services';

export type { DayMark };
export type MonthMarks = { marks: Map<Day, DayMark>; loaded: boolean; error?: Problem; retry: () => void };

/** Who was active on each day of a month, queued writes included. */
export function useMonthMarks({ month, type, coupleId }: MonthScope): MonthMarks {
  const { gateway } = useServices().link;
  const replica = useReplica(coupleId);
  const viewer = useAppSelector(selectViewer);
  const writes = useAppSelector(selectWrites);

  const read = useCallback(() => {
    const scope = { month, type, coupleId };
    return replica ? replica.reader.dayMarks(scope, viewer.timeZone) : gateway.fetchDayMarks(scope);
  }, [month, type, coupleId, replica, gateway, viewer]);
  const { value, ...outcome } = useRead(read, replica);

  const marks = useMemo(() => {
    const all = new Map(value);
    for (const entry of replica ? layOver([], writes, viewer) : []) {
      const day = dayOf(Date.parse(entry.at), viewer.timeZone);
      if (monthOf(day) === month && (type ?? entry.type) === entry.type) addDayMark(all, day, 'you');
    }
    return all;
  }, [value, replica, writes, viewer, month, type]);
  return { ...outcome, marks };
}
