import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { Pressable } from '@/components/controls/Pressable';
import { CARD_CLASSES } from '@/components/layout/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { LibraryBook } from '@/domain/library';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsLargeText } from '@/themes/useFontScale';

import { useBookLabel } from '../hooks/useBookLabel';
import { getVisibleProgress, type VisibleProgress } from '../visibleProgress';

import { AuthorLine } from './books/AuthorLine';
import { TimerButton } from './TimerButton';

const COVER_WIDTH = 82;

function ProgressSummary({ page, total, percent }: VisibleProgress): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useLocalization();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="footnote" color="textSecondary" className="shrink">
          {t('common.pageOfTotal', { page, total })}
        </Text>
        <Text variant="footnote" font="strong" color="brandText">
          {formatPercent(percent)}
        </Text>
      </View>
      <ProgressBar percent={percent} />
    </View>
  );
}

export function CurrentBookCard({ book }: { book: LibraryBook }): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const bookLabel = useBookLabel(book);
  const progress = getVisibleProgress(book);

  return (
    <View className={clsx(CARD_CLASSES, 'mb-1.5')}>
      <Pressable
        label={formatList([t('common.nowReading'), bookLabel])}
        onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
        className={clsx('gap-3.5 p-3.5', !isLargeText && 'flex-row')}
      >
        <BookCover book={book} width={COVER_WIDTH} />
        <View className={clsx('justify-between gap-2', !isLargeText && 'flex-1')}>
          <View>
            <Text variant="overline" color="accent">
              {t('common.nowReading')}
            </Text>
            <Text variant="heading" numberOfLines={isLargeText ? 4 : 2} className="mt-0.5">
              {book.title}
            </Text>
            <AuthorLine authors={book.authors} variant="caption" />
          </View>
          {/* The end margin reserves the space of the timer button. */}
          <View className="me-[60px] min-h-12 justify-center">
            {progress && <ProgressSummary {...progress} />}
          </View>
        </View>
      </Pressable>
      <View className="absolute bottom-3.5 end-3.5">
        <TimerButton bookId={book.id} />
      </View>
    </View>
  );
}
