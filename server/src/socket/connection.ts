import { setTimeout as sleep } from 'node:timers/promises';

import { CLOSE_CODE, appFrameSchema, type AppFrame, type AppFrameOf } from '@couples/contract/frames';

import { log } from '../lib/log';
import type { Job, ReceiptJob } from '../lib/space/tap-transaction';
import { MAX_IDS_PER_JOB } from '../lib/taps/committer';
import { RETRY_UNAVAILABLE_MS } from '../lib/taps/group';
import { randomId } from '../lib/values';
import type { SocketContext } from './context';
import { Feed } from './feed';
import type { GuardedSocket } from './guarded-socket';
import type { Roster } from './roster';

const BEATS_TO_SAY_HELLO = 2;
const MAX_EARLY_TEXT = 2 * 1024 * 1024;
/** Taps that a stalled link hands over together can come out dated this much in the wrong order. */
const JITTER_MS = 1000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads one socket's frames and answers them. */
export class Connection {
  feed: Feed | undefined;
  /** Frames that came after the hello and wait until the socket has caught up. */
  private early: { texts: string[]; length: number } | undefined;
  private beatsWithoutHello = 0;
  private lastMadeAt = 0;

  constructor(
    private readonly context: SocketContext,
    private readonly roster: Roster,
    readonly socket: GuardedSocket,
  ) {}

  receive(text: string): void {
    if (!this.early) return this.read(text);
    this.early.texts.push(text);
    this.early.length += text.length;
    if (this.early.length > MAX_EARLY_TEXT) this.socket.close(CLOSE_CODE.overLimit, 'Too many frames');
  }

  beat(): void {
    this.socket.beat();
    if (!this.feed && !this.early && ++this.beatsWithoutHello >= BEATS_TO_SAY_HELLO)
      this.socket.close(CLOSE_CODE.timedOut, 'No hello');
  }

  closed(): void {
    if (this.feed) this.roster.remove(this.feed);
  }

  private read(text: string): void {
    const json = parseJson(text);
    const frame = appFrameSchema.safeParse(json).data;
    this.answer(frame, json)?.catch((error: unknown) => {
      log.error({ error }, "Couldn't answer a frame");
      this.socket.close(CLOSE_CODE.tryAgain, 'Try again');
    });
  }

  private answer(frame: AppFrame | undefined, json: unknown): Promise<void> | void {
    const { feed, socket } = this;
    if (!feed)
      return frame?.type === 'hello' ? this.greet(frame) : socket.close(CLOSE_CODE.unauthenticated, 'Say hello');
    if (!frame) return this.refuseIfTap(json);
    if (frame.type === 'tap') return this.tap(feed, frame);
    if (frame.type === 'tap.received') return this.receipt({ ...frame, userId: feed.caller.userId });
    if (frame.type === 'marks') return this.store({ ...frame, userId: feed.caller.userId });
    if (frame.type === 'presence') socket.inBackground = frame.background;
    if (frame.type === 'ping') socket.send({ type: 'pong' });
  }

  /** Other frames that can't be read are ignored, since a newer app may send types that this server lacks. */
  private refuseIfTap(json: unknown): void {
    const { type, clientId } = Object(json) as { type?: unknown; clientId?: unknown };
    if (type === 'tap')
      this.socket.send({
        type: 'tap.refused',
        clientId: typeof clientId === 'string' ? clientId : '',
        code: 'invalid',
      });
  }

  private async greet({ token, background = false }: AppFrameOf<'hello'>): Promise<void> {
    this.socket.inBackground = background;
    const { texts } = (this.early = { texts: [] as string[], length: 0 });
    const caller = await this.context.callers.add(token);
    if (!caller) return this.socket.close(CLOSE_CODE.unauthenticated, 'Sign in again');
    if (!this.socket.isOpen) return;

    this.feed = new Feed(this.context, this.socket, caller, randomId());
    this.roster.add(this.feed);
    await this.feed.catchUp();
    this.early = undefined;
    for (const text of texts) if (this.socket.isOpen) this.read(text);
  }

  private async tap({ caller, origin }: Feed, { clientId, coupleId, kind, ageMs }: AppFrameOf<'tap'>): Promise<void> {
    const claimed = Date.now() - Math.max(0, Math.round(ageMs));
    const madeAt = claimed > this.lastMadeAt - JITTER_MS ? Math.max(claimed, this.lastMadeAt) : claimed;
    this.lastMadeAt = madeAt;
    const { userId } = caller;
    const { replies } = await this.context.taps.submit({
      type: 'tap',
      userId,
      origin,
      clientId,
      coupleId,
      kind,
      madeAt,
    });
    for (const reply of replies) this.socket.send(reply);
  }

  private async receipt(receipt: ReceiptJob): Promise<void> {
    for (let done = 0; done < receipt.ids.length; done += MAX_IDS_PER_JOB)
      await this.store({ ...receipt, ids: receipt.ids.slice(done, done + MAX_IDS_PER_JOB) });
  }

  /** Nothing answers a receipt or a mark, so the server retries it for as long as the socket is open. */
  private async store(job: Job): Promise<void> {
    while (!(await this.context.taps.submit(job)).stored && this.socket.isOpen)
      await sleep(RETRY_UNAVAILABLE_MS, undefined, { ref: false });
  }
}
