import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookCover, COVER_WIDTHS } from '@/components/books/BookCover';
import { Button } from '@/components/controls/Button';
import { DividedList } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { listFinishedBooks } from '@/database/stats/bookStats';
import { getMonthRange } from '@/domain/localDate';
import type { FinishedBook } from '@/domain/stats';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

const PAGE_SIZE = 20;

interface MonthBooksSheetProps {
  year: number;
  monthIndex: number;
  onClose(): void;
}

export function MonthBooksSheet({ year, monthIndex, onClose }: MonthBooksSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatDigits, formatList, formatMonth, formatShortDate } =
    useLocalization();
  const navigation = useNavigation();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const range = getMonthRange(year, monthIndex);
  // One extra row shows whether another page exists.
  const booksQuery = useDatabaseQuery<FinishedBook[]>(
    ['finishedBooks', range, rowLimit],
    (database) => listFinishedBooks(database, range, rowLimit + 1),
    { placeholderData: keepPreviousData },
  );
  const books = booksQuery.data ?? [];

  function openBook(bookId: string): void {
    onClose();
    navigation.navigate('BookDetail', { bookId });
  }

  return (
    <Sheet
      title={t('stats.monthOfYear', {
        month: formatMonth(monthIndex, 'wide'),
        year: formatDigits(year),
      })}
      onClose={onClose}
    >
      {booksQuery.isPending && <Skeleton blockHeights={[60]} />}
      {booksQuery.isError && <ErrorState onRetry={booksQuery.refetch} />}
      <DividedList>
        {books.slice(0, rowLimit).map((book, index) => (
          <ListRow
            // A book that is finished twice in the month has two rows.
            key={`${book.id}/${index}`}
            label={book.title}
            description={formatDetails([
              formatList(book.authors),
              formatShortDate(book.finishedAt, range.lastDate),
            ])}
            startAccessory={<BookCover book={book} width={COVER_WIDTHS.thumbnail} />}
            onPress={() => openBook(book.id)}
          />
        ))}
      </DividedList>
      {books.length > rowLimit && (
        <Button
          label={t('stats.showMore')}
          variant="secondary"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
