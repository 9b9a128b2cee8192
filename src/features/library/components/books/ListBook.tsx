import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover, COVER_WIDTHS } from '@/components/books/BookCover';
import { RatingStars } from '@/components/books/RatingStars';
import { StatusChip } from '@/components/books/StatusChip';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { LibraryBook } from '@/domain/library';
import { useIsLargeText } from '@/themes/useFontScale';

import { getVisibleProgress } from '../../visibleProgress';

import { BookCaption } from './BookCaption';
import { BookPressable, type BookItemProps } from './BookPressable';
import { SelectionMark } from './SelectionMark';

function ProgressOrRating({ book }: { book: LibraryBook }): ReactNode {
  const { t } = useTranslation();
  const progress = getVisibleProgress(book);

  if (progress === null) return book.rating !== null && <RatingStars rating={book.rating} />;
  return (
    <View className="max-w-full grow flex-row items-center gap-2.5">
      <ProgressBar percent={progress.percent} className="min-w-8 grow" />
      <Text variant="footnote" color="textSecondary" className="shrink">
        {t('library.progress', { page: progress.page, total: progress.total })}
      </Text>
    </View>
  );
}

export const ListBook = memo(function ListBook(props: BookItemProps): ReactNode {
  const { book, isSelected } = props;
  const isLargeText = useIsLargeText();

  return (
    <BookPressable
      {...props}
      className={clsx(
        'gap-3.5 rounded-card border bg-card p-3',
        !isLargeText && 'flex-row items-center',
        isSelected ? 'border-brandText' : 'border-divider',
      )}
    >
      <BookCover book={book} width={COVER_WIDTHS.row} />
      <View className={clsx(!isLargeText && 'flex-1')}>
        <BookCaption book={book} size="medium" />
        <View className="mt-2.5 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <StatusChip status={book.status} />
          <ProgressOrRating book={book} />
        </View>
      </View>
      <SelectionMark isSelected={isSelected} className="absolute start-1.5 top-1.5" />
    </BookPressable>
  );
});
