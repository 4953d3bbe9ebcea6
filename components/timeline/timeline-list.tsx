import { useScrollToTop } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { dayOf, monthOf } from '@/contract/days';
import { useTimelineView, type TimelineView } from '@/hooks/space/use-timeline-view';
import { useProfileToday } from '@/hooks/time/use-days';
import { useProfileZone } from '@/hooks/time/use-zone';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { selectUser } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

import { EmptyState, ErrorState } from '../ui/states';
import { AwaitedRows } from './awaited-rows';
import { DayHeading } from './day-heading';
import { EntryRow } from './entry-row';
import { MarkRead } from './mark-read';
import { OlderRow } from './older-row';
import { rowsOf, type Row, type TapRun } from './rows';
import { RunRow } from './run-row';
import { Spotlight } from './spotlight';
import { TimelineHeader } from './timeline-header';
import { useReveal, type Wanted } from './use-reveal';

/** In screens of rows kept mounted; React Native's default is 21. */
const WINDOW_SIZE = 5;
/** What fits under the open calendar. */
const FIRST_ROWS = 6;

type Props = {
  /** Opens that space read-only, in place of the current one. */
  pastCoupleId?: string;
  partnerName: string;
  wanted?: Wanted;
  notices: ReactNode;
  empty: ReactElement;
};

export function TimelineList({ pastCoupleId, partnerName, wanted, notices, empty }: Props): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const timeZone = useProfileZone();
  const today = useProfileToday();
  const reader = useMemo(
    () => ({ userId, partnerName, timeZone, today, readOnly: !!pastCoupleId }),
    [userId, partnerName, timeZone, today, pastCoupleId],
  );
  const view = useTimelineView(pastCoupleId, today);
  const { scope, setScope, month, turnTo, entries, loaded, hasOlder, full, loadOlder, error, retry } = view;
  const [openTaps, setOpenTaps] = useState<ReadonlySet<string>>(new Set());
  const rows = useMemo(
    () => rowsOf(entries, { timeZone, openTaps, hasNewer: !!scope.before, hasOlder }),
    [entries, timeZone, openTaps, scope.before, hasOlder],
  );
  const list = useRef<FlatList<Row>>(null);
  const header = useRef<View>(null);
  const calendarEnd = useRef(0);
  const revealed = useReveal(wanted, { view, rows, reader, list, header });

  /** The user's own move ends a reveal, which would undo it. */
  const move = useCallback<TimelineView['setScope']>(
    (change) => {
      wanted?.onDone();
      setScope(change);
    },
    [wanted, setScope],
  );

  // Again once the day has loaded, since until then the list is too short to scroll that far.
  useEffect(() => {
    if (scope.to) list.current?.scrollToOffset({ offset: calendarEnd.current + SPACE.lg, animated: false });
  }, [scope, loaded]);

  const tab = useRef<{ scrollToTop: () => void }>(null);
  useScrollToTop(tab);
  useImperativeHandle(tab, () => ({
    scrollToTop() {
      move(({ type }) => ({ type }));
      turnTo(monthOf(today));
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
  }));

  const toggleRun = useCallback(({ taps, open }: Pick<TapRun, 'taps' | 'open'>) => {
    const keys = new Set(taps.map(({ key }) => key));
    setOpenTaps((before) => new Set(open ? [...before].filter((key) => !keys.has(key)) : [...before, ...keys]));
  }, []);

  function turnPage(): void {
    const last = entries.at(-1);
    if (last)
      move({ type: scope.type, to: dayOf(Date.parse(last.at), timeZone), before: { at: last.at, id: last.id } });
  }

  function renderRow({ item: { key, ...row } }: { item: Row }): ReactElement {
    switch (row.kind) {
      case 'day':
        return <DayHeading day={row.day} today={today} />;
      case 'run':
        return <RunRow {...row} reader={reader} onToggle={toggleRun} />;
      case 'older':
        return <OlderRow full={full} failed={!!error} onLoad={loadOlder} onRetry={retry} onTurnPage={turnPage} />;
      case 'entry':
        return (
          <>
            {key === revealed.rowKey && <Spotlight onLaidOut={revealed.onLaidOut} />}
            <EntryRow entry={row.entry} reader={reader} />
          </>
        );
    }
  }

  const narrowed = !!(scope.type ?? scope.to);
  const complete = loaded && !hasOlder;

  function emptyState(): ReactElement {
    if (!complete) return error ? <ErrorState error={error} onRetry={retry} /> : <AwaitedRows />;
    if (!narrowed) return empty;
    const action = { label: t('timeline.showEverything'), onPress: () => move({}) };
    return <EmptyState icon="search" message={t('timeline.noMatch')} action={action} />;
  }

  // On a small phone the calendar fills the screen, and would hide why there is nothing under it.
  const stateFirst = useIsShort() && rows.length === 0 && !narrowed && (complete || !!error);

  return (
    <FlatList
      ref={list}
      testID="timeline-list"
      data={rows}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      initialNumToRender={FIRST_ROWS}
      onScrollToIndexFailed={() => list.current?.scrollToEnd({ animated: false })}
      ListHeaderComponent={
        <TimelineHeader
          ref={header}
          coupleId={pastCoupleId}
          reader={reader}
          scope={scope}
          setScope={move}
          month={month}
          turnTo={turnTo}
          onCalendarLayout={(end) => (calendarEnd.current = end)}
        >
          {loaded && (!narrowed || !!revealed.rowKey) && !pastCoupleId && <MarkRead />}
          {notices}
          {stateFirst && emptyState()}
        </TimelineHeader>
      }
      ListEmptyComponent={stateFirst ? null : emptyState()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACE.lg } });
