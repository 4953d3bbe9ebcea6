import { DAY_MS } from '@couples/contract/days';

import { milestoneNotices } from '../broadcasts/broadcasts';
import type { Services } from '../resources';
import { catchUpMilestones, deletePhotos, destroySpace } from './lifecycle';

/** Long enough for someone to finish writing the memory that an upload was for. */
const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

async function couplesDue({ db }: Services, column: 'nextMilestoneAt' | 'deleteAt'): Promise<string[]> {
  const rows = await db.read.sql.rows<{ id: string }>(`SELECT id FROM Couple WHERE ${column} <= ?`, [Date.now()]);
  return rows.map(({ id }) => id);
}

export async function writeDueMilestones(services: Services): Promise<void> {
  for (const coupleId of await couplesDue(services, 'nextMilestoneAt'))
    services.notices.publish(milestoneNotices(await services.db.write((store) => catchUpMilestones(store, coupleId))));
}

export async function destroyExpiredSpaces(services: Services): Promise<void> {
  const { db, notices } = services;
  for (const coupleId of await couplesDue(services, 'deleteAt')) {
    notices.changed(await db.write((store) => destroySpace(store, coupleId)));
    await db.eraseJournal();
  }
}

export function sweepUnusedPhotos({ db }: Services): Promise<void> {
  return db.write((store) => deletePhotos(store, { unusedSince: { lte: Date.now() - UNUSED_PHOTO_LIFETIME_MS } }));
}
