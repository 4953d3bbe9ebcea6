import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { callServer } from './http';
import { isRefusedForGood, isUnanswered } from './problem';

async function problemOf(status: number, body: string, headers = {}) {
  const server = createServer((_, reply) => reply.writeHead(status, { connection: 'close', ...headers }).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const problem = await callServer({ serverUrl }, 'GET /config').catch((error) => error);
  server.close();
  return problem;
}

test("a proxy's 413 names the proxy, and is final", async () => {
  const problem = await problemOf(413, '<h1>Request Entity Too Large</h1>');
  expect([problem.message, isRefusedForGood(problem)]).toEqual([expect.stringMatching(/proxy.*upload limit/), true]);
});

test.each([429, 503])("a %i keeps the server's words, and may be tried again after its Retry-After", async (status) => {
  const problem = await problemOf(status, '{"code":"any","message":"The mail server is down"}', { 'retry-after': '7' });
  expect(problem).toMatchObject({ message: 'The mail server is down', retryAfterMs: 7000 });
  expect([isRefusedForGood(problem), isUnanswered(problem)]).toEqual([false, false]);
});

test("a proxy's 504 says nothing of whether the call took effect", async () => {
  expect(isUnanswered(await problemOf(504, '<h1>Gateway Timeout</h1>'))).toBe(true);
});
