import { useScrollToTop } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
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
import type { TimelineView } from '@/hooks/space/use-timeline-view';
import { useIsShort } from '@/hooks/ui/use-is-short';

import { EmptyState, ErrorState } from '../ui/states';
import { AwaitedRows } from './awaited-rows';
import { DayHeading } from './day-heading';
import { EntryRow } from './entry-row';
import { OlderRow } from './older-row';
import { rowsOf, type Row, type TapRun } from './rows';
import { RunRow } from './run-row';
import { Spotlight } from './spotlight';
import { TimelineHeader } from './timeline-header';
import { useReveal, type Wanted } from './use-reveal';
import type { Viewpoint } from './viewpoint';

/** In screens of rows kept mounted; React Native's default is 21. */
const WINDOW_SIZE = 3;
/** What fits under the open calendar. */
const FIRST_ROWS = 6;

export type TimelineListProps = {
  view: TimelineView;
  viewpoint: Viewpoint;
  wanted?: Wanted;
  notices: ReactNode;
  empty: ReactElement;
};

export function TimelineList({ view, viewpoint, wanted, notices, empty }: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, today } = viewpoint;
  const { scope, narrowed, setScope, turnTo, entries, loaded, hasOlder, full, loadOlder, error, retry } = view;
  const [openTaps, setOpenTaps] = useState<ReadonlySet<string>>(new Set());
  const allRows = useMemo(
    () => rowsOf(entries, { timeZone, openTaps, hasNewer: !!scope.before, hasOlder }),
    [entries, timeZone, openTaps, scope.before, hasOlder],
  );
  // Given all of another scope's rows at once, the list would draw as many as it had mounted before showing any.
  const starting = useDeferredValue(scope) !== scope && allRows.length > FIRST_ROWS;
  const rows = starting ? allRows.slice(0, FIRST_ROWS) : allRows;
  const list = useRef<FlatList<Row>>(null);
  const header = useRef<View>(null);
  const top = useRef<View>(null);
  const revealed = useReveal(wanted, { view, rows, viewpoint, list, header });

  /** The user's own move ends a reveal, which would undo it. */
  const move = useCallback<TimelineView['setScope']>(
    (change) => {
      wanted?.onDone();
      setScope(change);
    },
    [wanted, setScope],
  );

  // Again if the day loads late, since the calendar's height may have changed by then.
  useEffect(() => {
    if (scope.to && top.current)
      list.current?.scrollToOffset({ offset: top.current.offsetHeight + SPACE.lg, animated: false });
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
        return <RunRow {...row} viewpoint={viewpoint} onToggle={toggleRun} />;
      case 'older':
        return <OlderRow full={full} failed={!!error} onLoad={loadOlder} onRetry={retry} onTurnPage={turnPage} />;
      case 'entry':
        return (
          <>
            {key === revealed.rowKey && <Spotlight onLaidOut={revealed.onLaidOut} />}
            <EntryRow entry={row.entry} viewpoint={viewpoint} />
          </>
        );
    }
  }

  const complete = loaded && !hasOlder;

  function emptyState(): ReactElement {
    if (!complete) return error ? <ErrorState error={error} onRetry={retry} /> : <AwaitedRows slow />;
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
          viewpoint={viewpoint}
          scope={scope}
          setScope={move}
          calendar={view.calendar}
          turnTo={turnTo}
          setFolded={view.setFolded}
          topRef={top}
        >
          {notices}
          {stateFirst && emptyState()}
        </TimelineHeader>
      }
      ListEmptyComponent={stateFirst ? null : emptyState()}
      ListFooterComponent={starting ? <AwaitedRows /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACE.lg } });
