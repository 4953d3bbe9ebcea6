import { useEffect, useState } from 'react';

import { ownerValue } from '@/services/storage/kept';
import { useAppDispatch } from '@/store/hooks';
import { keep, readKept } from '@/store/kept';

const CALENDAR_FOLDED = ownerValue<boolean>('calendarFolded');

/** Whether the user left the calendar folded on this device. Undefined until that has been read. */
export function useCalendarFold(): [folded: boolean | undefined, setFolded: (folded: boolean) => void] {
  const dispatch = useAppDispatch();
  const [folded, setFolded] = useState<boolean>();
  useEffect(() => void dispatch(readKept(CALENDAR_FOLDED)).then((kept) => setFolded(kept ?? false)), [dispatch]);

  function fold(next: boolean): void {
    setFolded(next);
    void dispatch(keep(CALENDAR_FOLDED, next));
  }

  return [folded, fold];
}
