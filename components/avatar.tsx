import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { IconDisc } from './ui/icon';
import { Text } from './ui/text';

type Props = { emoji: string | null | undefined; tone: Tone; size?: number };

/** An emoji on a tinted disc, or a plain figure where there is none. */
export function Avatar({ emoji, tone, size = SIZE.tile }: Props): ReactElement {
  const backgroundColor = tint(useColors()[tone]);
  if (!emoji) return <IconDisc name="person" tone={tone} size={size} />;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.52, lineHeight: size * 0.7 }}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
