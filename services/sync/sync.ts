import type { ServerFrame } from '@/contract/frames';
import type { Me, Status, Streak } from '@/contract/records';
import { serverConfigSchema } from '@/contract/replies';

import { Gateway, type GatewayPorts } from './gateway';
import type { Audience } from './inbox';
import { Replica, type ReplicaHost } from './replica';
import { Socket, type SocketEvents } from './socket';
import { Patience } from './waits';
import { peek } from '../api/http';
import { type DeviceStorage, ownerOf } from '../storage/device-storage';

export type SyncHost = ReplicaHost &
  Pick<SocketEvents, 'onState' | 'onOffline' | 'onTokenRefused'> & {
    /** Calls get through and the socket doesn't, as behind a proxy that drops `Upgrade`. */
    onSocketBlocked(blocked: boolean): void;
    /** If it names another couple, the host calls `enter` before it returns. */
    onMe(me: Me): void;
    onStreak(streak: Streak): void;
    onDelivered(receipt: { id: string; clientId: string; deliveredAt: string }): void;
    onStatus(change: { userId: string; status: Status }): void;
  };

export type SyncPorts = GatewayPorts & { storage: DeviceStorage; audience: Audience; host: SyncHost };

/** A server that has just come back answers once between two sockets. Twice is no coincidence. */
const ANSWERS_TO_BE_BLOCKED = 2;

/** The way between two partners: the socket, the one router of its frames, and the current couple's replica. */
export class Sync {
  readonly socket: Socket;
  readonly gateway: Gateway;
  replica: Replica | null = null;
  private userId: string | undefined;
  private answersWithoutSocket = 0;

  constructor(private readonly ports: SyncPorts) {
    const { host } = ports;
    const patience = new Patience();
    this.gateway = new Gateway(ports, patience);
    this.socket = new Socket(
      {
        ...host,
        onFrame: (frame) => this.route(frame),
        onFailure: (opened) => (opened ? this.countAnswers(0) : void this.probe()),
        onState: (state) => {
          if (state === 'connecting') this.replica?.stream.connecting();
          this.countAnswers(state === 'connecting' || state === 'waiting' ? this.answersWithoutSocket : 0);
          host.onState(state);
        },
      },
      patience,
    );
  }

  private get isBlocked(): boolean {
    return this.answersWithoutSocket >= ANSWERS_TO_BE_BLOCKED;
  }

  /** Leaves the couple's space, and enters that of `me` if there is one. */
  enter(me: Me | null): void {
    this.replica?.close();
    this.replica = null;
    this.userId = me?.user.id;
    if (!me?.couple) return;
    const { storage, clock, audience, host } = this.ports;
    // Work that was under way when the space was left must not be heard of.
    const whileCurrent =
      <Value>(tell: (value: Value) => void) =>
      (value: Value) =>
        void (this.replica === replica && tell(value));
    const replica: Replica = new Replica({
      ...host,
      userId: me.user.id,
      partnerId: me.couple.partner.id,
      coupleId: me.couple.id,
      timeZone: me.user.timeZone,
      storage: storage.of(ownerOf(me)),
      gateway: this.gateway,
      clock,
      audience,
      send: whileCurrent((frame) => this.socket.send(frame)),
      onWrites: whileCurrent(host.onWrites),
      onOwnTap: whileCurrent(host.onOwnTap),
      onSummary: whileCurrent(host.onSummary),
      onCaughtUp: whileCurrent(host.onCaughtUp),
      // A Problem is the network's doing or a change of owner, and no fault of the app.
      onError: (error) => void (error instanceof Error && host.onError(error)),
    });
    this.replica = replica;
  }

  /** For a Me that came in a reply. */
  hear({ user, couple }: Me): void {
    if (couple && (this.socket.state === 'online' || this.isBlocked)) this.replica?.hear(couple, user.timeZone, false);
  }

  private route(frame: ServerFrame): void {
    const { host, clock } = this.ports;
    if ('me' in frame) {
      clock.sync(frame.me.serverTime);
      const before = this.replica;
      host.onMe(frame.me);
      const { user, couple } = frame.me;
      if (couple) this.replica?.hear(couple, user.timeZone, frame.type === 'ready' || this.replica !== before);
    }
    if ('seq' in frame) this.replica?.receive(frame);
    switch (frame.type) {
      case 'tap':
      case 'tap.accepted':
        if (frame.type === 'tap' && frame.more) return;
        if (frame.tap.senderId === this.userId) host.onOwnTap(frame.tap);
        return host.onStreak(frame.streak);
      case 'tap.refused':
        if (frame.code === 'forbidden') this.replica?.checkCouple();
        return this.replica?.taps.refused(frame);
      case 'tap.delivered':
        return host.onDelivered(frame);
      case 'message':
        return host.onStreak(frame.streak);
      case 'status':
        return host.onStatus(frame);
      case 'marks':
        return this.replica?.hearMarks(frame.marks);
    }
  }

  /** While the socket is blocked, each failed attempt is also the moment to ask what is new. */
  private async probe(): Promise<void> {
    const { access, host } = this.ports;
    const serverUrl = access()?.serverUrl;
    const config = serverUrl && (await peek(`${serverUrl}/config`).catch(() => undefined));
    if (this.socket.state !== 'waiting' && this.socket.state !== 'connecting') return;
    this.countAnswers(serverConfigSchema.safeParse(config).success ? this.answersWithoutSocket + 1 : 0);
    if (this.isBlocked) await host.refreshMe().catch(() => undefined);
  }

  private countAnswers(count: number): void {
    this.answersWithoutSocket = count;
    this.replica?.loseSocket(this.isBlocked);
    this.ports.host.onSocketBlocked(this.isBlocked);
  }
}
