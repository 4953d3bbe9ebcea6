/** Runs the server suite on MariaDB and Redis, then the fault simulation across two servers while each part is killed. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { report, simulate } from '../simulation/simulate';
import { startMariadb, startRedis } from '../support/cluster';
import { startTwoServers } from '../support/server';
import { sleep } from '../support/wait';

const OUTAGE_MS = 2000;

const { values: options, positionals: testFiles } = parseArgs({
  allowPositionals: true,
  options: {
    taps: { type: 'string', default: '1000' },
    rounds: { type: 'string', default: '2' },
    seed: { type: 'string', default: '1' },
  },
});

async function runServerSuite(mysqlUrl, redisUrl) {
  const env = { ...process.env, TEST_MYSQL_URL: mysqlUrl, TEST_REDIS_URL: redisUrl };
  const files = testFiles.length > 0 ? testFiles : ['server/test'];
  const vitest = spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...files], {
    env,
    stdio: 'inherit',
  });
  const [status] = await once(vitest, 'close');
  return status === 0;
}

async function runSimulation(mariadb, redis) {
  const servers = await startTwoServers(mariadb.url, redis.url);
  const parts = { 'first server': servers[0], Redis: redis, 'second server': servers[1], MariaDB: mariadb };
  const round = Object.entries(parts).map(([name, part]) => ({
    name: `kill -9 ${name}`,
    async fire() {
      await part.kill();
      await sleep(OUTAGE_MS);
      await part.start();
    },
  }));
  try {
    const faults = Array(Number(options.rounds)).fill(round).flat();
    return report(await simulate({ servers, faults, taps: Number(options.taps), seed: Number(options.seed) }));
  } finally {
    await Promise.all(servers.map((server) => server.remove()));
  }
}

async function main() {
  const [mariadb, redis] = await Promise.all([startMariadb(), startRedis()]);
  try {
    return (await runServerSuite(mariadb.url, redis.url)) && (await runSimulation(mariadb, redis));
  } finally {
    await Promise.all([mariadb.remove(), redis.remove()]);
  }
}

main().then((passed) => process.exit(passed ? 0 : 1));
