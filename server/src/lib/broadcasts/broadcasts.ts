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

export function milestoneBroadcasts(milestones: NumberedMilestone[]): Broadcast[] {
  return milestones.flatMap(({ memberIds, coupleId, seq, kind, value, reachedAt }) => {
    const frame: ServerFrame = { type: 'milestone', seq, milestone: { kind, value, reachedAt: toIso(reachedAt) } };
    return memberIds.map((userId) => ({ type: 'frame', userId, coupleId, frame }));
  });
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

  changed(userIds: string[]): void {
    this.publish(userIds.map((userId) => ({ type: 'changed', userId })));
  }
}
