import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import Timer02Icon from '@hugeicons/core-free-icons/Timer02Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { startTimer } from '@/domain/readingTimer';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';
import { useActiveTimer } from '@/stores/useActiveTimer';

/** Starts the timer for the book, unless one is active, and opens Log Session. */
export function TimerButton({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { timer } = useStores();
  const activeTimer = useActiveTimer();
  const isTimingBook = activeTimer?.bookId === bookId;

  function openTimer(): void {
    if (activeTimer === null) {
      timer.setState({ activeTimer: startTimer(bookId, clock.getNow().getTime()) });
    }
    navigation.navigate('LogSession', { bookId });
  }

  return (
    <IconButton
      label={isTimingBook ? t('library.openTimer') : t('library.startTimer')}
      icon={isTimingBook ? Timer02Icon : PlayIcon}
      color="onBrand"
      onPress={openTimer}
      className="size-12 rounded-control bg-brand"
    />
  );
}
