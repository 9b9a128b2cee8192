import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayWindowProps {
  label: string;
  /** Called by the Android back button. */
  onClose(): void;
  children: ReactNode;
}

export function OverlayWindow({ label, onClose, children }: OverlayWindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
