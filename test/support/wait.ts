import { setTimeout as sleep } from 'node:timers/promises';

export { sleep };

/** Polls until `read` gives something truthy, and returns it. */
export async function until<Value>(read: () => Value | Promise<Value>, what = String(read), timeoutMs = 20_000) {
  for (let waited = 0; waited < timeoutMs; waited += 10) {
    const value = await read();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
