import { useEffect, type ReactNode } from 'react';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import type { CameraPermission, ScannerService, ScannerViewProps } from '@/services/scanner';

import { createFakeControl, type FakeAction, type FakeControl } from './fakeControl';

/** A camera reports the same barcode in consecutive frames. */
const FRAME_COUNT = 3;

export interface FakeScanner extends ScannerService {
  control: FakeControl<'granted' | 'denied' | 'unavailable'>;
  actions: { barcode: FakeAction };
}

function CameraBackdrop({ isTorchOn }: { isTorchOn: boolean }): ReactNode {
  return (
    <Svg testID="camera-preview" width="100%" height="100%">
      <Defs>
        <RadialGradient id="cameraBackdrop" cx="50%" cy="50%" r="70%">
          <Stop offset="0" stopColor={isTorchOn ? '#9a8c7a' : '#4a413a'} />
          <Stop offset="1" stopColor="#0b0a09" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraBackdrop)" />
    </Svg>
  );
}

export function createFakeScanner(): FakeScanner {
  const control = createFakeControl(['granted', 'denied', 'unavailable']);
  // Holds a barcode until a mounted ScannerView consumes it.
  const pendingBarcode = createStore<string | null>(() => null);

  async function getPermission(): Promise<CameraPermission> {
    return control.getValue() === 'denied' ? 'denied' : 'granted';
  }

  function ScannerView({ isTorchOn, onBarcode, onError }: ScannerViewProps): ReactNode {
    const barcode = useStore(pendingBarcode);

    useEffect(() => {
      if (control.getValue() === 'unavailable') onError();
    }, [onError]);

    useEffect(() => {
      if (barcode === null) return;
      pendingBarcode.setState(null, true);
      for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) onBarcode(barcode);
    }, [barcode, onBarcode]);

    return <CameraBackdrop isTorchOn={isTorchOn} />;
  }

  return {
    control,
    actions: {
      barcode: {
        defaultInput: '9780141439518',
        run: (digits) => pendingBarcode.setState(digits, true),
      },
    },
    requestPermission: getPermission,
    getPermission,
    ScannerView,
  };
}
