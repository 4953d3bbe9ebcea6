import { readSecret, removeSecret, writeSecret } from './secrets';

/** What the device remembers about getting in and out. Unlike the space, it has to outlast a session. */
export type PrivateNotes = {
  pin: { userId: string; salt: string; digest: string; wrongGuesses: number; biometrics: boolean } | null;
  /** Tokens that were signed out here, until their server has heard of it. */
  revocations: { serverUrl: string; token: string }[] | null;
  /** A sign-in code that is on its way. */
  awaitedCode: { serverUrl: string; email: string; setsPassword: boolean; askedAt: number } | null;
  /** The pairing code of an invitation that was opened or pasted. */
  invitation: { code: string; openedAt: number } | null;
  /** What the user has been told on this device. */
  told: { userId: string; signInAt?: string; endedCoupleId?: string } | null;
};

export type NoteName = keyof PrivateNotes;

export const NO_NOTES: PrivateNotes = { pin: null, revocations: null, awaitedCode: null, invitation: null, told: null };

export async function readNote<Name extends NoteName>(name: Name): Promise<PrivateNotes[Name]> {
  return JSON.parse((await readSecret(`note-${name}`)) ?? 'null');
}

export async function readNotes(): Promise<PrivateNotes> {
  const names = Object.keys(NO_NOTES) as NoteName[];
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await readNote(name)])));
}

export function writeNote<Name extends NoteName>(name: Name, note: PrivateNotes[Name]): Promise<void> {
  return note === null ? removeSecret(`note-${name}`) : writeSecret(`note-${name}`, JSON.stringify(note));
}
