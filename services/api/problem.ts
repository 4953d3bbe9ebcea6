import { type AxiosResponse, isAxiosError } from 'axios';

import { account } from '@/constants/text/account';
import { REFUSAL_STATUS, type RefusalCode, refusalSchema } from '@/contract/replies';

export type Problem =
  /**
   * No answer, or a fault on the server's side: the same call may work later. Without the server's own `message`,
   * nobody knows whether the call took effect.
   */
  | { kind: 'unreachable'; message?: string; retryAfterMs?: number }
  | { kind: 'refused'; status: number; code: string; message: string; field?: string; retryAfterMs?: number }
  /** The account or the couple changed while the call was under way. There is nothing to show. */
  | { kind: 'stale'; retryAfterMs?: never };

export const UNREACHABLE: Problem = { kind: 'unreachable' };
export const STALE: Problem = { kind: 'stale' };

function isProblem(error: object): error is Problem {
  return 'kind' in error && ['unreachable', 'refused', 'stale'].includes(String(error.kind));
}

function fromResponse({ status, data, headers }: AxiosResponse<unknown>): Problem {
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  const refusal = refusalSchema.safeParse(data).data;
  if (refusal && status < 500) return { kind: 'refused', status, ...refusal, retryAfterMs };
  // A reply that is not one of our refusals comes from a proxy or a Wi-Fi login page.
  if (status === REFUSAL_STATUS.too_large) {
    return { kind: 'refused', status, code: 'too_large', message: account.server.proxyLimit };
  }
  return { kind: 'unreachable', message: refusal?.message, retryAfterMs };
}

/** The one place where failures are classified. */
export function toProblem(error: unknown): Problem {
  if (isAxiosError(error) && error.response) return fromResponse(error.response);
  if (typeof error !== 'object' || error === null) return UNREACHABLE;
  if (isProblem(error)) return error;
  return 'name' in error && error.name === 'AbortError' ? STALE : UNREACHABLE;
}

/** Sending the same again would not help. After any other problem it may, once its `retryAfterMs` has passed. */
export function isRefusedForGood(problem: Problem): boolean {
  return problem.kind === 'refused' && problem.status !== REFUSAL_STATUS.rate_limited;
}

export function isRefusedAs(code: RefusalCode, error: unknown): boolean {
  const problem = toProblem(error);
  return problem.kind === 'refused' && problem.code === code;
}

export function isTokenRefused(error: unknown): boolean {
  return isRefusedAs('unauthenticated', error);
}

/** The call may or may not have taken effect. */
export function isUnanswered(error: unknown): boolean {
  const problem = toProblem(error);
  return problem.kind === 'unreachable' && !problem.message;
}
