import type { RequestListener, Server } from 'node:http';
import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Response } from 'express';
import pLimit from 'p-limit';

import type { CallQueues } from '../lib/limits/call-queues';
import { ignore } from '../lib/values';

/** Frees the place of a call whose link has died. */
const SILENCE_MS = 30_000;

function oneATurn<Args extends unknown[]>(handle: (...args: Args) => void): (...args: Args) => void {
  const inOrder = pLimit(1);
  return (...args) => void inOrder(() => nextTurn()).then(() => handle(...args));
}

/**
 * Takes up one new connection and one request at each turn of the event loop, so that sockets are read between any two
 * of a flood. Left alone, Node sets up and parses all that it has accepted in one go.
 */
export function serveInTurn(listener: Server, app: RequestListener): void {
  const setUp = listener.listeners('connection');
  const takeUp = oneATurn((socket: Socket) => {
    if (!socket.destroyed) for (const step of setUp) step.call(listener, socket);
  });
  listener
    .removeAllListeners('connection')
    .on('connection', (socket) => takeUp(socket.on('error', ignore)))
    .on('request', oneATurn(app));
}

/** Resolves when the call may start, and never if its caller has left by then. */
export function waitInQueue(queues: CallQueues, caller: string, response: Response): Promise<void> {
  return new Promise((resolve) =>
    queues.join(caller, (over) => {
      if (response.closed || response.req.socket.destroyed) return over();
      // A reply that is queued behind another on its connection is never told that the connection has closed.
      const { socket } = response.req;
      const end = (): void => {
        response.off('close', end);
        socket.off('close', end);
        over();
      };
      response.setTimeout(SILENCE_MS).once('close', end);
      if (!response.socket) socket.once('close', end);
      resolve();
    }),
  );
}
