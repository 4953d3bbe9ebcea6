import type { Attempts } from './limits/attempts';
import type { Keyring } from './crypto/keyring';
import type { Database } from './database/database';
import type { Broadcasts } from './broadcasts/broadcasts';
import type { Mailer } from './mail/mailer';
import type { Settings } from './hosting/settings';

/** What the rules run on. */
export type Resources = {
  settings: Settings;
  db: Database;
  keys: Keyring;
  broadcasts: Broadcasts;
  attempts: Attempts;
  mailer: Mailer;
};
