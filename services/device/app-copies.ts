import type { PartnerArrival } from '../alerts/arrival';
import type { Serial } from '../serial';

export type CopyNote =
  { about: 'account' | 'space' } | { about: 'arrival'; owner: string | null; arrival: PartnerArrival };

/** The running copies of the app that share one storage. */
export type AppCopies = {
  /** Runs work that no copy, this one included, may overlap. */
  exclusively: Serial;
  tell(note: CopyNote): void;
  listen(listener: (note: CopyNote) => void): () => void;
  setInFront(inFront: boolean): void;
  isAnyInFront(): Promise<boolean>;
};
