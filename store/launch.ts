import { createStore } from '.';
import { tapLeft } from './alerts/arrivals';
import { tapOnceStarted } from './space/tap-once-started';
import { startApp } from './start';

// Started outside React, because on Android the socket outlives the screens.
export const store = createStore();
startApp(store);

export async function tapFromSplash(): Promise<void> {
  if (await tapOnceStarted(store, 'thinking')) store.dispatch(tapLeft('thinking'));
}
