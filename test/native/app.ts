import { type AppStore, createStore } from '@/store';
import { accountApi } from '@/store/account/account-api';
import { openSession } from '@/store/account/account';
import { api } from '@/store/api';
import { selectOnline } from '@/store/space/connection';
import { selectPhase } from '@/store/account/session';
import { startApp } from '@/store/start';

import { cleanUp } from './clean-up';
import type { Me } from '../../contract/records';
import { until } from '../support/wait';

export { until };

export type App = { store: AppStore; stop: () => void };

/** Starts the app on the test's phone, with whatever an earlier launch left there. It stops when the test ends. */
export async function launchApp(serverUrl?: string): Promise<App> {
  const store = createStore();
  const stop = startApp(store);
  // The cache's timers would keep the test's process alive.
  cleanUp(() => store.dispatch(api.util.resetApiState()));
  cleanUp(stop);
  await until(() => selectPhase(store.getState()) !== 'starting');
  if (serverUrl) await store.dispatch(accountApi.endpoints.chooseServer.initiate(serverUrl)).unwrap();
  return { store, stop };
}

/** Signed in with the person's own token, and online. */
export async function launchSignedIn(server: { url: string }, person: { token: string; me(): Promise<Me> }) {
  const app = await launchApp(server.url);
  await app.store.dispatch(openSession(person.token, await person.me()));
  await until(() => selectOnline(app.store.getState()));
  return app;
}
