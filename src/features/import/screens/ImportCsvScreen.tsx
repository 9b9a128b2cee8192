import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/layout/screenProps';

import { PickStep } from '../components/PickStep';
import { PreviewStep } from '../components/PreviewStep';
import { ImportingStep, ReadingStep } from '../components/ProgressSteps';
import { SummaryStep } from '../components/SummaryStep';
import { useCsvFile } from '../hooks/useCsvFile';
import { useImportWrite } from '../hooks/useImportWrite';

export function ImportCsvScreen({ navigation }: ScreenProps<'ImportCsv'>): ReactNode {
  const { file, pickFile, cancelReading, setDateOrder } = useCsvFile();
  const { progress, summary, startImport, cancelImport } = useImportWrite();

  if (file.step === 'picking') return <PickStep error={file.error} onPickFile={pickFile} />;
  if (file.step === 'reading') {
    return <ReadingStep fileName={file.fileName} onCancel={cancelReading} />;
  }
  if (progress) return <ImportingStep progress={progress} onCancel={cancelImport} />;
  if (summary) {
    return (
      <SummaryStep
        file={file}
        summary={summary}
        onFindCovers={() => navigation.replace('FindCovers')}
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
