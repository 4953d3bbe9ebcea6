import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { clearNotifications } from '@/services/alerts/notifier';
import { reportError } from '@/services/crash-reports';
import { scanBiometrics } from '@/services/device/biometrics';
import { isInFront } from '@/services/device/presence';
import type { Pin } from '@/services/storage/private-notes';

import { expireSession } from '../account/account';
import { selectToken, selectUser } from '../account/session';
import type { AppThunk } from '../thunk';
import { lockChanged } from './lock';
import { type NotesRoot, changeNote } from './notes';
import { queueRevocation } from './revocations';

export const PIN_DIGITS = 4;
/** A count and not a wait, so that neither a restart nor a changed clock gives more. */
export const PIN_GUESSES = 5;

const isSpent = (pin: Pin): boolean => pin.wrongGuesses >= PIN_GUESSES;

export function selectPin(state: NotesRoot): Pin | null {
  const { pin } = state.notes;
  return pin && pin.userId === selectUser(state)?.id ? pin : null;
}

/** True on a device that its lock has signed out. */
export const selectPinSpent = ({ notes: { pin } }: NotesRoot): boolean => !!pin && isSpent(pin);

/** Keeps the digits from being read at a glance. No hash can protect so few from whoever can read the storage. */
const digestOf = (digits: string, salt: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + digits);

function unlock(): AppThunk {
  return (dispatch) => {
    if (isInFront()) dispatch(lockChanged('open'));
  };
}

export function setPin(digits: string): AppThunk<Promise<void>, NotesRoot> {
  return async (dispatch, getState) => {
    const userId = selectUser(getState())?.id;
    if (!userId) return;
    const salt = randomUUID();
    const digest = await digestOf(digits, salt);
    const biometrics = selectPin(getState())?.biometrics ?? false;
    // Whoever has just chosen the PIN is not asked for it.
    dispatch(unlock());
    try {
      await dispatch(changeNote('pin', () => ({ userId, salt, digest, wrongGuesses: 0, biometrics })));
    } finally {
      if (!selectPin(getState())) dispatch(lockChanged('off'));
    }
    clearNotifications().catch(reportError);
  };
}

export const removePin = (): AppThunk<Promise<unknown>> => changeNote('pin', () => null);

export const updatePin = (change: Partial<Pin>): AppThunk<Promise<unknown>> =>
  changeNote('pin', (pin) => pin && { ...pin, ...change });

/** A sign-in ends a PIN that is spent, or another user's. Any other outlasts a dead token. */
export const releasePin = (userId: string): AppThunk<Promise<unknown>> =>
  changeNote('pin', (pin) => (pin?.userId === userId && !isSpent(pin) ? pin : null));

/** Signs out as a dead token does, so the outbox and drafts wait for the same user. */
export function giveUpPin(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    await dispatch(updatePin({ wrongGuesses: PIN_GUESSES }));
    await dispatch(queueRevocation());
    if (token) await dispatch(expireSession(token));
  };
}

function admit(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(updatePin({ wrongGuesses: 0 }));
    dispatch(unlock());
  };
}

/** The last wrong guess signs the device out. */
export function guessPin(digits: string): AppThunk<Promise<{ right: boolean; guessesLeft: number }>> {
  return async (dispatch) => {
    // Counted before it is judged, so that killing the app at the right moment gains nothing.
    const pin = await dispatch(changeNote('pin', (kept) => kept && { ...kept, wrongGuesses: kept.wrongGuesses + 1 }));
    const guessesLeft = PIN_GUESSES - (pin?.wrongGuesses ?? 0);
    const right = !pin || (guessesLeft >= 0 && (await digestOf(digits, pin.salt)) === pin.digest);
    if (right) await dispatch(admit());
    else if (guessesLeft <= 0) await dispatch(giveUpPin());
    return { right, guessesLeft };
  };
}

/** The phone limits these tries itself. */
export function scanForPin(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const recognised = await scanBiometrics();
    if (recognised) await dispatch(admit());
    return recognised;
  };
}
