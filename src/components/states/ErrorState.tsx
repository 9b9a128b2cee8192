import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useAnnouncement } from '@/components/useAnnouncement';

import { EmptyState } from './EmptyState';

/** Shown in place of content whose query failed. */
export function ErrorState({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('errors.readFailedTitle'));
  return (
    <EmptyState
      icon={AlertCircleIcon}
      title={t('errors.readFailedTitle')}
      message={t('errors.readFailedMessage')}
    >
      <Button
        label={t('common.tryAgain')}
        variant="secondary"
        onPress={onRetry}
        className="self-center"
      />
    </EmptyState>
  );
}
