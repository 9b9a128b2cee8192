import { screen, waitFor } from '@testing-library/react-native';

import { getBook } from '@/database/bookReads';
import { buildBook } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

const COVER_URL = 'https://covers.invalid/9780141439686.jpg';

describe('useCoverDownload', () => {
  it('does not download a stored cover again', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'book', coverUrl: COVER_URL, coverPath: 'stored.jpg' })],
    });
    const downloadSpy = jest.spyOn(context.files, 'downloadFile');

    await renderApp(context, 'book/book');
    await screen.findByRole('heading', { name: 'Persuasion' });

    expect(downloadSpy).not.toHaveBeenCalled();
  });

  it('retries a failed download when the book is next opened', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'book', coverUrl: COVER_URL })],
    });
    const downloadSpy = jest
      .spyOn(context.files, 'downloadFile')
      .mockRejectedValueOnce(new Error('status 503'));
    await renderApp(context, 'book/book');
    await waitFor(() => expect(downloadSpy).toHaveBeenCalledTimes(1));

    await pressControl('Back');
    await pressControl(/^Persuasion/);

    await waitFor(async () =>
      expect((await getBook(context.database, 'book')).coverPath).not.toBeNull(),
    );
  });
});
