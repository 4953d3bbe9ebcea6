import { createSerial } from '../serial';
import type { AppCopies } from './app-copies';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function joinCopies(): AppCopies {
  let inFront = false;
  return {
    exclusively: createSerial(),
    tell: () => undefined,
    listen: () => () => undefined,
    setInFront: (value) => void (inFront = value),
    isAnyInFront: async () => inFront,
  };
}
