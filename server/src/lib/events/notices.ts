import type { ServerFrame } from '@couples/contract/frames';
import type { Streak, Tap } from '@couples/contract/records';

/** What one user's sockets must hear of, on whichever server they are. Published only after the commit. */
export type Notice = { userId: string } & (
  | { type: 'frame'; coupleId: string; frame: ServerFrame }
  /** `origin` is the socket that sent the tap, which gets `tap.accepted` instead. */
  | { type: 'tap'; coupleId: string; number: number; tap: Tap; streak: Streak; origin: string }
  /** The user's `Me` is no longer what their sockets last sent. */
  | { type: 'changed' }
  | { type: 'revoked'; sessionId: string }
);

export class Notices {
  private readonly local: ((notice: Notice) => void)[] = [];
  private forward: ((notice: Notice) => void) | undefined;

  listen(listener: (notice: Notice) => void): void {
    this.local.push(listener);
  }

  forwardTo(otherServers: (notice: Notice) => void): void {
    this.forward = otherServers;
  }

  publish(notice: Notice): void {
    this.deliverHere(notice);
    this.forward?.(notice);
  }

  deliverHere(notice: Notice): void {
    for (const listener of this.local) listener(notice);
  }

  tell(userIds: string[], coupleId: string, frame: ServerFrame): void {
    for (const userId of userIds) this.publish({ type: 'frame', userId, coupleId, frame });
  }

  changed(userIds: string[]): void {
    for (const userId of userIds) this.publish({ type: 'changed', userId });
  }
}
