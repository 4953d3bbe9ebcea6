import { identify, type Caller } from '../lib/accounts/sessions';
import { Batcher } from '../lib/batcher';
import type { Services } from '../lib/resources';
import { loadOverviews, loadSessionStates, type Overview, type SessionState } from '../lib/space/overview';
import type { TapCommitter } from '../lib/taps/committer';

/** What all sockets share. Their reads are batched too, so that everyone can reconnect at once. */
export type SocketContext = {
  services: Services;
  taps: TapCommitter;
  callers: Batcher<string, Caller | undefined>;
  overviews: Batcher<string, Overview | undefined>;
  sessionStates: Batcher<string, SessionState | undefined>;
};

export function createSocketContext(services: Services, taps: TapCommitter): SocketContext {
  return {
    services,
    taps,
    callers: new Batcher((tokens) => identify(services, tokens)),
    overviews: new Batcher((userIds) => loadOverviews(services, userIds)),
    sessionStates: new Batcher((sessionIds) => loadSessionStates(services, sessionIds)),
  };
}
