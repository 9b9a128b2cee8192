import type { Day } from 'date-fns';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { resolveLanguage, type LanguageTag } from '@/domain/languages';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/ServicesContext';
import { useSetting } from '@/stores/useSetting';

import { createI18n } from './createI18n';
import { createFormatters, type Formatters } from './formatters';
import { LANGUAGES } from './languageResources';

interface Localization extends Formatters {
  language: LanguageTag;
  /** 0 is Sunday. */
  firstWeekday: Day;
  /** The direction of the running layout, which follows `language` only after a reload. */
  isRightToLeft: boolean;
}

const [LocalizationContext, useLocalization] =
  createRequiredContext<Localization>('LocalizationContext');

export { useLocalization };

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices();
  const [preference] = useSetting('language');
  const language = resolveLanguage(preference, locale.getSystemLanguageTags());

  const i18n = useMemo(() => createI18n(language), [language]);
  const localization = useMemo(
    () => ({
      ...createFormatters(language, i18n.t),
      language,
      firstWeekday:
        locale.getSystemFirstWeekday() ??
        LANGUAGES[language].loadDateLocale().options?.weekStartsOn ??
        1,
      isRightToLeft: locale.isRightToLeft(),
    }),
    [i18n, language, locale],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}
