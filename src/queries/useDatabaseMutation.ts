import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import type { WriteContext } from '@/database/schema';
import { useServices } from '@/services/ServicesContext';

import { useDatabase } from './DatabaseContext';
import { invalidateDatabaseQueries } from './queryClient';

interface DatabaseMutationOptions {
  /** Replaces the default error toast. */
  onError?: (error: Error) => void;
}

/** Runs `writeChange`, then refreshes the database queries. A failure shows an error toast. */
export function useDatabaseMutation<Input = void, Result = void>(
  writeChange: (context: WriteContext, input: Input) => Promise<Result>,
  { onError }: DatabaseMutationOptions = {},
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { clock, ids } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const toast = useToast();

  return useMutation({
    mutationFn: (input: Input) => writeChange({ database, clock, ids }, input),
    onSettled: () => invalidateDatabaseQueries(queryClient),
    onError: onError ?? (() => toast.showError(t('errors.writeFailed'))),
  });
}
