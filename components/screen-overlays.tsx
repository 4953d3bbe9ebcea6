import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ToastOutlet } from './ui/toast';

/** Toasts ride on whichever screen has the focus, because a native modal covers the root view. */
export function ScreenOverlays({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <>
      {children}
      {focused && <ToastOutlet />}
    </>
  );
}
