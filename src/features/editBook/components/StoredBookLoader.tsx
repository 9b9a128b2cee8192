import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/StackScreen';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { getBook } from '@/database/bookReads';
import type { Database } from '@/database/schema';
import { listBookShelves } from '@/database/shelfRepository';
import { useDatabase } from '@/queries/DatabaseContext';

import { toFormValues, type BookFormValues } from '../bookFormValues';

import { StoredBookEditor } from './StoredBookEditor';

const SKELETON_BLOCK_HEIGHTS = [190, 70, 70, 70, 70];

async function readFormValues(database: Database, bookId: string): Promise<BookFormValues> {
  const shelfIds = (await listBookShelves(database, bookId)).map(({ id }) => id);
  return toFormValues(await getBook(database, bookId), shelfIds);
}

export function StoredBookLoader({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  // Read once and never invalidated: the save compares the form with these values.
  const valuesQuery = useQuery({
    queryKey: ['bookFormValues', bookId],
    queryFn: () => readFormValues(database, bookId),
    gcTime: 0,
  });

  if (valuesQuery.isSuccess) {
    return <StoredBookEditor bookId={bookId} initialValues={valuesQuery.data} />;
  }
  return (
    <StackScreen title={t('editBook.editTitle')} exit="close">
      {valuesQuery.isError ? (
        <ErrorState onRetry={valuesQuery.refetch} />
      ) : (
        <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />
      )}
    </StackScreen>
  );
}
