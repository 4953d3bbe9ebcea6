import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Android has one switch for this and for screenshots. */
export function hideInAppSwitcher(hidden: boolean): Promise<void> {
  return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
