import { Redis } from 'ioredis';

import { Batcher } from '../batcher';
import type { Keyring } from '../crypto/keyring';
import { log } from '../log';
import { SetupError } from '../refusal';
import { randomId } from '../values';
import type { Broadcast, Broadcasts } from './broadcasts';

/** `resumed` says that the sender was cut off, and has dropped broadcasts. */
type Envelope = { sender: string; broadcasts: Broadcast[]; resumed?: boolean };

export type RedisRelay = {
  redis: Redis;
  /** Calls back whenever broadcasts may have been lost, to or from this server. */
  onGap: (listener: () => void) => void;
  close: () => Promise<void>;
};

async function connect(url: string): Promise<Redis> {
  // Nothing waits for Redis: the database is the record, and sockets are checked against it.
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    maxRetriesPerRequest: 0,
    commandTimeout: 2000,
    retryStrategy: (tries) => Math.min(tries * 100, 1000),
  });
  redis.on('error', () => {});
  try {
    await redis.connect();
  } catch {
    redis.disconnect();
    throw new SetupError(`Can't reach Redis at ${new URL(url).host}: check REDIS_URL, and that it runs.`);
  }
  return redis;
}

/** Shares broadcasts among servers. They are sealed, so Redis sees no one's words. */
export async function relayThroughRedis(url: string, keys: Keyring, broadcasts: Broadcasts): Promise<RedisRelay> {
  const sender = randomId();
  // Named by the key, so that unrelated installations can share a Redis.
  const channel = `couples:${keys.hash('channel', '')}`;
  const [redis, subscriber] = [await connect(url), await connect(url)];
  let gapListener = (): void => {};
  let dropped = false;

  const send = async (batch: Broadcast[]): Promise<void[]> => {
    const envelope: Envelope = { sender, broadcasts: batch, resumed: dropped };
    try {
      await redis.publish(channel, keys.transit.sealBytes(Buffer.from(JSON.stringify(envelope)), channel));
      dropped = false;
    } catch (error) {
      if (!dropped) log.warn({ error }, 'Redis is unreachable: other servers will catch up from the database');
      dropped = true;
    }
    return [];
  };
  const outgoing = new Batcher<Broadcast, void>(send, { maxSize: 1024 });
  broadcasts.forward = (broadcast) => void outgoing.add(broadcast);
  redis.on('ready', () => void send([]));

  await subscriber.subscribe(channel);
  subscriber.on('ready', () => gapListener());
  subscriber.on('messageBuffer', (_channel: Buffer, sealed: Buffer) => {
    try {
      const envelope = JSON.parse(keys.transit.openBytes(sealed, channel).toString()) as Envelope;
      if (envelope.sender === sender) return;
      if (envelope.resumed) gapListener();
      for (const broadcast of envelope.broadcasts) broadcasts.deliverHere(broadcast);
    } catch (error) {
      log.warn({ error }, 'Ignored a Redis message that could not be read');
    }
  });

  return {
    redis,
    onGap: (listener) => (gapListener = listener),
    async close() {
      await outgoing.idle();
      redis.disconnect();
      subscriber.disconnect();
    },
  };
}
