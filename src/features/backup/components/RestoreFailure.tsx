import FileCorruptIcon from '@hugeicons/core-free-icons/FileCorruptIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { OrnamentDivider } from '@/components/layout/OrnamentDivider';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

import { MAX_ARCHIVE_GIGABYTES } from '../archive/archiveFormat';
import type { RestoreFailureReason } from '../hooks/useRestoreFlow';

interface RestoreFailureProps {
  reason: RestoreFailureReason;
  onChooseFile(): Promise<void>;
}

export function RestoreFailure({ reason, onChooseFile }: RestoreFailureProps): ReactNode {
  const { t } = useTranslation();
  const message = t(`restore.failures.${reason}`, { gigabytes: MAX_ARCHIVE_GIGABYTES });
  useAnnouncement(`${t('restore.failedTitle')}\n${message}`);

  return (
    <StackScreen
      title={t('restore.start')}
      exit="back"
      footer={<Button label={t('restore.chooseFile')} onPress={onChooseFile} />}
    >
      <EmptyState icon={FileCorruptIcon} title={t('restore.failedTitle')} message={message}>
        <OrnamentDivider />
        <Text variant="caption" color="textSecondary" align="center" className="pt-2">
          {t('restore.unchanged')}
        </Text>
      </EmptyState>
    </StackScreen>
  );
}
