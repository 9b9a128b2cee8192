import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useToast } from '@/components/overlays/ToastProvider';
import type { WriteContext } from '@/database/schema';
import type { Book } from '@/domain/book';
import type { SessionDraft } from '@/domain/session';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useFinishPrompt } from '@/queries/useFinishPrompt';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/stores/useClockValue';

import {
  getInitialValues,
  toSessionDraft,
  type SessionFormSource,
  type SessionFormValues,
} from '../sessionForm';
import { createSessionSchema } from '../sessionSchema';

interface SessionFormOptions {
  areMinutesRequired: boolean;
  writeDraft(context: WriteContext, draft: SessionDraft): Promise<Book>;
}

interface SessionForm {
  form: UseFormReturn<SessionFormValues>;
  /** True from the start of a save until it fails or the screen has closed. */
  isSaving: boolean;
  /** Validates and saves the form. `startTime` defaults to the current time. */
  submitForm(startTime?: Date): Promise<void>;
  /** Closes the screen without asking about unsaved changes. */
  closeForm(): void;
}

export function useSessionForm(
  source: SessionFormSource,
  { areMinutesRequired, writeDraft }: SessionFormOptions,
): SessionForm {
  const { t } = useTranslation();
  const { formatDigits } = useLocalization();
  const { clock } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const offerFinish = useFinishPrompt();
  const form = useForm<SessionFormValues>({
    defaultValues: getInitialValues(source, today, formatDigits),
    resolver: yupResolver(createSessionSchema(t, source, { areMinutesRequired })),
  });
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useDatabaseMutation(writeDraft);

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  async function saveDraft(draft: SessionDraft): Promise<void> {
    // The mutation reports its own failure.
    const book = await saveMutation.mutateAsync(draft).catch(() => null);
    if (book === null) return;
    toast.showSuccess(t('sessions.saved'));
    closeForm();
    const { endPage } = draft.fields;
    if (endPage === book.pageCount && endPage !== source.entry?.endPage) void offerFinish(book);
  }

  return {
    form,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    submitForm: (startTime = clock.getNow()) =>
      form.handleSubmit((values) => saveDraft(toSessionDraft(source, values, startTime)))(),
    closeForm,
  };
}
