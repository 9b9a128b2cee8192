import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import StopIcon from '@hugeicons/core-free-icons/StopIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import type { ReadingTimer } from '@/domain/readingTimer';

import { useTimerActions } from '../hooks/useTimerActions';

import { ElapsedTime } from './ElapsedTime';

interface TimerPanelProps {
  bookId: string;
  timer: ReadingTimer | null;
  isStopped: boolean;
  onStop(timer: ReadingTimer): void;
}

export function TimerPanel({ bookId, timer, isStopped, onStop }: TimerPanelProps): ReactNode {
  const { t } = useTranslation();
  const { startTimer, pauseTimer, resumeTimer } = useTimerActions();
  const isRunning = timer !== null && timer.resumedAtMs !== null;

  return (
    <View className="gap-1">
      <ElapsedTime
        timer={timer}
        variant="display"
        font="regular"
        align="center"
        color={isRunning ? 'text' : 'textSecondary'}
      />
      <View className="flex-row flex-wrap justify-center gap-2.5">
        {timer === null ? (
          <Button
            label={t('sessions.timer.start')}
            icon={PlayIcon}
            variant="secondary"
            onPress={() => startTimer(bookId)}
          />
        ) : (
          <Button
            label={isRunning ? t('sessions.timer.pause') : t('sessions.timer.resume')}
            icon={isRunning ? PauseIcon : PlayIcon}
            variant="secondary"
            onPress={() => (isRunning ? pauseTimer(timer) : resumeTimer(timer))}
          />
        )}
        {timer !== null && !isStopped && (
          <Button
            label={t('sessions.timer.stop')}
            icon={StopIcon}
            variant="secondary"
            onPress={() => onStop(timer)}
          />
        )}
      </View>
    </View>
  );
}
