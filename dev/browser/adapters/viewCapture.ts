import renderToCanvas from 'html2canvas-pro';

import type { FileService } from '@/services/files';
import { getCaptureSize, type ViewCaptureService } from '@/services/viewCapture';

import { encodeImage } from './images';

export function createBrowserViewCapture(files: FileService): ViewCaptureService {
  return {
    async writePng(view, outputUri, pixelWidth) {
      const size = getCaptureSize(view, pixelWidth);
      // In react-native-web, a view's ref is its DOM element.
      const element = view as unknown as HTMLElement;
      const canvas = await renderToCanvas(element, {
        scale: size.width / element.offsetWidth,
        logging: false,
      });
      await files.writeBytes(outputUri, await encodeImage(canvas, size, 'image/png'));
    },
  };
}
