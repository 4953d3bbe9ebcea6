import { workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

import type { Checkpoint, CheckpointMode } from './lib/database/journal-keeper';
import { sqliteFile } from './lib/database/sqlite';
import type { Settings } from './lib/hosting/settings';
import { answerQuestions } from './lib/thread';

// It never waits for a reader, such as a backup: writers would wait with it.
const connection = new Sqlite(sqliteFile((workerData as Settings).dataDir), { timeout: 0 });

function checkpoint(mode: CheckpointMode): Checkpoint | undefined {
  try {
    return (connection.pragma(`wal_checkpoint(${mode})`) as Checkpoint[])[0];
  } catch {
    return undefined;
  }
}

await answerQuestions(checkpoint, () => connection.close());
