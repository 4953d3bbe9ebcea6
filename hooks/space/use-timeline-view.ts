import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';

import { monthOf, type Day, type Month } from '@/contract/days';
import type { EntryScope } from '@/services/sync/gateway';
import { after } from '@/store/watch';

import { useCalendarFold } from './use-calendar-fold';
import { useEntries, type Entries } from './use-entries';
import { useMonthMarks, type MonthMarks } from './use-month-marks';

type Scope = Omit<EntryScope, 'coupleId'>;

export type CalendarView = Omit<MonthMarks, 'loaded'> & { month: Month; chosen: Day | undefined; folded: boolean };

export type TimelineView = Entries & {
  scope: Scope;
  /** By type or by day. */
  narrowed: boolean;
  setScope: Dispatch<SetStateAction<Scope>>;
  calendar: CalendarView;
  turnTo: (month: Month) => void;
  setFolded: (folded: boolean) => void;
};

type Shown = {
  view: TimelineView;
  /** Unless it is live, the view follows no changes. While opening, it is not to be seen either. */
  phase: 'opening' | 'outgoing' | 'live';
};

/** The device answers sooner than this. The server may not, and a press has to show. */
const PATIENCE_MS = 300;

/** Keeps the last view while another scope is read, so that its rows and its calendar are drawn once, together. */
function useShown(latest: TimelineView, ready: boolean): Shown {
  const [held, setHeld] = useState<Shown | undefined>({ view: latest, phase: 'opening' });
  if (held && ready) setHeld(undefined);
  useEffect(() => held && after(PATIENCE_MS, () => setHeld(undefined)), [held]);

  const drawn = useRef(latest);
  useLayoutEffect(() => {
    drawn.current = latest;
  });
  const { setScope: startReading } = latest;
  const setScope = useCallback<TimelineView['setScope']>(
    (change) => {
      const outgoing: Shown = { view: drawn.current, phase: 'outgoing' };
      setHeld((already) => already ?? outgoing);
      startReading(change);
    },
    [startReading],
  );

  const view = held?.view ?? latest;
  return { view: useMemo(() => ({ ...view, setScope }), [view, setScope]), phase: held?.phase ?? 'live' };
}

/** The part of a timeline that is looked at. The calendar follows the list, and can be turned without it. */
export function useTimelineView(coupleId: string | undefined, today: Day): Shown {
  const [scope, setScope] = useState<Scope>({});
  const { type, to: chosen } = scope;
  const [turnedMonth, turnTo] = useState<Month>();
  const [followedDay, setFollowedDay] = useState<Day>();
  if (chosen !== followedDay) {
    setFollowedDay(chosen);
    turnTo(undefined);
  }
  const month = turnedMonth ?? monthOf(chosen ?? today);

  const [folded, setFolded] = useCalendarFold();
  const { marks, loaded, error, retry } = useMonthMarks({ coupleId, type, month });
  const list = useEntries({ coupleId, ...scope });
  const calendar = useMemo(
    () => ({ month, chosen, folded: !!folded, marks, error, retry }),
    [month, chosen, folded, marks, error, retry],
  );
  const ready = folded !== undefined && (loaded || !!error) && (list.loaded || !!list.error);
  return useShown({ ...list, scope, narrowed: !!(type ?? chosen), setScope, calendar, turnTo, setFolded }, ready);
}
