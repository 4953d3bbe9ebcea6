import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { IconName } from '@/constants/icons';

// The build writes both files, with only the icons that the app names.
const CODE_POINTS: Record<IconName, number> = require('../../assets/generated/icons.json');
const FONT = Asset.fromModule(require('../../assets/generated/icons.ttf'));

document.fonts.add(new FontFace('icons', `url("${FONT.uri}")`, { display: 'block' }));

export function IconGlyph({ name, size, color }: { name: IconName; size: number; color: string }): ReactElement {
  return <Text style={[styles.glyph, { fontSize: size, color }]}>{String.fromCodePoint(CODE_POINTS[name])}</Text>;
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'icons', userSelect: 'none' } });
