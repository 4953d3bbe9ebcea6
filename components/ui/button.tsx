import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, faintTint, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ButtonProps = Omit<TouchableProps, 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'soft' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'blue',
  icon,
  busy = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const fills = {
    solid: { backgroundColor: colors[tone], borderColor: colors[tone] },
    soft: { backgroundColor: faintTint(colors[tone]), borderColor: tint(colors[tone]) },
    plain: styles.plain,
  };
  const content = variant === 'solid' ? 'onFill' : tone;
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, fills[variant], style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[content]} /> : icon && <Icon name={icon} tone={content} />}
      <Text variant="label" tone={content} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<TouchableProps, 'onPress'> & {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
};

export function IconButton({ icon, label, onPress, tone = 'ink', style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} onPress={() => onPress()} style={[styles.iconButton, style]}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  plain: { minHeight: SIZE.touch, paddingHorizontal: SPACE.sm, borderWidth: 0 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
