import type { Broadcast } from '../lib/broadcasts/broadcasts';
import type { Feed } from './feed';

const MAX_SOCKETS_PER_USER = 10;

/** The signed-in sockets on this server, by user. */
export class Roster {
  private readonly feeds = new Map<string, Feed[]>();

  /** The oldest makes room: it is the likeliest to be dead, and dead sockets must not lock their user out. */
  add(feed: Feed): void {
    const feeds = this.feeds.get(feed.caller.userId)?.concat(feed) ?? [feed];
    if (feeds.length > MAX_SOCKETS_PER_USER) feeds.shift()?.evict();
    this.feeds.set(feed.caller.userId, feeds);
  }

  remove(feed: Feed): void {
    const { userId } = feed.caller;
    const others = this.feeds.get(userId)?.filter((other) => other !== feed) ?? [];
    if (others.length > 0) this.feeds.set(userId, others);
    else this.feeds.delete(userId);
  }

  deliver(broadcast: Broadcast): void {
    this.feeds.get(broadcast.userId)?.forEach((feed) => feed.offer(broadcast));
  }

  refreshEveryone(): void {
    for (const userId of this.feeds.keys()) this.deliver({ type: 'changed', userId });
  }
}
