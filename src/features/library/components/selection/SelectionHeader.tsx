import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { useToast } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { listLibraryBookIds } from '@/database/libraryReads';
import type { LibraryFilter } from '@/domain/library';
import { useDatabase } from '@/queries/DatabaseContext';

import type { BookSelection } from '../../hooks/useBookSelection';

interface SelectionHeaderProps {
  selection: BookSelection;
  /** Limits "Select all". */
  filter: LibraryFilter;
}

export function SelectionHeader({ selection, filter }: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const toast = useToast();
  const title = t('selection.count', { count: selection.selectedIds.size });
  useAnnouncement(title);

  async function selectAllBooks(): Promise<void> {
    try {
      selection.selectBooks(await listLibraryBookIds(database, filter));
    } catch {
      toast.showError(t('errors.readFailedTitle'));
    }
  }

  return (
    <View className="min-h-[60px] flex-row items-center gap-1 py-2 pe-5 ps-2">
      <IconButton
        label={t('selection.cancel')}
        icon={Cancel01Icon}
        size={24}
        onPress={selection.clearSelection}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        <Button label={t('selection.selectAll')} variant="link" onPress={selectAllBooks} />
      </View>
    </View>
  );
}
