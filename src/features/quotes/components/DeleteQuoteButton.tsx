import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { deleteQuote } from '@/database/quoteRepository';
import { useConfirmedDelete } from '@/queries/useConfirmedDelete';

interface DeleteQuoteButtonProps {
  quoteId: string;
  onDeleted(): void;
}

export function DeleteQuoteButton({ quoteId, onDeleted }: DeleteQuoteButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirmDelete = useConfirmedDelete({
    title: t('quotes.deleteTitle'),
    message: t('quotes.deleteMessage'),
    successMessage: t('quotes.deleted'),
    deleteRecord: (context) => deleteQuote(context, quoteId),
    onDeleted,
  });
  return (
    <Button label={t('quotes.delete')} variant="destructive" onPress={() => void confirmDelete()} />
  );
}
