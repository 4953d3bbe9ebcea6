import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { HEART_PATH, RIPPLE_PATHS, RIPPLE_WIDTH } from '@/constants/mark';

/** The heart and its ripples, for use inside an Svg. It fills 100 by 100 units. */
export function AppMark({ color }: { color: string }): ReactElement {
  return (
    <G>
      <Path d={HEART_PATH} fill={color} />
      {RIPPLE_PATHS.map((ripple) => (
        <Path key={ripple.d} {...ripple} fill="none" stroke={color} strokeWidth={RIPPLE_WIDTH} strokeLinecap="round" />
      ))}
    </G>
  );
}
