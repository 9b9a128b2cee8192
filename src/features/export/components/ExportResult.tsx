import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';

import type { ExportFormat, ExportSummary } from '../shareExport';

import { DocumentIllustration } from './DocumentIllustration';

interface ExportResultProps {
  title: string;
  format: ExportFormat;
  summary: ExportSummary;
  onShareAgain(): void;
}

export function ExportResult({
  title,
  format,
  summary,
  onShareAgain,
}: ExportResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t(`export.ready.${format}`));

  const footer = (
    <ButtonRow>
      <Button label={t('export.shareAgain')} variant="secondary" onPress={onShareAgain} />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <StackScreen title={title} exit="back" footer={footer}>
      <EmptyState
        illustration={<DocumentIllustration format={format} />}
        title={t(`export.ready.${format}`)}
        message={`${t('common.bookCount', { count: summary.bookCount })}\n${summary.fileName}`}
      />
    </StackScreen>
  );
}
