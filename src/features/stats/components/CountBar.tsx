import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon, type IconData } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useFontScale } from '@/themes/useFontScale';

const DIGIT_WIDTH = 10;

interface CountBarProps extends Pick<ViewProps, 'accessible' | 'role' | 'aria-label'> {
  label: string;
  icon?: IconData;
  count: number;
  /** The count that fills the bar. */
  maxCount: number;
  /** Puts the label on its own line. */
  isStacked: boolean;
}

/** One row of a horizontal bar chart. */
export function CountBar({
  label,
  icon,
  count,
  maxCount,
  isStacked,
  ...props
}: CountBarProps): ReactNode {
  const { formatNumber } = useLocalization();
  const countWidth = formatNumber(maxCount).length * DIGIT_WIDTH * useFontScale();

  return (
    <View className="flex-row flex-wrap items-center gap-x-3" {...props}>
      <View className={clsx('flex-row items-center gap-2', isStacked ? 'w-full' : 'w-[38%]')}>
        {icon && <Icon icon={icon} size={20} color="accent" />}
        <Text variant="caption" className="min-w-0 flex-1">
          {label}
        </Text>
      </View>
      <ProgressBar percent={(100 * count) / maxCount} height={8} className="flex-1" />
      <Text variant="caption" align="end" style={{ minWidth: countWidth }}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}
