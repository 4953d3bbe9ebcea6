import type { ServerFrame } from '@couples/contract/frames';
import type { Streak, Tap } from '@couples/contract/records';

import type { CoupleMilestone } from '../space/ledger';
import { toIso } from '../values';

/** What one user's sockets must hear of, on whichever server they are. Published only after the commit. */
export type Notice = { userId: string } & (
  | { type: 'frame'; coupleId: string; frame: ServerFrame }
  /** `origin` is the socket that sent the tap, which gets `tap.accepted` instead. */
  | { type: 'tap'; coupleId: string; number: number; tap: Tap; streak: Streak; origin: string }
  /** The user's `Me` is no longer what their sockets last sent. */
  | { type: 'changed' }
  | { type: 'revoked'; sessionId: string }
);

export function frameNotices(userIds: string[], coupleId: string, frame: ServerFrame): Notice[] {
  return userIds.map((userId) => ({ type: 'frame', userId, coupleId, frame }));
}

export function milestoneNotices(milestones: CoupleMilestone[]): Notice[] {
  return milestones.flatMap(({ memberIds, coupleId, kind, value, reachedAt }) =>
    frameNotices(memberIds, coupleId, { type: 'milestone', milestone: { kind, value, reachedAt: toIso(reachedAt) } }),
  );
}

export class Notices {
  /** This server's sockets. */
  deliverHere: (notice: Notice) => void = () => {};
  /** Other servers' sockets. */
  forward: (notice: Notice) => void = () => {};

  publish(notices: Notice[]): void {
    for (const notice of notices) {
      this.deliverHere(notice);
      this.forward(notice);
    }
  }

  tell(userIds: string[], coupleId: string, frame: ServerFrame): void {
    this.publish(frameNotices(userIds, coupleId, frame));
  }

  changed(userIds: string[]): void {
    this.publish(userIds.map((userId) => ({ type: 'changed', userId })));
  }
}
