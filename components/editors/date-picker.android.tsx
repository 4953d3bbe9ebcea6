import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { formatDay } from '@/hooks/time/use-days';

import { Button } from '../ui/button';
import { systemPickerProps, type DatePickerProps } from './date-picker-props';

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <Button
      variant="soft"
      tone="ink"
      icon="calendar-outline"
      label={formatDay(props.value, 'date')}
      accessibilityHint={props.label}
      onPress={() => DateTimePickerAndroid.open({ ...systemPickerProps(props), mode: 'date' })}
    />
  );
}
