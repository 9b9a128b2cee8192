import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { isProActive } from '@/domain/entitlement';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';

import type { ImportPlan } from '../plan/importPlan';
import type { DateOrder } from '../values/dates';
import { writeImport, type ImportProgress, type ImportSummary } from '../write/writeImport';

import { useCancellation } from './useCancellation';

interface ImportWrite {
  /** Null unless an import is running. */
  progress: ImportProgress | null;
  summary: ImportSummary | null;
  startImport(plan: ImportPlan, dateOrder: DateOrder): Promise<void>;
  cancelImport(): void;
}

export function useImportWrite(): ImportWrite {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { entitlement } = useStores();
  const toast = useToast();
  const { createSignal, cancelOperation } = useCancellation();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  // startImport reports the error, because a cancellation is no failure.
  const importMutation = useDatabaseMutation(writeImport, { onError: () => {} });

  async function startImport(plan: ImportPlan, dateOrder: DateOrder): Promise<void> {
    // Read from the store: the Paywall calls a closure from before the purchase.
    const isPro = isProActive(entitlement.getState(), clock.getNow());
    const signal = createSignal();
    try {
      const options = { plan, dateOrder, isPro, signal, onProgress: setProgress };
      setSummary(await importMutation.mutateAsync(options));
    } catch {
      if (signal.aborted) toast.showSuccess(t('import.cancelled'));
      else toast.showError(t('errors.writeFailed'));
    } finally {
      setProgress(null);
    }
  }

  return { progress, summary, startImport, cancelImport: cancelOperation };
}
