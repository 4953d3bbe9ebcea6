import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, faintTint, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

type Props = {
  icon: IconName;
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

/** A tinted strip that stays for as long as what it says is true. */
export function Notice({ icon, tone, message, action, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.strip, { backgroundColor: faintTint(colors[tone]), borderColor: tint(colors[tone]) }]}>
      <Icon name={icon} tone={tone} size={18} />
      <Text role="status" variant="hint" style={[styles.message, !action && !onDismiss && styles.alone]}>
        {message}
      </Text>
      {action && <Button variant="plain" tone={tone} {...action} />}
      {onDismiss && (
        <IconButton icon="close" tone="quiet" label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss} />
      )}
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
  dismiss: { marginLeft: -SPACE.sm },
  message: { flex: 1, paddingVertical: SPACE.sm },
  alone: { paddingRight: SPACE.xs },
});
