import type { Book } from '@/domain/book';
import { buildBook } from '@tests/builders';
import { createTestContext, failStatements } from '@tests/testContext';

import { getBook } from './bookReads';
import { downloadBookCover } from './downloadBookCover';

const REQUEST = { bookId: 'book', coverUrl: 'https://covers.invalid/9780141439518.jpg' };

function createContext(overrides: Partial<Book> = {}) {
  return createTestContext({
    books: [buildBook({ id: 'book', coverUrl: REQUEST.coverUrl, ...overrides })],
  });
}

describe('downloadBookCover', () => {
  it('leaves only the file that the book references', async () => {
    const context = await createContext();

    await downloadBookCover(context, REQUEST);

    const { coverPath } = await getBook(context.database, 'book');
    expect([...context.files.contents.keys()]).toEqual([`memory://covers/${coverPath}`]);
  });

  it.each([
    ['was deleted', { id: 'other' }],
    ['has had its cover removed', { coverUrl: null }],
    ['already has a cover file', { coverPath: 'photo.jpg' }],
  ])('discards the download if the book %s', async (_description, overrides) => {
    const context = await createContext(overrides);

    expect(await downloadBookCover(context, REQUEST)).toBe(false);
    expect(context.files.contents.size).toBe(0);
  });

  it('sends no request to a host other than the catalogue', async () => {
    const context = await createContext();
    const downloadSpy = jest.spyOn(context.files, 'downloadFile');
    const request = { ...REQUEST, coverUrl: 'https://covers.invalid.example/1.jpg' };

    await expect(downloadBookCover(context, request)).rejects.toThrow('outside coversBaseUrl');
    expect(downloadSpy).not.toHaveBeenCalled();
  });

  it('leaves no file when the download is interrupted', async () => {
    const context = await createContext();
    jest.spyOn(context.files, 'downloadFile').mockImplementation(async (_url, outputUri) => {
      await context.files.writeBytes(outputUri, Uint8Array.of(1));
      throw new Error('Connection reset');
    });

    await expect(downloadBookCover(context, REQUEST)).rejects.toThrow('Connection reset');
    expect(context.files.contents.size).toBe(0);
  });

  it('leaves no file when the image cannot be decoded', async () => {
    const context = await createContext();
    jest.spyOn(context.images, 'writeReducedJpeg').mockRejectedValue(new Error('Invalid image'));

    await expect(downloadBookCover(context, REQUEST)).rejects.toThrow('Invalid image');
    expect(context.files.contents.size).toBe(0);
  });

  it('leaves no file when the write fails', async () => {
    const context = await createContext();
    failStatements(context);

    await expect(downloadBookCover(context, REQUEST)).rejects.toThrow('Injected failure');
    expect(context.files.contents.size).toBe(0);
  });
});
