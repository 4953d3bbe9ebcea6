import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';
import { isPressMeantFor } from '@/services/device/double-tap';

import { Eased } from './motion';
import type { ToggleProps } from './toggle-props';

const THUMB = 24;
const TRAVEL = 20;
const RIM = 3;

/** Drawn as nothing but its focus ring. */
const INPUT: CSSProperties = {
  appearance: 'none',
  position: 'absolute',
  width: '100%',
  height: '100%',
  margin: 0,
  background: 'none',
  cursor: 'pointer',
};

/** react-native-web's switch takes a press only on its own 20 pixels of height. */
export function Toggle({ label, on, onChange }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.target}>
      <View style={[styles.track, { backgroundColor: on ? colors.blue : colors.outline }]}>
        <Eased
          durationMs={120}
          style={[styles.thumb, { backgroundColor: colors.onFill, transform: [{ translateX: on ? TRAVEL : 0 }] }]}
        />
      </View>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={on}
        onChange={() => isPressMeantFor(label) && onChange(!on)}
        style={INPUT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: SIZE.touch, justifyContent: 'center' },
  track: { width: THUMB + TRAVEL + 2 * RIM, padding: RIM, borderRadius: RADIUS.pill },
  thumb: { width: THUMB, height: THUMB, borderRadius: RADIUS.pill },
});
