import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TAP_KIND_LOOK } from '@/constants/tap-kinds';
import { RADIUS } from '@/constants/theme';
import type { TapKind } from '@/contract/records';

import { Gradient } from './ui/gradient';

/** A disc that fills its parent glows as one of this size does. */
const USUAL_SIZE = 180;

type Props = { size?: number; kind?: TapKind; children: ReactNode };

/** The glowing disc of the tap button, its kinds and Welcome. Without a size, it fills its parent. */
export function HeartDisc({ size, kind = 'thinking', children }: Props): ReactElement {
  const { gradient } = TAP_KIND_LOOK[kind];
  const glow = Math.round((size ?? USUAL_SIZE) / 18);
  const boxShadow = `0 ${glow}px ${3 * glow}px ${gradient[1]}59`;
  return (
    <Gradient
      aria-hidden
      colors={gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.disc, size ? { width: size, height: size } : styles.filling, { boxShadow }]}
    >
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  filling: { flex: 1 },
});
