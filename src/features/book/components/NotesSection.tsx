import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { updateBook } from '@/database/bookRepository';
import type { Book } from '@/domain/book';

import { FormSheet } from './FormSheet';

function NotesSheet({ book, onClose }: { book: Book; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { notes: book.notes } });

  return (
    <FormSheet
      title={book.title}
      form={form}
      successMessage={t('bookDetail.notesSaved')}
      writeValues={(context, { notes }) =>
        updateBook(context, book.id, (storedBook) => ({ ...storedBook, notes: notes.trim() }))
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="notes"
        label={t('bookDetail.notesField')}
        placeholder={t('bookDetail.emptyMessage.notes')}
        multiline
        autoFocus
        // A bounded input scrolls by itself, which keeps the caret above the keyboard.
        style={{ height: 200 }}
      />
    </FormSheet>
  );
}

export function NotesSection({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View>
      {book.notes === '' ? (
        <EmptyState
          icon={Note01Icon}
          title={t('bookDetail.emptyTitle.notes')}
          message={t('bookDetail.emptyMessage.notes')}
        >
          <Button
            label={t('bookDetail.writeNotes')}
            variant="secondary"
            onPress={() => setIsEditing(true)}
            className="self-center"
          />
        </EmptyState>
      ) : (
        <Card className="gap-1 pb-1">
          <Text selectable>{book.notes}</Text>
          <Button
            label={t('bookDetail.editNotes')}
            icon={PencilEdit02Icon}
            variant="link"
            onPress={() => setIsEditing(true)}
            labelAlign="start"
            className="self-start"
          />
        </Card>
      )}
      {isEditing && <NotesSheet book={book} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
