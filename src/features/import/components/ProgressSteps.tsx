import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/StackScreen';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/themes/ThemeScope';

import type { ImportProgress } from '../write/writeImport';

import { ImportHeadline } from './ImportHeadline';

const ANNOUNCEMENT_STEP_PERCENT = 25;

interface CancelProps {
  onCancel(): void;
}

function CancellableStep({ onCancel, children }: CancelProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('settings.importCsv')}
      exit="close"
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <View className="grow justify-center gap-5 px-4">{children}</View>
    </StackScreen>
  );
}

export function ReadingStep({ fileName, onCancel }: CancelProps & { fileName: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(t('import.readingFile'));

  return (
    <CancellableStep onCancel={onCancel}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
      <ImportHeadline caption={t('import.readingFile')} details={fileName} />
    </CancellableStep>
  );
}

export function ImportingStep({
  progress: { writtenCount, totalCount },
  onCancel,
}: CancelProps & { progress: ImportProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatPercent } = useLocalization();
  const percent = Math.floor((writtenCount * 100) / Math.max(totalCount, 1));
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT);
  useAnnouncement(formatList([t('import.importing'), formatPercent(announcedPercent)]));

  return (
    <CancellableStep onCancel={onCancel}>
      <ImportHeadline
        figure={formatPercent(percent)}
        caption={t('import.importing')}
        details={t('import.progress', { writtenCount, totalCount })}
      />
      <ProgressBar percent={percent} label={t('import.importing')} height={6} />
    </CancellableStep>
  );
}
