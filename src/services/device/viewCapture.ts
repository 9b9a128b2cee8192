import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { getCaptureSize, type ViewCaptureService } from '../viewCapture';

import { moveFile } from './files';

export const deviceViewCapture: ViewCaptureService = {
  async writePng(view, outputUri, pixelWidth) {
    // On iOS, captureRef takes points and returns a path. On Android, it takes pixels and
    // returns a file URI.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const { width, height } = getCaptureSize(view, pixelWidth);
    const location = await captureRef(view, {
      format: 'png',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    await moveFile(isIos ? `file://${location}` : location, outputUri);
  },
};
