import { TAP_LIMIT } from './limits';

export type TapAllowance = { allowed: true; recent: number[] } | { allowed: false; retryAfterMs: number };

/**
 * The sliding window of both the button and the server. `recent` is what the last allowed tap returned.
 * Times ahead of `now` are left over from a clock that was set back, and don't count.
 */
export function allowTap(recent: readonly number[], now: number): TapAllowance {
  const counted = recent.filter((time) => time > now - TAP_LIMIT.windowMs && time < now + TAP_LIMIT.restMs);
  if (counted.length < TAP_LIMIT.count) return { allowed: true, recent: [...counted, now] };
  return { allowed: false, retryAfterMs: Math.min(...counted) + TAP_LIMIT.windowMs - now };
}
