import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover, COVER_WIDTHS } from '@/components/books/BookCover';
import { QuoteCard } from '@/components/books/QuoteCard';
import { StatusChip } from '@/components/books/StatusChip';
import { Pressable } from '@/components/controls/Pressable';
import { CARD_CLASSES } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { SearchResult } from '@/database/searchRepository';
import { highlightTerms, joinRuns } from '@/domain/searchExcerpt';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useToday } from '@/stores/useClockValue';
import { useTheme } from '@/themes/ThemeScope';
import { useIsLargeText } from '@/themes/useFontScale';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

import { renderHighlightedRuns } from './renderHighlightedRuns';

interface ResultCardProps {
  result: SearchResult;
  terms: string[];
  onPress(): void;
}

export function BookResultCard({
  result: { book, excerpt },
  terms,
  onPress,
}: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const isChipBelowTitle = useIsNarrowWindow() || isLargeText;
  const statusChip = <StatusChip status={book.status} />;

  return (
    <Pressable
      label={formatList([book.title, ...book.authors, t(`status.${book.status}`)])}
      onPress={onPress}
      className={clsx(
        CARD_CLASSES,
        'gap-3 p-3',
        isLargeText ? 'items-start' : 'flex-row items-center',
      )}
    >
      <BookCover book={book} width={COVER_WIDTHS.thumbnail} />
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <Text variant="subheading">{renderHighlightedRuns(excerpt, theme)}</Text>
        {book.authors.length > 0 && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {renderHighlightedRuns(highlightTerms(formatList(book.authors), terms), theme)}
          </Text>
        )}
        {isChipBelowTitle && <View className="mt-1.5 items-start">{statusChip}</View>}
      </View>
      {!isChipBelowTitle && <View className="max-w-[38%]">{statusChip}</View>}
    </Pressable>
  );
}

export function QuoteResultCard({
  result: { book, excerpt, page },
  terms,
  onPress,
}: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatList } = useLocalization();
  const theme = useTheme();
  const quotedText = t('quotes.quoted', { text: joinRuns(excerpt) });
  const caption = formatDetails([
    book.title,
    typeof page === 'number' ? t('search.page', { page }) : null,
  ]);

  return (
    <QuoteCard label={formatList([quotedText, caption])} caption={caption} onPress={onPress}>
      {renderHighlightedRuns(highlightTerms(quotedText, terms), theme)}
    </QuoteCard>
  );
}

export function NoteResultCard({
  result: { book, excerpt, localDate },
  onPress,
}: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatList, formatShortDate } = useLocalization();
  const theme = useTheme();
  const today = useToday();
  const sourceText = localDate
    ? t('search.diarySource', { date: formatShortDate(localDate, today) })
    : t('search.notesSource');
  const caption = formatDetails([book.title, sourceText]);

  return (
    <Pressable
      label={formatList([joinRuns(excerpt), caption])}
      onPress={onPress}
      className={clsx(CARD_CLASSES, 'gap-2 p-4')}
    >
      <Text>{renderHighlightedRuns(excerpt, theme)}</Text>
      <Text variant="footnote" color="textSecondary">
        {caption}
      </Text>
    </Pressable>
  );
}
