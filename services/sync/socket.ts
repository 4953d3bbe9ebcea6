import { type AppFrame, CLOSE_CODE, SOCKET_PATH, type ServerFrame, serverFrameSchema } from '@/contract/frames';

export type SocketState = 'closed' | 'connecting' | 'online' | 'waiting' | 'needs-sign-in';
export type SocketTarget = { serverUrl: string; token: string };

export type SocketEvents = {
  onFrame(frame: ServerFrame): void;
  onState(state: SocketState): void;
  /** True once the server has been out of reach for longer than a blip. */
  onOffline(offline: boolean): void;
  onTokenRefused(token: string): void;
};

const PING_EVERY_MS = 25_000;
const BLIP_MS = 2500;
const BACKOFF = { firstMs: 500, longestMs: 15_000 };
/** How long each answer may take before the link counts as dead. */
const ANSWER_MS = { ready: 15_000, pong: 7000, tap: 7000 };

type Answer = keyof typeof ANSWER_MS;
type Timer = Answer | 'ping' | 'retry' | 'blip';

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
  private failures = 0;
  private offline = false;
  private readonly timers = new Map<Timer, ReturnType<typeof setTimeout>>();

  constructor(private readonly events: SocketEvents) {}

  /** Stays connected to the target, or closed without one. */
  connectTo(target: SocketTarget | null): void {
    if (target?.token === this.target?.token && target?.serverUrl === this.target?.serverUrl) return;
    this.target = target;
    if (target) return this.reconnect();
    this.rest('closed');
  }

  /** Starts afresh, without waiting out the backoff. */
  reconnect(): void {
    this.failures = 0;
    this.connect();
  }

  /** The app is back in front, or on another network: what held a moment ago may not now. */
  wake(): void {
    if (this.state === 'online') this.ping();
    else if (this.state === 'waiting' || this.state === 'connecting') this.reconnect();
  }

  /** The system says that the network is gone, so there is no need to wait for the heartbeat. */
  loseNetwork(): void {
    if (this.state === 'online') this.retryLater();
  }

  /** Does nothing unless online: whatever matters is sent again after `ready`. */
  send(frame: AppFrame): void {
    if (this.state !== 'online') return;
    if (frame.type === 'tap') this.expect('tap');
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
      if (this.wire === wire) wire.send(JSON.stringify({ type: 'hello', token: target.token } satisfies AppFrame));
      else wire.close();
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
    switch (frame.type) {
      case 'ping':
        return this.send({ type: 'pong' });
      case 'pong':
        return this.answered('pong');
      case 'ready':
        this.failures = 0;
        this.answered('ready');
        this.enter('online');
        break;
      case 'tap.accepted':
      case 'tap.refused':
        this.answered('tap');
        break;
      case 'tap':
        // On a slow link the answers are behind the backlog.
        if (frame.more) this.extendDeadlines();
    }
    this.events.onFrame(frame);
  }

  private closed(code: number | undefined, target: SocketTarget): void {
    if (code === CLOSE_CODE.unauthenticated) {
      this.rest('needs-sign-in');
      return this.events.onTokenRefused(target.token);
    }
    // Coming straight back would only push out another of this user's sockets.
    if (code === CLOSE_CODE.overLimit) this.failures = Infinity;
    this.retryLater();
  }

  private ping(): void {
    if (!this.timers.has('pong')) this.expect('pong');
    this.send({ type: 'ping' });
  }

  private expect(answer: Answer): void {
    this.start(answer, ANSWER_MS[answer], () => {
      // The link has been dead for a while already, which is no blip.
      this.failures += 1;
      this.setOffline(true);
      this.retryLater();
    });
  }

  private extendDeadlines(): void {
    for (const answer of ['tap', 'pong'] as const) if (this.timers.has(answer)) this.expect(answer);
  }

  private answered(answer: Answer): void {
    this.cancel(answer);
    this.start('ping', PING_EVERY_MS, () => this.ping());
  }

  private retryLater(): void {
    this.hangUp();
    const ceiling = Math.min(BACKOFF.firstMs * 2 ** this.failures, BACKOFF.longestMs);
    this.failures += 1;
    this.start('retry', ceiling * (0.5 + Math.random() / 2), () => this.connect());
    this.enter('waiting');
  }

  private rest(state: 'closed' | 'needs-sign-in'): void {
    this.hangUp();
    this.enter(state);
  }

  /** Never waits for the close, which iOS can report an hour late. */
  private hangUp(): void {
    const { wire } = this;
    this.wire = null;
    wire?.close();
    for (const timer of ['ready', 'pong', 'tap', 'ping', 'retry'] as const) this.cancel(timer);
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
