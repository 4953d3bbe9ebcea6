import { addMonths, type Month } from '@/contract/days';

const MONTHS_SHOWN = 6;

/** The top of an axis: a round number that is at least `highest`, and whose half is whole too. */
export function axisTop(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highest, 1)));
  const step = Math.max(2, highest < 3 * magnitude ? magnitude / 5 : magnitude);
  return Math.max(1, Math.ceil(highest / step)) * step;
}

/** The half year that holds `chosen`, counting back from `latest`, so that the chart holds still within one. */
export function monthsAround(chosen: Month, latest: Month): Month[] {
  let first = addMonths(latest, 1 - MONTHS_SHOWN);
  while (chosen < first) first = addMonths(first, -MONTHS_SHOWN);
  return Array.from({ length: MONTHS_SHOWN }, (_, index) => addMonths(first, index));
}
