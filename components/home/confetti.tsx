import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Motion, useReducedMotion } from '@/components/ui/motion';
import { TAP_KIND_LOOK } from '@/constants/tap-kinds';

const COLORS = Object.values(TAP_KIND_LOOK).map(({ gradient }) => gradient[0]);
const PIECE_COUNT = 34;
const FAN_DEGREES = 170;
/** Its multiples fall evenly between whole numbers, in no order that the eye can see. */
const GOLDEN_RATIO = 1.618;

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  transform: [
    { rotate: `${FAN_DEGREES * (index / (PIECE_COUNT - 1) - 0.5)}deg` },
    { scale: 0.9 + 1.5 * ((index * GOLDEN_RATIO) % 1) },
  ],
  delayMs: ((index * 3) % 7) * 110,
  color: COLORS[index % COLORS.length],
}));

/** Hearts that fan out from the middle of its parent, once. Presses pass through them. */
export function Confetti(): ReactElement | null {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.source}>
      {PIECES.map(({ transform, delayMs, color }, index) => (
        <View key={index} style={[styles.path, { transform }]}>
          <Motion name="toss" delayMs={delayMs} style={styles.piece}>
            <Icon name={index % 3 ? 'heart' : 'sparkles'} size={12} color={color} />
          </Motion>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  source: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  path: { position: 'absolute' },
  piece: { opacity: 0 },
});
