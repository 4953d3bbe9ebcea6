import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; emojis: readonly string[]; value: string | null; onChange: (emoji: string) => void };

/** Counts that divide 12, so that a list of 12, 24 or 36 fills its last row. */
const COLUMN_COUNTS = [12, 6, 4];

export function EmojiGrid({ label, emojis, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(SIZE.touch * 6);
  const columns = COLUMN_COUNTS.find((count) => count * SIZE.touch <= width) ?? 3;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        role="radiogroup"
        aria-label={label}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        style={styles.grid}
      >
        {emojis.map((emoji) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={emoji}
            aria-checked={emoji === value}
            onPress={() => onChange(emoji)}
            style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }, emoji === value && styles.chosen]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.blue, backgroundColor: tint(colors.blue) },
  emoji: { fontSize: 24, lineHeight: 30 },
}));
