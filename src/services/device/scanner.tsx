import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';

import type { ScannerService, ScannerViewProps } from '../scanner';

function ScannerView({ isTorchOn, onBarcode }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={{ flex: 1 }}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['ean13'] }}
      onBarcodeScanned={({ data }) => onBarcode(data)}
    />
  );
}

export const deviceScanner: ScannerService = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  ScannerView,
};
