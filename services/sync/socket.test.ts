import { until } from '@/test/native/app';
import { cleanUp } from '@/test/native/clean-up';
import { serverForTest } from '@/test/native/world';
import { signUp } from '@/test/support/person';

import { Socket } from './socket';
import { Patience } from './waits';

/** Only the socket's own timers are moved by hand. The network under it is real. */
async function connectedSocket() {
  const { server, proxy } = await serverForTest();
  const { token } = await signUp(server);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date', 'performance'] });
  cleanUp(() => jest.useRealTimers());
  const events = {
    onFrame: jest.fn(),
    onState: jest.fn(),
    onOffline: jest.fn(),
    onFailure: jest.fn(),
    onTokenRefused: jest.fn(),
  };
  const socket = new Socket(events, new Patience());
  cleanUp(() => socket.connectTo(null));
  socket.connectTo({ serverUrl: proxy.url, token });
  const untilState = (state: string) => until(() => socket.state === state, state);
  await untilState('online');
  return { socket, events, proxy, untilState };
}

test('an idle socket that falls silent is found within 45 seconds', async () => {
  const { events, proxy } = await connectedSocket();
  proxy.silence();
  jest.advanceTimersByTime(45_000);
  expect(events.onOffline).toHaveBeenCalledWith(true);
  expect(events.onState).toHaveBeenCalledWith('waiting');
});

test('an idle socket that answers is kept', async () => {
  const { socket, events, proxy } = await connectedSocket();
  const heard = jest.spyOn(JSON, 'parse');
  cleanUp(() => heard.mockRestore());
  for (let beat = 0; beat < 3; beat += 1) {
    heard.mockClear();
    jest.advanceTimersByTime(25_000);
    // Once by the proxy, and once by the socket.
    await until(() => heard.mock.calls.filter(([text]) => text === '{"type":"pong"}').length === 2);
  }
  expect([socket.state, proxy.socketsOpened, events.onOffline.mock.calls]).toEqual(['online', 1, []]);
});

test('waking finds a dead socket without waiting for the next beat', async () => {
  const { socket, proxy } = await connectedSocket();
  proxy.silence();
  socket.wake();
  jest.advanceTimersByTime(7000);
  expect(socket.state).toBe('waiting');
});

test('retries back off with jitter, up to 15 seconds', async () => {
  const { socket, proxy, untilState } = await connectedSocket();
  proxy.setReachable(false);
  const waits: number[] = [];
  while (waits.length < 12) {
    await untilState('waiting');
    let waited = 0;
    for (; socket.state === 'waiting'; waited += 10) jest.advanceTimersByTime(10);
    waits.push(waited);
  }
  expect(waits[0]).toBeLessThanOrEqual(500);
  const longest = waits.slice(5);
  expect(longest.filter((wait) => wait < 7500 || wait > 15_000)).toEqual([]);
  expect(new Set(longest).size).toBeGreaterThan(1);
});

test('a dead token is not the same as being offline', async () => {
  const { socket, events, proxy, untilState } = await connectedSocket();
  socket.connectTo({ serverUrl: proxy.url, token: 'revoked' });
  await untilState('needs-sign-in');
  jest.advanceTimersByTime(60_000);
  expect(events.onTokenRefused.mock.calls).toEqual([['revoked']]);
  expect([socket.state, events.onOffline.mock.calls]).toEqual(['needs-sign-in', []]);
});

test("a newer server's frames are ignored", async () => {
  const { socket, events, proxy } = await connectedSocket();
  events.onFrame.mockClear();
  proxy.onFrame = (frame) => void (frame.type === 'pong' && (frame.type = 'fireworks'));
  socket.wake();
  socket.send({ type: 'tap', clientId: 'not a UUID', coupleId: 'none', kind: 'hug', ageMs: 0 });
  await until(() => events.onFrame.mock.calls.length > 0);
  expect(events.onFrame.mock.calls).toMatchObject([[{ type: 'tap.refused' }]]);
});

test('on a link with a round trip of 8 seconds, the wait grows until the answer fits', async () => {
  const { socket, proxy, untilState } = await connectedSocket();
  const tap = { type: 'tap', clientId: 'any', coupleId: 'any', kind: 'hug', ageMs: 0 } as const;
  proxy.silence();
  socket.send(tap);
  jest.advanceTimersToNextTimer();
  expect(socket.state).toBe('waiting');

  const { now } = performance;
  cleanUp(() => (performance.now = now));
  proxy.onFrame = ({ type }) => void (type === 'hello' && (performance.now = () => now() + 8000));
  socket.reconnect();
  await untilState('online');
  proxy.silence();
  socket.send(tap);
  jest.advanceTimersByTime(16_000);
  expect(socket.state).toBe('online');
});

test('a background socket says so, sends no pings, and reconnects the first time without a timer', async () => {
  const { socket, proxy } = await connectedSocket();
  const sent: unknown[] = [];
  proxy.onFrame = (frame, direction) => void (direction === 'up' && sent.push(frame));
  socket.setBackground(true);
  jest.advanceTimersByTime(600_000);
  await until(() => sent.length > 0);
  proxy.cut();
  await until(() => sent.length > 1 && socket.state === 'online');
  expect(sent).toMatchObject([
    { type: 'presence', background: true },
    { type: 'hello', background: true },
  ]);
});
