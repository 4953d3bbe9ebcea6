import { loadTaps } from '../lib/space/overview';
import type { SocketContext } from './context';
import type { Feed } from './feed';

/**
 * Among several servers a broadcast can be lost: Redis drops it, or its server dies just after the commit.
 * So each socket is compared with the database, for a revocation, a change of couple, a tap or a receipt.
 */
export async function auditFeeds({ resources, sessionStates }: SocketContext, feeds: Feed[]): Promise<void> {
  await Promise.all(feeds.map(async (feed) => feed.check(await sessionStates.add(feed.caller.sessionId))));
  const awaitedIds = feeds.flatMap(({ undeliveredTapId }) => undeliveredTapId ?? []);
  const taps = new Map((await loadTaps(resources, awaitedIds)).map((tap) => [tap.id, tap]));
  for (const feed of feeds) {
    const tap = feed.undeliveredTapId && taps.get(feed.undeliveredTapId);
    if (tap) feed.reportDelivery(tap);
  }
}
