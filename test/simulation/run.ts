import { parseArgs } from 'node:util';

import * as z from 'zod';

import { report, simulate } from './simulate';
import { startServer } from '../support/server';

const count = z.coerce.number().int().nonnegative();
const optionsSchema = z.object({ taps: count.min(1).default(300), kills: count.default(3), seed: count.default(1) });

async function main() {
  const { values } = parseArgs({
    options: { taps: { type: 'string' }, kills: { type: 'string' }, seed: { type: 'string' } },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  const server = await startServer();
  const kill = { name: 'server kill -9', fire: () => server.kill().then(() => server.restart()) };
  try {
    return report(await simulate({ ...options, servers: [server], faults: Array(options.kills).fill(kill) }));
  } finally {
    await server.remove();
  }
}

main().then(
  (passed) => process.exit(passed ? 0 : 1),
  (error) => {
    console.error(error);
    process.exit(2);
  },
);
