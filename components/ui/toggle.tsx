import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { HEART, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';
import { isPressMeantFor } from '@/services/device/double-tap';

import type { ToggleProps } from './toggle-props';

export function Toggle({ label, on, onChange }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={on}
      onValueChange={(next) => void (isPressMeantFor(label) && onChange(next))}
      hitSlop={SPACE.md}
      trackColor={{ false: colors.outline, true: colors.blue }}
      thumbColor={HEART.glyph}
    />
  );
}
