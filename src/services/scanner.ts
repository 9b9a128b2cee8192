import type { ComponentType } from 'react';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for each frame that contains an EAN-13 barcode. */
  onBarcode(digits: string): void;
}

export interface ScannerService {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** The camera preview. Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
