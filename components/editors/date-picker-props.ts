import type { BaseProps } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '@/contract/days';

export type DatePickerProps = { label: string; value: Day; latest: Day; onChange: (day: Day) => void };

/** The system's pickers speak in instants. Going in and out by the device's own zone keeps the date as it was picked. */
export function systemPickerProps({
  value,
  latest,
  onChange,
}: DatePickerProps): Pick<BaseProps, 'value' | 'maximumDate' | 'onValueChange'> {
  return {
    value: parseISO(`${value}T12:00`),
    maximumDate: parseISO(`${latest}T23:59`),
    onValueChange: (_, date) => onChange(lightFormat(date, 'yyyy-MM-dd')),
  };
}
