import { useEffect, useState } from 'react';

import { reportError } from '@/services/crash-reports';
import { hasBiometrics } from '@/services/device/biometrics';

/** Whether the phone knows a face or a finger. */
export function useHasBiometrics(): boolean {
  const [has, setHas] = useState(false);
  useEffect(() => void hasBiometrics().then(setHas, reportError), []);
  return has;
}
