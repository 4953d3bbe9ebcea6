import { hash, verify } from '@node-rs/argon2';

import { shortQueue } from '../limits/short-queue';

const inTurn = shortQueue(64, 'Many people are signing in. Try again in a moment.');

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password));
}

/** Without a hash it does the same work, so that the time taken doesn't tell who has an account. */
export function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  return passwordHash ? inTurn(() => verify(passwordHash, password)) : hashPassword(password).then(() => false);
}
