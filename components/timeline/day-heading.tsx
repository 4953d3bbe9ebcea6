import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { addDays, type Day } from '@/contract/days';
import { formatDay } from '@/hooks/time/use-days';

import { Text } from '../ui/text';

export const DayHeading = memo(function DayHeading({ day, today }: { day: Day; today: Day }): ReactElement {
  const { t } = useTranslation();
  const near = { [today]: t('timeline.today'), [addDays(today, -1)]: t('timeline.yesterday') };
  return (
    <Text role="heading" aria-level={2} variant="hint" tone="quiet" centered style={styles.heading}>
      {near[day] ?? formatDay(day, 'weekdayDate', today)}
    </Text>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs, fontWeight: '600' },
});
