import type { FileService } from '@/services/files';
import type { SharingService } from '@/services/sharing';
import { getFileName } from '@dev/fakes/sharing';

import { toBlob } from './files';

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

/** Downloads what a phone would hand to the share sheet. */
export function createBrowserSharing(files: FileService): SharingService {
  return {
    async shareFile(uri) {
      // The fake print service writes HTML in place of a PDF.
      downloadBlob(toBlob(await files.readBytes(uri)), getFileName(uri).replace(/\.pdf$/, '.html'));
    },
    shareText: async (text) => downloadBlob(new Blob([text]), 'shared.txt'),
  };
}
