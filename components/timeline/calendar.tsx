import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { monthOf, type Day, type Month } from '@/contract/days';
import type { CalendarView } from '@/hooks/space/use-timeline-view';
import { formatDay } from '@/hooks/time/use-days';

import { MonthStepper } from '../month-stepper';
import { Legend } from '../partner-marks';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { MonthDays } from './month-days';
import { MonthPicker } from './month-picker';
import type { Viewpoint } from './viewpoint';

/** Below this width, seven days that a thumb can hit fit only without the page's margins. */
const ROOMY_WIDTH = SIZE.touch * 7 + (SPACE.lg + SPACE.xs + 1) * 2;
/** As far back as a memory can be dated. */
const EARLIEST_MONTH = '1900-01';

type Props = {
  view: CalendarView;
  viewpoint: Viewpoint;
  onTurn: (month: Month) => void;
  onJump: (month: Month) => void;
  onChoose: (day: Day) => void;
  onFold: (folded: boolean) => void;
};

function OpenCalendar({ view, viewpoint, onTurn, onJump, onChoose, onFold }: Props): ReactElement {
  const { t } = useTranslation();
  const { month, chosen, marks, error, retry } = view;
  const { today, partnerName } = viewpoint;
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Month>();
  // The picker stays until its month has been read.
  if (picked === month) {
    setPicked(undefined);
    setPicking(false);
  }
  const range = { month, earliest: EARLIEST_MONTH, latest: monthOf(today) };

  function jump(to: Month): void {
    setPicked(to);
    onJump(to);
  }

  // The days stay mounted under the picker, which makes the jump quick on a slow phone.
  return (
    <>
      {picking && <MonthPicker {...range} onChoose={jump} />}
      <View style={picking && styles.hidden}>
        <MonthStepper {...range} onChange={onTurn} onPressName={() => setPicking(true)} />
        <MonthDays
          month={month}
          chosen={chosen}
          marks={marks}
          today={today}
          partnerName={partnerName}
          onChoose={onChoose}
        />
        {error && (
          <Notice
            tone="blue"
            icon="cloud-offline-outline"
            message={t('timeline.calendar.failed')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
        <View style={styles.foot}>
          <View style={styles.filling}>
            <Legend partnerName={partnerName} milestones={[...marks.values()].some(({ milestone }) => milestone)} />
          </View>
          <IconButton
            icon="chevron-up"
            tone="blue"
            label={t('timeline.calendar.fold')}
            aria-expanded
            onPress={() => onFold(true)}
          />
        </View>
      </View>
    </>
  );
}

export const Calendar = memo(function Calendar(props: Props): ReactElement {
  const { t } = useTranslation();
  const { view, onFold } = props;
  const cramped = useWindowDimensions().width < ROOMY_WIDTH;
  if (!view.folded) {
    return (
      <Card style={[styles.open, cramped && styles.edgeToEdge]}>
        <OpenCalendar {...props} />
      </Card>
    );
  }
  const month = formatDay(view.month, 'month');
  return (
    <Touchable
      aria-label={t('timeline.calendar.unfold', { month })}
      aria-expanded={false}
      onPress={() => onFold(false)}
    >
      <Card style={styles.folded}>
        <Icon name="calendar-outline" tone="blue" />
        <Text variant="label" style={styles.filling}>
          {month}
        </Text>
        <Icon name="chevron-down" tone="blue" size={24} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  open: { gap: 0, padding: SPACE.xs, paddingBottom: 0 },
  edgeToEdge: { marginHorizontal: -SPACE.lg, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  folded: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  foot: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  filling: { flex: 1 },
  hidden: { display: 'none' },
});
