import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, type Month } from '@/contract/days';
import { formatDay } from '@/hooks/time/use-days';

import { IconButton } from './ui/button';
import { Text } from './ui/text';

type Props = { month: Month; earliest?: Month; latest: Month; onChange: (month: Month) => void };

export function MonthStepper({ month, earliest, latest, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const atStart = earliest !== undefined && month <= earliest;
  const atEnd = month >= latest;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('timeline.calendar.previous')}
        tone={atStart ? 'quiet' : 'blue'}
        disabled={atStart}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text aria-live="polite" variant="heading" centered style={styles.name}>
        {formatDay(month, 'month')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('timeline.calendar.next')}
        tone={atEnd ? 'quiet' : 'blue'}
        disabled={atEnd}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
