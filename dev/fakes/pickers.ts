import type { FileService } from '@/services/files';
import type { DocumentPicker, PhotoPicker } from '@/services/pickers';

export interface SelectedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakePicker {
  /** The file that the reader picks. Null cancels the picker. */
  selectedFile: SelectedFile | null;
}

/** Writes `file` to the temporary directory, as a system picker does, and returns its URI. */
export async function copySelectedFile(files: FileService, file: SelectedFile): Promise<string> {
  const uri = `${files.temporaryDirectoryUri}${Math.random().toString(36).slice(2)}-${file.name}`;
  await files.writeBytes(uri, file.bytes);
  return uri;
}

export function createFakePhotoPicker(files: FileService): PhotoPicker & FakePicker {
  const picker: PhotoPicker & FakePicker = {
    selectedFile: null,
    pickPhoto: async () => picker.selectedFile && copySelectedFile(files, picker.selectedFile),
  };
  return picker;
}

export function createFakeDocumentPicker(files: FileService): DocumentPicker & FakePicker {
  const picker: DocumentPicker & FakePicker = {
    selectedFile: null,
    async pickDocument() {
      const file = picker.selectedFile;
      return file && { name: file.name, uri: await copySelectedFile(files, file) };
    },
  };
  return picker;
}
