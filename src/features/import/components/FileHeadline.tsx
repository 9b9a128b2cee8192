import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { PlannedFile } from '../hooks/useCsvFile';

interface FileHeadlineProps {
  file: PlannedFile;
  bookCount: number;
  /** Completes the sentence that `bookCount` starts. */
  caption: string;
}

export function FileHeadline({ file, bookCount, caption }: FileHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatNumber } = useLocalization();
  const label = `${formatNumber(bookCount)} ${caption}`;
  useAnnouncement(label);

  return (
    <View className="gap-0.5 pt-1">
      <View accessible role="heading" aria-label={label}>
        <Text variant="display" align="center">
          {formatNumber(bookCount)}
        </Text>
        <Text variant="heading" align="center">
          {caption}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {formatDetails([file.fileName, t('import.rowCount', { count: file.plan.rowCount })])}
      </Text>
    </View>
  );
}
