import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SIZE, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { IconGlyph } from './icon-glyph';

type IconProps = { name: IconName; size?: number; tone?: Tone | 'onFill'; color?: string };

/** Always decoration: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink', color }: IconProps): ReactElement {
  const colors = useColors();
  // The box keeps the glyph's room while its font loads.
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <IconGlyph name={name} size={size} color={color ?? colors[tone]} />
    </View>
  );
}

type WashProps = { tone: Tone; size: number; radius: number; children: ReactNode };

/** The tinted ground of an icon or an emoji. */
export function Wash({ tone, size, radius, children }: WashProps): ReactElement {
  const backgroundColor = tint(useColors()[tone]);
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size, borderRadius: radius, backgroundColor }]}>
      {children}
    </View>
  );
}

type TintedProps = { name: IconName; tone?: Tone; size?: number };

function TintedIcon({ name, tone = 'blue', ...shape }: TintedProps & Pick<WashProps, 'size' | 'radius'>): ReactElement {
  return (
    <Wash {...shape} tone={tone}>
      <Icon name={name} tone={tone} size={Math.round(shape.size / 2)} />
    </Wash>
  );
}

export function IconTile({ size = SIZE.tile, ...props }: TintedProps): ReactElement {
  return <TintedIcon {...props} size={size} radius={RADIUS.tile} />;
}

export function IconDisc({ size = SIZE.disc, ...props }: TintedProps): ReactElement {
  return <TintedIcon {...props} size={size} radius={RADIUS.pill} />;
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
