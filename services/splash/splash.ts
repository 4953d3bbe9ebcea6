import type { View } from 'react-native';

export { hide as hideSplash, preventAutoHideAsync as holdSplash } from 'expo-splash-screen';

/** Null where the splash is only a picture, and can't show a button. */
export const offerOnSplash: ((button: View) => () => void) | null = null;
