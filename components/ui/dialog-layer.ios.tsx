import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Motion } from './motion';

/**
 * A plain view on the window. React Native's Modal is a presented controller, and the stack may freeze if that is
 * dismissed together with the modal screen under it. This stays above any sheet, so close it before opening one.
 */
export function DialogLayer({ visible, children }: ModalProps): ReactElement | null {
  useEffect(() => Keyboard.dismiss(), []);
  if (!visible) return null;
  return (
    <FullWindowOverlay>
      <Motion name="appear" style={StyleSheet.absoluteFill}>
        {children}
      </Motion>
    </FullWindowOverlay>
  );
}
