import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { isRightToLeftLanguage } from '@/domain/languages';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/ServicesContext';

/** Sets the layout direction for the language, and offers the reload that a change requires. */
export function LayoutDirectionSync(): null {
  const { t } = useTranslation();
  const { locale } = useServices();
  const dialog = useDialog();
  const shouldBeRightToLeft = isRightToLeftLanguage(useLocalization().language);

  const offerReload = useEffectEvent(async () => {
    const shouldReload = await dialog.askConfirmation({
      title: t('language.restartTitle'),
      message: t('language.restartMessage'),
      confirmLabel: t('language.restartNow'),
      cancelLabel: t('language.restartLater'),
    });
    if (shouldReload) await locale.reloadApp();
  });

  useEffect(() => {
    locale.setRightToLeft(shouldBeRightToLeft);
    if (shouldBeRightToLeft !== locale.isRightToLeft()) void offerReload();
  }, [locale, shouldBeRightToLeft]);

  return null;
}
