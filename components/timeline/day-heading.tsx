import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { addDays, type Day } from '@/contract/days';
import { formatDay } from '@/hooks/time/use-days';

import { Text } from '../ui/text';

function nameOf(day: Day, today: Day): string {
  if (day === today) return t('timeline.today');
  return day === addDays(today, -1) ? t('timeline.yesterday') : formatDay(day, 'weekdayDate', today);
}

export const DayHeading = memo(function DayHeading({ day, today }: { day: Day; today: Day }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="hint" tone="quiet" centered style={styles.heading}>
      {nameOf(day, today)}
    </Text>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs, fontWeight: '600' },
});
