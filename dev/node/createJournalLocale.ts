import type { LanguageTag } from '@/domain/languages';
import type { JournalLocale } from '@/features/export/pdf/journalLocale';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

/** Returns the journal's translator and formatters without React. */
export function createJournalLocale(language: LanguageTag): JournalLocale {
  const { t } = createI18n(language);
  return { ...createFormatters(language, t), language, t };
}
