import { DAY_MS } from '@couples/contract/days';

import { milestoneBroadcasts } from '../broadcasts/broadcasts';
import type { Resources } from '../resources';
import { deletePhotos, destroySpace } from './erasure';
import { catchUpMilestones } from './lifecycle';

/** Long enough for someone to finish writing the memory that an upload was for. */
const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

async function couplesDue({ db }: Resources, column: 'nextMilestoneAt' | 'deleteAt'): Promise<string[]> {
  const rows = await db.read.sql.rows<{ id: string }>(`SELECT id FROM Couple WHERE ${column} <= ?`, [Date.now()]);
  return rows.map(({ id }) => id);
}

export async function writeDueMilestones(resources: Resources): Promise<void> {
  for (const coupleId of await couplesDue(resources, 'nextMilestoneAt'))
    resources.broadcasts.publish(
      milestoneBroadcasts(await resources.db.write((queries) => catchUpMilestones(queries, coupleId))),
    );
}

export async function destroyExpiredSpaces(resources: Resources): Promise<void> {
  const { db, broadcasts } = resources;
  for (const coupleId of await couplesDue(resources, 'deleteAt')) {
    broadcasts.changed(await db.write((queries) => destroySpace(queries, coupleId)));
    await db.eraseJournal();
  }
}

export function sweepUnusedPhotos({ db }: Resources): Promise<void> {
  return db.write((queries) => deletePhotos(queries, { unusedSince: { lte: Date.now() - UNUSED_PHOTO_LIFETIME_MS } }));
}
