import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useCancellableTask } from '@/components/useCancellableTask';
import { isProActive } from '@/domain/entitlement';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';

import type { ImportPlan } from '../plan/importPlan';
import type { DateOrder } from '../values/dates';
import { writeImport, type ImportSummary } from '../write/writeImport';

interface ImportWrite {
  isImporting: boolean;
  percent: number;
  summary: ImportSummary | null;
  startImport(plan: ImportPlan, dateOrder: DateOrder): Promise<void>;
  cancelImport(): void;
}

export function useImportWrite(): ImportWrite {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { entitlement } = useStores();
  const toast = useToast();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [isImporting, setIsImporting] = useState(false);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  // startImport reports the error, because a cancellation is no failure.
  const importMutation = useDatabaseMutation(writeImport, { onError: () => {} });

  async function startImport(plan: ImportPlan, dateOrder: DateOrder): Promise<void> {
    // Read from the store: the Paywall calls a closure from before the purchase.
    const isPro = isProActive(entitlement.getState(), clock.getNow());
    setIsImporting(true);
    const outcome = await runTask((taskOptions) =>
      importMutation.mutateAsync({ plan, dateOrder, isPro, ...taskOptions }),
    );
    setIsImporting(false);

    if (outcome.status === 'completed') setSummary(outcome.result);
    if (outcome.status === 'cancelled') toast.showSuccess(t('import.cancelled'));
    if (outcome.status === 'failed') toast.showError(t('errors.writeFailed'));
  }

  return { isImporting, percent, summary, startImport, cancelImport: cancelTask };
}
