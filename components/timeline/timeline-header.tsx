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
import type { Viewpoint } from './viewpoint';

type Props = Pick<TimelineView, 'scope' | 'setScope' | 'calendar' | 'turnTo' | 'setFolded'> & {
  ref: Ref<View>;
  viewpoint: Viewpoint;
  /** For all that lies above the chips. */
  topRef: Ref<View>;
  children: ReactNode;
};

export function TimelineHeader(props: Props): ReactElement {
  const { ref, viewpoint, scope, setScope, calendar, turnTo, setFolded, topRef, children } = props;
  const { today } = viewpoint;
  const { t } = useTranslation();
  const toggleType = useCallback(
    (pressed: EventType) => setScope(({ type, to }) => ({ type: pressed === type ? undefined : pressed, to })),
    [setScope],
  );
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
      <View ref={topRef} collapsable={false} style={styles.stack}>
        {children}
        <Calendar
          view={calendar}
          viewpoint={viewpoint}
          onTurn={turnTo}
          onJump={jump}
          onChoose={toggleDay}
          onFold={setFolded}
        />
      </View>
      <FilterChips value={scope.type} onToggle={toggleType} />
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
