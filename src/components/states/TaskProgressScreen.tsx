import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import type { StackHeaderProps } from '@/components/layout/StackHeader';
import { StackScreen } from '@/components/layout/StackScreen';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization } from '@/i18n/LocalizationProvider';

const ANNOUNCEMENT_STEP_PERCENT = 25;

interface TaskProgressScreenProps extends StackHeaderProps {
  /** Describes the running task. */
  label: string;
  percent: number;
  onCancel(): void;
}

export function TaskProgressScreen({
  label,
  percent,
  onCancel,
  ...headerProps
}: TaskProgressScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatPercent } = useLocalization();
  // Auto-lock would suspend the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT);
  useAnnouncement(formatList([label, formatPercent(announcedPercent)]));

  return (
    <StackScreen {...headerProps}>
      <View className="grow justify-center px-3 py-8">
        <Text variant="display" align="center">
          {formatPercent(percent)}
        </Text>
        <Text role="heading" variant="heading" align="center">
          {label}
        </Text>
        <ProgressBar percent={percent} label={label} height={6} className="mt-6" />
        {/* Not in the footer, where a double tap on the starting button would reach it. */}
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
          className="mt-8 min-w-40 self-center"
        />
      </View>
    </StackScreen>
  );
}
