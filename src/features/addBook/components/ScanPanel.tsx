import CameraOff01Icon from '@hugeicons/core-free-icons/CameraOff01Icon';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/states/EmptyState';

import { useCameraStatus } from '../hooks/useCameraStatus';

import { IsbnScanner } from './IsbnScanner';

export function ScanPanel({ onManualEntry }: { onManualEntry(): void }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { status, reportCameraError } = useCameraStatus();

  if (status === 'denied' || status === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff01Icon}
        title={t(`addBook.camera.${status}.title`)}
        message={t(`addBook.camera.${status}.message`)}
      >
        {status === 'denied' && (
          <Button label={t('addBook.openSettings')} onPress={() => Linking.openSettings()} />
        )}
        <Button label={t('addBook.manualEntry')} variant="secondary" onPress={onManualEntry} />
      </EmptyState>
    );
  }

  return (
    // The key starts a new scan, with the torch off, each time the screen regains focus.
    <IsbnScanner
      key={String(isFocused)}
      isCameraActive={isFocused && status === 'granted'}
      onCameraError={reportCameraError}
    />
  );
}
