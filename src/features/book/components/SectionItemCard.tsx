import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteCard } from '@/components/books/QuoteCard';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { isJournalEntry, type SectionItem } from '../bookSections';

import { SessionCard } from './SessionCard';

interface SectionItemCardProps {
  item: SectionItem;
  isHighlighted: boolean;
}

/** A quote or a session. A press opens its form. */
export const SectionItemCard = memo(function SectionItemCard({
  item,
  isHighlighted,
}: SectionItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useLocalization();
  const navigation = useNavigation();
  const { id, bookId } = item;

  if (isJournalEntry(item)) {
    return (
      <SessionCard
        entry={item}
        isHighlighted={isHighlighted}
        onPress={() => navigation.navigate('LogSession', { bookId, sessionId: id })}
      />
    );
  }

  const quotedText = t('quotes.quoted', { text: item.text });
  const caption = formatDetails([
    item.page === null ? null : t('pageInput.page', { page: item.page }),
    item.comment,
  ]);
  return (
    <QuoteCard
      label={formatDetails([quotedText, caption])}
      caption={caption}
      isHighlighted={isHighlighted}
      onPress={() => navigation.navigate('EditQuote', { bookId, quoteId: id })}
    >
      {quotedText}
    </QuoteCard>
  );
});
