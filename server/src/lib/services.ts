import type { Attempts } from './attempts';
import type { Keyring } from './crypto/keyring';
import type { Database } from './database/database';
import type { Notices } from './events/notices';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

/** What the rules run on. */
export type Services = {
  settings: Settings;
  db: Database;
  keys: Keyring;
  notices: Notices;
  attempts: Attempts;
  mailer: Mailer;
};
