import { callServer } from '@/services/api/http';
import { reportError, setCrashReports } from '@/services/crash-reports';

import type { AppStore } from '.';
import { selectServerUrl } from './account/session';
import { selectOnline } from './space/connection';
import { type Stop, watch } from './watch';

/** The server says whether crashes are reported, and where to. Asked again after a gap, in case it had no answer. */
export function followCrashSetting(store: AppStore): Stop[] {
  let answeredBy: string | null = null;
  async function ask(): Promise<void> {
    const serverUrl = selectServerUrl(store.getState());
    if (!serverUrl || serverUrl === answeredBy) return;
    const config = await callServer({ serverUrl }, 'GET /config').catch(() => null);
    if (!config || serverUrl !== selectServerUrl(store.getState())) return;
    answeredBy = serverUrl;
    await setCrashReports(config.sentryDsn, config.version);
  }
  return [
    watch(store, selectServerUrl, () => void ask().catch(reportError)),
    watch(store, selectOnline, (online) => void (online && ask().catch(reportError))),
  ];
}
