import type { ReactElement } from 'react';

import { RADIUS, SIZE, type Tone } from '@/constants/theme';

import { IconDisc, Wash } from './ui/icon';
import { Text } from './ui/text';

type Props = { emoji: string | null | undefined; tone: Tone; size?: number };

/** An emoji on a tinted disc, or a plain figure where there is none. */
export function Avatar({ emoji, tone, size = SIZE.tile }: Props): ReactElement {
  if (!emoji) return <IconDisc name="person" tone={tone} size={size} />;
  return (
    <Wash tone={tone} size={size} radius={RADIUS.pill}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.52, lineHeight: size * 0.7 }}>
        {emoji}
      </Text>
    </Wash>
  );
}
