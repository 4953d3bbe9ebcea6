import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { systemPickerProps, type DatePickerProps } from './date-picker-props';

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...systemPickerProps(props)}
      mode="date"
      display="compact"
      accessibilityLabel={props.label}
      accentColor={useColors().blue}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { minHeight: SIZE.touch, alignSelf: 'flex-start' } });
