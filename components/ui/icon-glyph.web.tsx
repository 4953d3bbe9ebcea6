import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

// The build writes both files, with only the icons that the app names.
import named from '@/assets/generated/icons.json';
import fontUrl from '@/assets/generated/icons.woff2';
import type { IconName } from '@/constants/icons';

const CODE_POINTS = named as Record<IconName, number>;

document.fonts.add(new FontFace('icons', `url("${fontUrl}")`, { display: 'block' }));

export function IconGlyph({ name, size, color }: { name: IconName; size: number; color: string }): ReactElement {
  return <Text style={[styles.glyph, { fontSize: size, color }]}>{String.fromCodePoint(CODE_POINTS[name])}</Text>;
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'icons', userSelect: 'none' } });
