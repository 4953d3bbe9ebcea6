import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { accountApi } from '@/store/account/account-api';
import { until } from '@/test/native/app';
import { cleanUp } from '@/test/native/clean-up';
import { anaOnHerPhone } from '@/test/native/world';

import { reportFailedCall, setCrashReports } from './crash-reports';

/** The preset's fetch needs a phone. */
function fetchThroughNode(url: string, { method, headers, body }: any) {
  return new Promise((resolve, reject) => {
    const respond = ({ statusCode }: any) => resolve({ status: statusCode, headers: new Map() });
    request(url, { method, headers, agent: false }, (reply) => respond(reply.resume()))
      .on('error', reject)
      .end(body);
  });
}

async function startSink() {
  const bodies: string[] = [];
  const sink = createServer(async (incoming, reply) => reply.end(void bodies.push(await text(incoming))));
  await once(sink.listen(0, '127.0.0.1'), 'listening');
  cleanUp(() => sink.close());
  cleanUp(() => setCrashReports(null, ''));
  const events = () => bodies.map((body) => JSON.parse(body.split('\n')[2]!));
  return { bodies, events, dsn: `http://key@127.0.0.1:${(sink.address() as AddressInfo).port}/1` };
}

const crashed = jest.fn();

// Importing Sentry starts an interval that nothing stops.
const intervals = jest.spyOn(globalThis, 'setInterval');
afterAll(() => intervals.mock.results.forEach(({ value }) => clearInterval(value)));

beforeAll(() => {
  Object.assign(globalThis, { fetch: fetchThroughNode });
  ErrorUtils.setGlobalHandler(crashed);
});

test('without a DSN, Sentry is not even loaded', async () => {
  await anaOnHerPhone();
  reportFailedCall('GET /me', 500);
  expect(globalThis).not.toHaveProperty('__SENTRY__');
});

test('unhandled errors and failed calls are sent, without a word of what is private', async () => {
  const { bodies, events, dsn } = await startSink();
  const { app, ana, proxy } = await anaOnHerPhone({ env: { SENTRY_DSN: dsn }, ana: { name: 'Anastasia' } });
  await until(() => ErrorUtils.getGlobalHandler() !== crashed);
  const { token } = app.store.getState().session;

  proxy.setReachable(false);
  await app.dispatch(accountApi.endpoints.updateMe.initiate({ displayName: 'Sweetheart' }));
  await app.dispatch(accountApi.endpoints.updateMe.initiate({ displayName: 'Sweetheart' }));
  await app.dispatch(accountApi.endpoints.signOutDevice.initiate('Ab3_private'));
  const error = new TypeError(`Can't read "Meet me in Lisbon" from ${ana.email}\n    with ${token}`);
  ErrorUtils.getGlobalHandler()(error, false);

  await until(() => events().some((event) => event.exception) && bodies.join().includes('/devices/'));
  const messages = events().map((event) => event.message);
  expect(messages.filter((message) => message === 'PUT /me failed: no answer')).toHaveLength(1);
  expect(messages).toContain('DELETE /devices/:id failed: no answer');
  const [exception] = events().find((event) => event.exception).exception.values;
  expect(exception).toMatchObject({ type: 'TypeError' });
  expect(exception.stacktrace.frames).toContainEqual(expect.objectContaining({ lineno: expect.any(Number) }));
  for (const secret of ['Anastasia', 'Sweetheart', 'Lisbon', 'Ab3_private', ana.email, ana.id, token!]) {
    expect(bodies.join()).not.toContain(secret);
  }
});
