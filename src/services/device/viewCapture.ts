import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureService } from '../viewCapture';

import { moveFile } from './files';

export const deviceViewCapture: ViewCaptureService = {
  async writePng(view, outputUri, size) {
    await moveFile(await captureRef(view, { format: 'png', ...size }), outputUri);
  },
};
