import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useProGate } from '@/queries/useProGate';

interface ImportActionsProps {
  bookCount: number;
  /** The number of books that the library still accepts. */
  capacity: number;
  isDisabled: boolean;
  onImport(): Promise<void>;
}

export function ImportActions({
  bookCount,
  capacity,
  isDisabled,
  onImport,
}: ImportActionsProps): ReactNode {
  const { t } = useTranslation();
  const { openPaywall } = useProGate('addBook');

  if (bookCount <= capacity) {
    const label = t('import.importBooks', { count: bookCount });
    return <Button label={label} isDisabled={isDisabled} onPress={onImport} />;
  }
  return (
    <>
      <Button
        label={t('import.importAllWithPro')}
        isDisabled={isDisabled}
        onPress={() => openPaywall(() => void onImport())}
      />
      {capacity > 0 && (
        <Button
          label={t('import.importFirst', { count: capacity })}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={onImport}
        />
      )}
    </>
  );
}
