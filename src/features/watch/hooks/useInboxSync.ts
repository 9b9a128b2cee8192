import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useServices } from '@/services/ServicesContext';
import type { WatchInboxEntry } from '@/services/watch';

import { processInboxEntries } from '../processInboxEntries';

import { useSyncTriggers } from './useSyncTriggers';

/** Stores the sessions in the watch inbox at launch, on foreground and on delivery. */
export function useInboxSync(): void {
  const { t } = useTranslation();
  const { watch } = useServices();
  const toast = useToast();
  const processMutation = useDatabaseMutation((context, entries: WatchInboxEntry[]) =>
    processInboxEntries({ ...context, watch }, entries),
  );

  async function drainInbox(): Promise<void> {
    const entries = await watch.readInbox();
    // processMutation refetches every database query, which an empty inbox does not need.
    if (entries.length === 0) return;

    const { storedCount, failedCount } = await processMutation.mutateAsync(entries);
    if (failedCount > 0) toast.showError(t('watchSync.failed'));
    else if (storedCount > 0) toast.showSuccess(t('watchSync.added', { count: storedCount }));
  }

  const drainMutation = useMutation({
    mutationFn: drainInbox,
    // Mutations of one scope run in series, so that no entry is acknowledged twice.
    scope: { id: 'watchInbox' },
    onError: () => toast.showError(t('watchSync.failed')),
  });

  useSyncTriggers(drainMutation.mutate);
}
