import Book02Icon from '@hugeicons/core-free-icons/Book02Icon';
import FileRemoveIcon from '@hugeicons/core-free-icons/FileRemoveIcon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import PieChartIcon from '@hugeicons/core-free-icons/PieChartIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { Section } from '@/components/layout/Section';
import { StackScreen } from '@/components/layout/StackScreen';
import { ShelfIllustration } from '@/components/shelves/ShelfIllustration';
import { EmptyState } from '@/components/states/EmptyState';
import { Notice } from '@/components/states/Notice';

import type { FileError } from '../hooks/useCsvFile';

const SOURCES = [
  { id: 'goodreads', brandName: 'Goodreads', icon: Globe02Icon },
  { id: 'storyGraph', brandName: 'StoryGraph', icon: PieChartIcon },
  { id: 'deckle', brandName: 'Deckle', icon: Book02Icon },
] as const;

interface PickStepProps {
  error: FileError | null;
  onPickFile(): Promise<void>;
}

export function PickStep({ error, onPickFile }: PickStepProps): ReactNode {
  const { t } = useTranslation();
  const buttonLabel = t(error ? 'import.chooseAnotherFile' : 'import.chooseFile');

  return (
    <StackScreen
      title={t('settings.importCsv')}
      exit="close"
      footer={<Button label={buttonLabel} onPress={onPickFile} />}
    >
      {error ? (
        <EmptyState icon={FileRemoveIcon} title={t('import.refusalTitle')}>
          <Notice message={t(`import.refusal.${error.reason}`, { replace: error })} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<ShelfIllustration />}
          title={t('import.pickTitle')}
          message={t('import.pickMessage')}
        />
      )}
      <Section title={t('import.whereToGetFile')}>
        <Card className="gap-4">
          {SOURCES.map(({ id, brandName, icon }) => (
            <IconParagraph
              key={id}
              icon={icon}
              title={brandName}
              description={t(`import.sources.${id}`)}
            />
          ))}
        </Card>
      </Section>
    </StackScreen>
  );
}
