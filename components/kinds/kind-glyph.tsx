import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { HEART_PATH } from '@/constants/mark';
import { TAP_KIND_LOOK } from '@/constants/tap-kinds';
import type { TapKind } from '@/contract/records';
import { useColors } from '@/hooks/ui/use-theme';

/** The heart of the app's mark, which is 40 wide around (50, 51.5). */
function Heart({ x, y, width, tilt = 0 }: { x: number; y: number; width: number; tilt?: number }): ReactElement {
  return (
    <Path d={HEART_PATH} transform={`translate(${x} ${y}) rotate(${tilt}) scale(${width / 40}) translate(-50 -51.5)`} />
  );
}

/** Each on a square of 48 units. */
const DRAWINGS: Record<TapKind, ReactElement> = {
  // A thought bubble in the shape of a heart.
  thinking: (
    <>
      <Heart x={25} y={22} width={39} />
      <Circle cx={10.5} cy={37.5} r={3.4} />
      <Circle cx={4.5} cy={43.5} r={2.1} />
    </>
  ),
  // Two people, head to head, whose arms make a heart.
  hug: (
    <>
      <Circle cx={16.5} cy={7.5} r={5.5} />
      <Circle cx={31.5} cy={7.5} r={5.5} />
      <Path
        d="M24 44C16 39.5 5.5 34.5 5.5 26C5.5 21 9.3 18 13.7 18C20 18 23.5 24 29 30M24 44C32 39.5 42.5 34.5 42.5 26C42.5 21 38.7 18 34.3 18C32.3 18 30.5 18.6 29 19.6"
        fill="none"
        stroke="currentColor"
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  // Two hearts apart, and the way between them.
  miss: (
    <>
      <Heart x={14} y={34} width={26} tilt={-10} />
      <Heart x={37} y={11} width={20} tilt={12} />
      <Circle cx={29.5} cy={40} r={1.9} />
      <Circle cx={35.5} cy={35.3} r={1.9} />
      <Circle cx={38} cy={27.5} r={1.9} />
    </>
  ),
  // A heart asleep in the moon.
  goodnight: (
    <>
      <Path d="M19.5 4A20.5 20.5 0 1 0 44 29.5A18.3 18.3 0 0 1 19.5 4Z" />
      <Heart x={34} y={14.5} width={17} tilt={14} />
    </>
  ),
};

type Props = { kind: TapKind; size?: number; color?: string };

/** Always decoration: the text beside it names the kind. */
export function KindGlyph({ kind, size = 20, color }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden testID={`glyph-${kind}`}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 48 48"
        fill="currentColor"
        color={color ?? colors[TAP_KIND_LOOK[kind].tone]}
      >
        {DRAWINGS[kind]}
      </Svg>
    </View>
  );
}
