import { selectionAsync } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { parseIsbn } from '@/domain/isbn';
import { useServices } from '@/services/ServicesContext';

import { useCatalogueLookup } from '../hooks/useCatalogueLookup';

import { Viewfinder } from './Viewfinder';

interface IsbnScannerProps {
  isCameraActive: boolean;
  onCameraError(): void;
}

/** Looks up the first ISBN that the camera reads, and ignores every other barcode. */
export function IsbnScanner({ isCameraActive, onCameraError }: IsbnScannerProps): ReactNode {
  const { t } = useTranslation();
  const { ScannerView } = useServices().scanner;
  const { isPending, startLookup } = useCatalogueLookup();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // A ref, because several camera frames can arrive before the next render.
  const hasScannedRef = useRef(false);
  useAnnouncement(isPending ? t('addBook.lookingUp') : null);

  function lookupBarcode(digits: string): void {
    if (hasScannedRef.current || parseIsbn(digits) === null) return;
    hasScannedRef.current = true;
    void selectionAsync();
    startLookup(digits);
  }

  return (
    <>
      <Viewfinder isBusy={isPending} isTorchOn={isTorchOn} onTorchChange={setIsTorchOn}>
        {isCameraActive && (
          <ScannerView isTorchOn={isTorchOn} onBarcode={lookupBarcode} onError={onCameraError} />
        )}
      </Viewfinder>
      <View className="gap-0.5 pb-8 pt-1.5">
        <Text role="heading" variant="heading" align="center">
          {isPending ? t('addBook.lookingUp') : t('addBook.scanTitle')}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('addBook.scanPrivacy')}
        </Text>
      </View>
    </>
  );
}
