import { getDocumentAsync } from 'expo-document-picker';
import { File, type Directory } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { DocumentPicker, PhotoPicker } from '../pickers';

import { moveFile } from './files';

/** Moves a picker's cached copy to `temporaryDirectory`, where the startup cleanup covers it. */
async function movePickedFile(uri: string, temporaryDirectory: Directory): Promise<string> {
  const outputUri = new File(temporaryDirectory, new File(uri).name).uri;
  await moveFile(uri, outputUri);
  return outputUri;
}

export function createDevicePhotoPicker(temporaryDirectory: Directory): PhotoPicker {
  return {
    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      const asset = assets?.[0];
      return asset ? movePickedFile(asset.uri, temporaryDirectory) : null;
    },
  };
}

export function createDeviceDocumentPicker(temporaryDirectory: Directory): DocumentPicker {
  return {
    async pickDocument() {
      // Phones give CSV and ZIP files many different MIME types, so a filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (asset === undefined) return null;
      return { name: asset.name, uri: await movePickedFile(asset.uri, temporaryDirectory) };
    },
  };
}
