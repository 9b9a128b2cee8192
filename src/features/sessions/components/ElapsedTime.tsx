import { useSyncExternalStore, type ReactNode } from 'react';

import { Text, type TextProps } from '@/components/Text';
import { getElapsedMs, type ReadingTimer } from '@/domain/readingTimer';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/ServicesContext';
import type { Unsubscribe } from '@/services/system';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const POLL_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

interface ElapsedTimeProps extends Pick<TextProps, 'variant' | 'font' | 'color' | 'align'> {
  /** Null shows zero. */
  timer: ReadingTimer | null;
}

/** The only component that re-renders when the timer ticks. */
export function ElapsedTime({ timer, ...textProps }: ElapsedTimeProps): ReactNode {
  const { formatDigits } = useLocalization();
  const { clock } = useServices();
  const totalSeconds = useSyncExternalStore(subscribeToTicks, () =>
    timer === null ? 0 : Math.floor(getElapsedMs(timer, clock.getNow().getTime()) / 1000),
  );
  const hours = Math.floor(totalSeconds / 3600);
  const minutesText = formatDigits(Math.floor(totalSeconds / 60) % 60, 2);
  const secondsText = formatDigits(totalSeconds % 60, 2);
  const hoursPrefix = hours > 0 ? `${formatDigits(hours)}:` : '';
  const timeText = `${hoursPrefix}${minutesText}:${secondsText}`;

  return (
    <Text role="timer" style={{ fontVariant: ['lining-nums', 'tabular-nums'] }} {...textProps}>
      {timeText}
    </Text>
  );
}
