import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/states/EmptyState';

export function NoMatchState({ onClearFilter }: { onClearFilter(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Bookshelf01Icon}
      title={t('library.noMatch.title')}
      message={t('library.noMatch.message')}
    >
      <Button
        label={t('library.noMatch.showAll')}
        variant="secondary"
        onPress={onClearFilter}
        className="self-center"
      />
    </EmptyState>
  );
}
