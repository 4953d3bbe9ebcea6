import type { ServerFrame } from '@/contract/frames';
import { toProblem } from '@/services/api/problem';

import { frameReceived } from './connection';
import { adoptMe } from '../account/account';
import { TAGS, type Tag } from '../api';
import { arrived } from '../alerts/arrivals';
import { outdated } from '../refetch';
import {
  ownTapStored,
  selectAccount,
  selectUser,
  statusChanged,
  streakChanged,
  tapDelivered,
} from '../account/session';
import type { AppThunk } from '../thunk';

const HISTORY: Tag[] = ['Timeline', 'Stats'];
const RETRY_MS = 5000;

/** The socket replays taps but not messages. The inbox knows which of these it has announced before. */
function announceMissedMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http, link }) => {
    const { space } = link;
    const account = selectAccount(getState());
    if (!space || !account || link.socket.state !== 'online') return;
    try {
      const { events } = await http.call('GET /timeline', { query: { type: 'message' } });
      const messages = events
        .flatMap((event) => (event.type === 'message' ? [event.message] : []))
        .filter(({ senderId, sentAt }) => senderId !== space.userId && sentAt >= account.signedInAt);
      space.inbox.receiveMessages(messages.reverse());
    } catch (error) {
      if (toProblem(error).kind === 'unreachable') setTimeout(() => dispatch(announceMissedMessages()), RETRY_MS);
    }
  };
}

/** Brings the state up to date. Playing and acknowledging what the partner sent is the inbox's job. */
export function applyFrame(frame: ServerFrame): AppThunk {
  return (dispatch, getState, { link }) => {
    dispatch(frameReceived(frame));
    switch (frame.type) {
      case 'ready':
      case 'partner':
      case 'pair.joined':
      case 'pair.dissolved':
        dispatch(adoptMe(frame.me));
        void dispatch(announceMissedMessages());
        return void dispatch(outdated(TAGS));
      case 'tap':
      case 'tap.accepted':
        if (frame.type === 'tap' && frame.more) return;
        if (frame.tap.senderId === selectUser(getState())?.id) dispatch(ownTapStored(frame.tap));
        dispatch(streakChanged(frame.streak));
        break;
      case 'tap.delivered':
        return void dispatch(tapDelivered(frame));
      case 'tap.refused':
        // The couple has ended without our hearing of it.
        if (frame.code === 'forbidden') void Promise.resolve().then(() => link.socket.reconnect());
        return;
      case 'message':
        dispatch(streakChanged(frame.streak));
        break;
      case 'status':
        dispatch(statusChanged(frame));
        break;
      case 'milestone': {
        const { milestone } = frame;
        dispatch(arrived({ id: `${milestone.kind}-${milestone.value}`, type: 'milestone', milestone }));
      }
    }
    dispatch(outdated(HISTORY));
  };
}
