import type { TFunction } from 'i18next';

import type { BookStatus } from '@/domain/book';
import type { LanguageTag } from '@/domain/languages';
import type { Formatters } from '@/i18n/formatters';

export interface JournalLocale extends Formatters {
  language: LanguageTag;
  t: TFunction;
}

export function getChapterTitle({ t }: JournalLocale, status: BookStatus): string {
  return status === 'dnf' ? t('journal.didNotFinish') : t(`status.${status}`);
}
