import type { ViewProps } from 'react-native';

import type { MotionName } from '@/constants/motion';

/** A view that plays a motion once, when it mounts. A new `key` plays it again. */
export type MotionProps = ViewProps & { name: MotionName; delayMs?: number };

/** A view that eases into each new `transform`. */
export type EasedProps = ViewProps & { durationMs: number };
