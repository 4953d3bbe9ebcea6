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

export function createSocketContext(resources: Resources, taps: TapCommitter): SocketContext {
  return {
    resources,
    taps,
    backlogPacer: new BacklogPacer(),
    callers: new Batcher((tokens) => identify(resources, tokens)),
    overviews: new Batcher((userIds) => loadOverviews(resources, userIds)),
    sessionStates: new Batcher((sessionIds) => loadSessionStates(resources, sessionIds)),
  };
}
