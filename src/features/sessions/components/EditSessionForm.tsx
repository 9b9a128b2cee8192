import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookTitleCaption } from '@/components/books/BookTitleCaption';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { OrnamentDivider } from '@/components/layout/OrnamentDivider';
import { StackScreen } from '@/components/layout/StackScreen';
import { deleteSession, updateSession } from '@/database/sessionRepository';
import type { Book } from '@/domain/book';
import type { JournalEntry } from '@/domain/session';
import { useConfirmedDelete } from '@/queries/useConfirmedDelete';

import { useSessionForm } from '../hooks/useSessionForm';

import { DiarySection } from './DiarySection';
import { PageFields } from './PageFields';
import { TimeFields } from './TimeFields';

export function EditSessionForm({ book, entry }: { book: Book; entry: JournalEntry }): ReactNode {
  const { t } = useTranslation();
  const source = { book, entry };
  const { form, isSaving, submitForm, closeForm } = useSessionForm(source, {
    areMinutesRequired: false,
    writeDraft: (context, draft) => updateSession(context, entry.id, draft),
  });
  const confirmDelete = useConfirmedDelete({
    title: t('sessions.deleteTitle'),
    message: t('sessions.deleteMessage'),
    successMessage: t('sessions.deleted'),
    deleteRecord: (context) => deleteSession(context, entry.id),
    onDeleted: closeForm,
  });

  return (
    <StackScreen
      title={t('sessions.edit')}
      exit="close"
      actions={
        <IconButton label={t('sessions.delete')} icon={Delete02Icon} onPress={confirmDelete} />
      }
      footer={<Button label={t('sessions.save')} isBusy={isSaving} onPress={() => submitForm()} />}
    >
      <BookTitleCaption title={book.title} />
      <TimeFields control={form.control} />
      <PageFields source={source} control={form.control} />
      <OrnamentDivider />
      <DiarySection control={form.control} />
    </StackScreen>
  );
}
