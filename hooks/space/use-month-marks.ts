import { useCallback, useMemo } from 'react';

import type { Day } from '@/contract/days';
import type { Problem } from '@/services/api/problem';
import { type DayMark, markDays } from '@/services/storage/days';
import { layOver } from '@/services/sync/entry';
import type { MonthScope } from '@/services/sync/gateway';
import { useAppSelector } from '@/store/hooks';
import { selectViewer, selectWrites } from '@/store/space/space';

import { useRead } from './use-read';
import { useReplica, useServices } from './use-services';

export type MonthMarks = { marks: Map<Day, DayMark>; loaded: boolean; error?: Problem; retry: () => void };

/** Who was active on each day of a month, queued writes included. */
export function useMonthMarks({ month, type, coupleId }: MonthScope): MonthMarks {
  const { gateway } = useServices().sync;
  const replica = useReplica(coupleId);
  const viewer = useAppSelector(selectViewer);
  const writes = useAppSelector(selectWrites);

  const read = useCallback(() => {
    const scope = { month, type, coupleId };
    return replica ? replica.reader.dayMarks(scope, viewer.timeZone) : gateway.fetchDayMarks(scope);
  }, [month, type, coupleId, replica, gateway, viewer]);
  const { value, ...outcome } = useRead(read, replica);

  const marks = useMemo(
    () => markDays(replica ? layOver([], writes, viewer) : [], { month, type, ...viewer }, value),
    [value, replica, writes, viewer, month, type],
  );
  return { ...outcome, marks };
}
