import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '@/components/books/statusIcons';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { BOOK_STATUSES, type BookStatus } from '@/domain/book';

interface BulkStatusSheetProps {
  onSelect(status: BookStatus): void;
  onClose(): void;
}

export function BulkStatusSheet({ onSelect, onClose }: BulkStatusSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('selection.changeStatus')}
      actions={BOOK_STATUSES.map((status) => ({
        label: t(`status.${status}`),
        icon: STATUS_ICONS[status],
        onPress: () => onSelect(status),
      }))}
      onClose={onClose}
    />
  );
}
