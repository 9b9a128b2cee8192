import { screen } from '@testing-library/react-native';

import { countRows } from '@/database/rowCounts';
import { buildBooks } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

describe('Free limit', () => {
  it('opens the Paywall and creates no book when a free reader with 30 books taps Add', async () => {
    const context = await createTestContext({ books: buildBooks(30) });
    await renderApp(context);

    await pressControl('Add book');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(await countRows(context.database, 'books')).toBe(30);
  });

  it('returns to the Library when the Paywall closes', async () => {
    await renderApp(await createTestContext({ books: buildBooks(30) }));
    await pressControl('Add book');

    await pressControl('Close');

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  it('continues to Add Book after subscribing', async () => {
    await renderApp(await createTestContext({ books: buildBooks(30) }));
    await pressControl('Add book');

    await pressControl('Subscribe');
    await pressControl('Continue');

    expect(await screen.findByRole('heading', { name: 'Add book' })).toBeOnTheScreen();
  });
});
