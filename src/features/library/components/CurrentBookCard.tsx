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
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

import { useBookLabel } from '../hooks/useBookLabel';
import { getVisibleProgress, type VisibleProgress } from '../visibleProgress';

import { BookCaption } from './books/BookCaption';
import { TimerButton } from './TimerButton';

const COVER_WIDTH = { regular: 82, narrow: 62 };

function ProgressSummary({ page, total, percent }: VisibleProgress): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useLocalization();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
        <Text variant="footnote" color="textSecondary" className="shrink">
          {t('common.pageOfTotal', { page, total })}
        </Text>
        {!isNarrowWindow && (
          <Text variant="footnote" font="strong" color="brandText">
            {formatPercent(percent)}
          </Text>
        )}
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
  const isNarrowWindow = useIsNarrowWindow();
  const bookLabel = useBookLabel(book);
  const progress = getVisibleProgress(book);

  return (
    <View className={clsx(CARD_CLASSES, 'mb-1.5')}>
      <Pressable
        label={formatList([t('common.nowReading'), bookLabel])}
        onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
        className={clsx('gap-3.5 p-3.5', !isLargeText && 'flex-row')}
      >
        <BookCover book={book} width={isNarrowWindow ? COVER_WIDTH.narrow : COVER_WIDTH.regular} />
        <View className={clsx('justify-between gap-2', !isLargeText && 'flex-1')}>
          <View>
            <Text variant="overline" color="accent" className="mb-0.5">
              {t('common.nowReading')}
            </Text>
            <BookCaption book={book} size="large" />
          </View>
          {/* The end margin reserves the space of the timer button. */}
          <View className={clsx(!isLargeText && 'me-[58px] min-h-12 justify-center')}>
            {progress && <ProgressSummary {...progress} />}
          </View>
        </View>
      </Pressable>
      <View className={clsx('absolute end-3.5', isLargeText ? 'top-3.5' : 'bottom-3.5')}>
        <TimerButton bookId={book.id} />
      </View>
    </View>
  );
}
