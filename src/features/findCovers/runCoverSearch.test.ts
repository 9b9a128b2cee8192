import type { Book } from '@/domain/book';
import { buildBooks } from '@tests/builders';
import { createTestContext } from '@tests/testContext';

import { INITIAL_PROGRESS, runCoverSearch } from './runCoverSearch';

const KNOWN_ISBN = '9780141439518';
const UNKNOWN_ISBN = '9780804429573';

async function createSearchContext(books: Book[]) {
  return {
    ...(await createTestContext({ books })),
    downloadRateLimiter: { acquirePermit: jest.fn(async () => {}) },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

describe('runCoverSearch', () => {
  it('looks up 25 ISBNs in each request', async () => {
    const context = await createSearchContext(buildBooks(60, { isbn: UNKNOWN_ISBN }));
    const lookupSpy = jest.spyOn(context.catalogue, 'lookupIsbnBatch');

    await runCoverSearch(context, INITIAL_PROGRESS);

    expect(lookupSpy.mock.calls.map(([isbns]) => isbns.length)).toEqual([25, 25, 10]);
  });

  it('acquires a rate-limit permit for each download', async () => {
    const context = await createSearchContext(buildBooks(2, { isbn: KNOWN_ISBN }));

    await runCoverSearch(context, INITIAL_PROGRESS);

    expect(context.downloadRateLimiter.acquirePermit).toHaveBeenCalledTimes(2);
  });

  it('stops after the current book when the signal aborts', async () => {
    const context = await createSearchContext(buildBooks(3, { isbn: KNOWN_ISBN }));
    const controller = new AbortController();
    context.onProgress.mockImplementation(() => controller.abort());

    const search = runCoverSearch({ ...context, signal: controller.signal }, INITIAL_PROGRESS);

    await expect(search).rejects.toMatchObject({ name: 'AbortError' });
    expect(context.files.contents.size).toBe(1);
  });

  it('resumes after the last checked book', async () => {
    const context = await createSearchContext(buildBooks(3, { isbn: KNOWN_ISBN }));

    await runCoverSearch(context, { ...INITIAL_PROGRESS, lastRowId: 2, checkedCount: 2 });

    expect(context.onProgress.mock.lastCall).toMatchObject([{ checkedCount: 3, coverCount: 1 }]);
  });

  it('continues after one failed download', async () => {
    const context = await createSearchContext(buildBooks(2, { isbn: KNOWN_ISBN }));
    jest.spyOn(context.files, 'downloadFile').mockRejectedValueOnce(new Error('status 404'));

    await runCoverSearch(context, INITIAL_PROGRESS);

    expect(context.onProgress.mock.lastCall).toMatchObject([
      { failedDownloadCount: 1, coverCount: 1 },
    ]);
  });

  it('rejects after three consecutive failed downloads', async () => {
    const context = await createSearchContext(buildBooks(5, { isbn: KNOWN_ISBN }));
    context.files.downloads.clear();

    await expect(runCoverSearch(context, INITIAL_PROGRESS)).rejects.toThrow(
      '3 consecutive cover downloads failed',
    );
  });
});
