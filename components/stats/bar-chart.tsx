import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { SPACE, TYPE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { Text } from '../ui/text';
import { axisTop } from './chart-scale';

const HEIGHT = 120;
/** Of a column's width; the rest is the gap to the next. */
const FILLED_SHARE = 0.7;
const MIN_BAR = 2;
/** Axis labels have no room to grow with the system's text size, and the description carries their meaning. */
const AXIS_TEXT = { variant: 'caption', tone: 'quiet', maxFontSizeMultiplier: 1.2, numberOfLines: 1 } as const;

type Props = {
  /** The same figures in words. */
  description: string;
  /** Each column holds one value for each of `tones`. */
  columns: number[][];
  tones: Tone[];
  /** Spread evenly, each centred on its columns or at their start. */
  labels: string[];
  labelAlign: 'center' | 'left';
};

export function BarChart({ description, columns, tones, labels, labelAlign }: Props): ReactElement {
  const colors = useColors();
  const top = axisTop(Math.max(...columns.flat()));
  const columnWidth = 100 / columns.length;
  const barWidth = (columnWidth * FILLED_SHARE) / tones.length;
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.scale}>
        {[top, top / 2, 0].map((value) => (
          <Text key={value} {...AXIS_TEXT}>
            {value.toLocaleString()}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={HEIGHT}>
          {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
            <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={colors.hairline} />
          ))}
          {columns.flatMap((values, column) =>
            tones.map((tone, series) => {
              const value = values[series] ?? 0;
              const height = value && Math.max(MIN_BAR, (value / top) * HEIGHT);
              const x = (column + (1 - FILLED_SHARE) / 2) * columnWidth + series * barWidth;
              return (
                <Rect
                  key={`${column} ${tone}`}
                  x={`${x}%`}
                  y={HEIGHT - height}
                  width={`${barWidth * 0.92}%`}
                  height={height}
                  rx={2}
                  fill={colors[tone]}
                />
              );
            }),
          )}
        </Svg>
        <View style={styles.labels}>
          {labels.map((label) => (
            <Text key={label} {...AXIS_TEXT} style={[styles.label, { textAlign: labelAlign }]}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.sm },
  scale: { height: HEIGHT + TYPE.caption.lineHeight, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, gap: SPACE.xs, paddingTop: TYPE.caption.lineHeight / 2 },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
