import { CLOSE_CODE, appFrameSchema, type AppFrame, type AppFrameOf } from '@couples/contract/frames';

import { log } from '../lib/log';
import { Refusal } from '../lib/refusal';
import { randomId } from '../lib/values';
import { Acknowledgements } from './acknowledgements';
import type { SocketContext } from './context';
import { Feed } from './feed';
import type { GuardedSocket } from './guarded-socket';
import type { Roster } from './roster';
import { TapQueue } from './tap-queue';

const BEATS_TO_SAY_HELLO = 2;
/** Longer than any frame but the receipt of a backlog. */
const LONG_FRAME = 4096;
const MAX_EARLY_TEXT = 2 * 1024 * 1024;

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
  // Made on first use, since most sockets are idle.
  private taps: TapQueue | undefined;
  private acknowledgements: Acknowledgements | undefined;

  constructor(
    private readonly context: SocketContext,
    private readonly roster: Roster,
    readonly socket: GuardedSocket,
  ) {}

  receive(text: string): void {
    if (text.length > LONG_FRAME) void this.socket.pauseUntil(this.context.backlogPacer.wait());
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
      if (error instanceof Refusal && error.code === 'rate_limited')
        return this.socket.close(CLOSE_CODE.overLimit, error.message);
      log.error({ error }, "Couldn't answer a frame");
      this.socket.close(CLOSE_CODE.tryAgain, 'Try again');
    });
  }

  private answer(frame: AppFrame | undefined, json: unknown): Promise<void> | void {
    const { feed, socket } = this;
    if (!feed)
      return frame?.type === 'hello' ? this.greet(frame) : socket.close(CLOSE_CODE.unauthenticated, 'Say hello');
    if (!frame) return this.refuseIfTap(json);
    if (frame.type === 'tap') return (this.taps ??= new TapQueue(this.context.taps, socket, feed)).add(frame);
    if (frame.type === 'tap.received') return this.acknowledgementsOf(feed).addReceipts(frame);
    if (frame.type === 'marks') return this.acknowledgementsOf(feed).addMarks(frame);
    if (frame.type === 'presence' && socket.inBackground !== frame.background) {
      socket.inBackground = frame.background;
      return feed.noteIfInView();
    }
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
    await this.context.resources.attempts.count({ hellosByUser: caller.userId });
    if (!this.socket.isOpen) return;

    this.feed = new Feed(this.context, this.socket, caller, randomId());
    this.roster.add(this.feed);
    await this.feed.start();
    this.early = undefined;
    for (const text of texts) if (this.socket.isOpen) this.read(text);
    await this.feed.noteIfInView();
  }

  private acknowledgementsOf(feed: Feed): Acknowledgements {
    return (this.acknowledgements ??= new Acknowledgements(this.context, this.socket, feed));
  }
}
