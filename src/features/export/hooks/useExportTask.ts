import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancellableTask } from '@/components/useCancellableTask';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabase } from '@/queries/DatabaseContext';
import { useServices } from '@/services/ServicesContext';

import { shareExport, type ExportFormat, type ExportSummary } from '../shareExport';

type ExportState =
  { step: 'running' | 'empty' | 'failed' } | { step: 'shared'; summary: ExportSummary };

interface ExportTask {
  state: ExportState;
  percent: number;
  restartExport(): void;
}

/** Starts the export on mount and cancels it on unmount. */
export function useExportTask(format: ExportFormat): ExportTask {
  const { t } = useTranslation();
  const localization = useLocalization();
  const services = useServices();
  const database = useDatabase();
  const { percent, runTask } = useCancellableTask();
  const [state, setState] = useState<ExportState>({ step: 'running' });

  const runExport = useEffectEvent(async (): Promise<ExportState> => {
    const context = { ...services, database, locale: { ...localization, t } };
    const outcome = await runTask((options) => shareExport(context, format, options));
    if (outcome.status !== 'completed') return { step: 'failed' };
    return outcome.result === null
      ? { step: 'empty' }
      : { step: 'shared', summary: outcome.result };
  });

  useEffect(() => {
    if (state.step === 'running') void runExport().then(setState);
  }, [state.step]);

  return { state, percent, restartExport: () => setState({ step: 'running' }) };
}
