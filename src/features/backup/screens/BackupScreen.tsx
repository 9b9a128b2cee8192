import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/components/layout/screenProps';
import { TaskProgressScreen } from '@/components/states/TaskProgressScreen';

import { BackupOverview } from '../components/BackupOverview';
import { RestoreFailure } from '../components/RestoreFailure';
import { RestorePreview } from '../components/RestorePreview';
import { RestoreSummary } from '../components/RestoreSummary';
import { useBackupCreation } from '../hooks/useBackupCreation';
import { useRestoreFlow } from '../hooks/useRestoreFlow';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const backup = useBackupCreation();
  const { state, ...restore } = useRestoreFlow();

  // Going back from an unfinished restore cancels it and returns to the overview.
  const isTaskRunning = state.step === 'checking' || state.step === 'restoring';
  usePreventRemove(
    state.step !== 'idle' && state.step !== 'restored',
    isTaskRunning ? restore.cancelTask : restore.resetFlow,
  );

  if (backup.isRunning) {
    return (
      <TaskProgressScreen
        title={t('settings.backup')}
        exit="back"
        label={t('backup.backingUp')}
        percent={backup.percent}
        onCancel={backup.cancelBackup}
      />
    );
  }

  switch (state.step) {
    case 'idle':
      return <BackupOverview onBackUp={backup.startBackup} onRestore={restore.pickBackup} />;
    case 'checking':
    case 'restoring':
      return (
        <TaskProgressScreen
          title={t('restore.start')}
          exit="back"
          label={t(`restore.progress.${state.step}`)}
          percent={restore.percent}
          onCancel={restore.cancelTask}
        />
      );
    case 'preview':
      return <RestorePreview selection={state.selection} onConfirm={restore.restoreSelection} />;
    case 'failed':
      return <RestoreFailure reason={state.reason} onChooseFile={restore.pickBackup} />;
    case 'restored':
      return (
        <RestoreSummary
          areSettingsSaved={state.areSettingsSaved}
          onDone={() => navigation.popTo('Tabs', { screen: 'Library' })}
        />
      );
  }
}
