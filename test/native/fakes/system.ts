import { createHash, randomBytes, randomFillSync, randomUUID } from 'node:crypto';

import { phone } from '../phone';

export const crypto = {
  randomUUID,
  getRandomBytes: randomBytes,
  getRandomValues: randomFillSync,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
};

export const localAuthentication = {
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => phone.biometrics !== 'none',
  getEnrolledLevelAsync: async () => (phone.biometrics === 'none' ? 1 : 3),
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

const getLocales = () => [{ languageTag: phone.locale, regionCode: new Intl.Locale(phone.locale).region ?? null }];
const getCalendars = () => [{ calendar: 'gregory', timeZone: phone.timeZone, firstWeekday: phone.firstWeekday }];

export const localization = {
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales,
  getCalendars,
  useLocales: getLocales,
  useCalendars: getCalendars,
};
