import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/Field';
import { ShelfNameSheet } from '@/components/shelves/ShelfNameSheet';
import { useCreateShelfMutation } from '@/queries/shelfMutations';
import { useShelvesQuery } from '@/queries/shelfQueries';

import type { BookFieldProps } from './bookFieldProps';
import { ChipSelect } from './ChipSelect';

export function ShelvesField({ control }: BookFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: shelfIds, onChange } = useController({ control, name: 'shelfIds' }).field;
  const { data: shelves = [], isError } = useShelvesQuery();
  const createShelfMutation = useCreateShelfMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setShelfIds(selectedIds: string[]): void {
    onChange(selectedIds.toSorted());
  }

  async function createSelectedShelf(name: string): Promise<void> {
    const shelf = await createShelfMutation.mutateAsync(name);
    setShelfIds([...shelfIds, shelf.id]);
  }

  return (
    <Field label={t('tabs.Shelves')} error={isError ? t('errors.readFailedTitle') : undefined}>
      <ChipSelect
        options={shelves.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValues={shelfIds}
        onChange={setShelfIds}
        addButton={{ label: t('shelves.newShelf'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <ShelfNameSheet
          title={t('shelves.newShelf')}
          otherNames={shelves.map(({ name }) => name)}
          onSubmit={createSelectedShelf}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
