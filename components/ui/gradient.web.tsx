import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { GradientProps } from './gradient-props';

/** In a browser, expo-linear-gradient measures its view to find the angle, and so draws twice. */
export function Gradient({ colors, start, end, aspect = 1, style, ...props }: GradientProps): ReactElement {
  const angle = Math.atan2((end.x - start.x) * aspect, start.y - end.y);
  const fill = { backgroundImage: `linear-gradient(${angle}rad, ${colors.join()})` } as ViewStyle;
  return <View {...props} style={[style, fill]} />;
}
