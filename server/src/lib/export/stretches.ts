import { newestFirst } from '@couples/contract/events';
import type { TimelineEvent } from '@couples/contract/records';

import { inStep } from '../limits/pace';
import type { Space } from '../space/access';
import { readTimeline } from '../timeline/page';

type Place = Pick<TimelineEvent, 'at' | 'id'>;

/** A few neighbouring entries: those after `cursor`, down to `oldest`. */
export type Stretch = { cursor: string | undefined; oldest: Place };

export const STRETCH_ENTRIES = 50;

/** The timeline in its own order, newest first. */
export async function* readStretches(
  space: Space,
  cursor?: string,
): AsyncGenerator<{ stretch: Stretch; events: TimelineEvent[] }> {
  do {
    const { events, nextCursor } = await inStep(() => readTimeline(space, { cursor, limit: STRETCH_ENTRIES }));
    const last = events.at(-1);
    if (last) yield { stretch: { cursor, oldest: { at: last.at, id: last.id } }, events };
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** Oldest first. An entry added or removed since the first reading neither hides nor doubles its neighbours. */
export async function rereadStretch(space: Space, { cursor, oldest }: Stretch): Promise<TimelineEvent[]> {
  const found: TimelineEvent[] = [];
  for await (const { stretch, events } of readStretches(space, cursor)) {
    found.push(...events.filter((event) => newestFirst(event, oldest) <= 0));
    if (newestFirst(oldest, stretch.oldest) <= 0) break;
  }
  return found.reverse();
}
