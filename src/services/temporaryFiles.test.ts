import { createTestServices } from '@tests/testContext';

import { shareTemporaryFile } from './temporaryFiles';

const DETAILS = { fileName: 'library.csv', mimeType: 'text/csv' };

function createRequest(services, byte = 1) {
  return { ...DETAILS, writeFile: (uri) => services.files.writeBytes(uri, Uint8Array.of(byte)) };
}

describe('shareTemporaryFile', () => {
  it('deletes the file after sharing it', async () => {
    const services = createTestServices();

    await shareTemporaryFile(services, createRequest(services));

    expect(services.files.contents.size).toBe(0);
  });

  it('deletes a partial file when writeFile rejects', async () => {
    const services = createTestServices();
    async function writeFile(uri: string) {
      await services.files.writeBytes(uri, Uint8Array.of(1));
      throw new Error('ENOSPC');
    }

    await expect(shareTemporaryFile(services, { ...DETAILS, writeFile })).rejects.toThrow('ENOSPC');

    expect(services.files.contents.size).toBe(0);
  });

  it('resolves when only the deletion fails', async () => {
    const services = createTestServices();
    jest.spyOn(services.files, 'deleteFile').mockRejectedValue(new Error('EIO'));

    await expect(shareTemporaryFile(services, createRequest(services))).resolves.toBeUndefined();
  });

  it('keeps concurrent files with the same fileName separate', async () => {
    const services = createTestServices();

    await Promise.all(
      [1, 2].map((byte) => shareTemporaryFile(services, createRequest(services, byte))),
    );

    expect(services.sharing.sharedFiles.map(({ bytes }) => bytes[0])).toEqual([1, 2]);
  });
});
