import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal as NativeModal, type ModalProps } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { selectNeedsPin } from '@/store/privacy/lock';

import { LockCover } from '../lock/lock-cover';
import { DialogLayer } from './dialog-layer';

type Props = Pick<ModalProps, 'transparent' | 'animationType'> & {
  label: string;
  /** Android's Back, and Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
};

/** Fills the display for as long as it is rendered, but steps aside while the app asks for its PIN. */
export function Modal({ label, onClose, children, ...look }: Props): ReactElement {
  const needsPin = useAppSelector(selectNeedsPin);
  const navigation = useNavigation();
  // A browser's Back can change the screen under it.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
  const Layer = look.transparent ? DialogLayer : NativeModal;
  return (
    <Layer
      aria-label={label}
      visible={!needsPin}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      {...look}
    >
      <LockCover>{children}</LockCover>
    </Layer>
  );
}
