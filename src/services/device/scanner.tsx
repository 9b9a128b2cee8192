import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';

import type { CameraPermission, ScannerService, ScannerViewProps } from '../scanner';

function ScannerView({ isTorchOn, onBarcode, onError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={{ flex: 1 }}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['ean13'] }}
      onBarcodeScanned={({ data }) => onBarcode(data)}
      onMountError={onError}
    />
  );
}

function toCameraPermission({ granted }: PermissionResponse): CameraPermission {
  return granted ? 'granted' : 'denied';
}

export const deviceScanner: ScannerService = {
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  ScannerView,
};
