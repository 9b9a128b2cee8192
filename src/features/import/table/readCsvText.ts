import type { FileService } from '@/services/files';

import { CsvRefusalError } from './CsvRefusalError';

const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export async function readCsvText(
  files: Pick<FileService, 'getFileSize' | 'readBytes'>,
  uri: string,
): Promise<string> {
  const byteCount = await files.getFileSize(uri);
  if (byteCount === null) throw new Error(`No file exists at uri ${uri}`);
  if (byteCount > MAX_FILE_BYTES) {
    throw new CsvRefusalError({ reason: 'tooLarge', byteCount, maxMegabytes: MAX_FILE_MEGABYTES });
  }

  const bytes = await files.readBytes(uri);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new CsvRefusalError({ reason: 'notUtf8' });
  }
}
