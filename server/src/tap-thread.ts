import { parentPort, workerData, type MessagePort } from 'node:worker_threads';

import { Database } from './lib/database/database';
import type { Settings } from './lib/hosting/settings';
import { commitGroup, type Group } from './lib/taps/group';

const port = parentPort as MessagePort;
const db = await Database.open(workerData as Settings);

port.on('message', async (group: Group | null) => {
  if (group) return port.postMessage(await commitGroup(db, group));
  await db.close();
  process.exit();
});
port.postMessage('ready');
