import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Timer01Icon from '@hugeicons/core-free-icons/Timer01Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookTitleCaption } from '@/components/books/BookTitleCaption';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { OrnamentDivider } from '@/components/layout/OrnamentDivider';
import { StackScreen } from '@/components/layout/StackScreen';
import { Notice } from '@/components/states/Notice';
import type { Book } from '@/domain/book';
import { useActiveTimer } from '@/stores/useActiveTimer';

import { useNewSessionForm } from '../hooks/useNewSessionForm';
import { useTimerActions } from '../hooks/useTimerActions';

import { DiarySection } from './DiarySection';
import { OtherTimerCard } from './OtherTimerCard';
import { PageFields } from './PageFields';
import { TimeFields } from './TimeFields';
import { TimerPanel } from './TimerPanel';

const MODES = ['timer', 'manual'] as const;

type Mode = (typeof MODES)[number];

export function NewSessionForm({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const { discardTimer } = useTimerActions();
  const [mode, setMode] = useState<Mode>('timer');
  const activeTimer = useActiveTimer();
  const bookTimer = activeTimer?.bookId === book.id ? activeTimer : null;
  const otherTimer = bookTimer === null ? activeTimer : null;
  const isManual = mode === 'manual';
  const {
    control,
    isSaving,
    hasTimeFields,
    isTimerStopped,
    isTimerTooLong,
    stopTimer,
    saveSession,
  } = useNewSessionForm(book, { bookTimer, isManual });

  return (
    <StackScreen
      title={t('sessions.log')}
      exit="close"
      actions={
        bookTimer &&
        !isManual && (
          <IconButton
            label={t('sessions.timer.discard')}
            icon={Delete02Icon}
            color="textSecondary"
            onPress={discardTimer}
          />
        )
      }
      footer={<Button label={t('sessions.save')} isBusy={isSaving} onPress={saveSession} />}
    >
      <SegmentedControl<Mode>
        label={t('sessions.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`sessions.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <View>
        <BookTitleCaption title={book.title} />
        {!isManual && otherTimer && <OtherTimerCard bookId={otherTimer.bookId} />}
        {!isManual && !otherTimer && (
          <TimerPanel
            bookId={book.id}
            timer={bookTimer}
            isStopped={isTimerStopped}
            onStop={stopTimer}
          />
        )}
      </View>
      {isManual && bookTimer && !isTimerStopped && (
        <Notice icon={Timer01Icon} message={t('sessions.timer.keptSeparately')} />
      )}
      {isTimerTooLong && <Notice icon={Timer01Icon} message={t('sessions.timer.tooLong')} />}
      {hasTimeFields && <TimeFields control={control} />}
      <PageFields source={{ book, entry: null }} control={control} />
      <OrnamentDivider />
      <DiarySection control={control} />
    </StackScreen>
  );
}
