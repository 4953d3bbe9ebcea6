import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { TYPE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone | 'onFill'; centered?: boolean };

export function Text({ variant = 'body', tone = 'ink', centered, style, ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, styles[variant], { color: colors[tone] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
