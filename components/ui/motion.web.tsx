import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MOTIONS } from '@/constants/motion';

import type { EasedProps, MotionProps } from './motion-props';

// A browser plays the same keyframes by itself, which keeps Reanimated out of the first load.

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

function onPreferenceChange(listener: () => void): () => void {
  reducedMotion.addEventListener('change', listener);
  return () => reducedMotion.removeEventListener('change', listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(onPreferenceChange, () => reducedMotion.matches);
}

export function Motion({ name, delayMs = 0, style, ...props }: MotionProps): ReactElement {
  const still = useReducedMotion();
  const delay = { animationDelay: `${delayMs}ms` } as ViewStyle;
  return <View {...props} style={[style, !still && [animations[name], delay]]} />;
}

export function Eased({ durationMs, style, ...props }: EasedProps): ReactElement {
  const transition = {
    transitionProperty: 'transform',
    transitionTimingFunction: 'ease-out',
    transitionDuration: `${useReducedMotion() ? 0 : durationMs}ms`,
  } as ViewStyle;
  return <View {...props} style={[style, transition]} />;
}

const animations = StyleSheet.create(
  Object.fromEntries(
    Object.entries(MOTIONS).map(([name, { keyframes, durationMs, easing }]) => [
      name,
      {
        animationKeyframes: [keyframes],
        animationDuration: `${durationMs}ms`,
        animationTimingFunction: easing,
      } as ViewStyle,
    ]),
  ),
);
