import type { AppFrame, ServerFrameOf } from '@/contract/frames';
import { TAP_LIMIT } from '@/contract/limits';

import type { Gateway } from './gateway';
import type { Outbox } from './outbox';
import { Backoff } from './waits';
import { isQueuedTap } from './write';

export type TapSenderPorts = {
  outbox: Outbox;
  gateway: Gateway;
  send(frame: AppFrame): void;
  /** Until when, on the device's clock, the server's limit holds the taps back. */
  onTapsHeld(until: number | null): void;
  onError(error: unknown): void;
};

/** Sends the queued taps together, oldest first. After one refusal the server refuses the rest, which keeps the order. */
export class TapSender {
  private online = false;
  private readonly underWay = new Set<string>();
  /** They stay in the outbox for a moment, until their answer is stored. */
  private readonly answered = new Set<string>();
  private mustStartOver = false;
  private readonly backoff = new Backoff(() => this.flush());

  constructor(private readonly ports: TapSenderPorts) {}

  setOnline(online: boolean): void {
    this.online = online;
    this.underWay.clear();
    this.backoff.reset();
    this.flush();
  }

  accepted(clientId: string): void {
    if (this.underWay.delete(clientId)) this.answered.add(clientId);
    this.flush();
  }

  refused({ clientId, code, retryAfterMs }: ServerFrameOf<'tap.refused'>): void {
    const { outbox, onTapsHeld, onError } = this.ports;
    if (!this.underWay.delete(clientId)) return;
    if (code === 'forbidden' || code === 'invalid') {
      this.answered.add(clientId);
      return void outbox.setRefusal(clientId, '').catch(onError);
    }
    this.mustStartOver = true;
    this.backoff.failed(retryAfterMs);
    if (code === 'rate_limited') onTapsHeld(Date.now() + (retryAfterMs ?? 0));
  }

  flush(): void {
    const { outbox, gateway, send, onTapsHeld } = this.ports;
    if (!this.online || this.backoff.isWaiting || (this.mustStartOver && this.underWay.size > 0)) return;
    if (this.mustStartOver) onTapsHeld(null);
    this.mustStartOver = false;

    const taps = outbox.ready.filter(isQueuedTap);
    for (const id of this.answered) if (!taps.some(({ clientId }) => clientId === id)) this.answered.delete(id);
    for (const tap of taps) {
      // The server would refuse any more.
      if (this.underWay.size >= TAP_LIMIT.count) return;
      if (this.underWay.has(tap.clientId) || this.answered.has(tap.clientId)) continue;
      this.underWay.add(tap.clientId);
      send(gateway.tapFrame(tap));
    }
  }
}
