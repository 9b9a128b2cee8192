import { screen } from '@testing-library/react-native';

import { buildBook, buildQuote } from '@tests/builders';
import { fillField, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

describe('Search covers quotes', () => {
  it('opens the book of a quote that matches a prefix', async () => {
    const book = buildBook({ title: 'Moby-Dick' });
    const quote = buildQuote({
      bookId: book.id,
      text: 'More lonely than the Eddystone lighthouse.',
    });
    await renderApp(await createTestContext({ books: [book], quotes: [quote] }));

    await pressControl('Search', 'tab');
    await fillField('Search your library', 'lightho');
    await pressControl(/Eddystone lighthouse/);

    expect(await screen.findByRole('heading', { name: 'Moby-Dick' })).toBeOnTheScreen();
  });
});
