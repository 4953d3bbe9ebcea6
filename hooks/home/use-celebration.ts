import { useEffect, useState } from 'react';

import type { Milestone } from '@/contract/records';
import { ownerValue } from '@/services/storage/kept';
import type { RootState } from '@/store';
import { selectUser } from '@/store/account/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { keep, readKept } from '@/store/kept';
import { selectRecentMessages, selectSpaceLoaded, selectUnread } from '@/store/space/space';
import { selectLastTap } from '@/store/space/taps';

import { useIsLooking } from '../ui/use-is-looking';

/** The moments that this device is done with. */
const PAST_MOMENTS = ownerValue<string[]>('pastMoments');
const PAIRING = 'pairing';
const WELCOME = 'welcome';
const MOMENT_MS = 4000;

export function milestoneKey({ kind, value }: Milestone): string {
  return `${kind}-${value}`;
}

function selectIsNewcomer(state: RootState): boolean {
  const hasWritten = selectRecentMessages(state).some(({ actorId }) => actorId === selectUser(state)?.id);
  return selectSpaceLoaded(state) && !selectLastTap(state) && !hasWritten;
}

function adding(moment: string): (past: string[] | null) => string[] {
  return (past) => [...(past ?? []), moment];
}

type Celebration = {
  /** Names what is being celebrated right now. */
  moment: string | null;
  /** The unread ones, and one that was marked as read before it had its moment. */
  milestones: Milestone[];
  /** Until the user's first tap or message. */
  welcoming: boolean;
  dismissWelcome: () => void;
};

/** Gives pairing and each milestone one moment, when the user next looks at Home. */
export function useCelebration(): Celebration {
  const looking = useIsLooking();
  const dispatch = useAppDispatch();
  const isNewcomer = useAppSelector(selectIsNewcomer);
  const { milestones: unread } = useAppSelector(selectUnread);

  // Held here, since the next tap of a flurry, or a look at Timeline, marks a milestone as read.
  const [latest, setLatest] = useState<Milestone>();
  const newest = unread.at(-1);
  if (newest && newest !== latest) setLatest(newest);

  const [past, setPast] = useState<string[] | null>(null);
  const needsPast = past === null && (isNewcomer || !!latest);
  useEffect(() => {
    if (needsPast) void dispatch(readKept(PAST_MOMENTS)).then((kept) => setPast(kept ?? []));
  }, [dispatch, needsPast]);
  const isAhead = (moment: string): boolean => past !== null && !past.includes(moment);
  const welcoming = isNewcomer && isAhead(WELCOME);
  const owed = latest && isAhead(milestoneKey(latest)) ? [latest] : [];

  const due = [...owed.map(milestoneKey), ...(welcoming && isAhead(PAIRING) ? [PAIRING] : [])];
  const moment = (looking && due[0]) || null;
  useEffect(() => {
    if (!moment) return;
    const timer = setTimeout(() => setPast(adding(moment)), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [moment]);
  // A moment is stored as it begins, since the app is often closed before it ends.
  useEffect(() => {
    if (past && (moment || past.length > 0)) void dispatch(keep(PAST_MOMENTS, moment ? [...past, moment] : past));
  }, [dispatch, moment, past]);

  return {
    moment,
    milestones: unread.length > 0 ? unread : owed,
    welcoming,
    dismissWelcome: () => setPast(adding(WELCOME)),
  };
}
