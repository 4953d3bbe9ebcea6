import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';

type Scheme = keyof typeof PALETTES;

/** The root alone asks the system. In a browser, each extra read can swallow the event of a change. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Gives the hook that picks the current palette's style sheet. Each is built when it is first drawn. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetOf = (scheme: Scheme): Styles => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetOf(useScheme());
  };
}
