import type { Day } from './days';

/** So many taps in a row, or more, are drawn as one row that opens. */
export const TAPS_IN_A_RUN = 5;

export function storyFileName(today: Day): string {
  return `our-story-${today}.zip`;
}
