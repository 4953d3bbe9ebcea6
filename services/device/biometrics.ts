import { authenticateAsync } from 'expo-local-authentication';

import { lock } from '@/constants/text/lock';

export { isEnrolledAsync as hasBiometrics } from 'expo-local-authentication';

/** The phone's own passcode is no way in: whoever holds the unlocked phone may know it. */
export async function scanBiometrics(): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: lock.biometrics.prompt,
    cancelLabel: lock.biometrics.usePin,
    fallbackLabel: '',
    disableDeviceFallback: true,
  });
  return success;
}
