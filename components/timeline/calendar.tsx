import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { monthOf, type Day, type Month } from '@/contract/days';
import type { EventType } from '@/contract/records';
import { useCalendarFold } from '@/hooks/space/use-calendar-fold';
import { useMonthMarks } from '@/hooks/space/use-month-marks';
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

/** Below this width, seven days that a thumb can hit fit only without the page's margins. */
const ROOMY_WIDTH = SIZE.touch * 7 + (SPACE.lg + SPACE.xs + 1) * 2;
/** As far back as a memory can be dated. */
const EARLIEST_MONTH = '1900-01';

type Props = {
  coupleId: string | undefined;
  type: EventType | undefined;
  month: Month;
  today: Day;
  chosen: Day | undefined;
  partnerName: string;
  onTurn: (month: Month) => void;
  onJump: (month: Month) => void;
  onChoose: (day: Day) => void;
};

function OpenCalendar({
  coupleId,
  type,
  onTurn,
  onJump,
  onFold,
  ...days
}: Props & { onFold: () => void }): ReactElement {
  const { t } = useTranslation();
  const { month, today, partnerName } = days;
  const { marks: latestMarks, loaded, error, retry } = useMonthMarks({ coupleId, type, month });
  // The last marks stay while another filter's are read, or they would all blink.
  const [marks, setMarks] = useState(latestMarks);
  if ((loaded || error) && marks !== latestMarks) setMarks(latestMarks);
  const [picking, setPicking] = useState(false);
  const range = { month, earliest: EARLIEST_MONTH, latest: monthOf(today) };

  function jump(picked: Month): void {
    setPicking(false);
    onJump(picked);
  }

  // The days stay mounted under the picker, which makes the jump quick on a slow phone.
  return (
    <>
      {picking && <MonthPicker {...range} onChoose={jump} />}
      <View style={picking && styles.hidden}>
        <MonthStepper {...range} onChange={onTurn} onPressName={() => setPicking(true)} />
        <MonthDays {...days} marks={marks} />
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
            onPress={onFold}
          />
        </View>
      </View>
    </>
  );
}

export const Calendar = memo(function Calendar(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const [folded, setFolded] = useCalendarFold();
  const cramped = useWindowDimensions().width < ROOMY_WIDTH;
  if (folded === undefined) return null;
  if (!folded) {
    return (
      <Card style={[styles.open, cramped && styles.edgeToEdge]}>
        <OpenCalendar {...props} onFold={() => setFolded(true)} />
      </Card>
    );
  }
  const month = formatDay(props.month, 'month');
  return (
    <Touchable
      aria-label={t('timeline.calendar.unfold', { month })}
      aria-expanded={false}
      onPress={() => setFolded(false)}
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
