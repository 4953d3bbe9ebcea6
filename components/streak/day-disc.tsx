import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { ACTED } from '@/contract/streak';
import { useColors } from '@/hooks/ui/use-theme';

const LEFT_HALF = 'M9.2 0a10 10 0 0 0 0 19.94Z';
const RIGHT_HALF = 'M10.8 0a10 10 0 0 1 0 19.94Z';

/** The partner fills the left half and the user the right, as on the timeline. An unknown day is dashed. */
export function DayDisc({ acted, size }: { acted: string; size: number }): ReactElement {
  const { outline, blue, rose } = useColors();
  const both = acted === ACTED.both;
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20">
      {!both && (
        <Circle
          cx={10}
          cy={10}
          r={9.25}
          fill="none"
          stroke={outline}
          strokeWidth={1.5}
          strokeDasharray={acted === ACTED.unknown ? '2.9' : undefined}
        />
      )}
      {(both || acted === ACTED.partner) && <Path d={LEFT_HALF} fill={rose} />}
      {(both || acted === ACTED.you) && <Path d={RIGHT_HALF} fill={blue} />}
    </Svg>
  );
}
