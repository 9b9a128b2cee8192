import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/components/layout/screenProps';
import { useProGate } from '@/queries/useProGate';

import { ExportFlow } from '../components/ExportFlow';
import { ExportUnavailable } from '../components/ExportUnavailable';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openPaywall } = useProGate('export');
  const { format } = route.params;
  const title = format === 'csv' ? t('settings.exportCsv') : t('settings.exportPdf');

  // This screen closes first. Otherwise a purchase would open the share sheet over the Paywall.
  function replaceWithPaywall(): void {
    navigation.goBack();
    openPaywall(() => navigation.navigate('Export', { format }));
  }

  if (isLocked) {
    return (
      <ExportUnavailable
        title={title}
        reason="locked"
        actionLabel={t('export.unlock')}
        onAction={replaceWithPaywall}
      />
    );
  }
  return <ExportFlow key={format} title={title} format={format} />;
}
