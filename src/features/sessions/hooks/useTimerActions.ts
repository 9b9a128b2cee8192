import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { pauseTimer, resumeTimer, startTimer, type ReadingTimer } from '@/domain/readingTimer';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';

interface TimerActions {
  startTimer(bookId: string): void;
  /** Returns the paused timer as it is stored. */
  pauseTimer(timer: ReadingTimer): ReadingTimer;
  resumeTimer(timer: ReadingTimer): void;
  clearTimer(): void;
  /** Clears the timer if the reader confirms. */
  discardTimer(): Promise<void>;
}

/** Returns the actions that change the stored timer. */
export function useTimerActions(): TimerActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const stores = useStores();
  const dialog = useDialog();

  function storeTimer(activeTimer: ReadingTimer | null): void {
    stores.timer.setState({ activeTimer });
  }

  return {
    startTimer: (bookId) => storeTimer(startTimer(bookId, clock.getNow().getTime())),
    pauseTimer(timer) {
      const pausedTimer = pauseTimer(timer, clock.getNow().getTime());
      storeTimer(pausedTimer);
      return pausedTimer;
    },
    resumeTimer: (timer) => storeTimer(resumeTimer(timer, clock.getNow().getTime())),
    clearTimer: () => storeTimer(null),
    async discardTimer() {
      const isConfirmed = await dialog.askConfirmation({
        title: t('sessions.timer.discardTitle'),
        message: t('sessions.timer.discardMessage'),
        confirmLabel: t('discardChanges.discard'),
        isDestructive: true,
      });
      if (isConfirmed) storeTimer(null);
    },
  };
}
