import { DAY_MS, HOUR_MS } from '@/contract/days';

import { readSecret, removeSecret, writeSecret } from './secrets';

export type Pin = { salt: string; digest: string; wrongGuesses: number; biometrics: boolean };
export type Revocation = { serverUrl: string; token: string };

/** What the device remembers about getting in and out. Unlike the space, it has to outlast a session. */
export type PrivateNotes = {
  pin: (Pin & { userId: string }) | null;
  /** Tokens that were signed out here, until their server has heard of it. */
  revocations: Revocation[] | null;
  /** A request that would have ended this session, and that the server never answered. */
  unanswered: 'deletion' | 'password' | null;
  /** A sign-in code that is on its way. */
  awaitedCode: { email: string; setsPassword: boolean; at: number } | null;
  /** The pairing code of an invitation that was opened or pasted. */
  invitation: { code: string; at: number } | null;
  /** The latest sign-in, and the latest ended space, that the user has been told of on this device. */
  toldSignInAt: string | null;
  toldEndOf: string | null;
};

export type NoteName = keyof PrivateNotes;

export const NO_NOTES: PrivateNotes = {
  pin: null,
  revocations: null,
  unanswered: null,
  awaitedCode: null,
  invitation: null,
  toldSignInAt: null,
  toldEndOf: null,
};

const LIFETIME_MS: Partial<Record<NoteName, number>> = { awaitedCode: HOUR_MS, invitation: DAY_MS };

export function writeNote<Name extends NoteName>(name: Name, note: PrivateNotes[Name]): Promise<void> {
  return note === null ? removeSecret(`note-${name}`) : writeSecret(`note-${name}`, JSON.stringify(note));
}

export async function readNote<Name extends NoteName>(name: Name): Promise<PrivateNotes[Name]> {
  const note = JSON.parse((await readSecret(`note-${name}`)) ?? 'null');
  const lifetime = LIFETIME_MS[name];
  if (!note || !lifetime || Date.now() - note.at < lifetime) return note;
  await writeNote(name, null);
  return null;
}

export async function readNotes(): Promise<PrivateNotes> {
  const names = Object.keys(NO_NOTES) as NoteName[];
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await readNote(name)])));
}
