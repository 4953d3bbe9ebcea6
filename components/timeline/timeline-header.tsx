import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { daysOfMonth, monthOf, type Day, type Month } from '@/contract/days';
import type { EventType } from '@/contract/records';
import type { TimelineView } from '@/hooks/space/use-timeline-view';
import { formatDay } from '@/hooks/time/use-days';

import { Notice } from '../ui/notice';
import { Calendar } from './calendar';
import { FilterChips } from './filter-chips';
import type { Reader } from './reader';

type Props = Pick<TimelineView, 'scope' | 'setScope' | 'month' | 'turnTo'> & {
  ref: Ref<View>;
  coupleId: string | undefined;
  reader: Reader;
  /** How far down the calendar ends. */
  onCalendarLayout: (end: number) => void;
  children: ReactNode;
};

export function TimelineHeader(props: Props): ReactElement {
  const { ref, coupleId, reader, scope, setScope, month, turnTo, onCalendarLayout, children } = props;
  const { today, partnerName } = reader;
  const { t } = useTranslation();
  const filter = useCallback((type?: EventType) => setScope(({ to }) => ({ type, to })), [setScope]);
  const goTo = useCallback((to?: Day) => setScope(({ type }) => ({ type, to })), [setScope]);
  const toggleDay = useCallback(
    (day: Day) => setScope(({ type, to }) => ({ type, to: day === to ? undefined : day })),
    [setScope],
  );
  const jump = useCallback(
    (picked: Month) => {
      turnTo(picked);
      goTo(picked === monthOf(today) ? undefined : daysOfMonth(picked).at(-1));
    },
    [goTo, turnTo, today],
  );
  return (
    <View ref={ref} collapsable={false} style={styles.stack}>
      <View onLayout={({ nativeEvent: { layout } }) => onCalendarLayout(layout.height)} style={styles.stack}>
        {children}
        <Calendar
          coupleId={coupleId}
          type={scope.type}
          month={month}
          today={today}
          chosen={scope.to}
          partnerName={partnerName}
          onTurn={turnTo}
          onJump={jump}
          onChoose={toggleDay}
        />
      </View>
      <FilterChips value={scope.type} onChange={filter} />
      {scope.to && (
        <Notice
          tone="blue"
          icon="calendar-outline"
          message={t('timeline.upTo', { day: formatDay(scope.to, 'date') })}
          action={{ label: t('timeline.showLatest'), onPress: goTo }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
