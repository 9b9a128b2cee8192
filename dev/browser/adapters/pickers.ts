import type { FileService } from '@/services/files';
import type { DocumentPicker, PhotoPicker, PickedDocument } from '@/services/pickers';
import { copySelectedFile } from '@dev/fakes/pickers';

async function pickFile(files: FileService, accept: string): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (file === undefined) return null;
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { name: file.name, uri: await copySelectedFile(files, { name: file.name, bytes }) };
}

export function createBrowserPhotoPicker(files: FileService): PhotoPicker {
  return { pickPhoto: async () => (await pickFile(files, 'image/*'))?.uri ?? null };
}

export function createBrowserDocumentPicker(files: FileService): DocumentPicker {
  return { pickDocument: () => pickFile(files, '') };
}
