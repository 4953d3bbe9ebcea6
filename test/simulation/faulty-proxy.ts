import { once } from 'node:events';
import { type IncomingMessage, type ServerResponse, createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket, WebSocketServer } from 'ws';

type Direction = 'up' | 'down';
type Frame = { type: string; [field: string]: unknown };
type Tunnel = { app: WebSocket; server: WebSocket; dead: Set<Direction> };

/** Stands between one device and a server, and fails as networks do. `up` is towards the server. */
export class FaultyProxy {
  url = '';
  /** Added to each frame, in both directions. Order is kept, as TCP keeps it. */
  delayMs = 0;
  /** Frames for which this is true vanish. */
  loses: (frame: Frame) => boolean = () => false;
  /** A new socket, or the reply to a call, waits for what this returns. */
  holds: (request: IncomingMessage) => Promise<unknown> | undefined = () => undefined;
  /** Hears every frame that enters the proxy, lost or not, and may change it. */
  onFrame: (frame: Frame, direction: Direction) => void = () => undefined;
  /** A status with which to answer a call, in place of the server. */
  answers: (request: IncomingMessage) => number | undefined = () => undefined;
  upgrades = true;
  socketsOpened = 0;

  private reachable = true;
  private readonly tunnels = new Set<Tunnel>();
  private readonly sockets = new WebSocketServer({ noServer: true });
  private readonly listener = createServer((incoming, reply) => this.forward(incoming, reply));

  private constructor(private readonly target: { url: string }) {
    this.listener.on('upgrade', (incoming, socket, head) => void this.upgrade(incoming, socket, head));
  }

  static async start(target: { url: string }) {
    const proxy = new FaultyProxy(target);
    await once(proxy.listener.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(proxy.listener.address() as AddressInfo).port}`;
    return proxy;
  }

  get openSockets() {
    return [...this.tunnels].filter(({ app }) => app.readyState === WebSocket.OPEN).length;
  }

  /** Breaks the open sockets, and both ends notice. */
  cut() {
    for (const { app, server } of this.tunnels) for (const end of [app, server]) end.terminate();
    this.tunnels.clear();
  }

  /** The open sockets carry nothing more in these directions, not even a close. New ones work. */
  silence(directions: Direction[] = ['up', 'down']) {
    for (const { dead } of this.tunnels) for (const direction of directions) dead.add(direction);
  }

  setReachable(reachable: boolean) {
    this.reachable = reachable;
    if (!reachable) this.cut();
  }

  async stop() {
    this.setReachable(false);
    this.listener.close();
    this.listener.closeAllConnections();
  }

  private forward(incoming: IncomingMessage, reply: ServerResponse) {
    if (!this.reachable) return void reply.destroy();
    const status = this.answers(incoming);
    if (status) return void reply.writeHead(status, { 'retry-after': 1 }).end();
    const { method, headers } = incoming;
    const onward = request(this.target.url + incoming.url, { method, headers, agent: false }, async (answer) => {
      answer.on('error', () => reply.destroy());
      try {
        await this.holds(incoming);
        answer.pipe(reply.writeHead(answer.statusCode ?? 502, answer.headers));
      } catch {
        answer.destroy();
        reply.destroy();
      }
    });
    incoming.pipe(onward).on('error', () => reply.destroy());
  }

  private async upgrade(incoming: IncomingMessage, socket: Duplex, head: Buffer) {
    socket.on('error', () => socket.destroy());
    await this.holds(incoming);
    if (!this.reachable || !this.upgrades) return void socket.destroy();
    const server = new WebSocket(this.target.url.replace('http', 'ws') + incoming.url, { autoPong: false });
    server.on('error', () => socket.destroy());
    server.on('open', () => this.sockets.handleUpgrade(incoming, socket, head, (app) => this.join(app, server)));
  }

  private join(app: WebSocket, server: WebSocket) {
    const tunnel: Tunnel = { app, server, dead: new Set() };
    this.tunnels.add(tunnel);
    this.socketsOpened += 1;
    app.on('error', () => app.terminate());
    server.on('ping', () => tunnel.dead.size === 0 && server.pong());
    this.carry(tunnel, 'up', app, server);
    this.carry(tunnel, 'down', server, app);
  }

  private carry({ dead }: Tunnel, direction: Direction, from: WebSocket, to: WebSocket) {
    let line = Promise.resolve();
    const pass = (deliver: () => void) => {
      const delay = this.delayMs > 0 ? sleep(this.delayMs) : undefined;
      line = line.then(() => delay).then(() => void (dead.has(direction) || deliver()));
    };
    from.on('message', (data) => {
      const frame = JSON.parse(String(data));
      this.onFrame(frame, direction);
      if (!this.loses(frame)) pass(() => to.send(JSON.stringify(frame), () => undefined));
    });
    // 1005 and 1006 stand for the lack of a code, and can't be sent.
    from.on('close', (code) => pass(() => (code === 1005 || code === 1006 ? to.terminate() : to.close(code))));
  }
}
