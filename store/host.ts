import { reportError } from '@/services/crash-reports';
import type { Host } from '@/services/create-services';

import type { AppDispatch, RootState } from '.';
import { adoptMe, expireSession, refreshMe } from './account/account';
import { ownTapStored, selectMe, selectOwner, statusChanged, streakChanged, tapDelivered } from './account/session';
import { arrived } from './alerts/arrivals';
import { TAGS, api } from './api';
import { selectLocked } from './privacy/lock';
import { connectionChanged } from './space/connection';
import { spaceChanged } from './space/space';
import { tapsHeld } from './space/taps';

/** Joins the services, which know nothing of Redux, to the store. */
export function createHost(dispatch: AppDispatch, getState: () => RootState): Host {
  return {
    access() {
      const { serverUrl, account, token } = getState().session;
      return serverUrl && (token || !account) ? { serverUrl, token: token ?? undefined } : null;
    },
    owner: () => selectOwner(getState()),
    me: () => selectMe(getState()),
    isLocked: () => selectLocked(getState()),
    refreshMe: () => dispatch(refreshMe()),
    onTokenRefused: (token) => void dispatch(expireSession(token)),
    onState: (socket) => dispatch(connectionChanged({ socket })),
    onOffline: (offline) => dispatch(connectionChanged({ offline })),
    onSocketBlocked: (socketBlocked) => dispatch(connectionChanged({ socketBlocked })),
    onMe(me) {
      dispatch(adoptMe(me));
      dispatch(api.util.invalidateTags([...TAGS]));
    },
    onStreak: (streak) => dispatch(streakChanged(streak)),
    onOwnTap: (tap) => dispatch(ownTapStored(tap)),
    onDelivered: (receipt) => dispatch(tapDelivered(receipt)),
    onStatus: (change) => dispatch(statusChanged(change)),
    onMilestone: (milestone) =>
      dispatch(arrived({ id: `${milestone.kind}-${milestone.value}`, type: 'milestone', milestone })),
    onWrites: (writes) => dispatch(spaceChanged({ writes })),
    onSummary: (summary) => dispatch(spaceChanged({ summary })),
    onCaughtUp: (caughtUp) => dispatch(spaceChanged({ caughtUp })),
    onTapsHeld: (until) => dispatch(tapsHeld(until)),
    onError: reportError,
  };
}
