import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HEART, RADIUS } from '@/constants/theme';

/** The glowing rose disc of the tap button and of Welcome. */
export function HeartDisc({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={HEART.gradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.disc, { width: size, height: size }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: `0 10px 28px ${HEART.glow}`,
  },
});
