import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/theme';
import { isPressMeantFor } from '@/services/device/double-tap';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** For keys that are meant to be pressed in quick succession, which then count as one control. */
  group?: string;
};

/** Anything that can be pressed: large enough for a thumb, dimmed while held, and deaf to another's double tap. */
export function Touchable({ style, group, onPress, ...props }: TouchableProps): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => isPressMeantFor(group ?? id) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  dimmed: { opacity: 0.6 },
});
