import * as z from 'zod';

import type { AppStore } from '.';
import { restoreSession } from './account/account';
import { followAlerts } from './alerts/follow-alerts';
import { followCrashSetting } from './follow-crash-setting';
import { followPrivacy } from './privacy/follow-privacy';
import { followSpace } from './space/follow-space';
import type { Stop } from './watch';

/** The lock goes first, so that it has closed before anything else hears that the app is back in front. */
const FOLLOWERS = [followPrivacy, followAlerts, followSpace, followCrashSetting];

/** Brings the store to life, and returns the way to stop it. It must outlive the screens, as Android's service does. */
export function startApp(store: AppStore): Stop {
  // The web app's content security policy forbids the code that zod would otherwise generate.
  z.config({ jitless: true });
  const services = store.dispatch((_dispatch, _getState, extra) => extra);
  const stops = FOLLOWERS.flatMap((follow) => follow(store, services));
  void store.dispatch(restoreSession());
  return () => stops.forEach((stop) => stop());
}
