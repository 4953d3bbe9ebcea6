import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from '../ui/text';

/** A label with its value at the other end of the line, read out as one. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text tone="quiet" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  label: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
