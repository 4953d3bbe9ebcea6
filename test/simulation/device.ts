import { setImmediate as nextTurn } from 'node:timers/promises';

import type { FaultyProxy } from './faulty-proxy';
import type { Me, TimelineEvent } from '../../contract/records';
import { Http } from '../../services/api/http';
import type { Row } from '../../services/storage/database';
import { DeviceStorage } from '../../services/storage/device-storage';
import { sqliteDatabase } from '../../services/storage/sqlite-database';
import { Clock } from '../../services/sync/clock';
import { layOver, toEntry } from '../../services/sync/entry';
import type { Audience, News } from '../../services/sync/inbox';
import type { Summary } from '../../services/sync/summary';
import { Sync, type SyncHost } from '../../services/sync/sync';
import type { Content, Write } from '../../services/sync/write';
import { connectSqlite } from '../native/fakes/sqlite-connection';
import { photoForm } from '../native/fakes/upload';

/** `saved` stays false if the app was killed in the instant before the write reached its disk. */
export type Act = Content & { clientId: string; at: number; saved: boolean };

const ignore = () => undefined;

/** One phone: the app's own sync and storage code, with a record of all that its user did and saw. */
export class Device {
  partnersDevices: Device[] = [];
  readonly acts: Act[] = [];
  /** Client ids that were played, and those that were played or raised as a notification. */
  readonly played: string[] = [];
  readonly announced = new Set<string>();
  /** Announced only as part of a count. */
  unnamed = 0;
  readonly violations: string[] = [];
  writes: readonly Write[] = [];
  summary?: Summary;
  clockErrorMs = 0;

  /** The ids of the entries in every statement that has stored any. */
  private readonly stored = new Set<string>();
  private watching = true;
  private app?: { sync: Sync; clock: Clock; kill(): void };

  constructor(
    readonly proxy: FaultyProxy,
    private readonly token: string,
    readonly me: Me,
    private readonly file: string,
  ) {}

  async launch(offset = 0) {
    let alive = true;
    const complain = (what: unknown) => void (alive && this.violations.push(String(what)));
    const connection = connectSqlite(this.file);
    const runAsync = async (sql: string, values: unknown[]) => {
      // A phone's writes take time, and a kill may fall between any two.
      await nextTurn();
      await connection.runAsync(sql, values);
      if (sql.includes('INTO entries')) for (const { key } of JSON.parse(String(values[0]))) this.stored.add(key);
    };
    const storage = new DeviceStorage(sqliteDatabase(async () => ({ ...connection, runAsync })));
    const clock = new Clock({ wall: () => Date.now() + this.clockErrorMs, steady: () => performance.now() });
    clock.offset = offset;
    const target = { serverUrl: this.proxy.url, token: this.token };
    const access = () => (alive ? target : null);
    const onTokenRefused = () => complain('A good token was refused');
    const http = new Http({ access, owner: () => this.me.user.id, onTokenRefused });
    const refreshMe = async () => sync.hear(await http.call('GET /me'));
    const host = { ...this.listeners(), refreshMe, onTokenRefused, onError: complain };
    const sync: Sync = new Sync({ storage, clock, http, access, photoForm, audience: this.audience(), host });

    await storage.handTo({ me: this.me, clockOffset: offset });
    sync.enter(this.me);
    sync.socket.setBackground(!this.watching);
    sync.socket.connectTo(target);
    const kill = () => {
      alive = false;
      void connection.closeAsync();
      this.proxy.cut();
      sync.enter(null);
      sync.socket.connectTo(null);
    };
    this.app = { sync, clock, kill };
  }

  kill() {
    this.app?.kill();
    this.app = undefined;
  }

  async restart() {
    if (!this.app) return;
    const { offset } = this.app.clock;
    this.kill();
    await this.launch(offset);
  }

  /** False if the app is starting. */
  write(clientId: string, content: Content, photo?: Row<'photos'>) {
    const { app } = this;
    if (!app?.sync.replica) return false;
    const act = { ...content, clientId, at: Date.now(), saved: false };
    this.acts.push(act);
    app.sync.replica.outbox.add(clientId, content, photo).then(() => (act.saved = this.app === app), ignore);
    return true;
  }

  markRead() {
    if (this.watching && this.summary) void this.app?.sync.replica?.markRead(this.summary.cursor);
  }

  /** All that is stored, newest first. */
  async events(): Promise<TimelineEvent[]> {
    const page = await this.app?.sync.replica?.reader.page({}, 1_000_000, this.me.user.timeZone).catch(ignore);
    return page && !page.more ? page.events : [];
  }

  /** The user's own memories as the timeline shows them, queued ones included. */
  async ownMemories() {
    const { id: userId, timeZone } = this.me.user;
    const entries = layOver((await this.events()).map(toEntry), this.writes, { userId, timeZone });
    return entries.flatMap((entry) => (entry.type === 'memory' && entry.actorId === userId ? entry.memory : []));
  }

  setWatching(watching: boolean) {
    this.watching = watching;
    this.app?.sync.socket.setBackground(!watching);
    if (!watching) return;
    this.wake();
    void this.app?.sync.replica?.inbox.announce();
  }

  wake() {
    this.app?.sync.socket.wake();
  }

  private audience(): Audience {
    const note = ({ items, count }: News) => {
      items.forEach(({ clientId }) => this.announced.add(clientId));
      this.unnamed += count - items.length;
    };
    return {
      isWatching: () => this.watching,
      canNotify: async () => true,
      notify: async (news) => note(news),
      show: (news) => {
        note(news);
        this.played.push(...news.items.map(({ clientId }) => clientId));
      },
    };
  }

  private listeners(): Omit<SyncHost, 'refreshMe' | 'onTokenRefused' | 'onError'> {
    return {
      isLocked: () => false,
      onWrites: (writes) => void (this.writes = writes),
      onSummary: (summary) => void (this.summary = summary),
      onDelivered: ({ id }) => {
        if (!this.partnersDevices.some(({ stored }) => stored.has(id)))
          this.violations.push(`Delivered too early: ${id}`);
      },
      onCaughtUp: ignore,
      onMe: ignore,
      onMilestone: ignore,
      onOffline: ignore,
      onOwnTap: ignore,
      onSocketBlocked: ignore,
      onState: ignore,
      onStatus: ignore,
      onStored: ignore,
      onStreak: ignore,
      onTapsHeld: ignore,
    };
  }
}
