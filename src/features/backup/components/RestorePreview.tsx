import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { StackScreen } from '@/components/layout/StackScreen';
import { useDialog } from '@/components/overlays/DialogProvider';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { toLocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { SelectedBackup } from '../hooks/useRestoreFlow';

import { BackupHeadline } from './BackupHeadline';
import { ContentsList } from './ContentsList';
import { StoredContents } from './StoredContents';

interface RestorePreviewProps {
  selection: SelectedBackup;
  onConfirm(selection: SelectedBackup): void;
}

export function RestorePreview({ selection, onConfirm }: RestorePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatList } = useLocalization();
  const dialog = useDialog();
  const { manifest } = selection.backup;
  const date = formatDate(toLocalDate(new Date(manifest.createdAt)));
  useAnnouncement(formatList([t('restore.backupDate'), date]));

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('restore.confirmTitle'),
      message: t('restore.confirmMessage', { date }),
      confirmLabel: t('restore.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm(selection);
  }

  return (
    <StackScreen
      title={t('restore.start')}
      exit="back"
      footer={<Button label={t('restore.action')} onPress={confirmRestore} />}
    >
      <BackupHeadline
        overline={t('restore.backupDate')}
        title={date}
        caption={selection.file.name}
      />
      <Section title={t('restore.inBackup')}>
        <ContentsList contents={manifest} />
      </Section>
      <Section title={t('restore.toBeReplaced')}>
        <StoredContents />
      </Section>
      <Text variant="caption" color="textSecondary">
        {t('restore.settingsNote')}
      </Text>
    </StackScreen>
  );
}
