import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TAP_KIND_LOOK } from '@/constants/tap-kinds';
import { RADIUS } from '@/constants/theme';
import type { TapKind } from '@/contract/records';

import { Gradient } from './ui/gradient';

type Props = { size: number; kind?: TapKind; children: ReactNode };

/** The glowing disc of the tap button, its kinds and Welcome. */
export function HeartDisc({ size, kind = 'thinking', children }: Props): ReactElement {
  const { gradient } = TAP_KIND_LOOK[kind];
  const boxShadow = `0 ${Math.round(size / 18)}px ${Math.round(size / 6)}px ${gradient[1]}59`;
  return (
    <Gradient
      aria-hidden
      colors={gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.disc, { width: size, height: size, boxShadow }]}
    >
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
