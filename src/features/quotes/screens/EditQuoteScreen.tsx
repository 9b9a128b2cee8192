import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/layout/screenProps';
import { RecordFallbackScreen } from '@/components/states/RecordFallbackScreen';
import { findBook } from '@/database/bookReads';
import { findQuote } from '@/database/quoteRepository';
import { useSnapshotQuery } from '@/queries/useSnapshotQuery';

import { QuoteForm } from '../components/QuoteForm';

export function EditQuoteScreen({ route }: ScreenProps<'EditQuote'>): ReactNode {
  const { bookId, quoteId } = route.params;
  const sourceQuery = useSnapshotQuery(async (database) => ({
    book: await findBook(database, bookId),
    quote: quoteId === undefined ? null : await findQuote(database, quoteId),
  }));
  const { book, quote } = sourceQuery.data ?? {};

  if (book && quote) return <QuoteForm book={book} quote={quote} />;
  if (book && quoteId === undefined) return <QuoteForm book={book} quote={null} />;
  return <RecordFallbackScreen exit="close" query={sourceQuery} />;
}
