import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import { HeartDisc } from '@/components/heart-disc';
import { Eased, useReducedMotion } from '@/components/ui/motion';
import { HOLD_MS } from '@/constants/tap-kinds';
import { RADIUS } from '@/constants/theme';
import { TAP_KINDS, type TapKind } from '@/contract/records';
import { usePassingTap } from '@/hooks/home/use-passing-tap';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { isPressMeantFor } from '@/services/device/double-tap';
import { offerOnSplash } from '@/services/splash/splash';
import { useAppSelector } from '@/store/hooks';
import { selectLockSet } from '@/store/privacy/lock';

import { BUTTON_SIZE, TapFace, TapHalo } from './tap-face';

const RELEASE_MS = 180;
/** react-native-web otherwise waits 50 ms before it reports a press. */
const NO_PRESS_DELAY = { delayPressIn: 0 };

type Props = { resting: boolean; onTap: (kind: TapKind) => void; onHold: () => void };

/** Takes most of its parent's height; its halos fill the rest. */
export function TapButton({ resting, onTap, onHold }: Props): ReactElement {
  const { t } = useTranslation();
  const name = usePartnerName();
  const still = useReducedMotion();
  const passingTap = usePassingTap();
  const lockSet = useAppSelector(selectLockSet);
  const held = useRef(false);
  const frame = useRef<View>(null);
  useEffect(() => (lockSet || !frame.current ? undefined : offerOnSplash?.(frame.current)), [lockSet]);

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
    <View ref={frame} style={[styles.button, resting && styles.resting]}>
      <TapHalo tap={passingTap} />
      <Pressable
        role="button"
        aria-label={t('home.tap.send')}
        accessibilityHint={t('home.tap.sendHint', { name })}
        accessibilityActions={TAP_KINDS.map((kind) => ({ name: kind, label: t(`common.tapKinds.${kind}`) }))}
        onAccessibilityAction={tapByAction}
        disabled={resting}
        delayLongPress={HOLD_MS}
        {...NO_PRESS_DELAY}
        onPressIn={() => (held.current = false)}
        onPress={() => isPressMeantFor('tap') && onTap('thinking')}
        onLongPress={hold}
        onTouchEnd={endTouch}
        style={({ pressed }) => [styles.target, pressed && (still ? styles.dimmed : styles.touched)]}
      >
        {({ pressed }) => (
          <Eased
            testID="tap-face"
            durationMs={pressed ? HOLD_MS : RELEASE_MS}
            style={[styles.face, pressed && !still && styles.swollen]}
          >
            <HeartDisc kind={passingTap?.kind}>
              <TapFace tap={passingTap} />
            </HeartDisc>
          </Eased>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { height: '76%', minHeight: BUTTON_SIZE.min, maxHeight: BUTTON_SIZE.max, aspectRatio: 1 },
  target: { flex: 1, borderRadius: RADIUS.pill, userSelect: 'none' },
  // A touch that began on a glyph would be lost when an arriving tap replaces that glyph.
  face: { flex: 1, pointerEvents: 'none', transform: [{ scale: 1 }] },
  // The jump shows in the frame of the touch; the slow swelling after it hints at the hold.
  touched: { transform: [{ scale: 1.05 }] },
  swollen: { transform: [{ scale: 1.1 }] },
  resting: { opacity: 0.45 },
  dimmed: { opacity: 0.8 },
});
