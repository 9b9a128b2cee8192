import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import type { BookDetail } from '@/database/bookDetailReads';
import { useProGate } from '@/queries/useProGate';

interface BookHeaderActionsProps {
  detail: BookDetail;
  onDelete(): void;
}

export function BookHeaderActions({ detail, onDelete }: BookHeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addBookGate = useProGate('addBook');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: bookId, title, authors, format, genres } = detail.book;

  function openDuplicate(): void {
    navigation.navigate('EditBook', {
      prefill: { title, authors, format, genres },
      shelfIds: detail.shelves.map(({ id }) => id),
    });
  }

  return (
    <>
      <IconButton
        label={t('common.edit')}
        icon={PencilEdit02Icon}
        onPress={() => navigation.navigate('EditBook', { bookId })}
      />
      <IconButton
        label={t('bookDetail.moreActions')}
        icon={MoreHorizontalIcon}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={title}
          actions={[
            {
              label: t('bookDetail.duplicate'),
              icon: Copy01Icon,
              onPress: () => addBookGate.runWhenUnlocked(openDuplicate),
            },
            {
              label: t('common.delete'),
              icon: Delete02Icon,
              isDestructive: true,
              onPress: onDelete,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
