import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import type { GradientProps } from './gradient-props';

export function Gradient({ aspect, ...props }: GradientProps): ReactElement {
  return <LinearGradient {...props} />;
}
