import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COVER_WIDTHS } from '@/components/books/BookCover';
import { RatingStars } from '@/components/books/RatingStars';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { ReviewHighlight } from '../reviewContent';

import { CardText } from './CardText';
import { ReviewCover } from './ReviewCover';

export function CardHighlight({ label, book, detail, rating }: ReviewHighlight): ReactNode {
  const { formatList } = useLocalization();
  return (
    <View
      accessible
      role="group"
      aria-label={formatList([label, book.title, detail])}
      className="min-w-[136px] shrink flex-row items-center gap-2"
    >
      <ReviewCover book={book} width={COVER_WIDTHS.thumbnail} />
      <View className="shrink items-start gap-0.5">
        <CardText variant="label" align="auto">
          {label}
        </CardText>
        <CardText variant="bookTitle" align="auto" numberOfLines={2}>
          {book.title}
        </CardText>
        {rating === undefined ? (
          <CardText variant="detail" align="auto">
            {detail}
          </CardText>
        ) : (
          <RatingStars rating={rating} />
        )}
      </View>
    </View>
  );
}
