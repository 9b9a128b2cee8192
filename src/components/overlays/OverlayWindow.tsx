import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayWindowProps {
  label: string;
  /** Called by the Android back button. */
  onClose(): void;
  children: ReactNode;
}

export function OverlayWindow({ label, onClose, children }: OverlayWindowProps): ReactNode {
  // Android opens no keyboard for an input that takes the focus before its window is shown.
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      {isShown && children}
    </Modal>
  );
}
