import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { DividedList } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { ShelfNameSheet } from '@/components/shelves/ShelfNameSheet';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';

import { useBulkShelves } from '../../hooks/useBulkShelves';

import { ShelfCheckbox } from './ShelfCheckbox';

interface BulkShelvesSheetProps {
  bookIds: string[];
  /** Called when the sheet closes before any write. */
  onCancel(): void;
  /** Called when the sheet closes after a write. */
  onComplete(): void;
}

/** Adds the books to shelves and removes them. Each tap is saved at once. */
export function BulkShelvesSheet({
  bookIds,
  onCancel,
  onComplete,
}: BulkShelvesSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isNamingShelf, setIsNamingShelf] = useState(false);
  const { membershipsQuery, toggleShelf, addToNewShelf, hasAttemptedWrite } =
    useBulkShelves(bookIds);
  const memberships = membershipsQuery.data ?? [];
  const closeSheet = hasAttemptedWrite ? onComplete : onCancel;

  if (isNamingShelf) {
    return (
      <ShelfNameSheet
        title={t('shelves.newShelf')}
        otherNames={memberships.map(({ name }) => name)}
        onSubmit={addToNewShelf}
        onClose={() => setIsNamingShelf(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('tabs.Shelves')}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      {membershipsQuery.isPending && <Skeleton blockHeights={[44, 44, 44]} />}
      {membershipsQuery.isError && <ErrorState onRetry={membershipsQuery.refetch} />}
      {membershipsQuery.isSuccess && (
        <DividedList>
          {memberships.map((membership) => (
            <ShelfCheckbox
              key={membership.id}
              membership={membership}
              selectedCount={bookIds.length}
              onPress={() => toggleShelf(membership)}
            />
          ))}
          <ListRow
            label={t('shelves.newShelf')}
            icon={Add01Icon}
            hasChevron={false}
            onPress={() => setIsNamingShelf(true)}
          />
        </DividedList>
      )}
    </Sheet>
  );
}
