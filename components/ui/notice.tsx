import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, faintTint, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

type Props = { icon: IconName; tone: Tone; message: string; action?: { label: string; onPress: () => void } };

/** A tinted strip that stays for as long as what it says is true. */
export function Notice({ icon, tone, message, action }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.strip, { backgroundColor: faintTint(colors[tone]), borderColor: tint(colors[tone]) }]}>
      <Icon name={icon} tone={tone} size={18} />
      <Text role="status" variant="hint" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: SPACE.xs },
});
