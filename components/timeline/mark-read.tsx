import { useEffect } from 'react';

import { useIsLooking } from '@/hooks/ui/use-is-looking';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { markRead, selectUnread } from '@/store/space/space';

/** Whatever comes counts as read for as long as this is rendered on a screen that the user can see. */
export function MarkRead(): null {
  const dispatch = useAppDispatch();
  const looking = useIsLooking();
  const unread = useAppSelector(selectUnread);
  useEffect(() => {
    if (looking && unread.count > 0) void dispatch(markRead());
  }, [dispatch, looking, unread]);
  return null;
}
