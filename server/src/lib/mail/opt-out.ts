import { timingSafeEqual } from 'node:crypto';

import type { Keyring } from '../crypto/keyring';
import type { Resources } from '../resources';

/** Stands in a mail's link. It can do nothing but turn that person's mail off, so it never expires. */
export function optOutId(keys: Keyring, userId: string): string {
  return `${userId}-${keys.hash('mail-off', userId).slice(0, 24)}`;
}

export function userOfOptOutId(keys: Keyring, id: string): string | undefined {
  const userId = id.slice(0, id.lastIndexOf('-'));
  const [given, expected] = [Buffer.from(id), Buffer.from(optOutId(keys, userId))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? userId : undefined;
}

export async function turnMailOff({ db, broadcasts }: Resources, userId: string): Promise<void> {
  if ((await db.read.orm.user.count({ where: { id: userId, mailAlerts: true } })) === 0) return;
  await db.write(async ({ orm }) => {
    await orm.user.updateMany({ where: { id: userId }, data: { mailAlerts: false } });
    // It can only be turned on again in the app, and openings aren't noted while it is off.
    await orm.mailAlert.updateMany({ where: { userId }, data: { opened: true } });
  });
  broadcasts.changed([userId]);
}
