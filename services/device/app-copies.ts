import type { PartnerArrival } from '../alerts/arrival';
import type { Serial } from '../serial';

export type TabNote =
  { about: 'account' | 'outbox' } | { about: 'arrival'; owner: string | null; arrival: PartnerArrival };

/** The running copies of the app that share one storage. */
export type TabGroup = {
  /** Runs work that no copy, this one included, may overlap. */
  exclusively: Serial;
  tell(note: TabNote): void;
  listen(listener: (note: TabNote) => void): () => void;
  setInFront(inFront: boolean): void;
  isAnyInFront(): Promise<boolean>;
};
