import { setImmediate } from 'node:timers/promises';

import { identify, type Caller } from '../lib/accounts/sessions';
import { Batcher } from '../lib/batcher';
import type { Resources } from '../lib/resources';
import { loadOverviews, loadSessionStates, type Overview, type SessionState } from '../lib/space/overview';
import type { TapCommitter } from '../lib/taps/committer';
import { BacklogPacer } from './backlog-pacer';

/** What all sockets share. Their reads are batched too, so that everyone can reconnect at once. */
export type SocketContext = {
  resources: Resources;
  taps: TapCommitter;
  backlogPacer: BacklogPacer;
  callers: Batcher<string, Caller | undefined>;
  overviews: Batcher<string, Overview | undefined>;
  sessionStates: Batcher<string, SessionState | undefined>;
};

/** A few milliseconds' work. */
const READS_A_BATCH = 32;

/** SQLite answers without leaving the event loop, so sockets are let in between two batches. */
function batchedRead<Result>(read: (keys: string[]) => Promise<Result[]>): Batcher<string, Result> {
  return new Batcher(async (keys) => read(await setImmediate(keys)), { maxSize: READS_A_BATCH });
}

export function createSocketContext(resources: Resources, taps: TapCommitter): SocketContext {
  return {
    resources,
    taps,
    backlogPacer: new BacklogPacer(),
    callers: batchedRead((tokens) => identify(resources, tokens)),
    overviews: batchedRead((userIds) => loadOverviews(resources, userIds)),
    sessionStates: batchedRead((sessionIds) => loadSessionStates(resources, sessionIds)),
  };
}
