import { milestoneBroadcasts } from '../broadcasts/broadcasts';
import type { Resources } from '../resources';
import { lockLedger, saveLedgers } from './ledger';

/** Counts again, once, each streak that was stored under an earlier rule. */
export async function recountStreaks({ db, broadcasts }: Resources): Promise<void> {
  const due = await db.read.sql.rows<{ coupleId: string }>('SELECT coupleId FROM Ledger WHERE recentDaysJson IS NULL');
  for (const { coupleId } of due) {
    const reached = await db.write(async ({ sql }) => {
      const ledger = await lockLedger(sql, coupleId);
      if (!ledger) return [];
      ledger.changed = true;
      return saveLedgers(sql, [ledger], Date.now());
    });
    broadcasts.publish(milestoneBroadcasts(reached));
  }
}
