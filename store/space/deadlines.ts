import { TAP_LIMIT } from '@/contract/limits';

import type { AppStore, RootState } from '..';
import { refreshMe } from '../account/account';
import { selectOnline } from './connection';
import { selectClockOffset, selectStreak, selectUser, timePassed } from '../account/session';
import { restChanged, selectRestUntil } from './taps';
import { type Stop, after, watch } from '../watch';

/** Timers stand still while a device sleeps, so a long wait is taken in steps. */
const STEP_MS = 30_000;

/** The couple's midnight or the end of premium, whichever is first, by the phone's clock. */
function selectNextDeadline(state: RootState): number {
  const user = selectUser(state);
  const instants = [selectStreak(state)?.dayEndsAt, user?.isPremium && user.premiumUntil];
  return Math.min(...instants.map((instant) => (instant ? Date.parse(instant) : Infinity))) - selectClockOffset(state);
}

/** Goes by the phone's clock at once, and then asks the server, in case that clock has just been set. */
export function checkDeadlines({ dispatch, getState }: AppStore): void {
  if (Date.now() >= selectNextDeadline(getState())) {
    dispatch(timePassed(Date.now() + selectClockOffset(getState())));
  }
  if (selectOnline(getState())) dispatch(refreshMe()).catch(() => undefined);
}

function waitFor(deadline: number, store: AppStore): Stop {
  let cancel: Stop;
  const step = (): void => {
    cancel = after(Math.min(deadline - Date.now(), STEP_MS), () =>
      Date.now() < deadline ? step() : checkDeadlines(store),
    );
  };
  step();
  return () => cancel();
}

/** What changes with time alone. */
export function watchDeadlines(store: AppStore): Stop[] {
  return [
    watch(store, selectNextDeadline, (deadline) => (deadline === Infinity ? undefined : waitFor(deadline, store))),
    watch(store, selectRestUntil, (restUntil) =>
      restUntil === null ? undefined : after(TAP_LIMIT.restMs, () => store.dispatch(restChanged(null))),
    ),
  ];
}
