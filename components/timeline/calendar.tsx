import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { monthOf, type Day } from '@/contract/days';
import type { TimelineEvent } from '@/contract/records';
import { useDayMarks, type DayMark } from '@/hooks/space/use-day-marks';
import { formatDay } from '@/hooks/time/use-days';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { TimelineScope } from '@/hooks/space/use-timeline';

import { MonthStepper } from '../month-stepper';
import { Legend, Mark, MARK_SIZE } from '../partner-marks';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { weeksOf } from './month-grid';

/** Below this width, seven days that a thumb can hit fit only without the page's margins. */
const ROOMY_WIDTH = SIZE.touch * 7 + (SPACE.lg + SPACE.xs + 1) * 2;

type DayProps = {
  day: Day;
  today: Day;
  chosen: boolean;
  mark: DayMark | undefined;
  partnerName: string;
  onChoose: (day: Day) => void;
};

function whoseDay({ you, partner }: DayMark): 'both' | 'you' | 'partner' | 'milestone' {
  if (you) return partner ? 'both' : 'you';
  return partner ? 'partner' : 'milestone';
}

function DayCell({ day, today, chosen, mark, partnerName, onChoose }: DayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = formatDay(day, 'date');
  return (
    <Touchable
      aria-label={mark ? t(`timeline.calendar.${whoseDay(mark)}`, { day: date, name: partnerName }) : date}
      accessibilityState={{ selected: chosen }}
      // A partner who lives further east can date a memory tomorrow.
      disabled={day > today && !mark}
      onPress={() => onChoose(day)}
      style={[styles.column, styles.day, day === today && styles.today, chosen && styles.chosen]}
    >
      <Text variant={day === today || chosen ? 'label' : 'body'} maxFontSizeMultiplier={1.4}>
        {Number(day.slice(-2))}
      </Text>
      <View style={styles.marks}>
        {mark?.you && <Mark of="you" />}
        {mark?.partner && <Mark of="partner" />}
        {mark && whoseDay(mark) === 'milestone' && <Mark of="neither" />}
      </View>
    </Touchable>
  );
}

type Props = Pick<DayProps, 'today' | 'partnerName' | 'onChoose'> & { scope: TimelineScope; events: TimelineEvent[] };

export function Calendar({ scope: { coupleId, type, to }, events, ...dayProps }: Props): ReactElement {
  const styles = useStyles();
  const thisMonth = monthOf(dayProps.today);
  const [chosenMonth, setMonth] = useState<string>();
  const month = chosenMonth ?? thisMonth;
  const marks = useDayMarks({ coupleId, type, month }, events);
  const weeks = weeksOf(month);
  const cramped = useWindowDimensions().width < ROOMY_WIDTH;
  return (
    <Card style={[styles.card, cramped && styles.edgeToEdge]}>
      <MonthStepper month={month} latest={thisMonth} onChange={setMonth} />
      <View aria-hidden style={styles.week}>
        {weeks[1]?.map((day) => (
          <Text key={day} variant="caption" tone="quiet" centered style={styles.column}>
            {day && formatDay(day, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell key={day} {...dayProps} day={day} chosen={day === to} mark={marks.get(day)} />
            ) : (
              <View key={column} style={styles.column} />
            ),
          )}
        </View>
      ))}
      <View style={styles.legend}>
        <Legend partnerName={dayProps.partnerName} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, padding: SPACE.xs },
  edgeToEdge: { marginHorizontal: -SPACE.lg, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  week: { flexDirection: 'row' },
  column: { width: `${100 / 7}%` },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.blue },
  chosen: { backgroundColor: tint(colors.blue) },
  marks: { height: MARK_SIZE, flexDirection: 'row', gap: 3 },
  legend: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
