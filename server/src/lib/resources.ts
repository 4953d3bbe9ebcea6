import type { Attempts } from './limits/attempts';
import type { Keyring } from './crypto/keyring';
import type { Database } from './database/database';
import type { Notices } from './broadcasts/broadcasts';
import type { Mailer } from './mail/mailer';
import type { Settings } from './hosting/settings';

/** What the rules run on. */
export type Services = {
  settings: Settings;
  db: Database;
  keys: Keyring;
  notices: Notices;
  attempts: Attempts;
  mailer: Mailer;
};
