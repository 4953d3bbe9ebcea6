import type { ViewProps } from 'react-native';

type Point = { x: number; y: number };

export type GradientProps = ViewProps & {
  /** Evenly spaced. */
  colors: readonly [string, string, ...string[]];
  /** In shares of the view's width and height. */
  start: Point;
  end: Point;
  /** About how many times wider than tall the view is. */
  aspect?: number;
};
