import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/layout/screenProps';
import { RecordFallbackScreen } from '@/components/states/RecordFallbackScreen';
import { findBookDetail } from '@/database/bookDetailReads';
import { useBookDeletion } from '@/queries/useBookDeletion';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

import { BookView } from '../components/BookView';

export function BookDetailScreen({ navigation, route }: ScreenProps<'BookDetail'>): ReactNode {
  const { bookId, focus } = route.params;
  const detailQuery = useDatabaseQuery(['bookDetail', bookId], (database) =>
    findBookDetail(database, bookId),
  );
  const { isDeleting, confirmDelete } = useBookDeletion(() => navigation.goBack());
  const detail = detailQuery.data;

  if (!detail) return isDeleting ? null : <RecordFallbackScreen exit="back" query={detailQuery} />;
  // The key resets the view when a deep link replaces the parameters of the open screen.
  return (
    <BookView
      key={bookId}
      detail={detail}
      focus={focus}
      onDelete={() => confirmDelete(detail.book)}
    />
  );
}
