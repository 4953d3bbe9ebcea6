import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { FaultyProxy } from './faulty-proxy';
import type { ServerFrame } from '../../contract/frames';
import type { Me, Tap, TapKind } from '../../contract/records';
import { allowTap } from '../../contract/tap-limit';
import { Clock } from '../../services/sync/clock';
import type { Audience, News } from '../../services/sync/inbox';
import { Link } from '../../services/sync/sync';
import { DeviceStorage } from '../../services/storage/device-storage';
import { sqliteDatabase } from '../../services/storage/sqlite-database';
import { connectSqlite } from '../native/fakes/sqlite-connection';

/** `saved` stays false if the app was killed in the instant before the tap reached its disk. */
export type Press = { clientId: string; at: number; saved: boolean };

const clientIds = ({ items }: News) => items.map(({ clientId }) => clientId);

function deliveredIn(frame: ServerFrame): string | undefined {
  if (frame.type === 'tap.delivered') return frame.clientId;
  const tap: Tap | null | undefined = 'tap' in frame ? frame.tap : 'me' in frame ? frame.me.couple?.lastTap : null;
  return tap?.deliveredAt ? tap.clientId : undefined;
}

/** One partner's phone: the app's own link and storage code, with a record of all that its user did and saw. */
export class Device {
  partner!: Device;
  readonly presses: Press[] = [];
  readonly played: string[] = [];
  /** Played, or raised as a notification. */
  readonly had = new Set<string>();
  readonly violations: string[] = [];
  /** Presses that a kill overtook on their way to the disk. */
  interrupted = 0;
  queued = 0;
  clockErrorMs = 0;

  private watching = true;
  private recent: number[] = [];
  private app?: { link: Link; clock: Clock; kill(): void };

  constructor(
    readonly proxy: FaultyProxy,
    private readonly token: string,
    private readonly me: Me,
    private readonly file: string,
  ) {}

  async launch(offset = 0) {
    let alive = true;
    const connection = connectSqlite(this.file);
    // A phone's writes take time, and a kill may fall between any two.
    const runAsync = (sql: string, values: unknown[]) => nextTurn().then(() => connection.runAsync(sql, values));
    const storage = new DeviceStorage(sqliteDatabase(async () => ({ ...connection, runAsync })));
    const clock = new Clock({ wall: () => Date.now() + this.clockErrorMs, steady: () => performance.now() });
    clock.offset = offset;
    const complain = (what: unknown) => void (alive && this.violations.push(String(what)));
    const link = new Link({
      storage,
      clock,
      audience: this.audience(),
      events: {
        onFrame: (frame) => this.checkDelivered(frame),
        onQueue: (queue) => void (this.queued = queue.length),
        onTokenRefused: () => complain('A good token was refused'),
        onError: complain,
        onState: () => undefined,
        onOffline: () => undefined,
        onStored: () => undefined,
      },
    });
    await storage.handTo({ me: this.me, clockOffset: offset, signedInAt: this.me.serverTime });
    link.enter(this.me);
    link.socket.connectTo({ serverUrl: this.proxy.url, token: this.token });
    const kill = () => {
      alive = false;
      void connection.closeAsync();
      this.proxy.cut();
      link.enter(null);
      link.socket.connectTo(null);
    };
    this.app = { link, clock, kill };
  }

  kill() {
    this.app?.kill();
    this.interrupted = this.presses.filter(({ saved }) => !saved).length;
    this.app = undefined;
  }

  async restart() {
    if (!this.app) return;
    const { offset } = this.app.clock;
    this.kill();
    await this.launch(offset);
  }

  /** False if the app is starting or the button rests. */
  press(kind: TapKind) {
    const { app } = this;
    const allowance = allowTap(this.recent, Date.now());
    if (!app || !allowance.allowed) return false;
    this.recent = allowance.recent;
    const press = { clientId: randomUUID(), at: Date.now(), saved: false };
    this.presses.push(press);
    void app.link.sendTap(press.clientId, kind).then(() => (press.saved = this.app === app));
    return true;
  }

  setWatching(watching: boolean) {
    this.watching = watching;
    if (watching) this.app?.link.space?.inbox.catchUp();
  }

  wake() {
    this.app?.link.socket.wake();
  }

  private audience(): Audience {
    const have = (news: News) => clientIds(news).forEach((clientId) => this.had.add(clientId));
    return {
      isWatching: () => this.watching,
      canNotify: async () => true,
      notify: async (news) => have(news),
      show: (news) => {
        have(news);
        this.played.push(...clientIds(news));
      },
    };
  }

  private checkDelivered(frame: ServerFrame) {
    const clientId = deliveredIn(frame);
    const own = this.presses.some((press) => press.clientId === clientId);
    if (clientId && own && !this.partner.had.has(clientId)) this.violations.push(`Delivered too early: ${clientId}`);
  }
}
