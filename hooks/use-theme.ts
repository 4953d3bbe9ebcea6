import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each palette, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(PALETTES.light)), dark: StyleSheet.create(build(PALETTES.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
