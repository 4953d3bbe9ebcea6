import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** iOS is `inactive` under Control Centre or a system dialog, with the app still in view. */
export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state !== 'background');
  });
  return () => subscription.remove();
}

/** Android repeats itself whenever the signal's strength changes, so only real changes are passed on. */
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const network = `${type} ${isConnected} ${isInternetReachable}`;
    if (network !== last) listener(isConnected !== false);
    last = network;
  });
  return () => subscription.remove();
}
