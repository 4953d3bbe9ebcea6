import type { ReactElement, ReactNode } from 'react';
import { Modal as NativeModal, type ModalProps } from 'react-native';

type Props = Pick<ModalProps, 'transparent' | 'animationType'> & {
  label: string;
  /** Android's Back, and Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
};

/** Fills the display for as long as it is rendered. */
export function Modal({ label, onClose, children, ...look }: Props): ReactElement {
  return (
    <NativeModal aria-label={label} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} {...look}>
      {children}
    </NativeModal>
  );
}
