import { useCallback, useEffect, useState } from 'react';

import { subscribeToForeground } from '@/services/appForeground';
import type { CameraPermission } from '@/services/scanner';
import { useServices } from '@/services/ServicesContext';

type CameraStatus = CameraPermission | 'pending' | 'unavailable';

/** Requests the camera permission on mount, and reads it again each time the app is foregrounded. */
export function useCameraStatus(): { status: CameraStatus; reportCameraError(): void } {
  const { scanner } = useServices();
  const [status, setStatus] = useState<CameraStatus>('pending');
  const reportCameraError = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    scanner.requestPermission().then(setStatus, reportCameraError);
    // Android's permission prompt changes the app state, so requesting here would loop.
    return subscribeToForeground(() => {
      scanner.getPermission().then(setStatus, reportCameraError);
    });
  }, [scanner, reportCameraError]);

  return { status, reportCameraError };
}
