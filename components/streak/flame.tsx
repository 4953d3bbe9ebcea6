import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { FLAME } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

const BODY =
  'M19 1c1 7 5 10.5 9 15.5 3.2 4 6 8.3 6 14C34 40 27 47 18 47S2 40.5 2 31.5C2 25.5 4.8 21 8.5 17.5c.3 3 1.2 5 3 6C11 14.5 13 6 19 1Z';
const CORE = 'M18.5 24c1 4.5 7.5 7.5 7.5 13.5 0 4.5-3.5 7.5-8 7.5s-8-3-8-7.3c0-5.7 6-8 8.5-13.7Z';

export function Flame({ size, alight }: { size: number; alight: boolean }): ReactElement {
  const { outline, hairline } = useColors();
  return (
    <Svg width={size * 0.75} height={size} viewBox="0 0 36 48">
      <Path d={BODY} fill={alight ? FLAME.body : outline} />
      <Path d={CORE} fill={alight ? FLAME.core : hairline} />
    </Svg>
  );
}
