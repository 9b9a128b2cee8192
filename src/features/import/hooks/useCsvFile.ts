import { useState } from 'react';

import { useCancellableTask } from '@/components/useCancellableTask';
import { useDatabase } from '@/queries/DatabaseContext';
import { useServices } from '@/services/ServicesContext';
import type { TaskOptions } from '@/services/taskOptions';
import { deleteTemporaryFile } from '@/services/temporaryFiles';

import type { ImportPlan } from '../plan/importPlan';
import { planImport } from '../plan/planImport';
import { CsvRefusalError, type CsvRefusal } from '../table/CsvRefusalError';
import { readCsvText } from '../table/readCsvText';
import type { DateOrder } from '../values/dates';

export type FileError = CsvRefusal | { reason: 'readFailed' };

export interface PlannedFile {
  step: 'planned';
  fileName: string;
  plan: ImportPlan;
  /** Null until the reader answers the question about `plan.ambiguousDate`. */
  dateOrder: DateOrder | null;
}

type FileState = { step: 'picking'; error: FileError | null } | { step: 'reading' } | PlannedFile;

interface CsvFile {
  file: FileState;
  readPercent: number;
  pickFile(): Promise<void>;
  cancelReading(): void;
  setDateOrder(dateOrder: DateOrder): void;
}

const INITIAL_STATE: FileState = { step: 'picking', error: null };

function toFileError(error: unknown): FileError {
  return error instanceof CsvRefusalError ? error.refusal : { reason: 'readFailed' };
}

/** Picks a CSV file and plans its import. */
export function useCsvFile(): CsvFile {
  const { clock, documentPicker, files } = useServices();
  const database = useDatabase();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [file, setFile] = useState(INITIAL_STATE);

  async function pickAndPlanFile(taskOptions: TaskOptions): Promise<FileState> {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument === null) return file;

    const { uri, name } = pickedDocument;
    setFile({ step: 'reading' });
    const text = await readCsvText(files, uri).finally(() => deleteTemporaryFile(files, uri));
    const plan = await planImport({ database, clock }, text, taskOptions);
    return { step: 'planned', fileName: name, plan, dateOrder: plan.dateOrder };
  }

  async function pickFile(): Promise<void> {
    const outcome = await runTask(pickAndPlanFile);
    if (outcome.status === 'completed') setFile(outcome.result);
    if (outcome.status === 'cancelled') setFile(INITIAL_STATE);
    if (outcome.status === 'failed')
      setFile({ step: 'picking', error: toFileError(outcome.error) });
  }

  return {
    file,
    readPercent: percent,
    pickFile,
    cancelReading: cancelTask,
    setDateOrder(dateOrder) {
      if (file.step === 'planned') setFile({ ...file, dateOrder });
    },
  };
}
