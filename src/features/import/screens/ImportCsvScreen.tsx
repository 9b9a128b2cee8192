import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/components/layout/screenProps';
import { TaskProgressScreen } from '@/components/states/TaskProgressScreen';

import { PickStep } from '../components/PickStep';
import { PreviewStep } from '../components/PreviewStep';
import { SummaryStep } from '../components/SummaryStep';
import { useCsvFile } from '../hooks/useCsvFile';
import { useImportWrite } from '../hooks/useImportWrite';

export function ImportCsvScreen({ navigation }: ScreenProps<'ImportCsv'>): ReactNode {
  const { t } = useTranslation();
  const { file, readPercent, pickFile, cancelReading, setDateOrder } = useCsvFile();
  const { isImporting, percent, summary, startImport, cancelImport } = useImportWrite();
  const headerProps = { title: t('settings.importCsv'), exit: 'close' } as const;

  if (file.step === 'picking') return <PickStep error={file.error} onPickFile={pickFile} />;
  if (file.step === 'reading') {
    return (
      <TaskProgressScreen
        {...headerProps}
        label={t('import.readingFile')}
        percent={readPercent}
        onCancel={cancelReading}
      />
    );
  }
  if (isImporting) {
    return (
      <TaskProgressScreen
        {...headerProps}
        label={t('import.importing')}
        percent={percent}
        onCancel={cancelImport}
      />
    );
  }
  if (summary) {
    return (
      <SummaryStep
        file={file}
        summary={summary}
        onFindCovers={() => navigation.navigate('FindCovers')}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return (
    <PreviewStep
      file={file}
      onChangeDateOrder={setDateOrder}
      onPickFile={pickFile}
      onImport={(dateOrder) => startImport(file.plan, dateOrder)}
    />
  );
}
