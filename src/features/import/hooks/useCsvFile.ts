import { useState } from 'react';

import { useDatabase } from '@/queries/DatabaseContext';
import type { PickedDocument } from '@/services/pickers';
import { useServices } from '@/services/ServicesContext';
import { deleteTemporaryFile } from '@/services/temporaryFiles';

import type { ImportPlan } from '../plan/importPlan';
import { planImport } from '../plan/planImport';
import { CsvRefusalError, type CsvRefusal } from '../table/CsvRefusalError';
import { readCsvText } from '../table/readCsvText';
import type { DateOrder } from '../values/dates';

import { useCancellation } from './useCancellation';

export type FileError = CsvRefusal | { reason: 'readFailed' };

export interface PlannedFile {
  step: 'planned';
  fileName: string;
  plan: ImportPlan;
  /** Null until the reader answers the question about `plan.ambiguousDate`. */
  dateOrder: DateOrder | null;
}

type FileState =
  | { step: 'picking'; error: FileError | null }
  | { step: 'reading'; fileName: string }
  | PlannedFile;

interface CsvFile {
  file: FileState;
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
  const { createSignal, cancelOperation } = useCancellation();
  const [file, setFile] = useState(INITIAL_STATE);

  async function planDocument({ uri, name }: PickedDocument, signal: AbortSignal): Promise<void> {
    setFile({ step: 'reading', fileName: name });
    const text = await readCsvText(files, uri).finally(() => deleteTemporaryFile(files, uri));
    const plan = await planImport({ database, clock }, text, signal);
    setFile({ step: 'planned', fileName: name, plan, dateOrder: plan.dateOrder });
  }

  async function pickFile(): Promise<void> {
    const signal = createSignal();
    try {
      const pickedDocument = await documentPicker.pickDocument();
      if (pickedDocument !== null) await planDocument(pickedDocument, signal);
    } catch (error) {
      setFile({ step: 'picking', error: signal.aborted ? null : toFileError(error) });
    }
  }

  return {
    file,
    pickFile,
    cancelReading: cancelOperation,
    setDateOrder(dateOrder) {
      if (file.step === 'planned') setFile({ ...file, dateOrder });
    },
  };
}
