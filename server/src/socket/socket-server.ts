import type { Server } from 'node:http';

import { CLOSE_CODE, SOCKET_PATH } from '@couples/contract/frames';
import { WebSocketServer, type WebSocket } from 'ws';

import { log } from '../lib/log';
import type { Resources } from '../lib/resources';
import type { TapCommitter } from '../lib/taps/committer';
import { ignore } from '../lib/values';
import { auditFeeds } from './audit';
import { Connection } from './connection';
import { createSocketContext, type SocketContext } from './context';
import { BEAT_MS, GuardedSocket } from './guarded-socket';
import { Roster } from './roster';

const MAX_FRAME_BYTES = 64 * 1024;
/** Sockets take their beat in shifts, so that many of them never stall the taps. */
const SHIFTS = 50;

export class SocketServer {
  private readonly context: SocketContext;
  private readonly roster = new Roster();
  private readonly shifts = Array.from({ length: SHIFTS }, () => new Set<Connection>());
  private readonly server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
    clientTracking: false,
  });
  private readonly timer = setInterval(() => this.beatNextShift(), BEAT_MS / SHIFTS);
  private accepted = 0;
  private beats = 0;
  private draining = false;

  constructor(http: Server, resources: Resources, taps: TapCommitter) {
    this.context = createSocketContext(resources, taps);
    resources.broadcasts.deliverHere = (broadcast) => this.roster.deliver(broadcast);
    http.on('upgrade', (request, socket, head) => this.server.handleUpgrade(request, socket, head, this.accept));
  }

  /** Tells every socket its `Me` again, on which the app fetches what it may have missed. */
  refreshEveryone(): void {
    this.roster.refreshEveryone();
  }

  /** Takes no more frames, answers those that it has, and sends the apps off to reconnect. */
  async drain(): Promise<void> {
    this.draining = true;
    clearInterval(this.timer);
    this.server.close();
    await this.context.taps.idle();
    await new Promise(setImmediate);
    this.eachSocket((socket) => socket.close(CLOSE_CODE.tryAgain, 'Restarting'));
  }

  terminateAll(): void {
    this.eachSocket((socket) => socket.terminate());
  }

  private eachSocket(action: (socket: GuardedSocket) => void): void {
    for (const shift of this.shifts) for (const { socket } of shift) action(socket);
  }

  private readonly accept = (wire: WebSocket): void => {
    const socket = new GuardedSocket(wire);
    const connection = new Connection(this.context, this.roster, socket);
    const shift = this.shifts[this.accepted++ % SHIFTS];
    shift?.add(connection);

    const admit = (): boolean => socket.admit();
    wire.on('message', (data: Buffer) => {
      if (admit() && !this.draining) connection.receive(data.toString());
    });
    wire.on('ping', admit).on('pong', () => socket.notePong());
    // ws closes the socket itself, with the code that says what was wrong.
    wire.on('error', ignore);
    wire.on('close', () => {
      shift?.delete(connection);
      connection.closed();
    });
  };

  private beatNextShift(): void {
    const shift = [...(this.shifts[this.beats++ % SHIFTS] ?? [])];
    for (const connection of shift) connection.beat();
    if (!this.context.resources.settings.databaseUrl) return;
    auditFeeds(
      this.context,
      shift.flatMap(({ feed }) => feed ?? []),
    ).catch((error: unknown) => log.debug({ error }, "Couldn't check sockets against the database"));
  }
}
