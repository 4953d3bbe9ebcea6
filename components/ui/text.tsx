import type { ReactElement } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';

import { TYPE, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

/** A browser otherwise draws ☕ as a thin symbol wherever the text font has one. */
const COLOUR_EMOJI = Platform.select<object>({ web: { fontVariantEmoji: 'unicode' } });

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone | 'onFill'; centered?: boolean };

export function Text({ variant = 'body', tone = 'ink', centered, style, ...props }: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, styles[variant], tones[tone], centered && styles.centered, style]}
    />
  );
}

// In a browser, a style from a sheet costs far less than one written in place.
const useTones = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  ...TYPE,
  text: { minWidth: 0, maxWidth: '100%', ...COLOUR_EMOJI },
  centered: { textAlign: 'center' },
});
