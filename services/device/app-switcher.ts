import { disableAppSwitcherProtectionAsync, enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

const FULL_BLUR = 1;

/** iOS blurs only the window's first view. A modal relies on the app's own cover. */
export function hideInAppSwitcher(hidden: boolean): Promise<void> {
  return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
}
