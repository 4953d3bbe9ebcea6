import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { SPACE } from '@/constants/theme';
import { dayOf, type Day } from '@/contract/days';
import type { EventType, Memory, TimelineEvent } from '@/contract/records';
import { formatDay, useTimeZone, useToday } from '@/hooks/time/use-days';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useTimeline } from '@/hooks/space/use-timeline';
import { selectOffline } from '@/store/space/connection';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';

import { Notice } from '../ui/notice';
import { EmptyState, ErrorState, LoadingState } from '../ui/states';
import { Calendar } from './calendar';
import { DayHeading } from './day-heading';
import { EventRow } from './event-row';
import { FilterChips } from './filter-chips';

/** In screens of rows kept mounted; React Native's default is 21. */
const WINDOW_SIZE = 5;

type Props = {
  /** Opens that space read-only, in place of the current one. */
  pastCoupleId?: string;
  partnerName: string;
  notice?: ReactElement;
  empty: ReactElement;
};

export function TimelineList({ pastCoupleId, partnerName, notice, empty }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const offline = useAppSelector(selectOffline);
  const timeZone = useTimeZone();
  const today = useToday();
  const [type, setType] = useState<EventType>();
  const [to, setTo] = useState<Day>();
  const scope = { coupleId: pastCoupleId, type, to };
  const { events, loaded, hasMore, error, retry, onViewableItemsChanged } = useTimeline(scope);
  const list = useRef<FlatList<TimelineEvent>>(null);
  const calendarEnd = useRef(0);

  const edit = useCallback((memory: Memory) => navigation.navigate('MemoryEditor', { memory }), [navigation]);

  const renderItem = useCallback<ListRenderItem<TimelineEvent>>(
    ({ item: event, index }) => {
      const [day, dayAbove] = [event, events[index - 1]].map((near) => near && dayOf(Date.parse(near.at), timeZone));
      const own = event.actorId === userId;
      const other = event.type === 'milestone' ? t('timeline.both') : partnerName;
      return (
        <>
          {day && day !== dayAbove && <DayHeading day={day} today={today} />}
          <EventRow
            event={event}
            author={own ? t('common.you') : other}
            timeZone={timeZone}
            onEdit={own && !pastCoupleId ? edit : undefined}
          />
        </>
      );
    },
    [events, timeZone, today, userId, partnerName, pastCoupleId, edit, t],
  );

  // Again once the day has loaded, since until then the list is too short to scroll that far.
  useEffect(() => {
    if (to) list.current?.scrollToOffset({ offset: calendarEnd.current });
  }, [to, loaded]);

  function chooseDay(day: Day): void {
    setTo(day === to ? undefined : day);
  }

  function showEverything(): void {
    setType(undefined);
    setTo(undefined);
  }

  function emptyState(): ReactElement {
    if (!loaded) return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
    if (!type && !to) return empty;
    const action = { label: t('timeline.showEverything'), onPress: showEverything };
    return <EmptyState icon="search" message={t('timeline.noMatch')} action={action} />;
  }

  const retryAction = error ? { label: t('common.retry'), onPress: retry } : undefined;

  // On a small phone the calendar fills the screen, and would hide why there is nothing under it.
  const stateFirst = useIsShort() && events.length === 0 && !type && !to && (loaded || !!error);

  const header = (
    <View style={styles.header}>
      {notice}
      {stateFirst && emptyState()}
      {(offline || !!error) && events.length > 0 && (
        <Notice tone="blue" icon="cloud-offline-outline" message={t('timeline.lastSeen')} action={retryAction} />
      )}
      <View onLayout={({ nativeEvent: { layout } }) => (calendarEnd.current = layout.y + layout.height + SPACE.lg)}>
        <Calendar scope={scope} events={events} today={today} partnerName={partnerName} onChoose={chooseDay} />
      </View>
      <FilterChips value={type} onChange={setType} />
      {to && (
        <Notice
          tone="blue"
          icon="calendar-outline"
          message={t('timeline.upTo', { day: formatDay(to, 'date') })}
          action={{ label: t('timeline.showLatest'), onPress: () => setTo(undefined) }}
        />
      )}
    </View>
  );

  const footer = error ? (
    <Notice tone="blue" icon="cloud-offline-outline" message={t('timeline.moreFailed')} action={retryAction} />
  ) : (
    <LoadingState />
  );

  return (
    <FlatList
      ref={list}
      testID="timeline-list"
      data={events}
      keyExtractor={idOf}
      renderItem={renderItem}
      windowSize={WINDOW_SIZE}
      onViewableItemsChanged={onViewableItemsChanged}
      ListHeaderComponent={header}
      ListEmptyComponent={stateFirst ? null : emptyState()}
      ListFooterComponent={hasMore ? footer : null}
      contentContainerStyle={styles.content}
    />
  );
}

function idOf(event: TimelineEvent): string {
  return event.id;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg },
  header: { gap: SPACE.md },
});
