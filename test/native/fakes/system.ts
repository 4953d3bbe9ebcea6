import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { phone } from '../phone';

export const crypto = {
  randomUUID,
  getRandomValues: randomFillSync,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
};

export const localAuthentication = {
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => phone.biometrics !== 'none',
  async authenticateAsync() {
    phone.biometricPrompts += 1;
    return phone.biometrics === 'passes' ? { success: true } : { success: false, error: 'authentication_failed' };
  },
};

const hide = (hidden: boolean) => async () => void (phone.screenHidden = hidden);

export const screenCapture = {
  preventScreenCaptureAsync: hide(true),
  allowScreenCaptureAsync: hide(false),
  enableAppSwitcherProtectionAsync: hide(true),
  disableAppSwitcherProtectionAsync: hide(false),
};

export const localization = { Weekday: { SUNDAY: 1, MONDAY: 2 }, getCalendars: () => [{ firstWeekday: 1 }] };
