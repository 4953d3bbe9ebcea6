import { setImmediate as nextTurn } from 'node:timers/promises';

import type { RequestHandler, Response } from 'express';
import pLimit from 'p-limit';

import type { CallQueues } from '../lib/limits/call-queues';

/** Frees the place of a call whose link has died. */
const SILENCE_MS = 30_000;

/** Lets one request in at each turn of the event loop, so that sockets are read between any two of a flood. */
export function oneAtATime(): RequestHandler {
  const inOrder = pLimit(1);
  return (_request, _response, next) => inOrder(() => nextTurn()).then(next);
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
