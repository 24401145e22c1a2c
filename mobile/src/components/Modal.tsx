import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal as SystemModal, type ModalProps } from 'react-native';
import { useModalTurn } from '@/device/modal-turns';

/** Tells the modal underneath that another lies over it. */
const Cover = createContext<((covered: boolean) => void) | null>(null);

/** Covers the whole screen, system bars included, for as long as it is drawn. */
export function Modal(props: ModalProps): ReactNode {
  const [covered, setCovered] = useState(false);
  const cover = use(Cover);
  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);
  return (
    useModalTurn() && (
      <Cover value={setCovered}>
        <SystemModal
          statusBarTranslucent
          navigationBarTranslucent
          aria-hidden={covered}
          {...props}
        />
      </Cover>
    )
  );
}
