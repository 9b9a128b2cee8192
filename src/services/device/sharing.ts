import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PrintService, SharingService } from '../sharing';

import { moveFile } from './files';

export const deviceSharing: SharingService = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const devicePrinting: PrintService = {
  async writePdf(html, outputUri) {
    const { uri } = await printToFileAsync({ html });
    await moveFile(uri, outputUri);
  },
};
