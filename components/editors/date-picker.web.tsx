import type { ReactElement } from 'react';

import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/ui/use-theme';

import type { DatePickerProps } from './date-picker-props';

export function DatePicker({ label, value, latest, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={{
        ...TYPE.input,
        fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        boxSizing: 'border-box',
        width: '100%',
        minHeight: SIZE.control,
        paddingInline: SPACE.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        outlineColor: colors.blue,
        background: colors.card,
        color: colors.ink,
        colorScheme: useScheme(),
      }}
    />
  );
}
