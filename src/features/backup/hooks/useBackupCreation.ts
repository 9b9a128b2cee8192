import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useCancellableTask } from '@/components/useCancellableTask';
import { toLocalDate } from '@/domain/localDate';
import { useDatabase } from '@/queries/DatabaseContext';
import { useServices } from '@/services/ServicesContext';
import type { TaskOptions } from '@/services/taskOptions';
import { shareTemporaryFile } from '@/services/temporaryFiles';
import { useStores } from '@/stores/stores';

import { InvalidArchiveError, MAX_ARCHIVE_GIGABYTES } from '../archive/archiveFormat';
import { writeBackup } from '../writeBackup';

interface BackupCreation {
  isRunning: boolean;
  percent: number;
  startBackup(): Promise<void>;
  cancelBackup(): void;
}

export function useBackupCreation(): BackupCreation {
  const { t } = useTranslation();
  const services = useServices();
  const database = useDatabase();
  const { settings } = useStores();
  const toast = useToast();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [isRunning, setIsRunning] = useState(false);

  async function shareBackup(options: TaskOptions): Promise<void> {
    const now = services.clock.getNow();
    const createdAt = now.toISOString();
    const source = { database, files: services.files, settings: settings.getState(), createdAt };
    await shareTemporaryFile(services, {
      fileName: `deckle-backup-${toLocalDate(now)}.zip`,
      mimeType: 'application/zip',
      writeFile: (outputUri) => writeBackup(source, outputUri, options),
    });
    settings.setState({ lastBackupAt: createdAt });
  }

  function getFailureMessage(error: unknown): string {
    return error instanceof InvalidArchiveError
      ? t('backup.tooLarge', { gigabytes: MAX_ARCHIVE_GIGABYTES })
      : t('backup.failed');
  }

  async function startBackup(): Promise<void> {
    setIsRunning(true);
    const outcome = await runTask(shareBackup);
    setIsRunning(false);
    if (outcome.status === 'completed') toast.showSuccess(t('backup.created'));
    if (outcome.status === 'failed') toast.showError(getFailureMessage(outcome.error));
  }

  return { isRunning, percent, startBackup, cancelBackup: cancelTask };
}
