import { strToU8 } from 'fflate';

import type { FileService } from '@/services/files';
import type { ViewCaptureService } from '@/services/viewCapture';

/** Writes the requested width as JSON in place of a PNG, so that it can be inspected. */
export function createFakeViewCapture(files: FileService): ViewCaptureService {
  return {
    writePng: (_view, outputUri, pixelWidth) =>
      files.writeBytes(outputUri, strToU8(JSON.stringify({ pixelWidth }))),
  };
}
