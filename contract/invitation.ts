import * as z from 'zod';

import { SYMBOLS_PER_INVITATION } from './limits';
import { bareCode } from './text';

export const INVITATION_SYMBOLS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';

const CODE = new RegExp(`^[${INVITATION_SYMBOLS}]{${SYMBOLS_PER_INVITATION}}$`);
const CODE_IN_LINK = new RegExp(`/join/?#([a-z0-9]{${SYMBOLS_PER_INVITATION}})\\b`, 'i');
const CODE_IN_SENTENCE = new RegExp(`\\b[A-Z0-9]{${SYMBOLS_PER_INVITATION}}\\b`, 'g');
const CODE_HINT = `A code has ${SYMBOLS_PER_INVITATION} characters: Latin letters A to Z and digits 2 to 9`;

/** The code rides in the fragment, which browsers never send, so no proxy logs it. */
export function invitationLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join#${code}`;
}

function findCode(text: string): string {
  const linked = CODE_IN_LINK.exec(text)?.[1];
  if (linked) return linked;
  const candidates = [...new Set(text.match(CODE_IN_SENTENCE))];
  return candidates.length === 1 && candidates[0] ? candidates[0] : bareCode(text);
}

/** Takes a code as typed, a link or a whole invitation. No code has 0 or 1, so they can only mean O and I. */
export const pairingCodeSchema = z
  .string(CODE_HINT)
  .max(2000, { error: CODE_HINT, abort: true })
  .overwrite((text) => findCode(text).toUpperCase().replace(/0/g, 'O').replace(/1/g, 'I'))
  .regex(CODE, CODE_HINT);

/** The code of the invitation link in `text`, if it has one. */
export function codeInLink(text: string): string | undefined {
  return pairingCodeSchema.safeParse(CODE_IN_LINK.exec(text)?.[1]).data;
}
