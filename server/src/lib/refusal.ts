import { REFUSAL_STATUS, type RefusalCode } from '@couples/contract/replies';

type RefusalDetail = { field?: string; retryAfterMs?: number };

/** A "no" that the caller is meant to read. Its message never repeats what they sent. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly detail: RefusalDetail = {},
  ) {
    super(message);
    this.status = REFUSAL_STATUS[code];
  }
}

export function signedOut(): Refusal {
  return new Refusal('unauthenticated', 'Sign in to continue');
}

/** Something that the operator must fix before the command can run, said in one line. */
export class SetupError extends Error {}
