import { workerData } from 'node:worker_threads';

import { openEngine } from './lib/database/open-engine';
import type { Settings } from './lib/hosting/settings';
import { commitGroup, type Group } from './lib/taps/group';
import { answerQuestions } from './lib/thread';

const engine = await openEngine(workerData as Settings);

await answerQuestions((group: Group) => commitGroup(engine, group), engine.close);
