import Bookmark02Icon from '@hugeicons/core-free-icons/Bookmark02Icon';
import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import BookmarkRemove02Icon from '@hugeicons/core-free-icons/BookmarkRemove02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconData } from '@/components/Icon';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { BOOK_STATUSES, type BookStatus } from '@/domain/book';

const STATUS_ICONS: Record<BookStatus, IconData> = {
  want: Bookmark02Icon,
  reading: BookOpen01Icon,
  finished: Tick02Icon,
  dnf: BookmarkRemove02Icon,
};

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
