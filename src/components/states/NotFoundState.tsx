import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';

import { EmptyState } from './EmptyState';

/** Shown in place of a book, session or quote that does not exist. */
export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={BookOpen01Icon} title={t('notFound.title')} message={t('notFound.message')}>
      <Button
        label={t('common.back')}
        variant="secondary"
        onPress={() => navigation.goBack()}
        className="min-w-32 self-center"
      />
    </EmptyState>
  );
}
