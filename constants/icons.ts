import type Ionicons from '@expo/vector-icons/Ionicons';

import type { TapKind } from '@/contract/records';

import type { Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TAP_KIND_LOOK: Readonly<Record<TapKind, { icon: IconName; tone: Tone }>> = {
  thinking: { icon: 'heart', tone: 'rose' },
  hug: { icon: 'people', tone: 'amber' },
  miss: { icon: 'paper-plane', tone: 'blue' },
  goodnight: { icon: 'moon', tone: 'violet' },
};
