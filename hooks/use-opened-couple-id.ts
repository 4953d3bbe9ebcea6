import { useState } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectCouple } from '@/store/session';

/** The couple that an editor was opened in, so that what was written for one partner never reaches the next. */
export function useOpenedCoupleId(): string {
  const [coupleId] = useState(useAppSelector((state) => selectCouple(state)?.id ?? ''));
  return coupleId;
}
