import { useRef, type ComponentRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useToast } from '@/components/overlays/ToastProvider';
import { useServices } from '@/services/ServicesContext';
import { shareTemporaryFile } from '@/services/temporaryFiles';

const IMAGE_PIXEL_WIDTH = 1080;

interface CardSharing {
  /** The ref for the view that becomes the image. */
  captureRef: RefObject<ComponentRef<typeof View> | null>;
  shareCard(): Promise<void>;
}

export function useShareCard(year: number): CardSharing {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const captureRef = useRef<ComponentRef<typeof View>>(null);

  async function shareCard(): Promise<void> {
    const view = captureRef.current;
    if (view === null) return;
    try {
      await shareTemporaryFile(services, {
        fileName: `deckle-${year}.png`,
        mimeType: 'image/png',
        writeFile: (outputUri) => services.viewCapture.writePng(view, outputUri, IMAGE_PIXEL_WIDTH),
      });
    } catch {
      toast.showError(t('yearlyReview.shareFailed'));
    }
  }

  return { captureRef, shareCard };
}
