import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ShelfIllustration } from '@/components/shelves/ShelfIllustration';
import { EmptyState } from '@/components/states/EmptyState';

export function ShelvesEmptyState({ onCreate }: { onCreate(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<ShelfIllustration />}
      title={t('shelves.empty.title')}
      message={t('shelves.empty.message')}
    >
      <Button
        label={t('shelves.newShelf')}
        icon={Add01Icon}
        onPress={onCreate}
        className="self-center"
      />
    </EmptyState>
  );
}
