import { strToU8 } from 'fflate';

import type { FileService } from '@/services/files';
import type { PrintService, SharingService } from '@/services/sharing';

export interface FakeSharing extends SharingService {
  sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[];
  sharedTexts: string[];
}

export function createFakeSharing(files: FileService): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(uri, { fileName, mimeType }) {
      sharing.sharedFiles.push({ name: fileName, mimeType, bytes: await files.readBytes(uri) });
    },
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    deleteExpiredFiles: async () => {},
  };
  return sharing;
}

/** Writes the HTML itself in place of a PDF, so that it can be inspected. Fonts are empty. */
export function createFakePrinting(files: FileService): PrintService {
  return {
    readFontBase64: async () => '',
    writePdf: (html, outputUri) => files.writeBytes(outputUri, strToU8(html)),
  };
}
