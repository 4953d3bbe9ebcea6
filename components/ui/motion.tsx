import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTIONS } from '@/constants/motion';

import type { EasedProps, MotionProps } from './motion-props';

export { useReducedMotion };

export function Motion({ name, delayMs = 0, style, ...props }: MotionProps): ReactElement {
  const still = useReducedMotion();
  const { keyframes, durationMs, easing } = MOTIONS[name];
  const playing = {
    animationName: keyframes,
    animationDuration: durationMs,
    animationDelay: delayMs,
    animationTimingFunction: easing,
  };
  return <Animated.View {...props} style={[style, !still && playing]} />;
}

export function Eased({ durationMs, style, ...props }: EasedProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : durationMs;
  return (
    <Animated.View
      {...props}
      style={[style, { transitionProperty: 'transform', transitionTimingFunction: 'ease-out', transitionDuration }]}
    />
  );
}
