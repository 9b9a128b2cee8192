import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTabBarInset } from '@/components/layout/useTabBarInset';
import { ShelfNameSheet } from '@/components/shelves/ShelfNameSheet';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { listShelfSummaries } from '@/database/shelfReads';
import type { ShelfSummary } from '@/domain/shelf';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

import { ShelfList } from '../components/ShelfList';
import { ShelvesEmptyState } from '../components/ShelvesEmptyState';
import { useShelfActions } from '../hooks/useShelfActions';

export function ShelvesScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const shelvesQuery = useDatabaseQuery(['shelfSummaries'], listShelfSummaries);
  const { saveNewShelf, saveShelfName, confirmShelfDeletion } = useShelfActions();
  const [isCreating, setIsCreating] = useState(false);
  const [shelfToRename, setShelfToRename] = useState<ShelfSummary | null>(null);
  const shelves = shelvesQuery.data ?? [];
  const hasShelves = shelvesQuery.isSuccess && shelves.length > 0;

  return (
    <Screen>
      <TabHeader title={t('tabs.Shelves')}>
        {hasShelves && (
          <IconButton
            label={t('shelves.newShelf')}
            icon={Add01Icon}
            size={24}
            onPress={() => setIsCreating(true)}
          />
        )}
      </TabHeader>
      {hasShelves ? (
        <ShelfList shelves={shelves} onRename={setShelfToRename} onDelete={confirmShelfDeletion} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20, paddingBottom }}>
          {shelvesQuery.isPending && <Skeleton blockHeights={[108, 108, 108]} />}
          {shelvesQuery.isError && <ErrorState onRetry={shelvesQuery.refetch} />}
          {shelvesQuery.isSuccess && <ShelvesEmptyState onCreate={() => setIsCreating(true)} />}
        </ScrollView>
      )}
      {isCreating && (
        <ShelfNameSheet
          title={t('shelves.newShelf')}
          otherNames={shelves.map(({ name }) => name)}
          onSubmit={saveNewShelf}
          onClose={() => setIsCreating(false)}
        />
      )}
      {shelfToRename && (
        <ShelfNameSheet
          title={t('shelves.rename')}
          initialName={shelfToRename.name}
          otherNames={shelves.filter(({ id }) => id !== shelfToRename.id).map(({ name }) => name)}
          onSubmit={(name) => saveShelfName(shelfToRename.id, name)}
          onClose={() => setShelfToRename(null)}
        />
      )}
    </Screen>
  );
}
