import type { ServerFrame } from '@couples/contract/frames';

import type { NumberedMilestone } from '../space/ledger';
import { toIso } from '../values';

/** What one user's sockets must hear of, on whichever server they are. Published only after the commit. */
export type Broadcast = { userId: string } &
  /** `origin` is the socket that sent the tap or the marks, which is not told. */
  (
    | { type: 'frame'; coupleId: string; frame: ServerFrame; origin?: string }
    /** The user's `Me` is no longer what their sockets last sent. */
    | { type: 'changed' }
    | { type: 'revoked'; sessionId: string }
  );

export function frameBroadcasts(userIds: string[], coupleId: string, frame: ServerFrame): Broadcast[] {
  return userIds.map((userId) => ({ type: 'frame', userId, coupleId, frame }));
}

export function milestoneBroadcasts(milestones: NumberedMilestone[]): Broadcast[] {
  return milestones.flatMap(({ memberIds, coupleId, seq, kind, value, reachedAt }) =>
    frameBroadcasts(memberIds, coupleId, {
      type: 'milestone',
      seq,
      milestone: { kind, value, reachedAt: toIso(reachedAt) },
    }),
  );
}

export class Broadcasts {
  /** This server's sockets. */
  deliverHere: (broadcast: Broadcast) => void = () => {};
  /** Other servers' sockets. */
  forward: (broadcast: Broadcast) => void = () => {};

  publish(broadcasts: Broadcast[]): void {
    for (const broadcast of broadcasts) {
      this.deliverHere(broadcast);
      this.forward(broadcast);
    }
  }

  tell(userIds: string[], coupleId: string, frame: ServerFrame): void {
    this.publish(frameBroadcasts(userIds, coupleId, frame));
  }

  changed(userIds: string[]): void {
    this.publish(userIds.map((userId) => ({ type: 'changed', userId })));
  }
}
