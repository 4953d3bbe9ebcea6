import { type Middleware, createAction } from '@reduxjs/toolkit';

import { type Tag, api } from './api';

const GAP_MS = 1000;

/** The server's data has changed behind these tags. */
export const outdated = createAction<readonly Tag[]>('refetch/outdated');

/** Refetches at once, and then at most once a second, so that a burst of taps is not a burst of fetches. */
export const refetchMiddleware: Middleware = ({ dispatch }) => {
  const pending = new Set<Tag>();
  let rest: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(rest);
    rest = undefined;
    if (pending.size === 0) return;
    const tags = [...pending];
    pending.clear();
    rest = setTimeout(flush, GAP_MS);
    dispatch(api.util.invalidateTags(tags));
  }

  return (next) => (action) => {
    if (api.util.resetApiState.match(action)) {
      pending.clear();
      flush();
    }
    if (!outdated.match(action)) return next(action);
    action.payload.forEach((tag) => pending.add(tag));
    if (!rest) flush();
    return action;
  };
};
