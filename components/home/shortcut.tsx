import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/avatar';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { SIZE, SPACE } from '@/constants/theme';

type Props = { icon: IconName; emoji?: string; caption: string; label?: string; onPress: () => void };

/** A round button with a caption, beside the tap button. */
export function Shortcut({ icon, emoji, caption, label = caption, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      {emoji ? <Avatar emoji={emoji} tone="blue" size={SIZE.touch} /> : <IconDisc name={icon} size={SIZE.touch} />}
      <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ shortcut: { minWidth: SIZE.bar, alignItems: 'center', gap: SPACE.xs } });
