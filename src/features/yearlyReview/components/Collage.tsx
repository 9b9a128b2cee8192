import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkText } from '@/components/ArtworkText';
import type { ReviewBook } from '@/domain/stats';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/themes/ThemeScope';

import { getCollageLayout } from '../collageLayout';

import { ReviewCover } from './ReviewCover';

function OverflowTile({ bookCount, width }: { bookCount: number; width: number }): ReactNode {
  const { colors } = useTheme();
  const { formatDigits } = useLocalization();
  return (
    <View className="justify-center rounded-sm border border-accent" style={{ width }}>
      <ArtworkText
        fontSize={width / 3}
        font="strong"
        color={colors.accent}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {`+${formatDigits(bookCount)}`}
      </ArtworkText>
    </View>
  );
}

interface CollageProps {
  books: ReviewBook[];
  /** If it exceeds the length of `books`, the last tile shows how many covers are omitted. */
  totalBookCount: number;
  width: number;
}

export function Collage({ books, totalBookCount, width }: CollageProps): ReactNode {
  const { t } = useTranslation();
  const { rows, tileWidth, gap } = getCollageLayout(books, width);
  const replacedBook = totalBookCount > books.length ? books.at(-1) : undefined;

  return (
    <View accessible role="img" aria-label={t('yearlyReview.collage')} style={{ gap }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-center" style={{ gap }}>
          {row.map((book) =>
            book === replacedBook ? (
              <OverflowTile
                key={book.id}
                bookCount={totalBookCount - books.length + 1}
                width={tileWidth}
              />
            ) : (
              <ReviewCover key={book.id} book={book} width={tileWidth} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
