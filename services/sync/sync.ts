import type { AppFrame, ServerFrame } from '@/contract/frames';
import type { Me, TapKind } from '@/contract/records';

import type { Clock } from './clock';
import { type Audience, Inbox } from './inbox';
import { Outbox, type OutboxPorts } from './outbox';
import { Socket, type SocketEvents } from './socket';
import { type DeviceStorage, ownerOf } from '../storage/device-storage';

export type LinkEvents = SocketEvents & Pick<OutboxPorts, 'onQueue' | 'onStored' | 'onError'>;
export type LinkPorts = { storage: DeviceStorage; clock: Clock; audience: Audience; events: LinkEvents };

type Space = { userId: string; coupleId: string; outbox: Outbox; inbox: Inbox };

/** The way between two partners: the socket, and the current couple's outbox and inbox on either side of it. */
export class Link {
  readonly socket: Socket;
  space: Space | null = null;

  constructor(private readonly ports: LinkPorts) {
    const { events } = ports;
    this.socket = new Socket({
      ...events,
      onFrame: (frame) => this.route(frame),
      onState: (state) => {
        this.space?.outbox.setOnline(false);
        this.space?.inbox.dropPartialBacklog();
        events.onState(state);
      },
    });
  }

  /** Leaves the couple's space, and enters that of `me` if there is one. */
  enter(me: Me | null): void {
    this.space?.outbox.close();
    this.space?.inbox.close();
    this.space = null;
    if (!me?.couple) return;
    const { storage, clock, audience, events } = this.ports;
    const ports = {
      ...events,
      shelves: storage.shelvesOf(ownerOf(me)),
      send: (frame: AppFrame) => this.socket.send(frame),
    };
    const outbox = new Outbox({ ...ports, clock });
    const inbox = new Inbox({ ...ports, audience });
    this.space = { userId: me.user.id, coupleId: me.couple.id, outbox, inbox };
    outbox.setOnline(this.socket.state === 'online');
    void outbox.load();
    inbox.forgetOldest();
  }

  /** Resolves once the tap would survive the app being killed. */
  async sendTap(clientId: string, kind: TapKind): Promise<void> {
    await this.space?.outbox.add({ clientId, kind, coupleId: this.space.coupleId });
  }

  /** Has the server say which taps are still unseen, in place of showing all that came while the user was away. */
  recheckUnseenTaps(): void {
    if (this.socket.state !== 'online' || !this.space?.inbox.hasUnseenTaps()) return;
    this.space.inbox.forgetUnseenTaps();
    this.socket.reconnect();
  }

  private route(frame: ServerFrame): void {
    if ('me' in frame) this.ports.clock.sync(frame.me.serverTime);
    // The listener goes first: a frame that changes the couple makes it call `enter`.
    this.ports.events.onFrame(frame);
    if (!this.space) return;
    const { userId, outbox, inbox } = this.space;
    switch (frame.type) {
      case 'ready':
        inbox.forgetUnseenTaps();
        return outbox.setOnline(true);
      case 'tap.accepted':
        return outbox.accepted(frame.tap);
      case 'tap.refused':
        return outbox.refused(frame);
      case 'tap':
        if (frame.tap.senderId !== userId) inbox.receiveTap(frame.tap, frame.more ?? false);
        return;
      case 'message':
        if (frame.message.senderId !== userId) inbox.receiveMessages([frame.message]);
    }
  }
}
