import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/components/layout/screenProps';
import { StackHeader } from '@/components/layout/StackHeader';
import { RecordFallbackScreen } from '@/components/states/RecordFallbackScreen';
import { findBookDetail } from '@/database/bookDetailReads';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

import { BookContent } from '../components/BookContent';
import { BookFooterActions } from '../components/BookFooterActions';
import { BookHeaderActions } from '../components/BookHeaderActions';
import { CoverGradient } from '../components/CoverGradient';
import { useBookDeletion } from '../hooks/useBookDeletion';

export function BookDetailScreen({ route }: ScreenProps<'BookDetail'>): ReactNode {
  const { bookId, focus } = route.params;
  const detailQuery = useDatabaseQuery(['bookDetail', bookId], (database) =>
    findBookDetail(database, bookId),
  );
  const { isDeleting, confirmDelete } = useBookDeletion();
  const detail = detailQuery.data;

  if (!detail) return isDeleting ? null : <RecordFallbackScreen exit="back" query={detailQuery} />;
  return (
    // A deep link can replace the parameters of the open screen.
    <Screen key={bookId}>
      <CoverGradient book={detail.book} />
      <StackHeader
        exit="back"
        actions={<BookHeaderActions detail={detail} onDelete={() => confirmDelete(detail.book)} />}
      />
      <BookContent detail={detail} focus={focus} />
      <BookFooterActions bookId={bookId} />
    </Screen>
  );
}
