import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { IconButton } from '@/components/controls/IconButton';
import { Pressable } from '@/components/controls/Pressable';
import { Text } from '@/components/Text';
import type { ReadingTimer } from '@/domain/readingTimer';
import { useBookQuery } from '@/queries/bookQueries';
import { useActiveTimer } from '@/stores/useActiveTimer';
import { SHADOWS } from '@/themes/themes';
import { useIsLargeText } from '@/themes/useFontScale';

import { useTimerActions } from '../hooks/useTimerActions';

import { ElapsedTime } from './ElapsedTime';

function ActiveTimerBar({ timer }: { timer: ReadingTimer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { pauseTimer, resumeTimer } = useTimerActions();
  const book = useBookQuery(timer.bookId).data;
  const isPaused = timer.resumedAtMs === null;

  if (!book) return null;
  return (
    <View
      className="flex-row items-center rounded-tabBar border border-divider bg-brandTint pe-1"
      style={SHADOWS.floating}
    >
      <Pressable
        label={t('sessions.timer.openForBook', { title: book.title })}
        onPress={() => navigation.navigate('LogSession', { bookId: book.id })}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-1.5 pe-1 ps-3"
      >
        <BookCover book={book} width={24} />
        {!isLargeText && (
          <View className="flex-1">
            <Text variant="caption" font="strong" numberOfLines={1}>
              {book.title}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {isPaused ? t('sessions.timer.paused') : t('common.nowReading')}
            </Text>
          </View>
        )}
        <ElapsedTime timer={timer} variant="subheading" font="strong" color="brandText" />
      </Pressable>
      <IconButton
        label={isPaused ? t('sessions.timer.resume') : t('sessions.timer.pause')}
        icon={isPaused ? PlayIcon : PauseIcon}
        color="brandText"
        onPress={() => (isPaused ? resumeTimer(timer) : pauseTimer(timer))}
      />
    </View>
  );
}

/** Leads back to the active timer from any tab. */
export function TimerBar(): ReactNode {
  const timer = useActiveTimer();
  return timer && <ActiveTimerBar timer={timer} />;
}
