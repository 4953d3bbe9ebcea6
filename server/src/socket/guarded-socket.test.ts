import { expect, test } from 'vitest';

import { BEAT_MS, GuardedSocket } from './guarded-socket';

/** What the heartbeat does to a socket over two minutes. */
function heartbeatOf({ inBackground, answers }) {
  const happened = [];
  let seconds = 0;
  const socket = new GuardedSocket({
    ping() {
      happened.push(`ping at ${seconds}`);
      if (answers) socket.notePong();
    },
    terminate() {
      happened.push(`dropped at ${seconds}`);
      seconds = Infinity;
    },
  });
  socket.inBackground = inBackground;
  while ((seconds += BEAT_MS / 1000) <= 120) socket.beat();
  return happened;
}

test('a silent socket is pinged after 20 s and dropped after 40', () => {
  expect(heartbeatOf({ inBackground: false, answers: false })).toEqual(['ping at 20', 'dropped at 40']);
});

test('a background socket is pinged every 45 s, and dropped only after as long again', () => {
  expect(heartbeatOf({ inBackground: true, answers: true })).toEqual(['ping at 45', 'ping at 90']);
  expect(heartbeatOf({ inBackground: true, answers: false })).toEqual(['ping at 45', 'dropped at 90']);
});
