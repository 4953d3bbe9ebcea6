import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, tint } from '@/constants/theme';
import type { Day, Month } from '@/contract/days';
import { formatDay } from '@/hooks/time/use-days';
import { themedStyles } from '@/hooks/ui/use-theme';
import { firstWeekday } from '@/services/device/first-weekday';
import type { DayMark } from '@/services/storage/days';

import { Mark, MARK_SIZE } from '../partner-marks';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { weeksOf } from './month-grid';

type Shared = { today: Day; onChoose: (day: Day) => void };
type CellProps = Shared & Partial<DayMark> & { day: Day; label: string; chosen: boolean };

const DayCell = memo(function DayCell(props: CellProps): ReactElement {
  const { day, label, today, chosen, you, partner, milestone, onChoose } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: chosen }}
      // A partner who lives further east can date a memory tomorrow.
      disabled={day > today && !you && !partner}
      onPress={() => onChoose(day)}
      style={[
        styles.column,
        styles.day,
        !(you || partner || milestone) && styles.unmarked,
        milestone && styles.milestone,
        day === today && styles.today,
        chosen && styles.chosen,
      ]}
    >
      <Text
        variant={day === today || chosen ? 'label' : 'body'}
        centered
        maxFontSizeMultiplier={1.4}
        style={styles.number}
      >
        {Number(day.slice(-2))}
      </Text>
      {you && <Mark of="you" />}
      {partner && <Mark of="partner" />}
      {milestone && <Mark of="milestone" />}
    </Touchable>
  );
});

type Props = Shared & { month: Month; chosen: Day | undefined; marks: Map<Day, DayMark>; partnerName: string };

export function MonthDays({ month, chosen, marks, partnerName, ...shared }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [weekStart] = useState(firstWeekday);
  const weeks = weeksOf(month, weekStart);
  const words = {
    you: t('timeline.calendar.you'),
    partner: t('timeline.calendar.partner', { name: partnerName }),
    both: t('timeline.calendar.both'),
    milestone: t('timeline.calendar.milestone'),
  };

  function labelOf(day: Day): string {
    const { you, partner, milestone } = marks.get(day) ?? {};
    const activity = you ? words[partner ? 'both' : 'you'] : partner && words.partner;
    return [formatDay(day, 'date'), activity, milestone && words.milestone].filter(Boolean).join(', ');
  }

  // Cells are keyed by their place, so that another month reuses them.
  return (
    <>
      <View aria-hidden testID="weekdays" style={styles.week}>
        {weeks[1]?.map((day, column) => (
          <Text key={column} variant="caption" tone="quiet" centered style={styles.column}>
            {day && formatDay(day, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell
                key={column}
                {...shared}
                {...marks.get(day)}
                day={day}
                label={labelOf(day)}
                chosen={day === chosen}
              />
            ) : (
              <View key={column} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row' },
  column: { width: `${100 / 7}%` },
  // The number fills a line, and the marks wrap under it.
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 3,
    alignContent: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  milestone: { backgroundColor: colors.amberWash },
  today: { borderColor: colors.blue },
  chosen: { backgroundColor: tint(colors.blue) },
  unmarked: { paddingBottom: MARK_SIZE },
  number: { width: '100%' },
}));
