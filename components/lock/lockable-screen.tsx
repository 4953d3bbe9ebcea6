import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { selectNeedsPin } from '@/store/privacy/lock';

import { Screen } from '../ui/screen';
import { LockCover } from './lock-cover';
import { PinCheck } from './pin-check';

function UnlockScreen(): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Back must not close the screens behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return (
    <Screen>
      <PinCheck />
    </Screen>
  );
}

/** Each screen has a cover of its own, because a native modal would lie above one for the whole app. */
export function LockableScreen({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const needsPin = useAppSelector(selectNeedsPin);
  return <LockCover face={focused && needsPin && <UnlockScreen />}>{children}</LockCover>;
}
