import { type AppFrame, CLOSE_CODE, SOCKET_PATH, type ServerFrame, serverFrameSchema } from '@/contract/frames';

import { Backoff, type Patience } from './waits';

export type SocketState = 'closed' | 'connecting' | 'online' | 'waiting' | 'needs-sign-in';
export type SocketTarget = { serverUrl: string; token: string };

export type SocketEvents = {
  onFrame(frame: ServerFrame): void;
  onState(state: SocketState): void;
  /** True once the server has been out of reach for longer than a blip. */
  onOffline(offline: boolean): void;
  /** An attempt has ended, before or after its upgrade. */
  onFailure(opened: boolean): void;
  onTokenRefused(token: string): void;
};

const PING_EVERY_MS = 25_000;
const BLIP_MS = 2500;
/** Keeps a server that closes each socket at once from being called in a loop. */
const BETWEEN_INSTANT_RETRIES_MS = 5000;
/** How long each answer may take on a quick link before it counts as dead. */
const ANSWER_MS = { ready: 15_000, pong: 7000, tap: 7000 };

type Answer = keyof typeof ANSWER_MS;
type Timer = Answer | 'ping' | 'blip';

function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.safeParse(JSON.parse(String(data))).data;
  } catch {
    return undefined;
  }
}

/** One connection to the server that finds out when it has died, and comes back by itself. */
export class Socket {
  state: SocketState = 'closed';
  private target: SocketTarget | null = null;
  private wire: WebSocket | null = null;
  private hello: { at: number; background: boolean } | null = null;
  private background = false;
  private offline = false;
  private unansweredTaps = 0;
  private instantRetryAt = 0;
  private readonly backoff = new Backoff(() => this.connect());
  private readonly timers = new Map<Timer, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly events: SocketEvents,
    private readonly patience: Patience,
  ) {}

  /** Stays connected to the target, or closed without one. */
  connectTo(target: SocketTarget | null): void {
    if (target?.token === this.target?.token && target?.serverUrl === this.target?.serverUrl) return;
    this.target = target;
    if (target) return this.reconnect();
    this.rest('closed');
  }

  /** Out of sight a phone's timers stall, so the heartbeat is left to the server. */
  setBackground(background: boolean): void {
    if (this.background === background) return;
    this.background = background;
    this.send({ type: 'presence', background });
    if (this.state === 'online') this.schedulePing();
  }

  /** Starts afresh, without waiting out the backoff. */
  reconnect(): void {
    this.backoff.reset();
    this.connect();
  }

  /** The app is back in front, or on another network: what held a moment ago may not now. */
  wake(): void {
    if (this.state === 'online' && !this.background) this.ping();
    else if (this.state !== 'closed' && this.state !== 'needs-sign-in') this.reconnect();
  }

  /** The system says that the network is gone, so there is no need to wait for the heartbeat. */
  loseNetwork(): void {
    if (this.state === 'online') this.retry();
  }

  /** Does nothing unless online: whatever matters is sent again after `ready`. */
  send(frame: AppFrame): void {
    if (this.state !== 'online') return;
    if (frame.type === 'tap' && ++this.unansweredTaps === 1) this.expect('tap');
    this.wire?.send(JSON.stringify(frame));
  }

  private connect(): void {
    const { target } = this;
    if (!target) return;
    this.hangUp();
    const wire = new WebSocket(target.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    this.wire = wire;
    wire.onopen = () => {
      // Android ignores a close while connecting, so an abandoned socket can still open.
      if (this.wire !== wire) return wire.close();
      const { background } = this;
      this.hello = { at: performance.now(), background };
      this.expect('ready');
      wire.send(JSON.stringify({ type: 'hello', token: target.token, background } satisfies AppFrame));
    };
    wire.onmessage = ({ data }) => {
      const frame = this.wire === wire && parseFrame(data);
      if (frame) this.receive(frame);
    };
    wire.onclose = ({ code }) => {
      if (this.wire === wire) this.closed(code, target);
    };
    // A close follows every error.
    wire.onerror = () => undefined;
    this.expect('ready');
    this.enter('connecting');
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'ready') this.greeted();
    if (frame.type === 'ping') this.send({ type: 'pong' });
    if (frame.type === 'tap.accepted' || frame.type === 'tap.refused') this.unansweredTaps -= 1;
    // Any frame shows that the link lives, and on a slow one the answers may be behind many others.
    if (this.unansweredTaps > 0) this.expect('tap');
    else this.cancel('tap');
    this.schedulePing();
    if (frame.type !== 'ping' && frame.type !== 'pong') this.events.onFrame(frame);
  }

  private greeted(): void {
    const { hello, background } = this;
    if (hello) this.patience.measured(performance.now() - hello.at);
    this.backoff.reset();
    this.cancel('ready');
    this.enter('online');
    if (hello?.background !== background) this.send({ type: 'presence', background });
  }

  private closed(code: number | undefined, target: SocketTarget): void {
    if (code === CLOSE_CODE.unauthenticated) {
      this.rest('needs-sign-in');
      return this.events.onTokenRefused(target.token);
    }
    // Coming straight back would only push out another of this user's sockets.
    if (code === CLOSE_CODE.overLimit) this.backoff.failures = Infinity;
    this.retry();
  }

  private schedulePing(): void {
    this.cancel('pong');
    if (this.background) this.cancel('ping');
    else this.start('ping', PING_EVERY_MS, () => this.ping());
  }

  private ping(): void {
    if (!this.timers.has('pong')) this.expect('pong');
    this.send({ type: 'ping' });
  }

  private expect(answer: Answer): void {
    const waitMs = this.patience.allow(ANSWER_MS[answer]);
    this.start(answer, waitMs, () => {
      this.patience.ranOut(waitMs);
      // The link has been dead for a while already, which is no blip.
      this.setOffline(true);
      this.retry();
    });
  }

  private retry(): void {
    const opened = this.hello !== null;
    const sinceInstantRetry = Math.abs(Date.now() - this.instantRetryAt);
    if (this.background && this.backoff.failures === 0 && sinceInstantRetry > BETWEEN_INSTANT_RETRIES_MS) {
      this.instantRetryAt = Date.now();
      this.backoff.failures = 1;
      return this.connect();
    }
    this.hangUp();
    this.backoff.failed();
    this.enter('waiting');
    this.events.onFailure(opened);
  }

  private rest(state: 'closed' | 'needs-sign-in'): void {
    this.hangUp();
    this.enter(state);
  }

  /** Never waits for the close, which iOS can report an hour late. */
  private hangUp(): void {
    const { wire } = this;
    this.wire = null;
    this.hello = null;
    this.unansweredTaps = 0;
    wire?.close();
    this.backoff.cancel();
    for (const timer of ['ready', 'pong', 'tap', 'ping'] as const) this.cancel(timer);
  }

  private enter(state: SocketState): void {
    this.state = state;
    if (state !== 'connecting' && state !== 'waiting') {
      this.cancel('blip');
      this.setOffline(false);
    } else if (!this.offline && !this.timers.has('blip')) {
      this.start('blip', BLIP_MS, () => this.setOffline(true));
    }
    this.events.onState(state);
  }

  private setOffline(offline: boolean): void {
    if (this.offline === offline) return;
    this.offline = offline;
    this.events.onOffline(offline);
  }

  private start(timer: Timer, delayMs: number, action: () => void): void {
    this.cancel(timer);
    const fire = (): void => {
      this.timers.delete(timer);
      action();
    };
    this.timers.set(timer, setTimeout(fire, delayMs));
  }

  private cancel(timer: Timer): void {
    clearTimeout(this.timers.get(timer));
    this.timers.delete(timer);
  }
}
