import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/layout/screenProps';
import { RecordFallbackScreen } from '@/components/states/RecordFallbackScreen';
import { findBook } from '@/database/bookReads';
import { findJournalEntry } from '@/database/sessionReads';
import { useSnapshotQuery } from '@/queries/useSnapshotQuery';

import { EditSessionForm } from '../components/EditSessionForm';
import { NewSessionForm } from '../components/NewSessionForm';

export function LogSessionScreen({ route }: ScreenProps<'LogSession'>): ReactNode {
  const { bookId, sessionId } = route.params;
  const sourceQuery = useSnapshotQuery(async (database) => ({
    book: await findBook(database, bookId),
    entry: sessionId === undefined ? null : await findJournalEntry(database, sessionId),
  }));
  const { book, entry } = sourceQuery.data ?? {};

  if (book && entry) return <EditSessionForm book={book} entry={entry} />;
  if (book && sessionId === undefined) return <NewSessionForm book={book} />;
  return <RecordFallbackScreen exit="close" query={sourceQuery} />;
}
