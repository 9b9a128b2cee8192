import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import type { Book } from '@/domain/book';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that shares `text` with the title and authors of `book`. */
export function useQuoteSharing(book: Book): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const { sharing } = useServices();
  const toast = useToast();

  return async function shareQuote(text) {
    const attribution = formatList([...book.authors, book.title]);
    try {
      await sharing.shareText(`${t('quotes.quoted', { text })}\n— ${attribution}`);
    } catch {
      toast.showError(t('quotes.shareFailed'));
    }
  };
}
