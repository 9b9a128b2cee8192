import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useCancellableTask } from '@/components/useCancellableTask';
import { useDatabase } from '@/queries/DatabaseContext';
import { invalidateDatabaseQueries } from '@/queries/queryClient';
import type { PickedDocument } from '@/services/pickers';
import { useServices } from '@/services/ServicesContext';
import { deleteTemporaryFile } from '@/services/temporaryFiles';
import { useStores } from '@/stores/stores';

import { InvalidArchiveError, type RefusalReason } from '../archive/archiveFormat';
import { restoreBackup } from '../restoreBackup';
import { validateBackup, type ValidatedBackup } from '../validateBackup';

export type RestoreFailureReason = RefusalReason | 'storage';

export interface SelectedBackup {
  file: PickedDocument;
  backup: ValidatedBackup;
}

type RestoreState =
  | { step: 'idle' }
  | { step: 'checking' }
  | { step: 'preview' | 'restoring'; selection: SelectedBackup }
  | { step: 'failed'; reason: RestoreFailureReason }
  | { step: 'restored'; areSettingsSaved: boolean };

interface RestoreFlow {
  state: RestoreState;
  percent: number;
  pickBackup(): Promise<void>;
  restoreSelection(selection: SelectedBackup): Promise<void>;
  /** Stops the running check or restore, which then returns the flow to `idle`. */
  cancelTask(): void;
  resetFlow(): void;
}

const IDLE_STATE: RestoreState = { step: 'idle' };

function toFailedState(error: unknown): RestoreState {
  return {
    step: 'failed',
    reason: error instanceof InvalidArchiveError ? error.reason : 'storage',
  };
}

export function useRestoreFlow(): RestoreFlow {
  const { documentPicker, files, ids } = useServices();
  const database = useDatabase();
  const stores = useStores();
  const queryClient = useQueryClient();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState(IDLE_STATE);

  const selectedUri = 'selection' in state ? state.selection.file.uri : null;
  useEffect(() => {
    if (selectedUri === null) return;
    return () => void deleteTemporaryFile(files, selectedUri);
  }, [files, selectedUri]);

  async function checkFile(file: PickedDocument): Promise<void> {
    setState({ step: 'checking' });
    const outcome = await runTask((options) => validateBackup(files, file.uri, options));
    if (outcome.status === 'completed') {
      setState({ step: 'preview', selection: { file, backup: outcome.result } });
      return;
    }
    await deleteTemporaryFile(files, file.uri);
    setState(outcome.status === 'failed' ? toFailedState(outcome.error) : IDLE_STATE);
  }

  async function pickBackup(): Promise<void> {
    try {
      const file = await documentPicker.pickDocument();
      if (file !== null) await checkFile(file);
    } catch (error) {
      setState(toFailedState(error));
    }
  }

  async function restoreSelection(selection: SelectedBackup): Promise<void> {
    setState({ step: 'restoring', selection });
    const outcome = await runTask((options) =>
      restoreBackup({ database, files, ids, stores }, selection.backup, options),
    );
    if (outcome.status === 'completed') {
      await invalidateDatabaseQueries(queryClient);
      setState({ step: 'restored', ...outcome.result });
      return;
    }
    setState(outcome.status === 'failed' ? toFailedState(outcome.error) : IDLE_STATE);
  }

  return {
    state,
    percent,
    pickBackup,
    restoreSelection,
    cancelTask,
    resetFlow: () => setState(IDLE_STATE),
  };
}
