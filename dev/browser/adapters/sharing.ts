import { Asset } from 'expo-asset';
import { strFromU8 } from 'fflate';

import type { FileService } from '@/services/files';
import type { PrintService, SharingService } from '@/services/sharing';
import { createFakePrinting } from '@dev/fakes/sharing';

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
    async shareFile(uri, { fileName }) {
      // The fake print service writes HTML in place of a PDF.
      downloadBlob(toBlob(await files.readBytes(uri)), fileName.replace(/\.pdf$/, '.html'));
    },
    shareText: async (text) => downloadBlob(new Blob([text]), 'shared.txt'),
    deleteExpiredFiles: async () => {},
  };
}

/** The fake print service with the real fonts, so that the downloaded HTML prints as on a phone. */
export function createBrowserPrinting(files: FileService): PrintService {
  return {
    ...createFakePrinting(files),
    async readFontBase64(fontAsset) {
      const response = await fetch(Asset.fromModule(fontAsset).uri);
      const latin1Text = strFromU8(new Uint8Array(await response.arrayBuffer()), true);
      return btoa(latin1Text);
    },
  };
}
