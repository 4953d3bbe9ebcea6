import { DAY_MS } from '@couples/contract/days';

import { milestoneBroadcasts } from '../broadcasts/broadcasts';
import { inStep } from '../limits/pace';
import { removeDueFiles } from '../photos/photo-files';
import type { Resources } from '../resources';
import { deleteSomePhotos, destroySpace, eraseStep } from './erasure';
import { catchUpMilestones } from './lifecycle';

/** Long enough for someone to finish writing the memory that an upload was for. */
const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;
const SHORT_HISTORY_ROWS = 50;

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
  for (const coupleId of await couplesDue(resources, 'deleteAt'))
    broadcasts.changed(await db.write((queries) => destroySpace(queries, coupleId)));
}

/** Clears what deleted accounts and destroyed spaces left: a short history whole, and a long one while there is time. */
export async function eraseLeftovers(resources: Resources, hasTime?: () => boolean): Promise<void> {
  const { db } = resources;
  let rows = 0;
  const step = async (): Promise<boolean> => {
    const erased = await db.write(eraseStep);
    if (erased > 0) await removeDueFiles(resources);
    rows += erased;
    return erased > 0;
  };
  while (await inStep(step)) if (rows >= SHORT_HISTORY_ROWS && !hasTime?.()) break;
  if (rows > 0) await db.eraseJournal();
}

export async function sweepUnusedPhotos({ db }: Resources): Promise<void> {
  await db.write((queries) =>
    deleteSomePhotos(queries, { unusedSince: { lte: Date.now() - UNUSED_PHOTO_LIFETIME_MS } }),
  );
}
