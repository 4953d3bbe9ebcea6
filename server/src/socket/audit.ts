import { loadTaps } from '../lib/space/overview';
import type { SocketContext } from './context';
import type { Feed } from './feed';

/**
 * Among several servers a notice can be lost: Redis drops it, or its server dies just after the commit.
 * So each socket is compared with the database, for a revocation, a change of couple, a tap or a receipt.
 */
export async function auditFeeds({ services, sessionStates }: SocketContext, feeds: Feed[]): Promise<void> {
  await Promise.all(feeds.map(async (feed) => feed.check(await sessionStates.add(feed.caller.sessionId))));
  const waiting = feeds.filter(({ undeliveredTapId }) => undeliveredTapId);
  const taps = await loadTaps(
    services,
    waiting.flatMap(({ undeliveredTapId }) => undeliveredTapId ?? []),
  );
  for (const feed of waiting) for (const tap of taps) feed.reportDelivery(tap);
}
