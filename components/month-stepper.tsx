import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { addMonths, type Month } from '@/contract/days';
import { formatDay } from '@/hooks/time/use-days';

import { IconButton } from './ui/button';
import { Icon } from './ui/icon';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

type Arrow = { label: string; disabled: boolean };
type StepperProps = { previous: Arrow; next: Arrow; onStep: (step: 1 | -1) => void; children: ReactNode };

export function Stepper({ previous, next, onStep, children }: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        {...previous}
        icon="chevron-back"
        tone={previous.disabled ? 'quiet' : 'blue'}
        onPress={() => onStep(-1)}
      />
      <View style={styles.middle}>{children}</View>
      <IconButton {...next} icon="chevron-forward" tone={next.disabled ? 'quiet' : 'blue'} onPress={() => onStep(1)} />
    </View>
  );
}

type Props = {
  month: Month;
  earliest: Month;
  latest: Month;
  onChange: (month: Month) => void;
  onPressName?: () => void;
};

export function MonthStepper({ month, earliest, latest, onChange, onPressName }: Props): ReactElement {
  const { t } = useTranslation();
  const name = formatDay(month, 'month');
  const heading = (
    <Text aria-live="polite" variant="heading" centered style={styles.name}>
      {name}
    </Text>
  );
  return (
    <Stepper
      previous={{ label: t('timeline.calendar.previous'), disabled: month <= earliest }}
      next={{ label: t('timeline.calendar.next'), disabled: month >= latest }}
      onStep={(step) => onChange(addMonths(month, step))}
    >
      {onPressName ? (
        <Touchable aria-label={t('timeline.calendar.jump', { month: name })} onPress={onPressName} style={styles.jump}>
          {heading}
          <Icon name="caret-down" size={12} tone="blue" />
        </Touchable>
      ) : (
        heading
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1 },
  jump: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  name: { flexShrink: 1 },
});
