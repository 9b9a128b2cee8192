import FolderOpenIcon from '@hugeicons/core-free-icons/FolderOpenIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Section } from '@/components/layout/Section';
import { StackScreen } from '@/components/layout/StackScreen';
import { Text } from '@/components/Text';
import { toLocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useSetting } from '@/stores/useSetting';

import { useLibraryContentsQuery } from '../hooks/useLibraryContentsQuery';

import { BackupHeadline } from './BackupHeadline';
import { StoredContents } from './StoredContents';

interface BackupOverviewProps {
  onBackUp(): Promise<void>;
  onRestore(): Promise<void>;
}

export function BackupOverview({ onBackUp, onRestore }: BackupOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const [lastBackupAt] = useSetting('lastBackupAt');
  const isLibraryEmpty = useLibraryContentsQuery().data?.rowCounts.books === 0;

  const footer = (
    <ButtonRow>
      <Button
        label={t('restore.start')}
        variant={isLibraryEmpty ? 'primary' : 'secondary'}
        onPress={onRestore}
      />
      <Button
        label={t('backup.backUp')}
        variant={isLibraryEmpty ? 'secondary' : 'primary'}
        onPress={onBackUp}
      />
    </ButtonRow>
  );

  return (
    <StackScreen title={t('settings.backup')} exit="back" footer={footer}>
      <BackupHeadline
        icon={FolderOpenIcon}
        overline={lastBackupAt ? t('backup.lastBackup') : undefined}
        title={
          lastBackupAt ? formatDate(toLocalDate(new Date(lastBackupAt))) : t('backup.noBackup')
        }
        caption={t('backup.introduction')}
      />
      <Section title={t('settings.librarySection')}>
        <StoredContents />
      </Section>
      <Text variant="caption" color="textSecondary">
        {t('backup.privacyNote')}
      </Text>
    </StackScreen>
  );
}
