import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for each frame that contains an EAN-13 barcode. */
  onBarcode(digits: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface ScannerService {
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<CameraPermission>;
  /** Never shows a prompt. */
  getPermission(): Promise<CameraPermission>;
  /** The camera preview. Fills its parent. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
