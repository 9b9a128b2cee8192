import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { PDF_PAGE, type PrintService, type SharingService } from '../sharing';

import { moveFile } from './files';

const SHARED_FILE_RETENTION_MS = 24 * 60 * 60 * 1000;

/** Returns the directory with one subdirectory per share, named by its epoch milliseconds. */
function getStagingDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

async function deleteExpiredFiles(): Promise<void> {
  const stagingDirectory = getStagingDirectory();
  if (!stagingDirectory.exists) return;
  for (const shareDirectory of stagingDirectory.list()) {
    const ageMs = Date.now() - Number(shareDirectory.name);
    if (ageMs > SHARED_FILE_RETENTION_MS) shareDirectory.delete();
  }
}

export const deviceSharing: SharingService = {
  async shareFile(uri, { fileName, mimeType }) {
    const shareDirectory = new Directory(getStagingDirectory(), String(Date.now()));
    const sharedUri = new File(shareDirectory, fileName).uri;
    let isRetained = false;
    try {
      await moveFile(uri, sharedUri);
      // iOS derives the UTI from the extension of fileName.
      await shareAsync(sharedUri, { mimeType });
      // iOS resolves after the receiving activity completes. Android resolves when the chooser
      // returns, and the receiving app can open the content URI later, as a queued upload does.
      isRetained = Platform.OS === 'android';
    } finally {
      if (!isRetained && shareDirectory.exists) shareDirectory.delete();
    }
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  deleteExpiredFiles,
};

const PAGE_MARGIN_RESET = '<style>@page { margin: 0; }</style>';

export const devicePrinting: PrintService = {
  async readFontBase64(fontAsset) {
    const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
    if (localUri === null) throw new Error(`fontAsset ${fontAsset} has no localUri`);
    return new File(localUri).base64();
  },
  async writePdf(html, outputUri) {
    const { width, height, margin } = PDF_PAGE;
    const { uri } = await printToFileAsync({
      // Android takes its margins only from the document's @page rule. iOS takes them from
      // `margins`, so the rule is reset there to apply them once.
      html: Platform.OS === 'ios' ? html + PAGE_MARGIN_RESET : html,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      width,
      height,
      // Android's WebView otherwise scales the text by the system font scale.
      textZoom: 100,
    });
    await moveFile(uri, outputUri);
  },
};
