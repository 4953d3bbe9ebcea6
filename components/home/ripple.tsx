import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { HEART, RADIUS } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { selectLastArrivedTap } from '@/store/alerts/arrivals';

/** A ring that leaves the button when a tap arrives. With reduced motion, Reanimated skips to its invisible end. */
export function Ripple({ delayMs }: { delayMs: number }): ReactElement {
  const arrivalId = useAppSelector(selectLastArrivedTap)?.id;
  const shownId = useRef(arrivalId);
  const progress = useSharedValue(1);
  const spreading = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.8 * progress.get() }],
  }));

  useEffect(() => {
    if (arrivalId === shownId.current) return;
    shownId.current = arrivalId;
    progress.set(0);
    progress.set(withDelay(delayMs, withTiming(1, { duration: 1300, easing: Easing.out(Easing.quad) })));
  }, [arrivalId, delayMs, progress]);

  return <Animated.View testID="ripple" style={[StyleSheet.absoluteFill, styles.ring, spreading]} />;
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADIUS.pill, backgroundColor: HEART.gradient[0], pointerEvents: 'none' },
});
