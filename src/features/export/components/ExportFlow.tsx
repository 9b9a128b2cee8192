import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskProgressScreen } from '@/components/states/TaskProgressScreen';

import { useExportTask } from '../hooks/useExportTask';
import type { ExportFormat } from '../shareExport';

import { ExportResult } from './ExportResult';
import { ExportUnavailable } from './ExportUnavailable';

export function ExportFlow({ title, format }: { title: string; format: ExportFormat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, percent, restartExport } = useExportTask(format);

  switch (state.step) {
    case 'running':
      return (
        <TaskProgressScreen
          title={title}
          exit="back"
          label={t(`export.running.${format}`)}
          percent={percent}
          onCancel={() => navigation.goBack()}
        />
      );
    case 'empty':
      return (
        <ExportUnavailable
          title={title}
          reason="empty"
          actionLabel={t('library.addBook')}
          onAction={() => navigation.dispatch(StackActions.replace('AddBook'))}
        />
      );
    case 'failed':
      return (
        <ExportUnavailable
          title={title}
          reason="failed"
          actionLabel={t('common.tryAgain')}
          onAction={restartExport}
        />
      );
    case 'shared':
      return (
        <ExportResult
          title={title}
          format={format}
          summary={state.summary}
          onShareAgain={restartExport}
        />
      );
  }
}
