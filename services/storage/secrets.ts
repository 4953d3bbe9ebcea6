import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export type SecretName = 'session-token' | 'storage-key' | `note-${string}`;

/** Readable while the phone is locked in a pocket, and never part of a backup. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null means that there is none. A phone that can't tell yet throws. */
export function readSecret(name: SecretName): Promise<string | null> {
  return getItemAsync(name, OPTIONS);
}

export function writeSecret(name: SecretName, value: string): Promise<void> {
  return setItemAsync(name, value, OPTIONS);
}

export function removeSecret(name: SecretName): Promise<void> {
  return deleteItemAsync(name, OPTIONS);
}

/** Only a browser has other copies of the app that could change one. */
export function onSecretChange(_listener: () => void): () => void {
  return () => undefined;
}
