import type { TapKind } from '@/contract/records';

import { HEART, type Tone } from './theme';

/** A press this long opens the kinds, and sends nothing. */
export const HOLD_MS = 600;

/** From the light corner of a disc to its dark one. White text keeps a contrast of 4.5 from the middle on. */
type Gradient = readonly [string, string, string];

export const TAP_KIND_LOOK: Readonly<Record<TapKind, { tone: Tone; gradient: Gradient }>> = {
  thinking: { tone: 'rose', gradient: [HEART.gradient[0], '#C9416F', '#A3345B'] },
  hug: { tone: 'amber', gradient: ['#F5A95C', '#BF5717', '#9A4210'] },
  miss: { tone: 'teal', gradient: ['#62C3CC', '#1B7D8F', '#155C75'] },
  goodnight: { tone: 'violet', gradient: ['#9A88E0', '#5A47A8', '#2F2A6B'] },
};
