import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import WebSocket from 'ws';

import { serverFrameSchema } from '../../contract/frames';
import { until } from './wait';

/** A bare client of the socket. It holds every frame against the contract, and acknowledges nothing by itself. */
export class TestSocket {
  readonly frames: any[] = [];
  closeCode: number | undefined;
  private readonly taken = new Set();

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => {
      const frame = JSON.parse(String(data));
      serverFrameSchema.parse(frame);
      this.frames.push(frame);
    });
    socket.on('close', (code) => (this.closeCode = code));
    socket.on('error', () => {});
  }

  static async open(serverUrl: string, options: WebSocket.ClientOptions = {}) {
    const client = new TestSocket(new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, options));
    await once(client.socket, 'open');
    return client;
  }

  get me() {
    return this.frames.findLast((frame) => frame.me)?.me;
  }

  send(frame: object) {
    this.socket.send(JSON.stringify(frame));
  }

  all(type: string) {
    return this.frames.filter((frame) => frame.type === type);
  }

  /** The first such frame that no earlier call has returned. */
  next(type: string | RegExp, matches: (frame: any) => boolean = () => true) {
    const isType = (name: string) => (typeof type === 'string' ? name === type : type.test(name));
    return until(() => {
      const frame = this.frames.find((one) => !this.taken.has(one) && isType(one.type) && matches(one));
      this.taken.add(frame);
      return frame;
    }, `a ${type} frame`);
  }

  /** Sends a tap, and returns its `tap.accepted` or `tap.refused`. */
  tap(fields: object = {}) {
    const frame = { type: 'tap', clientId: randomUUID(), coupleId: this.me?.couple?.id, kind: 'thinking', ageMs: 0 };
    this.send(Object.assign(frame, fields));
    return this.next(/^tap\.(accepted|refused)$/, (reply) => (reply.tap ?? reply).clientId === frame.clientId);
  }

  /** Resolves once the server has read all that was sent, and all that it had sent by then is here. */
  async roundTrip() {
    this.send({ type: 'ping' });
    await this.next('pong');
  }

  closed(timeoutMs?: number) {
    return until(() => this.closeCode, 'the socket to close', timeoutMs);
  }

  close() {
    this.socket.close();
    return this.closed();
  }
}
