import { isAxiosError } from 'axios';

import { refusalSchema } from '@/contract/replies';

export type Problem =
  /** No answer, or a fault on the server's side: the same call may work later. */
  | { kind: 'unreachable' }
  | { kind: 'refused'; status: number; code: string; message: string; field?: string }
  /** The account or the couple changed while the call was under way. There is nothing to show. */
  | { kind: 'stale' };

export const UNREACHABLE: Problem = { kind: 'unreachable' };
export const STALE: Problem = { kind: 'stale' };

function isProblem(error: object): error is Problem {
  return 'kind' in error && ['unreachable', 'refused', 'stale'].includes(String(error.kind));
}

/** The one place where failures are classified. */
export function toProblem(error: unknown): Problem {
  if (isAxiosError(error) && error.response && error.response.status < 500) {
    const { status, data } = error.response;
    // A reply that is not one of our refusals comes from a proxy or a Wi-Fi login page.
    const refusal = refusalSchema.safeParse(data);
    return refusal.success ? { kind: 'refused', status, ...refusal.data } : UNREACHABLE;
  }
  if (typeof error !== 'object' || error === null) return UNREACHABLE;
  if (isProblem(error)) return error;
  return 'name' in error && error.name === 'AbortError' ? STALE : UNREACHABLE;
}
