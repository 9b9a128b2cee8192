import { BOOK_ID, createBookContext } from '@tests/bookContext';
import { buildQuote } from '@tests/builders';
import { dumpTables, expectAtomicWrite } from '@tests/faultInjection';

import { createQuote, deleteQuote, updateQuote } from './quoteRepository';

const FIELDS = { text: 'time will explain', page: null, comment: null };

function createQuoteContext() {
  return createBookContext({}, { quotes: [buildQuote({ id: 'quote', bookId: BOOK_ID })] });
}

it('re-indexes an updated quote', async () => {
  const context = await createQuoteContext();

  await updateQuote(context, 'quote', FIELDS);

  expect(dumpTables(context.sql).quoteSearch).toMatchObject([{ text: 'time will explain' }]);
});

it('creates a quote atomically', async () => {
  const context = await createQuoteContext();

  await expectAtomicWrite(context, () => createQuote(context, BOOK_ID, FIELDS));
});

it('updates a quote atomically', async () => {
  const context = await createQuoteContext();

  await expectAtomicWrite(context, () => updateQuote(context, 'quote', FIELDS));
});

it('deletes a quote atomically', async () => {
  const context = await createQuoteContext();

  await expectAtomicWrite(context, () => deleteQuote(context, 'quote'));
});
