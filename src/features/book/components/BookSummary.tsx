import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover, COVER_WIDTHS } from '@/components/books/BookCover';
import { RatingInput } from '@/components/books/RatingInput';
import { Chip } from '@/components/Chip';
import { Text, type TextVariant } from '@/components/Text';
import { updateBook } from '@/database/bookRepository';
import type { Book } from '@/domain/book';
import type { Shelf } from '@/domain/shelf';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useIsLargeText } from '@/themes/useFontScale';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

/** Five stars of this size fit beside the cover on a 320-point screen. */
const STAR_SIZE = 29;
const NARROW_COVER_WIDTH = 96;
const LONG_TITLE_LENGTH = 48;

function getTitleVariant(title: string, isNarrowWindow: boolean): TextVariant {
  if (title.length > LONG_TITLE_LENGTH) return 'subheading';
  return isNarrowWindow ? 'heading' : 'headline';
}

/** The cover, title, metadata and rating. */
export function BookSummary({ book, shelves }: { book: Book; shelves: Shelf[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatGenre, formatList } = useLocalization();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const ratingMutation = useDatabaseMutation((context, rating: number | null) =>
    updateBook(context, book.id, (storedBook) => ({ ...storedBook, rating })),
  );
  const chipLabels = [
    ...new Set([...book.genres.slice(0, 1).map(formatGenre), ...shelves.map(({ name }) => name)]),
  ];

  return (
    <View className={clsx('gap-4', !isLargeText && 'flex-row')}>
      <BookCover book={book} width={isNarrowWindow ? NARROW_COVER_WIDTH : COVER_WIDTHS.detail} />
      <View className={clsx('justify-center gap-0.5', !isLargeText && 'flex-1')}>
        <Text role="heading" variant={getTitleVariant(book.title, isNarrowWindow)}>
          {book.title}
        </Text>
        {book.authors.length > 0 && <Text>{formatList(book.authors)}</Text>}
        <Text variant="caption" color="textSecondary">
          {formatDetails([
            t(`format.${book.format}`),
            book.pageCount === null ? null : t('common.pageCount', { count: book.pageCount }),
          ])}
        </Text>
        {chipLabels.length > 0 && (
          <View className="mt-2 flex-row flex-wrap items-center gap-1.5">
            {chipLabels.map((label) => (
              <Chip key={label} label={label} hasBorder />
            ))}
          </View>
        )}
        <RatingInput value={book.rating} starSize={STAR_SIZE} onChange={ratingMutation.mutate} />
      </View>
    </View>
  );
}
