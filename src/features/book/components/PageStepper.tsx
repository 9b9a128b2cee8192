import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { stepCurrentPage } from '@/database/bookProgressRepository';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useFinishPrompt } from '@/queries/useFinishPrompt';
import { useIsLargeText } from '@/themes/useFontScale';

import { PageButton } from './PageButton';

interface PageStepperProps {
  bookId: string;
  page: number;
  pageCount: number;
  onEditPage(): void;
}

export function PageStepper({ bookId, page, pageCount, onEditPage }: PageStepperProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const offerFinish = useFinishPrompt();
  const stepMutation = useDatabaseMutation(stepCurrentPage);

  function stepPage(pageDelta: number): void {
    stepMutation.mutate({ bookId, pageDelta }, { onSuccess: offerFinish });
  }

  const pageButton = <PageButton page={page} pageCount={pageCount} onPress={onEditPage} />;
  const stepClasses = clsx('rounded-control bg-controlBackground', isLargeText && 'grow');

  return (
    <View className="gap-1">
      {isLargeText && pageButton}
      <View className="flex-row items-center gap-2">
        <IconButton
          label={t('bookDetail.previousPage')}
          icon={MinusSignIcon}
          disabled={page === 0}
          onPress={() => stepPage(-1)}
          className={stepClasses}
        />
        {!isLargeText && pageButton}
        <IconButton
          label={t('bookDetail.nextPage')}
          icon={PlusSignIcon}
          disabled={page === pageCount}
          onPress={() => stepPage(1)}
          className={stepClasses}
        />
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('bookDetail.progress')}
        aria-valuemin={0}
        aria-valuemax={pageCount}
        aria-valuenow={page}
        aria-valuetext={t('common.pageOfTotal', { page, total: pageCount })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepPage(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        className="py-2"
      >
        <ProgressBar percent={(page * 100) / pageCount} height={6} />
      </View>
    </View>
  );
}
