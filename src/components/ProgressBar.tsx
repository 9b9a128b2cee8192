import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** Between 0 and 100. */
  percent: number;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
  height?: number;
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  height = 4,
  className,
}: ProgressBarProps): ReactNode {
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={clsx('flex-row overflow-hidden rounded-full bg-controlBackground', className)}
      style={{ height }}
    >
      <View className="rounded-full bg-chart" style={{ width: `${percent}%` }} />
    </View>
  );
}
