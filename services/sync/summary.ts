import type { Me, Tap } from '@/contract/records';

import { type EntryOf, toEntry } from './entry';
import { readMarks } from './marks';
import { PROGRESS } from './progress';
import type { Write } from './write';
import { EVERYTHING, type Tables } from '../storage/database';
import { type DeviceStorage, ownerOf } from '../storage/device-storage';
import { type Members, readEvents, readLane } from '../storage/entries';
import { readValue } from '../storage/kept';
import { readOutbox } from '../storage/outbox-table';
import { type Unread, readUnread } from '../storage/unread';

/** What Home shows. Marking it read sets the mark to `cursor`. */
export type Summary = { cursor: number; unread: Unread; messages: EntryOf<'message'>[]; partnerLastTap: Tap | null };

export const RECENT_MESSAGES = 10;

export async function readSummary(tables: Tables, members: Members): Promise<Summary> {
  const [{ read }, progress] = await Promise.all([readMarks(tables), readValue(tables, PROGRESS)]);
  const cursor = progress?.cursor ?? 0;
  const [unread, messages, [tap]] = await Promise.all([
    readUnread(tables, { tapsAfter: read, after: read, upTo: cursor }),
    readEvents(tables, members, { type: 'message', places: EVERYTHING, limit: RECENT_MESSAGES }),
    readLane(tables, 'tap', members.partnerId, 1),
  ]);
  const partnerLastTap = tap?.type === 'tap' ? tap.tap : null;
  return { cursor, unread, messages: messages.map(toEntry) as Summary['messages'], partnerLastTap };
}

/** Read before Home is first drawn, which would otherwise say "Sent" for a moment over taps that are queued. */
export async function readAtLaunch(
  storage: DeviceStorage,
  me: Me,
): Promise<{ summary: Summary; writes: Write[] } | undefined> {
  const { user, couple } = me;
  if (!couple) return undefined;
  return storage.of(ownerOf(me)).transaction(async (tables) => ({
    summary: await readSummary(tables, { userId: user.id, partnerId: couple.partner.id }),
    writes: await readOutbox(tables),
  }));
}
