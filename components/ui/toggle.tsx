import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { HEART, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

/** react-native-web colours the thumb teal when on, unless told otherwise. */
const WEB_THUMB = { activeThumbColor: HEART.glyph };

export function Toggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={on}
      onValueChange={onChange}
      hitSlop={SPACE.md}
      trackColor={{ false: colors.outline, true: colors.blue }}
      thumbColor={HEART.glyph}
      {...WEB_THUMB}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({ toggle: { height: 28 } });
