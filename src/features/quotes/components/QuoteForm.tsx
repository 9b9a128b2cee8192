import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookTitleCaption } from '@/components/books/BookTitleCaption';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { OrnamentDivider } from '@/components/layout/OrnamentDivider';
import { StackScreen } from '@/components/layout/StackScreen';
import type { Book } from '@/domain/book';
import type { Quote } from '@/domain/quote';
import { useIsLargeText } from '@/themes/useFontScale';

import { useQuoteForm } from '../hooks/useQuoteForm';

import { DeleteQuoteButton } from './DeleteQuoteButton';

export function QuoteForm({ book, quote }: { book: Book; quote: Quote | null }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { control, isSaving, saveQuote, shareQuote, closeForm } = useQuoteForm(book, quote);

  return (
    <StackScreen
      title={quote === null ? t('quotes.add') : t('quotes.edit')}
      exit="close"
      footer={<Button label={t('quotes.save')} isBusy={isSaving} onPress={saveQuote} />}
    >
      <BookTitleCaption title={book.title} />
      <FormTextField
        control={control}
        name="text"
        label={t('quotes.text')}
        placeholder={t('quotes.textPlaceholder')}
        font="italic"
        multiline
        autoFocus={quote === null}
        style={{ minHeight: isLargeText ? 320 : 160 }}
      />
      <FormTextField
        control={control}
        name="page"
        label={t('quotes.page')}
        placeholder={t('common.optional')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="comment"
        label={t('quotes.comment')}
        placeholder={t('common.optional')}
        multiline
      />
      {quote !== null && (
        <>
          <OrnamentDivider />
          <ButtonRow>
            <Button
              label={t('quotes.share')}
              icon={Share03Icon}
              variant="secondary"
              onPress={shareQuote}
            />
            <DeleteQuoteButton quoteId={quote.id} onDeleted={closeForm} />
          </ButtonRow>
        </>
      )}
    </StackScreen>
  );
}
