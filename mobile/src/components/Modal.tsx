import type { ReactNode } from 'react';
import { Modal as SystemModal, type ModalProps } from 'react-native';
import { useModalTurn } from '@/device/modal-turns';

/** Covers the whole screen, system bars included, for as long as it is drawn. */
export function Modal(props: ModalProps): ReactNode {
  return useModalTurn() && <SystemModal statusBarTranslucent navigationBarTranslucent {...props} />;
}
