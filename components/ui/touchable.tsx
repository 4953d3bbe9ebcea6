import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is held. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  dimmed: { opacity: 0.6 },
});
