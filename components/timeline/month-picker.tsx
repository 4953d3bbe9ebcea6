import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { addMonths, type Month } from '@/contract/days';
import { formatDay } from '@/hooks/time/use-days';

import { Stepper } from '../month-stepper';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

type Props = { month: Month; earliest: Month; latest: Month; onChoose: (month: Month) => void };

export function MonthPicker({ month: chosen, earliest, latest, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(parseInt(chosen));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <>
      <Stepper
        previous={{ label: t('timeline.calendar.previousYear'), disabled: year <= parseInt(earliest) }}
        next={{ label: t('timeline.calendar.nextYear'), disabled: year >= parseInt(latest) }}
        onStep={(step) => setYear(year + step)}
      >
        <Text aria-live="polite" variant="heading" centered>
          {year}
        </Text>
      </Stepper>
      <View style={styles.months}>
        {months.map((month) => (
          <Button
            key={month}
            variant={month === chosen ? 'solid' : 'plain'}
            tone={month > latest ? 'quiet' : 'blue'}
            label={formatDay(month, 'shortMonth')}
            aria-label={formatDay(month, 'month')}
            disabled={month > latest}
            onPress={() => onChoose(month)}
            style={styles.month}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs, padding: SPACE.sm },
  month: { width: '33.3%' },
});
