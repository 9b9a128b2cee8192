import { readCsvText } from './readCsvText';

const TEN_MEGABYTES = 10 * 1024 * 1024;

function createFiles(byteCount: number) {
  return {
    getFileSize: async () => byteCount,
    readBytes: jest.fn(async () => Buffer.from('Title')),
  };
}

describe('readCsvText', () => {
  it('reads a file of exactly 10 MB', async () => {
    expect(await readCsvText(createFiles(TEN_MEGABYTES), 'books.csv')).toBe('Title');
  });

  it('refuses a larger file without reading it', async () => {
    const files = createFiles(TEN_MEGABYTES + 1);

    await expect(readCsvText(files, 'books.csv')).rejects.toThrow('exceeds the limit of 10 MB');

    expect(files.readBytes).not.toHaveBeenCalled();
  });
});
