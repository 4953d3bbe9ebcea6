import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { HeartDisc } from '@/components/heart-disc';
import { HEART_PATH } from '@/constants/mark';
import { HEART, RADIUS } from '@/constants/theme';
import { TAP_KINDS, type TapKind } from '@/contract/records';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { isPressMeantFor } from '@/services/device/double-tap';

import { Ripple } from './ripple';

const HOLD_MS = 600;
const SWELL = { pressed: 1.06, held: 1.16 };
const HALO_SCALES = [1.14, 1.28];
/** react-native-web otherwise waits 50 ms before it reports a press. */
const NO_PRESS_DELAY = { delayPressIn: 0 };

type Props = { size: number; resting: boolean; onTap: (kind: TapKind) => void; onHold: () => void };

export function TapButton({ size, resting, onTap, onHold }: Props): ReactElement {
  const { t } = useTranslation();
  const name = usePartnerName();
  const still = useReducedMotion();
  const held = useRef(false);
  const scale = useSharedValue(1);
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function startPress(): void {
    held.current = false;
    if (still) return;
    // The jump shows in the frame of the touch; the slow growth after it hints at the hold.
    scale.set(SWELL.pressed);
    scale.set(withTiming(SWELL.held, { duration: HOLD_MS }));
  }

  function hold(): void {
    held.current = true;
    onHold();
  }

  /** A browser follows the lifting finger with a click, which would choose whichever kind has opened beneath it. */
  function endTouch(event: GestureResponderEvent): void {
    if (held.current && event.cancelable) event.preventDefault();
  }

  function tapByAction({ nativeEvent }: AccessibilityActionEvent): void {
    const kind = TAP_KINDS.find((candidate) => candidate === nativeEvent.actionName);
    if (kind) onTap(kind);
  }

  return (
    <View style={resting && styles.resting}>
      {HALO_SCALES.map((haloScale) => (
        <View key={haloScale} style={[StyleSheet.absoluteFill, styles.halo, { transform: [{ scale: haloScale }] }]} />
      ))}
      <Ripple delayMs={0} />
      <Ripple delayMs={280} />
      <Pressable
        role="button"
        aria-label={t('home.tap.send')}
        accessibilityHint={t('home.tap.sendHint', { name })}
        accessibilityActions={TAP_KINDS.map((kind) => ({ name: kind, label: t(`common.tapKinds.${kind}`) }))}
        onAccessibilityAction={tapByAction}
        disabled={resting}
        delayLongPress={HOLD_MS}
        {...NO_PRESS_DELAY}
        onPressIn={startPress}
        onPressOut={() => scale.set(withSpring(1, { damping: 11, stiffness: 260, mass: 0.7 }))}
        onPress={() => isPressMeantFor('tap') && onTap('thinking')}
        onLongPress={hold}
        onTouchEnd={endTouch}
        style={({ pressed }) => [styles.target, pressed && still && styles.dimmed]}
      >
        <Animated.View testID="tap-face" style={swelling}>
          <HeartDisc size={size}>
            <Svg width={size} height={size} viewBox="4 4 92 92">
              <Path d={HEART_PATH} fill={HEART.glyph} />
            </Svg>
          </HeartDisc>
        </Animated.View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.pill, userSelect: 'none' },
  halo: { borderRadius: RADIUS.pill, backgroundColor: HEART.halo, pointerEvents: 'none' },
  resting: { opacity: 0.45 },
  dimmed: { opacity: 0.8 },
});
