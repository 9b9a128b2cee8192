import SparklesIcon from '@hugeicons/core-free-icons/SparklesIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/layout/ListRow';
import { FREE_BOOK_LIMIT } from '@/domain/entitlement';
import { toLocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useLibraryTotalsQuery } from '@/queries/bookQueries';
import { useStores } from '@/stores/stores';
import { useIsPro } from '@/stores/useIsPro';

export function SubscriptionStatusRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { expiresAt, inTrial } = useStore(useStores().entitlement);
  const totals = useLibraryTotalsQuery().data;

  if (isPro && expiresAt !== null) {
    return (
      <ListRow
        icon={SparklesIcon}
        label={inTrial ? t('subscription.trial') : t('subscription.active')}
        description={t('subscription.until', {
          date: formatDate(toLocalDate(new Date(expiresAt))),
        })}
      />
    );
  }
  return (
    <ListRow
      icon={SparklesIcon}
      label={t('subscription.free')}
      description={
        totals &&
        t('subscription.freeDescription', { bookCount: totals.bookCount, limit: FREE_BOOK_LIMIT })
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
