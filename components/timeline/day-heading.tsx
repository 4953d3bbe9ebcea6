import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { addDays, type Day } from '@/contract/days';
import { formatDay } from '@/hooks/time/use-days';

import { Text } from '../ui/text';

export function DayHeading({ day, today }: { day: Day; today: Day }): ReactElement {
  const { t } = useTranslation();
  const near = { [today]: t('timeline.today'), [addDays(today, -1)]: t('timeline.yesterday') };
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    <Text role="heading" aria-level={2} variant="label" tone="quiet" style={styles.heading}>
      {near[day] ?? formatDay(day, thisYear ? 'weekdayDate' : 'date')}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
