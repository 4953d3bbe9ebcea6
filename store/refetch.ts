import { type Middleware, createAction } from '@reduxjs/toolkit';

import { type Tag, api } from './api';

const GAP_MS = 1000;

/** The server's data has changed behind these tags. */
export const outdated = createAction<readonly Tag[]>('refetch/outdated');

/** Refetches at once, and then at most once a second, so that a burst of taps is not a burst of fetches. */
export const refetchMiddleware: Middleware = ({ dispatch }) => {
  const pending = new Set<Tag>();
  let resting = false;

  function flush(): void {
    resting = pending.size > 0;
    if (!resting) return;
    const tags = [...pending];
    pending.clear();
    dispatch(api.util.invalidateTags(tags));
    setTimeout(flush, GAP_MS);
  }

  return (next) => (action) => {
    if (!outdated.match(action)) return next(action);
    action.payload.forEach((tag) => pending.add(tag));
    if (!resting) flush();
    return action;
  };
};
