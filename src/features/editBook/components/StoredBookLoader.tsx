import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/states/RecordFallbackScreen';
import { findBook } from '@/database/bookReads';
import { listBookShelves } from '@/database/shelfRepository';
import { useSnapshotQuery } from '@/queries/useSnapshotQuery';

import { toFormValues } from '../bookFormValues';

import { StoredBookEditor } from './StoredBookEditor';

export function StoredBookLoader({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const valuesQuery = useSnapshotQuery(async (database) => {
    const book = await findBook(database, bookId);
    const shelfIds = (await listBookShelves(database, bookId)).map(({ id }) => id);
    return book && toFormValues(book, shelfIds);
  });

  if (!valuesQuery.data) {
    return (
      <RecordFallbackScreen title={t('editBook.editTitle')} exit="close" query={valuesQuery} />
    );
  }
  return <StoredBookEditor bookId={bookId} initialValues={valuesQuery.data} />;
}
