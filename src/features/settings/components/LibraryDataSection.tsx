import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import FolderOpenIcon from '@hugeicons/core-free-icons/FolderOpenIcon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Pdf01Icon from '@hugeicons/core-free-icons/Pdf01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { toLocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useProGate } from '@/queries/useProGate';
import { useToday } from '@/stores/useClockValue';
import { useSetting } from '@/stores/useSetting';

export function LibraryDataSection(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useLocalization();
  const navigation = useNavigation();
  const exportGate = useProGate('export');
  const today = useToday();
  const [lastBackupAt] = useSetting('lastBackupAt');
  const lastBackupText = lastBackupAt
    ? formatShortDate(toLocalDate(new Date(lastBackupAt)), today)
    : undefined;

  function openExport(format: 'csv' | 'pdf'): void {
    exportGate.runWhenUnlocked(() => navigation.navigate('Export', { format }));
  }

  return (
    <Section title={t('settings.librarySection')}>
      <ListGroup>
        <ListRow
          icon={FileImportIcon}
          label={t('settings.importCsv')}
          onPress={() => navigation.navigate('ImportCsv')}
        />
        <ListRow
          icon={FileExportIcon}
          label={t('settings.exportCsv')}
          hasProBadge={exportGate.isLocked}
          onPress={() => openExport('csv')}
        />
        <ListRow
          icon={Pdf01Icon}
          label={t('settings.exportPdf')}
          hasProBadge={exportGate.isLocked}
          onPress={() => openExport('pdf')}
        />
        <ListRow
          icon={FolderOpenIcon}
          label={t('settings.backup')}
          value={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={Image01Icon}
          label={t('settings.findCovers')}
          onPress={() => navigation.navigate('FindCovers')}
        />
      </ListGroup>
    </Section>
  );
}
