import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';

/** The root alone asks the system. In a browser, each extra read can swallow the event of a change. */
export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export function useScheme(): keyof typeof PALETTES {
  return useContext(SchemeContext);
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
