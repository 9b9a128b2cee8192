import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { createSession } from '@/database/sessionRepository';
import type { Book } from '@/domain/book';
import { isTrackedByTime } from '@/domain/bookProgress';
import { toLocalDate } from '@/domain/localDate';
import { getTimerMinutes, type ReadingTimer } from '@/domain/readingTimer';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/ServicesContext';

import type { SessionFormValues } from '../sessionForm';

import { useSessionForm } from './useSessionForm';
import { useTimerActions } from './useTimerActions';

interface NewSessionOptions {
  /** The active timer, if it belongs to this book. */
  bookTimer: ReadingTimer | null;
  isManual: boolean;
}

interface NewSessionForm {
  control: Control<SessionFormValues>;
  isSaving: boolean;
  /** If false, the date and minutes come from the timer. */
  hasTimeFields: boolean;
  /** A stopped timer is paused, and its date and minutes are editable in the form. */
  isTimerStopped: boolean;
  isTimerTooLong: boolean;
  stopTimer(timer: ReadingTimer): void;
  saveSession(): Promise<void>;
}

export function useNewSessionForm(
  book: Book,
  { bookTimer, isManual }: NewSessionOptions,
): NewSessionForm {
  const { formatDigits } = useLocalization();
  const { clock } = useServices();
  const { pauseTimer, clearTimer } = useTimerActions();
  // Resuming or discarding replaces the stored timer, which ends the stopped state.
  const [stoppedTimer, setStoppedTimer] = useState<ReadingTimer | null>(null);
  const isTimerStopped = bookTimer !== null && bookTimer === stoppedTimer;
  // The timer that this session consumes. Manual mode uses it only if Stop has filled the form.
  const timer = isManual && !isTimerStopped ? null : bookTimer;
  const hasTimeFields = isManual || isTimerStopped || (timer === null && isTrackedByTime(book));

  const { form, isSaving, submitForm } = useSessionForm(
    { book, entry: null },
    {
      areMinutesRequired: isTimerStopped,
      async writeDraft(context, draft) {
        const updatedBook = await createSession(context, book.id, draft);
        if (timer !== null) clearTimer();
        return updatedBook;
      },
    },
  );

  function getMinutes(): number | null {
    return timer && getTimerMinutes(timer, clock.getNow().getTime());
  }

  function getStartTime(): Date {
    return timer === null ? clock.getNow() : new Date(timer.startedAtMs);
  }

  function copyTimerToForm(): void {
    const minutes = getMinutes();
    form.setValue('minutes', minutes === null ? '' : formatDigits(minutes));
    form.setValue('localDate', toLocalDate(getStartTime()));
  }

  function stopTimer(activeTimer: ReadingTimer): void {
    setStoppedTimer(pauseTimer(activeTimer));
    copyTimerToForm();
  }

  async function saveSession(): Promise<void> {
    if (!hasTimeFields) {
      if (timer !== null && getMinutes() === null) return stopTimer(timer);
      copyTimerToForm();
    }
    await submitForm(getStartTime());
  }

  return {
    control: form.control,
    isSaving,
    hasTimeFields,
    isTimerStopped,
    isTimerTooLong: isTimerStopped && getMinutes() === null,
    stopTimer,
    saveSession,
  };
}
